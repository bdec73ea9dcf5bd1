import type { FileDraft } from '@/@types/marked-pdf'
import {
  annotatePage,
  type PageObject,
  readPageObject,
  writePageObject,
} from '@/services/export/annotate-page.service'
import type { MarkedPages } from '@/services/export/marked-pages.service'
import { createPdfWriter } from '@/services/export/pdf-writer.service'
import type { SourcePdf } from '@/services/export/source-pdf.service'
import {
  crossReferenceStream,
  crossReferenceTable,
} from '@/utils/export/cross-reference.helpers'

export type WritePdf = (
  draft: FileDraft,
  source: SourcePdf,
  marked: MarkedPages,
  onProgress: (share: number) => void,
) => Promise<void>

const TRAILER_KEYS = ['Root', 'Info', 'Encrypt', 'ID']

/**
 * The file as it is, and then an incremental update with the marked pages. In a file
 * that needed repair, the update lists all objects, and so repairs the copy.
 */
export const writeWholeDocument: WritePdf = async (
  draft,
  source,
  marked,
  onProgress,
) => {
  const { size, firstUnusedNumber, crossReference } = source.structure
  await draft.copyAll((bytes) => onProgress(bytes / size / 2))
  if (marked.pages.length === 0) return
  const isRepaired = typeof crossReference !== 'number'
  const writer = createPdfWriter(draft, source, {
    offset: size,
    lead: '\n',
    firstUnusedNumber,
    places: isRepaired ? crossReference : [],
  })

  // One object can stand for several pages.
  const pages = new Map<number, PageObject>()
  for (const [done, index] of marked.pages.entries()) {
    const placement = await source.placement(index)
    const { objectNumber } = placement
    const page =
      pages.get(objectNumber) ?? (await readPageObject(source, objectNumber))
    pages.set(objectNumber, page)
    await annotatePage(writer, page, placement, await marked.read(index))
    onProgress((1 + done / marked.pages.length) / 2)
  }
  for (const page of pages.values()) await writePageObject(writer, page)

  const trailer = [...source.trailer].filter(([key]) =>
    TRAILER_KEYS.includes(key),
  )
  if (!isRepaired) trailer.push(['Prev', `${crossReference}`])
  // Some readers take an update only in the form that the file has.
  const isStream = isRepaired
    ? crossReference.some(([, place]) => 'container' in place)
    : source.trailer.get('Type') === '/XRef'
  await writer.finish(
    trailer,
    isStream ? crossReferenceStream : crossReferenceTable,
  )
}
