import { strFromU8 } from 'fflate'

import type { LabelRange, NumberStyle } from '@/@types/pdf/page-labels'
import type { Handle } from '@/services/pdfium/handle.service'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import { readString, type Runtime } from '@/services/pdfium/runtime.service'
import { stringBytes } from '@/utils/export/pdf-values.helpers'
import { formatNumber } from '@/utils/labels/numerals.helpers'
import { labelIn } from '@/utils/labels/page-labels.helpers'
import {
  type RawDictionary,
  referencesIn,
  splitArray,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

type ReadLabel = (page: number) => string

/** A string's text if it is in UTF-16 or printable ASCII, as nearly all are. */
const plainText = (written: string): string | undefined => {
  const bytes = stringBytes(written)
  if (bytes[0] === 0xfe && bytes[1] === 0xff)
    return new TextDecoder('utf-16be').decode(bytes)
  const text = strFromU8(bytes, true)
  return /^[ -~]*$/.test(text) ? text : undefined
}

/** The catalog's number tree by page, or null where part of it cannot be read. */
const readTree = ({
  resolve,
  textOf,
  crossReference,
}: RawObjects): Map<number, RawDictionary> | null => {
  const catalog = splitDictionary(resolve(crossReference.trailer.get('Root')))
  if (!catalog) return null
  const entries = new Map<number, RawDictionary>()
  if (!catalog.has('PageLabels')) return entries

  const seen = new Set<number>()
  const nodes = [resolve(catalog.get('PageLabels'))]
  for (const text of nodes) {
    const node = splitDictionary(text)
    const kids = node && referencesIn(resolve(node.get('Kids') ?? '[]'))
    const pairs = node && splitArray(resolve(node.get('Nums') ?? '[]'))
    if (!kids || !pairs) return null
    for (const kid of kids) {
      if (!seen.has(kid)) nodes.push(textOf(kid) ?? '')
      seen.add(kid)
    }
    for (let at = 0; at < pairs.length; at += 2) {
      const page = Number(resolve(pairs[at]))
      const entry = splitDictionary(resolve(pairs[at + 1]))
      if (!entry || !Number.isInteger(page)) return null
      if (page >= 0) entries.set(page, entry)
    }
  }
  return entries
}

const rangesInTree = (
  objects: RawObjects,
  readLabel: ReadLabel,
): LabelRange[] | null => {
  const tree = readTree(objects)
  if (!tree) return null
  const isEncrypted = objects.crossReference.trailer.has('Encrypt')

  const rangeOf = ([page, entry]: [number, RawDictionary]): LabelRange => {
    const name = /^\/([DRrAa])$/.exec(objects.resolve(entry.get('S')))
    const style = (name?.[1] ?? null) as NumberStyle | null
    const start = parseInt(objects.resolve(entry.get('St') ?? '1'), 10) || 0
    const written = objects.resolve(entry.get('P'))
    const plain = isEncrypted ? undefined : plainText(written)
    if (!written || plain !== undefined)
      return { page, prefix: plain ?? '', style, start }
    // PDFium knows every encoding and cipher, but searches the tree for each label.
    const label = readLabel(page)
    const digits = formatNumber(start, style).length
    return { page, prefix: label.slice(0, label.length - digits), style, start }
  }
  return Array.from(tree, rangeOf).sort((one, other) => one.page - other.page)
}

/** For a file that PDFium had to repair, which has already cost a pass over all of it. */
const rangesPageByPage = (
  pageCount: number,
  readLabel: ReadLabel,
): LabelRange[] => {
  const ranges: LabelRange[] = []
  for (let page = 0; page < pageCount; page++) {
    const label = readLabel(page)
    const last = ranges.at(-1)
    if (label === (last ? labelIn(last, page) : '')) continue
    const digits = /[1-9]\d{0,8}$/.exec(label)
    const prefix = label.slice(0, digits?.index)
    const start = Number(digits?.[0] ?? 1)
    ranges.push({ page, prefix, style: digits && 'D', start })
  }
  return ranges
}

/** Empty for a document without page labels. */
export const extractLabelRanges = (
  runtime: Runtime,
  handle: Handle,
  objects: RawObjects | null,
): LabelRange[] => {
  const readLabel: ReadLabel = (page) =>
    readString(runtime, 'utf16', (into, size) =>
      runtime.FPDF_GetPageLabel(handle.document, page, into, size),
    )
  return (
    (objects && rangesInTree(objects, readLabel)) ??
    rangesPageByPage(handle.pageCount, readLabel)
  )
}
