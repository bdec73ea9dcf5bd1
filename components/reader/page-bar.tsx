import { type ReactElement, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PageIndicator } from '@/components/reader/page-indicator'
import { PageJump } from '@/components/reader/page-jump'
import {
  PageSlider,
  type PageSliderProps,
} from '@/components/reader/page-slider'
import { ZoomMenu } from '@/components/reader/zoom-menu'
import { Pill } from '@/components/ui/pill'

/** The pill at the foot of a pane: the page, the slider and the zoom. */
export const PageBar = (props: PageSliderProps): ReactElement => {
  const { control } = props
  const { bottom } = useSafeAreaInsets()
  const [typing, setTyping] = useState(false)
  const { pageCount, endless } = control.column
  return (
    <>
      <Pill
        className={`absolute self-center ${pageCount > 1 ? 'w-[94%] max-w-2xl' : ''}`}
        style={{ bottom: bottom + 12 }}>
        {!endless && (
          <PageIndicator {...props} onPress={() => setTyping(true)} />
        )}
        {pageCount > 1 && <PageSlider {...props} />}
        <ZoomMenu control={control} />
      </Pill>
      {typing && <PageJump {...props} onClose={() => setTyping(false)} />}
    </>
  )
}
