import type { Matrix, Rect } from '@/@types/geometry'
import type { PageMarks } from '@/@types/marked-pdf'
import type { PagePlacement } from '@/@types/pdf/pdf-objects'
import {
  type PdfWriter,
  referenceTo,
} from '@/services/export/pdf-writer.service'
import {
  ExportStopped,
  type SourcePdf,
} from '@/services/export/source-pdf.service'
import {
  type Annotation,
  inkAnnotation,
  inkGroups,
  markAnnotation,
} from '@/utils/export/annotation.helpers'
import type { ObjectId } from '@/utils/export/pdf-cipher.helpers'
import {
  arrayOf,
  colorOperands,
  dateString,
  numbers,
  rectangleOf,
  textString,
} from '@/utils/export/pdf-values.helpers'
import { widenedFor } from '@/utils/export/stray-ink.helpers'
import { inverseOf } from '@/utils/pdfium/page-transform.helpers'
import {
  joinDictionary,
  type RawDictionary,
  splitArray,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

/** A page's dictionary, with its two lists apart. */
export interface PageObject {
  id: ObjectId
  entries: RawDictionary
  annotations: string[]
  contents: string[]
}

const PRINT_FLAG = 4

export const readPageObject = async (
  source: SourcePdf,
  objectNumber: number,
): Promise<PageObject> => {
  const object = await source.object(objectNumber)
  const entries = object && splitDictionary(object.text)
  if (!entries) throw new ExportStopped('damaged')
  const listed = await source.resolve(entries.get('Annots'))
  const annotations = listed.startsWith('[') ? splitArray(listed) : []
  if (!annotations) throw new ExportStopped('damaged')
  const written = entries.get('Contents') ?? 'null'
  const content = await source.resolve(written)
  const page = {
    id: { objectNumber, generation: object.generation },
    entries,
    annotations,
    contents: content.startsWith('<<')
      ? [written]
      : await source.array(content),
  }
  entries.delete('Annots')
  entries.delete('Contents')
  return page
}

export const writePageObject = (
  writer: PdfWriter,
  { id, entries, annotations, contents }: PageObject,
): Promise<void> => {
  const all = new Map(entries).set('Annots', arrayOf(annotations))
  if (contents.length > 0)
    all.set('Contents', contents.length > 1 ? arrayOf(contents) : contents[0])
  return writer.write(id, joinDictionary(all))
}

/** A form in the page's user space. A layer that is not opaque is a group of its own. */
const writeAppearance = async (
  writer: PdfWriter,
  { layers }: Annotation,
  toUserSpace: Matrix,
  rectangle: string,
): Promise<string> => {
  const form = `/Type/XObject/Subtype/Form/BBox${rectangle}`
  let [content, states, groups] = ['', '', '']
  for (const [at, { opacity, operators }] of layers.entries()) {
    const drawing = `q ${numbers(toUserSpace)} cm\n${operators}Q\n`
    if (opacity === 1) content += drawing
    else {
      const group = `${form}/Group<</S/Transparency>>/Resources<<>>`
      groups += `/Layer${at} ${await writer.addStream(group, drawing)}`
      states += `/Fade${at}<</ca ${numbers([opacity])}>>`
      content += `q /Fade${at} gs /Layer${at} Do Q\n`
    }
  }
  const resources = `/Resources<</ExtGState<<${states}>>/XObject<<${groups}>>>>`
  return writer.addStream(`${form}${resources}`, content)
}

/** What the old box cut off stays hidden in the new one. */
const widen = async (
  writer: PdfWriter,
  page: PageObject,
  placement: PagePlacement,
  box: Rect,
): Promise<void> => {
  const { transform, width, height } = placement
  const toUserSpace = inverseOf(transform)
  const paper = numbers([0, 0, width, height])
  const clip = `${numbers(toUserSpace)} cm ${paper} re W n ${numbers(transform)} cm\n`
  page.contents.unshift(await writer.addStream('', clip))
  for (const key of ['MediaBox', 'CropBox'])
    page.entries.set(key, rectangleOf(toUserSpace, box))
}

/** Writes the annotations, and lists them in the page, which its caller writes. */
export const annotatePage = async (
  writer: PdfWriter,
  page: PageObject,
  placement: PagePlacement,
  { marks, strokes }: PageMarks,
): Promise<void> => {
  const toUserSpace = inverseOf(placement.transform)
  const add = async (annotation: Annotation): Promise<void> => {
    const { id, createdAt, colorHex } = annotation.origin
    const rectangle = rectangleOf(toUserSpace, annotation.box)
    const look = await writeAppearance(
      writer,
      annotation,
      toUserSpace,
      rectangle,
    )
    const text = joinDictionary([
      ['Type', '/Annot'],
      ...annotation.entries,
      ['Rect', rectangle],
      ['P', referenceTo(page.id)],
      ['F', `${PRINT_FLAG}`],
      ['NM', textString(id)],
      ['M', dateString(createdAt)],
      ['C', `[${colorOperands(colorHex)}]`],
      ['CA', numbers([annotation.layers[0].opacity])],
      ['AP', `<</N ${look}>>`],
    ])
    page.annotations.push(await writer.add(text))
  }
  for (const mark of marks) await add(markAnnotation(mark, toUserSpace))
  for (const group of inkGroups(strokes))
    await add(inkAnnotation(group, toUserSpace))
  const widened = widenedFor(placement, strokes)
  if (widened) await widen(writer, page, placement, widened)
}
