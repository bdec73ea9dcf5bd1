import type { Stroke } from '@/@types/ink'
import type { PageMarks } from '@/@types/marked-pdf'
import type { Mark } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import {
  ExportStopped,
  type SourcePdf,
} from '@/services/export/source-pdf.service'
import { flushStrokes, readStrokes } from '@/services/ink/strokes.service'
import { readDocumentMarks } from '@/services/markup/marks.service'
import { select } from '@/services/storage/database.service'
import {
  type Paper,
  paperNextTo,
  placeStroke,
  wholePage,
} from '@/utils/export/stray-ink.helpers'
import { boxOfLines } from '@/utils/ink/stroke-geometry.helpers'

export interface MarkedPages {
  /** In order. */
  pages: number[]
  /** Ink is read for one page at a time, so a document's is never all in memory. */
  read: (page: number) => Promise<PageMarks>
}

/**
 * Finds the pages that show marks or ink. A stroke can lie on another page than
 * the one that stores it: 0.1.0 kept a whole line with the page where it began.
 */
export const findMarkedPages = async (
  { record, pageCount }: Pick<OpenDocument, 'record' | 'pageCount'>,
  source: SourcePdf,
  onProgress: (share: number) => void,
): Promise<MarkedPages> => {
  if (!(await flushStrokes())) throw new ExportStopped('shareFailed')

  const strokesStoredOn = async (page: number): Promise<Stroke[]> => {
    const strokes = await readStrokes({ ownerId: record.id, pageIndex: page })
    const { y, height } = boxOfLines(strokes)
    const own = { ...wholePage(await source.placement(page)), page }
    const papers = [own]
    for (const way of [-1, 1] as const) {
      const reachesPast = (paper: Paper): boolean =>
        way < 0
          ? paper.page > 0 && y < paper.y
          : paper.page < pageCount - 1 && y + height > paper.y + paper.height
      for (let last = own; reachesPast(last); papers.push(last))
        last = paperNextTo(last, way, await source.placement(last.page + way))
    }
    return strokes.flatMap((stroke) => placeStroke(stroke, papers))
  }

  const found = new Map<number, { marks: Mark[]; inkFrom: Set<number> }>()
  const entryOf = (page: number): { marks: Mark[]; inkFrom: Set<number> } => {
    const entry = found.get(page) ?? { marks: [], inkFrom: new Set() }
    found.set(page, entry)
    return entry
  }
  for (const mark of await readDocumentMarks(record.id))
    if (mark.pageIndex < pageCount) entryOf(mark.pageIndex).marks.push(mark)
  const inked = await select<{ page: number }>(
    `SELECT DISTINCT pageIndex AS page FROM strokes
     WHERE ownerId = ? AND pageIndex < ? ORDER BY page`,
    record.id,
    pageCount,
  )
  for (const [done, { page }] of inked.entries()) {
    for (const { pageIndex } of await strokesStoredOn(page))
      entryOf(pageIndex).inkFrom.add(page)
    onProgress(done / inked.length)
    await source.pause()
  }

  return {
    pages: [...found.keys()].sort((one, other) => one - other),
    read: async (page) => {
      const { marks, inkFrom } = entryOf(page)
      const near = await Promise.all([...inkFrom].map(strokesStoredOn))
      const strokes = near.flat().filter(({ pageIndex }) => pageIndex === page)
      return { marks, strokes }
    },
  }
}
