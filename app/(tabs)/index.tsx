import type { ReactElement } from 'react'

import { LibraryScreen } from '@/components/library/library-screen'
import { useHasBeenVisited } from '@/hooks/library/use-has-been-visited'
import { useOpenItem } from '@/hooks/library/use-open-item'

/** Its work grows with the Library, so a resumed reader is spared it. */
const LibraryRoute = (): ReactElement | null => {
  const openItem = useOpenItem()
  return useHasBeenVisited() ? <LibraryScreen onRead={openItem} /> : null
}

export default LibraryRoute
