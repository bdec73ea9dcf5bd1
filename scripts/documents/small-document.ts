import { composeDocument, LETTER, type PageShape } from './compose-document'
import { type Destination, type OutlineEntry } from './outline-tree'

/** Where lines are set, in points from the shown page's top left corner. */
export const LINES = { left: 72, firstBaseline: 100, leading: 24, size: 14 }

/** Pages count from 1, as on screen; a page's lines count from 0. */
export interface SmallDocument {
  pageCount: number
  /** Any Unicode can be searched for; Latin, Greek and Cyrillic also draw. */
  lines?: Record<number, string[]>
  shapes?: Record<number, PageShape>
  outline?: OutlineEntry[]
  /** Each covers one line, from margin to margin. */
  links?: { page: number; line: number; to: Destination | { url: string } }[]
}

const baselineOf = (line: number): number =>
  LINES.firstBaseline + line * LINES.leading

/** The bytes of a PDF that holds the given text and nothing else but each page's mark. */
export const smallDocument = (wanted: SmallDocument): Buffer => {
  const { pageCount, outline, lines = {}, shapes = {}, links = [] } = wanted
  const { left, size } = LINES
  const parts: Buffer[] = []
  composeDocument(
    {
      pageCount,
      outline,
      shapeOf: (pageNumber) => shapes[pageNumber] ?? LETTER,
      paint: (page) => {
        lines[page.number]?.forEach((text, line) =>
          page.text(text, left, baselineOf(line), size),
        )
        for (const link of links.filter((one) => one.page === page.number)) {
          const top = baselineOf(link.line) - size
          page.link([left, top, page.width - 2 * left, size + 4], link.to)
        }
      },
    },
    (bytes) => parts.push(bytes),
  )
  return Buffer.concat(parts)
}
