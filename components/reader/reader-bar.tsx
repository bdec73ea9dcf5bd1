import { type ReactElement, use } from 'react'
import { View, type ViewProps } from 'react-native'

import { useReaderBars } from '@/controllers/stores/reader-bars.store'
import { ReaderPaint } from '@/hooks/reader/use-first-paint'

/** Controls over the pages. They come after the first page, and make way while the user reads. */
export const ReaderBar = ({
  style,
  children,
  ...props
}: ViewProps): ReactElement => {
  const hidden = useReaderBars((bars) => bars.hidden)
  return (
    <View
      pointerEvents='box-none'
      style={[style, { display: hidden ? 'none' : 'flex' }]}
      {...props}>
      {use(ReaderPaint).painted && children}
    </View>
  )
}
