import { type ReactElement, useEffect } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

import type { InkSheet } from '@/@types/ink'
import { InkSurface } from '@/components/ink/ink-surface'
import type { InkGroup } from '@/components/ink/ink-surface.types'
import { type InkPane, pagesWithInk } from '@/controllers/ink/ink-pane'
import { useInkStore } from '@/controllers/stores/ink.store'
import { usePageStrokes } from '@/hooks/ink/use-page-strokes'
import { edited, sheetKey } from '@/utils/ink/ink-edit.helpers'
import { overhangOf } from '@/utils/ink/ink-paper.helpers'

const PageStrokes = ({ sheet }: { sheet: InkSheet }): null => {
  usePageStrokes(sheet)
  return null
}

interface PaneInkProps {
  pane: InkPane
  sheetOf: InkPane['sheetOf']
  annotating: boolean
}

/** The ink near the view. It lies over all pages, so none hides its neighbour's. */
export const PaneInk = ({
  pane,
  sheetOf,
  annotating,
}: PaneInkProps): ReactElement => {
  const { viewState, column, setOverhang } = pane.control
  const pages = useStore(
    viewState,
    useShallow((seen) => pagesWithInk(seen, column.pageCount)),
  )
  const sheets = useInkStore((ink) => ink.sheets)
  const { draft, selection, trails } = useStore(pane.state)

  useEffect(() => {
    if (column.endless) return
    const overhangs = pages.map((page) =>
      overhangOf(column, page, sheets[sheetKey(sheetOf(page))] ?? []),
    )
    setOverhang(Math.max(0, ...overhangs))
  }, [column, pages, sheets, sheetOf, setOverhang])

  const groups = pages.flatMap((page): InkGroup[] => {
    const sheet = sheetOf(page)
    const id = sheetKey(sheet)
    const saved = sheets[id]
    if (!saved) return []
    const strokes = draft ? edited(sheet, saved, draft) : saved
    if (!selection) return [{ id, page, strokes }]
    const { strokeIds, shift } = selection
    const held = strokes.filter((each) => strokeIds.has(each.id))
    const rest = strokes.filter((each) => !strokeIds.has(each.id))
    return [
      { id, page, strokes: rest },
      { id: id + selection.id, page, strokes: held, shift },
    ]
  })

  return (
    <>
      {pages.map(sheetOf).map((sheet) => (
        <PageStrokes key={sheetKey(sheet)} sheet={sheet} />
      ))}
      {(annotating || groups.length > 0) && (
        <InkSurface
          control={pane.control}
          groups={groups}
          traces={[...trails, { id: 'live', trace: pane.trace }]}
        />
      )}
    </>
  )
}
