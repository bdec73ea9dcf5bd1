import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { useReaderBars } from '@/controllers/stores/reader-bars.store'

/** Controls over the pages, which make way while the user reads. */
export const ReaderBar = ({ style, ...props }: ViewProps): ReactElement => {
  const hidden = useReaderBars((bars) => bars.hidden)
  return (
    <View
      pointerEvents='box-none'
      style={[style, { display: hidden ? 'none' : 'flex' }]}
      {...props}
    />
  )
}
