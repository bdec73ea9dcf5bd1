import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { PageJump } from '@/components/reader/page-jump'
import {
  PageSlider,
  type PageSliderProps,
} from '@/components/reader/page-slider'
import { ZoomMenu } from '@/components/reader/zoom-menu'
import { Label } from '@/components/ui/label'
import { Pill } from '@/components/ui/pill'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'

const DIGIT_WIDTH = 7.2

interface PageIndicatorProps {
  control: ViewportControl
  onPress: () => void
}

const PageIndicator = ({
  control,
  onPress,
}: PageIndicatorProps): ReactElement => {
  const { t } = useTranslation()
  const page =
    useStore(control.viewState, (viewState) => viewState.currentPage) + 1
  const total = control.column.pageCount
  // Room for the digits to come keeps the track still under a dragging finger.
  const spare = (`${total}`.length - `${page}`.length) * DIGIT_WIDTH
  return (
    <Pressable
      testID='page-indicator'
      role='button'
      accessibilityHint={t('reader.goToPage')}
      className='min-h-11 justify-center pl-4 pr-1 active:opacity-50'
      onPress={onPress}>
      <Label kind='control' style={{ marginRight: spare }}>
        {t('reader.pageOf', { page, total })}
      </Label>
    </Pressable>
  )
}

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
          <PageIndicator control={control} onPress={() => setTyping(true)} />
        )}
        {pageCount > 1 && <PageSlider {...props} />}
        <ZoomMenu control={control} />
      </Pill>
      {typing && (
        <PageJump
          pageCount={pageCount}
          onJump={control.goToPage}
          onTyped={props.onPrefetch}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  )
}
