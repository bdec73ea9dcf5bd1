import type { ReactElement } from 'react'

import { LibraryScreen } from '@/components/library/library-screen'
import { useOpenItem } from '@/hooks/library/use-open-item'

const LibraryRoute = (): ReactElement => (
  <LibraryScreen onRead={useOpenItem()} />
)

export default LibraryRoute
