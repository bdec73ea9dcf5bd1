import { type ReactElement, useDeferredValue } from 'react'
import { View, type ViewProps } from 'react-native'

import { useReaderBars } from '@/controllers/stores/reader-bars.store'

/** Controls over the pages, which make way while the user reads. */
export const ReaderBar = ({
  style,
  children,
  ...props
}: ViewProps): ReactElement => {
  const hidden = useReaderBars((bars) => bars.hidden)
  // The page is painted first, and its controls in a render that can wait.
  const mounted = useDeferredValue(true, false)
  return (
    <View
      pointerEvents='box-none'
      style={[style, { display: hidden ? 'none' : 'flex' }]}
      {...props}>
      {mounted && children}
    </View>
  )
}
