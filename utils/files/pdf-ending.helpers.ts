import { strFromU8 } from 'fflate'

import { PDF_HEADER_SPAN } from '@/utils/files/pdf-file.helpers'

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

/** A tool may trim a linearized file's metadata and leave its stated length. */
const LENGTH_SLACK = 1024

const isSectionFinished = ([last, before = '']: string[]): boolean => {
  const isInObject = /\sobj$/.test(before)
  return last.startsWith('startxref') || (BARE_ENDING.test(last) && !isInObject)
}

/** A linearized file states its length, which holds while its ending points at its start. */
const isShorterThanStated = (
  head: string,
  [last, before = '']: string[],
  size: number,
): boolean => {
  const stated = Number(/\/Linearized\b[^>]*\/L\s+(\d+)/.exec(head)?.[1] ?? 0)
  const offset = Number(/startxref\s+(\d+)/.exec(last + before)?.[1] ?? 0)
  return offset < head.length && stated > size + LENGTH_SLACK
}

/**
 * Whether a PDF has all of its bytes, going by its two ends. PDFium cannot tell: it
 * opens the start of a linearized file, and falls back on the version before a cut update.
 */
export const isWholePdf = async (
  readAt: ReadAt,
  size: number,
): Promise<boolean> => {
  const readText = async (offset: number, length: number): Promise<string> =>
    strFromU8(await readAt(offset, length), true)

  const head = await readText(0, 2 * PDF_HEADER_SPAN)
  for (const span of TAIL_SPANS) {
    const tail = await readText(Math.max(0, size - span), span)
    const landmarks = tail.match(LANDMARKS)?.reverse()
    if (landmarks)
      return (
        isSectionFinished(landmarks) &&
        !isShorterThanStated(head, landmarks, size) &&
        !(head.includes('/Linearized') && FIRST_PAGE_ENDING.test(tail))
      )
    if (span >= size) break
  }
  return false
}
