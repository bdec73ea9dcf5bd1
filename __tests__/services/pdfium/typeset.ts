import { createPdfWriter, ref } from '@/scripts/documents/pdf-writer'

export const fontOf = (entries = '', name = 'Times-Roman') =>
  `<</Type/Font/Subtype/Type1/BaseFont/${name}${entries}>>`

export const withNames = (differences, name?) =>
  fontOf(`/Encoding<</Differences[${differences}]>>`, name)

/** A stream object's body. */
export const streamOf = (data, entries = '') =>
  `<</Length ${data.length}${entries}>>\nstream\n${data}\nendstream`

/** A ToUnicode map, from one-letter codes to the text that each stands for. */
export const unicodeMap = (texts) => {
  const hex = (text, digits) =>
    [...text]
      .map((unit) => unit.charCodeAt(0).toString(16).padStart(digits, '0'))
      .join('')
  const pairs = Object.entries(texts).map(
    ([code, text]) => `<${hex(code, 2)}> <${hex(text, 4)}>`,
  )
  return streamOf(
    `begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`,
  )
}

/** A PDF with a page for each run of text operators, set at 12 points from the top left. */
export const typeset = (
  pages,
  { font = fontOf(), objects = [], rotate = 0 } = {},
) => {
  const parts = []
  const pdf = createPdfWriter((bytes) => parts.push(bytes))
  objects.forEach((body) => pdf.object(body))
  const root = pdf.reserve()
  const kids = [pages].flat().map((operators) => {
    const contents = pdf.object(
      streamOf(`BT /F 12 Tf 16 TL 60 700 Td ${operators} ET`),
    )
    return ref(
      pdf.object(
        `<</Type/Page/Parent ${ref(root)}/Contents ${ref(contents)}>>`,
      ),
    )
  })
  pdf.object(
    `<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]/MediaBox[0 0 612 792]/Rotate ${rotate}/Resources<</Font<</F${font}/C${fontOf('', 'Courier')}>>>>>>`,
    root,
  )
  pdf.finish(pdf.object(`<</Type/Catalog/Pages ${ref(root)}>>`))
  return Buffer.concat(parts)
}

export const asLines = (...lines) =>
  lines.map((line) => `(${line}) '`).join(' ')

/** Writes a row's cells before the next row's, each at its distance from the left. */
export const rowByRow = (lefts, rows, stagger = 0) =>
  rows
    .flatMap((cells, row) =>
      cells.map((cell, column) => {
        const y = 700 - row * 16 - column * stagger
        return cell ? `1 0 0 1 ${lefts[column]} ${y} Tm (${cell}) Tj` : ''
      }),
    )
    .join(' ')
