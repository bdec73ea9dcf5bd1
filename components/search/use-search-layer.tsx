import { useCallback, useEffect, useMemo } from 'react'
import { Keyboard, PixelRatio } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'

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

/** Its three lines of text grow with the system's text size. */
const sheetHeight = (): number =>
  52 + 60 * Math.max(PixelRatio.getFontScale(), 1)

const coveredHeight = (): number => {
  const keyboard = Keyboard.isVisible() ? Keyboard.metrics() : undefined
  return (
    sheetHeight() +
    (keyboard?.height ?? initialWindowMetrics?.insets.bottom ?? 0)
  )
}

export const useSearchLayer = ({
  document,
  control,
  open,
  onClose,
}: SearchLayerOptions): PaneLayer => {
  const search = useMemo(
    () => createSearchControl(document, control, coveredHeight),
    [control, document],
  )
  useEffect(() => (open ? () => search.type('') : undefined), [open, search])

  return {
    renderOnPage: useCallback(
      (view: PageView) => (
        <PageHits document={document} search={search} view={view} />
      ),
      [document, search],
    ),
    overlay: open && (
      <SearchSheet search={search} height={sheetHeight()} onClose={onClose} />
    ),
  }
}
