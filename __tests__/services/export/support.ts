import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { shareAsync } from 'expo-sharing'
import sharp from 'sharp'

import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { requireInNode } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { openDocument } from '@/services/documents/open-document.service'
import { shareMarkedPdf } from '@/services/export/share-marked-pdf.service'
import { saveEdit } from '@/services/ink/strokes.service'
import { writeMark } from '@/services/markup/marks.service'
import { strokePath } from '@/utils/ink/stroke-path.helpers'

const unregister = requireInNode('tsx/cjs/api').register()
const { createPdfWriter } = requireInNode('./scripts/documents/pdf-writer.ts')
unregister()

export const run = (program, ...args) =>
  execFileSync(program, args, { maxBuffer: Infinity, stdio: 'pipe' })

export const saved = (bytes) => {
  const path = join(disk.root, `${randomUUID()}.pdf`)
  fs.writeFileSync(path, bytes)
  return path
}

export const rewritten = (path, options) =>
  saved(run('qpdf', ...options.split(' '), path, '-'))

export const edited = (path, from, to) =>
  saved(
    Buffer.from(fs.readFileSync(path, 'latin1').replace(from, to), 'latin1'),
  )

/** Objects are numbered from 1, and the first is the catalog. A pair is a stream. */
export const pdfOf = (...objects) => {
  const parts = []
  const pdf = createPdfWriter((bytes) => parts.push(bytes))
  for (const body of objects)
    pdf.object(
      Array.isArray(body)
        ? `<<${body[0]}/Length ${body[1].length}>>\nstream\n${body[1]}\nendstream`
        : body,
    )
  pdf.finish(1)
  return saved(Buffer.concat(parts))
}

export const open = async (path, password?) => {
  const record = storeDocument(path, { isProtected: Boolean(password) })
  return (await openDocument(record, { page: 0, password })).value
}

export const stroke = (points, fields = {}) => ({
  tool: 'pen',
  colorHex: '#dc2626',
  widthMm: 2,
  createdAt: 1,
  points: points.map(([x, y, pressure = 0.5]) => ({ x, y, pressure })),
  ...fields,
})

export const draw = ({ record }, pageIndex, ...strokes) =>
  saveEdit({
    removed: [],
    added: strokes.map((one) => ({
      ...one,
      id: randomUUID(),
      ownerId: record.id,
      pageIndex,
    })),
  })

export const mark = ({ record }, pageIndex, fields = {}) =>
  writeMark({
    id: randomUUID(),
    documentId: record.id,
    pageIndex,
    kind: 'highlight',
    quads: [{ x: 40, y: 30, width: 100, height: 20, foot: 'bottom' }],
    textStart: 0,
    textEnd: 1,
    quotedText: null,
    isQuoteFinal: true,
    noteText: null,
    colorHex: '#0ea5e9',
    createdAt: 1,
    ...fields,
  })

export const share = (document, choice, watcher = {}) =>
  shareMarkedPdf(document, choice, {
    signal: new AbortController().signal,
    onProgress: () => {},
    ...watcher,
  })

/** The path of the shared file, which qpdf has checked without a warning. */
export const exported = async (document, choice) => {
  expect(await share(document, choice)).toEqual({ ok: true, value: null })
  const path = saved(
    fs.readFileSync(fileURLToPath(shareAsync.mock.lastCall[0])),
  )
  run('qpdf', `--password=${document.password ?? ''}`, '--check', path)
  return path
}

/** Each page's annotations, as qpdf reads them. */
export const annotationsIn = (path, password = '') => {
  const { pages, qpdf } = JSON.parse(
    run('qpdf', `--password=${password}`, '--json=2', path).toString(),
  )
  const valueOf = (item) =>
    typeof item === 'string' ? qpdf[1][`obj:${item}`].value : item
  return pages.map(({ object }) =>
    (valueOf(valueOf(object)['/Annots']) ?? []).map(valueOf),
  )
}

/** Poppler's picture of a page, at a pixel for each point. Poppler ignores UserUnit. */
export const picture = (path, page, { password = '', userUnit = 1 } = {}) =>
  run(
    'pdftoppm',
    ...`-png -cropbox -r ${72 * userUnit} -f ${page + 1} -l ${page + 1}`.split(
      ' ',
    ),
    ...['-upw', password, '-opw', password, path],
  )

/** A picture with strokes on it, drawn as the browser build draws them. */
export const withInk = async (png, strokes) => {
  const { width, height } = await sharp(png).metadata()
  const paths = (tool) =>
    strokes
      .filter((one) => one.tool === tool)
      .map((one) => `<path d="${strokePath(one)}" fill="${one.colorHex}"/>`)
  const svg = `<svg width="${width}" height="${height}"><g opacity="0.35">${paths('highlighter')}</g>${paths('pen')}</svg>`
  return sharp(png)
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer()
}

const pixelsOf = (png) =>
  sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true })

export const colorAt = async (png, x, y) => {
  const { data, info } = await pixelsOf(png)
  const at = (y * info.width + x) * 3
  return [...data.subarray(at, at + 3)]
}

/** The pixels that differ by more than two ways of smoothing an edge do. */
export const differingPixels = async (one, other) => {
  const [a, b] = await Promise.all([one, other].map(pixelsOf))
  expect(a.info).toEqual(b.info)
  let count = 0
  for (let at = 0; at < a.data.length; at++)
    if (Math.abs(a.data[at] - b.data[at]) > 100) count++
  return Math.ceil(count / 3)
}
