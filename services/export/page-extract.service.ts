import {
  annotatePage,
  type PageObject,
  readPageObject,
  writePageObject,
} from '@/services/export/annotate-page.service'
import {
  createObjectCopier,
  type KeptObjects,
} from '@/services/export/object-copier.service'
import {
  createPdfWriter,
  referenceTo,
} from '@/services/export/pdf-writer.service'
import type { SourcePdf } from '@/services/export/source-pdf.service'
import { usedResources } from '@/services/export/used-resources.service'
import type { WritePdf } from '@/services/export/whole-document.service'
import { crossReferenceStream } from '@/utils/export/cross-reference.helpers'
import { NO_CIPHER } from '@/utils/export/pdf-cipher.helpers'
import { arrayOf } from '@/utils/export/pdf-values.helpers'
import {
  joinDictionary,
  type RawDictionary,
  referenceIn,
} from '@/utils/pdfium/pdf-syntax.helpers'

const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n'
const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate']
const PAGE_KEYS = [
  ...INHERITED,
  'BleedBox',
  'TrimBox',
  'ArtBox',
  'UserUnit',
  'Group',
]
const CATALOG_KEYS = ['OCProperties', 'OutputIntents', 'Lang', 'Extensions']
const DEEPEST = 256
/** The share of the progress that goes to finding what to keep. */
const SURVEY = 0.2

const only = (keys: string[], entries: RawDictionary): RawDictionary =>
  new Map([...entries].filter(([key]) => keys.includes(key)))

/** The references to an object's parent, grandparent and so on. */
const ancestorsOf = async (
  source: SourcePdf,
  entries: RawDictionary,
): Promise<string[]> => {
  const ancestors: string[] = []
  let parent = entries.get('Parent')
  while (parent && ancestors.length < DEEPEST) {
    ancestors.push(parent)
    parent = (await source.dictionary(parent)).get('Parent')
  }
  return ancestors
}

/** A page's entries, with those that it inherits and only the resources that it uses. */
const standalone = async (
  source: SourcePdf,
  { entries, contents }: PageObject,
): Promise<RawDictionary> => {
  let own = only(PAGE_KEYS, entries)
  for (const ancestor of await ancestorsOf(source, entries))
    own = new Map([
      ...only(INHERITED, await source.dictionary(ancestor)),
      ...own,
    ])
  if (!own.has('MediaBox')) own.set('MediaBox', '[0 0 612 792]')
  const resources = await usedResources(source, own.get('Resources'), contents)
  return own.set('Resources', resources).set('Type', '/Page')
}

/** Whether it is a link into the document that does not name a kept page itself. */
const isDeadLink = async (
  source: SourcePdf,
  entries: RawDictionary,
  { pages }: KeptObjects,
): Promise<boolean> => {
  if (entries.get('Subtype') !== '/Link') return false
  const action = await source.dictionary(entries.get('A'))
  const destination =
    action.get('S') === '/GoTo' ? action.get('D') : entries.get('Dest')
  if (!destination) return false
  const [page] = await source.array(destination)
  return !pages.has(referenceIn(page)?.objectNumber ?? 0)
}

/** Settles which of a page's annotations stay, and adds the top of their form fields to `fields`. */
const keepAnnotations = async (
  source: SourcePdf,
  page: PageObject,
  kept: KeptObjects,
  fields: Set<string>,
): Promise<void> => {
  for (const annotation of page.annotations.splice(0)) {
    const entries = await source.dictionary(annotation)
    if (entries.size === 0 || (await isDeadLink(source, entries, kept)))
      continue
    page.annotations.push(annotation)
    const family = [annotation]
    if (entries.get('Subtype') === '/Widget') {
      family.push(...(await ancestorsOf(source, entries)))
      fields.add(family[family.length - 1])
    }
    for (const member of family)
      kept.annotations.add(referenceIn(member)?.objectNumber ?? 0)
  }
}

/** What the catalog says that still holds for some pages alone. */
const catalogEntries = async (
  source: SourcePdf,
  fields: Set<string>,
): Promise<RawDictionary> => {
  const catalog = await source.dictionary(source.trailer.get('Root'))
  const entries = only(CATALOG_KEYS, catalog)
  if (fields.size === 0) return entries
  const form = await source.dictionary(catalog.get('AcroForm'))
  const fonts = only(['Font'], await source.dictionary(form.get('DR')))
  const keptForm = only(['DA', 'Q', 'NeedAppearances'], form)
    .set('DR', joinDictionary(fonts))
    .set('Fields', arrayOf([...fields]))
  return entries.set('AcroForm', joinDictionary(keptForm))
}

/** A new file with the marked pages and nothing of the others. */
export const writePageExtract: WritePdf = async (
  draft,
  source,
  { pages: indexes, read },
  onProgress,
) => {
  const { encrypt, id, firstUnusedNumber } = source.structure
  const isProtected = source.cipher !== NO_CIPHER
  const writer = createPdfWriter(draft, source, {
    offset: 0,
    lead: HEADER,
    firstUnusedNumber: isProtected ? firstUnusedNumber : 1,
  })
  const tree = writer.reserve()
  const kept: KeptObjects = { pages: new Map(), annotations: new Set() }
  const pages: PageObject[] = []
  for (const index of indexes) {
    const { objectNumber } = await source.placement(index)
    const page = await readPageObject(source, objectNumber)
    page.id = writer.reserve()
    kept.pages.set(objectNumber, page.id)
    pages.push(page)
  }
  const fields = new Set<string>()
  for (const [done, page] of pages.entries()) {
    await keepAnnotations(source, page, kept, fields)
    onProgress((SURVEY * done) / pages.length)
  }

  const { relink, copyDue } = createObjectCopier(source, writer, kept)
  const relinked = (entries: RawDictionary): RawDictionary =>
    new Map([...entries].map(([key, value]) => [key, relink(value)]))
  for (const [done, page] of pages.entries()) {
    const copy: PageObject = {
      id: page.id,
      entries: relinked(await standalone(source, page)),
      annotations: page.annotations.map(relink),
      contents: page.contents.map(relink),
    }
    copy.entries.set('Parent', referenceTo(tree))
    const placement = await source.placement(indexes[done])
    await annotatePage(writer, copy, placement, await read(indexes[done]))
    await writePageObject(writer, copy)
    await copyDue()
    onProgress(SURVEY + ((1 - SURVEY) * done) / pages.length)
  }

  const kids = arrayOf(pages.map((page) => referenceTo(page.id)))
  await writer.write(tree, `<</Type/Pages/Count ${pages.length}/Kids${kids}>>`)
  const labels = indexes.map((index, at) => `${at}<</S/D/St ${index + 1}>>`)
  const catalog = relinked(await catalogEntries(source, fields))
    .set('Type', '/Catalog')
    .set('Pages', referenceTo(tree))
    .set('PageLabels', `<</Nums${arrayOf(labels)}>>`)
  const trailer = relinked(only(['Info'], source.trailer))
  await copyDue()
  trailer.set('Root', await writer.add(joinDictionary(catalog)))
  if (isProtected) {
    trailer.set('Encrypt', await writer.add(encrypt, { isPlain: true }))
    if (id) trailer.set('ID', id)
  }
  await writer.finish([...trailer], crossReferenceStream)
}
