import { strFromU8, strToU8, zlibSync } from 'fflate'

import type { PdfEngine } from '@/@types/pdf/pdfium'
import { WARM_UP } from '@/constants/engine'
import { memorySource } from '@/services/pdfium/block-cache.service'
import { contentBounds } from '@/utils/engine/content-bounds.helpers'

const WORDS =
  '[(Sphinx)-250(of)-250(black)-250(quartz,)-250(judge)-250(my)-250(v)20(ow)]TJ T* '
const text = (font: string): string =>
  `BT/${font} 11 Tf 12 TL 9 380 Td ${WORDS.repeat(30)}ET`

/** Times falls back to a TrueType file, and PDFium's own Symbol is PostScript. */
const RESOURCES =
  '<</Font<</A<</Type/Font/Subtype/Type1/BaseFont/Times-Roman/Encoding<</Differences[2/fi]>>>>/B<</Type/Font/Subtype/Type1/BaseFont/Symbol>>>>>>'
const CONTENTS = [
  '0.9 g 9 9 90 90 re f 0 0 1 RG 9 9 m 50 90 90 50 200 9 c S',
  text('A'),
  text('B'),
  `100 0 0 100 50 150 cm BI/W 128/H 128/BPC 8/CS/RGB ID ${'rgb'.repeat(128 * 128)} EI`,
]
const SPARE_OBJECTS = 12_000

const stream = (entries: string, data: Uint8Array): string => {
  const packed = strFromU8(zlibSync(data, { level: 1 }), true)
  return `<<${entries}/Filter/FlateDecode/Length ${packed.length}>>stream\n${packed}\nendstream`
}

export const writeWarmUpSample = (): Uint8Array => {
  const kids = CONTENTS.map((_, page) => `${3 + page * 2} 0 R`)
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]/MediaBox[0 0 300 400]/Resources${RESOURCES}>>`,
    ...CONTENTS.flatMap((contents, page) => [
      `<</Type/Page/Parent 2 0 R/Contents ${4 + page * 2} 0 R/Annots[<</Subtype/Link/Rect[0 0 9 9]>>]>>`,
      stream('', strToU8(contents)),
    ]),
  ]
  const rows = new DataView(new ArrayBuffer(SPARE_OBJECTS * 4))
  let file = '%PDF-1.5\n'
  for (let number = 1; number < SPARE_OBJECTS; number++) {
    rows.setUint32(number * 4, 2 ** 24 + file.length)
    if (number <= objects.length)
      file += `${number} 0 obj${objects[number - 1]}\nendobj\n`
  }
  const table = stream(
    `/Type/XRef/Root 1 0 R/Size ${SPARE_OBJECTS}/W[1 3 0]`,
    new Uint8Array(rows.buffer),
  )
  return strToU8(
    `${file}${objects.length + 1} 0 obj${table}\nendobj\nstartxref\n${file.length}\n%%EOF`,
    true,
  )
}

/**
 * WebAssembly is compiled function by function on first use, and optimised once
 * it runs hot, so a first page takes several times as long as later ones. Each
 * step opens a small sample and draws one of its pages.
 */
export const createWarmUp = (open: PdfEngine['open']): PdfEngine['warmUp'] => {
  const { draws, pixels } = WARM_UP
  let sample: Uint8Array | undefined
  let step = 0
  return () => {
    if (step === draws) return false
    const opened = open(memorySource((sample ??= writeWarmUpSample())))
    if (!opened.ok) throw new Error('PDFium could not open its own sample')
    const page = step++ % CONTENTS.length
    opened.value.measure(page, 1)
    const drawn = opened.value.draw({ page, pixels })
    // A script's loop over every pixel is as slow the first time.
    if (drawn.ok) contentBounds(drawn.value)
    opened.value.close()
    return step < draws
  }
}
