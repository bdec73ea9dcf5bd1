import { strFromU8 } from 'fflate'

import { PDF_HEADER_SPAN } from '@/utils/pdf-file.helpers'

type ReadAt = (offset: number, length: number) => Promise<Uint8Array>

/** How much of a file's end is read, in turn. The last is the most that may trail a PDF. */
const TAIL_SPANS = [4 * 2 ** 10, 256 * 2 ** 10, 8 * 2 ** 20]

const ENDING = /startxref\s+\d+(?=[\s%])/
/** It counts only at the very end, since fonts and drawings hold it too. */
const BARE_ENDING = /%%EOF[\s\0]*$/
const CONTENT = /\d\s\d+\s+obj\b|endobj|endstream|[\r\n]xref\s/
/** A bare number is left out: some download scripts print the file's size after it. */
const START_OF_UPDATE = /%%EOF\s+(?:\d+ [\d ob]*|x(?:r|re|ref)?)\0*$/
const LANDMARKS = new RegExp(
  [ENDING, BARE_ENDING, CONTENT, START_OF_UPDATE]
    .map(({ source }) => source)
    .join('|'),
  'g',
)
/** A linearized file has an ending for its first page, which points nowhere. */
const FIRST_PAGE_ENDING = /startxref\s+0+\s[\s\0%EOF\d]*$/

/**
 * Whether a PDF's last section is finished. PDFium cannot tell: it opens the
 * start of a linearized file, and falls back on the version before a cut update.
 */
export const isWholePdf = async (
  readAt: ReadAt,
  size: number,
): Promise<boolean> => {
  const readText = async (offset: number, length: number): Promise<string> =>
    strFromU8(await readAt(offset, length), true)

  for (const span of TAIL_SPANS) {
    const tail = await readText(Math.max(0, size - span), span)
    const [last, before = ''] = tail.match(LANDMARKS)?.reverse() ?? []
    if (last === undefined && span < size) continue
    if (last === undefined) return false
    if (FIRST_PAGE_ENDING.test(tail))
      return !(await readText(0, 2 * PDF_HEADER_SPAN)).includes('/Linearized')
    const isInObject = /\sobj$/.test(before)
    return (
      last.startsWith('startxref') || (BARE_ENDING.test(last) && !isInObject)
    )
  }
  return false
}
