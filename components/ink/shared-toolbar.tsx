import type { ReactElement } from 'react'
import { View } from 'react-native'

import { InkToolbar } from '@/components/ink/ink-toolbar'
import { useSharedToolbar } from '@/hooks/ink/use-toolbar-place'
import { useTopBarHeight } from '@/hooks/reader/use-top-bar-height'

/** The one toolbar over both panes of a split. */
export const SharedToolbar = (): ReactElement | null => {
  const { pane } = useSharedToolbar()
  const top = useTopBarHeight()
  return (
    pane && (
      <View
        pointerEvents='box-none'
        className='absolute inset-x-0'
        style={{ top }}>
        <InkToolbar pane={pane} />
      </View>
    )
  )
}
