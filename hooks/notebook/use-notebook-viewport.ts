import { useLayoutEffect, useMemo } from 'react'

import type { NotebookPage } from '@/@types/notebook'
import type { Tab } from '@/@types/pane'
import type { PageColumn } from '@/@types/viewport'
import { reviseHistory } from '@/controllers/stores/history.store'
import { useNotebookPagesStore } from '@/controllers/stores/notebook-pages.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useViewportControl } from '@/hooks/viewport/use-viewport-control'
import { rememberTabPosition } from '@/services/reader/positions.service'
import { positionAfterEdit } from '@/utils/notebook/notebook-page.helpers'

interface NotebookViewportSetup {
  tab: Tab
  active: boolean
  pages: NotebookPage[]
  endless: boolean
}

/** A viewport for one list of pages. When the list changes, it tells the next where to start. */
export const useNotebookViewport = ({
  tab,
  active,
  pages,
  endless,
}: NotebookViewportSetup): ViewportControl => {
  const column = useMemo(
    (): PageColumn => ({
      endless,
      pageCount: pages.length,
      sizeOf: (page) => pages[page],
      onSizesChanged: () => () => undefined,
    }),
    [pages, endless],
  )
  const control = useViewportControl(tab, column)

  useLayoutEffect(() => {
    // The viewport before this one has just saved its place in the old order.
    rememberTabPosition(tab, control.scene().position)
    return useNotebookPagesStore.subscribe((lists, earlier) => {
      const before = earlier[tab.itemId]?.pages ?? pages
      const after = lists[tab.itemId]?.pages
      if (!after?.length || after === pages) return
      const { position, headroom } = control.scene()
      rememberTabPosition(
        tab,
        positionAfterEdit(position, pages, after, active, headroom),
      )
      reviseHistory(tab.id, (left) =>
        positionAfterEdit(left, before, after, false),
      )
    })
  }, [tab, active, pages, control])

  return control
}
