import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  type PDFPage,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
} from '@cantoo/pdf-lib'

import type { StoredPath } from '@/@types/files'
import type { Matrix, Rect } from '@/@types/geometry'
import type { Line } from '@/@types/ink'
import type { NotebookPage, NotebookRecord } from '@/@types/notebook'
import { HIGHLIGHTER_OPACITY } from '@/constants/ink'
import { TEMPLATE_LABEL } from '@/constants/notebook'
import { i18next } from '@/i18n'
import { fileStore } from '@/services/files/file-store.service'
import { readStrokes } from '@/services/ink/strokes.service'
import {
  createOutliner,
  type Outliner,
} from '@/services/notebook/label-outlines.service'
import { readPages } from '@/services/notebook/notebook-pages.service'
import { strokePath } from '@/utils/ink/stroke-path.helpers'
import {
  inkSheetOf,
  sharedArea,
  wholeOf,
} from '@/utils/notebook/notebook-page.helpers'
import { paintOperators } from '@/utils/notebook/pdf-drawing.helpers'
import { templateArt } from '@/utils/notebook/template-art.helpers'

/** The longest side of a page that PDF readers accept, in points. */
const LONGEST_SIDE = 14_400
const UNMOVED: Matrix = [1, 0, 0, 1, 0, 0]
const INK_LAYERS: [tool: Line['tool'], opacity: number][] = [
  ['highlighter', HIGHLIGHTER_OPACITY],
  ['pen', 1],
]

/** Compressed at once, and a group, so that it takes an opacity as a whole. */
const drawing = (
  { context }: PDFDocument,
  { x, y, width, height }: Rect,
  operators: string[],
): PDFRef =>
  context.register(
    context.flateStream(operators.join(''), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [x, y, x + width, y + height],
      Group: { S: 'Transparency' },
      Resources: {},
    }),
  )

const place = (
  sheet: PDFPage,
  object: PDFRef,
  opacity = 1,
  matrix = UNMOVED,
): void => {
  const state = sheet.doc.context.obj({ ca: opacity })
  sheet.pushOperators(
    pushGraphicsState(),
    setGraphicsState(sheet.node.newExtGState('State', state)),
    concatTransformationMatrix(...matrix),
    drawObject(sheet.node.newXObject('Part', object)),
    popGraphicsState(),
  )
}

/** A page on which to draw in page points, with y downwards. */
const addSheet = (pdf: PDFDocument, { x, y, width, height }: Rect): PDFPage => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height))
  const sheet = pdf.addPage([width * scale, height * scale])
  const toPdf: Matrix = [scale, 0, 0, -scale, -x * scale, (y + height) * scale]
  sheet.pushOperators(concatTransformationMatrix(...toPdf))
  return sheet
}

const templateOperators = async (
  page: NotebookPage,
  area: Rect,
  outline: Outliner,
): Promise<string[]> => {
  const { paths, labels } = templateArt(page.template, page, area)
  const operators = paths.map((paint) => paintOperators(paint.path, paint))
  for (const { label, ...start } of labels) {
    const path = await outline(i18next.t(`notebook.labels.${label}`), start)
    operators.push(paintOperators(path, TEMPLATE_LABEL))
  }
  return operators
}

const embedPhoto = async (
  pdf: PDFDocument,
  path: StoredPath,
): Promise<PDFRef> => {
  const bytes = await fileStore.readAll(path)
  if (!bytes) throw new Error('A photo is missing')
  const image = await (path.endsWith('.png')
    ? pdf.embedPng(bytes)
    : pdf.embedJpg(bytes))
  // Embedding now lets go of a PNG's decoded pixels.
  await image.embed()
  return image.ref
}

/** A notebook's pages as a PDF, with templates and ink as vectors. */
export const composeNotebookPdf = async (
  record: NotebookRecord,
): Promise<Uint8Array> => {
  const pdf = await PDFDocument.create({ updateMetadata: false })
  pdf.setTitle(record.title)
  const endless = record.paperSize === 'infinite'
  const outline = createOutliner()
  // Template pages are all of one size, so each template is stored once.
  const templates: Record<string, PDFRef> = {}

  for (const page of await readPages(record.id)) {
    const strokes = await readStrokes(inkSheetOf(page))
    const area = sharedArea(page, strokes, endless)
    const sheet = addSheet(pdf, area)
    const { imageUri, template, width, height } = page
    if (imageUri) {
      const photo = await embedPhoto(pdf, imageUri)
      place(sheet, photo, 1, [width, 0, 0, -height, 0, height])
    } else {
      const ruled = endless ? area : wholeOf(page)
      templates[template] ??= drawing(
        pdf,
        ruled,
        await templateOperators(page, ruled, outline),
      )
      place(sheet, templates[template])
    }
    for (const [tool, opacity] of INK_LAYERS) {
      const ink = strokes
        .filter((stroke) => stroke.tool === tool)
        .map((line) =>
          paintOperators(strokePath(line), { color: line.colorHex }),
        )
      if (ink.length > 0) place(sheet, drawing(pdf, area, ink), opacity)
    }
  }
  return pdf.save()
}
