import {
  type PdfWriter,
  referenceTo,
} from '@/services/export/pdf-writer.service'
import type { SourcePdf } from '@/services/export/source-pdf.service'
import {
  contentsOf,
  usedResources,
} from '@/services/export/used-resources.service'
import { NO_CIPHER, type ObjectId } from '@/utils/export/pdf-cipher.helpers'
import { arrayOf } from '@/utils/export/pdf-values.helpers'
import {
  joinDictionary,
  mapTokens,
  type RawDictionary,
  referenceIn,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

export interface ObjectCopier {
  /** The text with its references as the new file has them. What they name is then due. */
  relink: (text: string) => string
  /** Copies what is due, and all that it refers to. */
  copyDue: () => Promise<void>
}

export interface KeptObjects {
  /** The new ids of the kept pages, by their old numbers. */
  pages: Map<number, ObjectId>
  /** The annotations of those pages, and the form fields above them. */
  annotations: Set<number>
}

const DOCUMENT_PARTS = /^\/(Catalog|Pages?|StructTreeRoot|StructElem)$/

/** Whether it is a page, an annotation or a field, or a list of such. They may lack a Type. */
const leadsToPages = (entries: RawDictionary): boolean =>
  DOCUMENT_PARTS.test(entries.get('Type') ?? '') ||
  ['Kids', 'Parent', 'FT'].some((key) => entries.has(key)) ||
  (entries.has('Rect') && entries.has('Subtype'))

/** Copies objects one at a time. Those that belong to other pages become null. */
export const createObjectCopier = (
  source: SourcePdf,
  writer: PdfWriter,
  kept: KeptObjects,
): ObjectCopier => {
  const ids = new Map(kept.pages)
  const due: [from: ObjectId, to: ObjectId][] = []

  const relink: ObjectCopier['relink'] = (text) =>
    mapTokens(text, (token) => {
      const from = referenceIn(token)
      if (!from) return token
      const { objectNumber } = from
      if (!objectNumber || objectNumber >= source.structure.firstUnusedNumber)
        return 'null'
      let to = ids.get(objectNumber)
      if (!to) {
        // An encrypted stream can be copied as it is only under its own number.
        to = source.cipher === NO_CIPHER ? writer.reserve() : from
        ids.set(objectNumber, to)
        due.push([from, to])
      }
      return referenceTo(to)
    })

  const isKept = (value: string): boolean =>
    kept.annotations.has(referenceIn(value)?.objectNumber ?? 0)

  const trim = async (
    from: ObjectId,
    entries: RawDictionary,
  ): Promise<void> => {
    // An editor's private data can hold the whole document.
    entries.delete('PieceInfo')
    if (entries.has('Kids')) {
      const kids = await source.array(entries.get('Kids'))
      entries.set('Kids', arrayOf(kids.filter(isKept)))
    }
    if (entries.has('Resources')) {
      const contents = await contentsOf(source, referenceTo(from), entries)
      const all = entries.get('Resources')
      entries.set('Resources', await usedResources(source, all, contents))
    }
  }

  const copy = async (from: ObjectId, to: ObjectId): Promise<void> => {
    const { text = 'null', stream } =
      (await source.object(from.objectNumber)) ?? {}
    const entries = splitDictionary(text)
    if (!entries)
      return writer.write(to, /^\s*<</.test(text) ? 'null' : relink(text))
    if (leadsToPages(entries) && !kept.annotations.has(from.objectNumber))
      return writer.write(to, 'null')
    await trim(from, entries)
    if (stream) entries.set('Length', `${stream.length}`)
    await writer.write(to, relink(joinDictionary(entries)), stream)
  }

  return {
    relink,
    copyDue: async () => {
      for (let next = due.pop(); next; next = due.pop()) await copy(...next)
    },
  }
}
