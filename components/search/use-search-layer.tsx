import { useCallback, useMemo } from 'react'

import type { OpenDocument } from '@/@types/open-document'
import type { PaneLayer } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { PageHits } from '@/components/search/page-hits'
import { SearchSheet } from '@/components/search/search-sheet'
import { createSearchControl } from '@/controllers/search/search-control'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'

interface SearchLayerOptions {
  document: OpenDocument
  control: ViewportControl
  open: boolean
  onClose: () => void
}

export const useSearchLayer = ({
  document,
  control,
  open,
  onClose,
}: SearchLayerOptions): PaneLayer => {
  const search = useMemo(
    () => createSearchControl(document, control),
    [control, document],
  )

  return {
    renderOnPage: useCallback(
      (view: PageView) =>
        open && <PageHits document={document} search={search} view={view} />,
      [document, open, search],
    ),
    overlay: open && (
      <SearchSheet document={document} search={search} onClose={onClose} />
    ),
  }
}
