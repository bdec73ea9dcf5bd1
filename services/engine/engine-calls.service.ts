import { fromByteArray } from 'base64-js'

import type {
  CallInput,
  CallOutput,
  CroppedBitmap,
  DocumentCallName,
  Jpeg,
  PageText,
  TileRequest,
} from '@/@types/engine'
import type { Rect } from '@/@types/geometry'
import type { ByteSource, PdfDocument } from '@/@types/pdf/pdfium'
import { printedSpan } from '@/utils/documents/text-area.helpers'
import { contentBounds } from '@/utils/engine/content-bounds.helpers'
import {
  comesOutAt,
  pixelsAt,
  scaleForPixelCount,
} from '@/utils/page/page-pixels.helpers'
import { foldText } from '@/utils/text/text-folding.helpers'

const THUMBNAIL_QUALITY = 0.72
const SAMPLE_PIXELS = 250_000
const CORNER_BYTES = 8
const PICTURE_QUALITY = 0.92
/** A page that scrolls into view waits about this long behind a search. */
const TEXT_TURN_MS = 40

type CallHandlers = {
  [Name in DocumentCallName]: (
    document: PdfDocument,
    input: CallInput<Name>,
  ) => CallOutput<Name> | Promise<CallOutput<Name>>
}

const hasItsSize = (
  document: PdfDocument,
  { page, pixels, estimatedAt }: TileRequest,
): boolean => {
  if (estimatedAt === undefined) return true
  const size = document.measure(page, 1).at(0)
  return size !== undefined && comesOutAt(size, estimatedAt, pixels)
}

const drawImage = (
  document: PdfDocument,
  request: TileRequest,
): ImageData | null => {
  if (request.trustsCounts) document.trustCounts()
  if (!hasItsSize(document, request)) return null
  const drawn = document.draw(request)
  if (!drawn.ok) return null
  return new ImageData(drawn.value.data, drawn.value.width, drawn.value.height)
}

const encode = async (
  image: ImageData,
  format: ImageEncodeOptions,
  box: Rect = { x: 0, y: 0, width: image.width, height: image.height },
): Promise<Uint8Array> => {
  const canvas = new OffscreenCanvas(box.width, box.height)
  // The hint keeps the pixels off the GPU, which would only hand them back.
  canvas
    .getContext('2d', { willReadFrequently: true })
    ?.putImageData(image, -box.x, -box.y)
  const file = await canvas.convertToBlob(format)
  // A worker seldom collects its garbage, so the pixels are freed by hand.
  canvas.width = 0
  return new Uint8Array(await file.arrayBuffer())
}

const toJpeg = async (image: ImageData, quality: number): Promise<Jpeg> =>
  fromByteArray(await encode(image, { type: 'image/jpeg', quality }))

const HANDLERS: CallHandlers = {
  pageCount: (document) => document.pageCount,
  hasTrueCounts: (document) => document.hasTrueCounts(),
  measure: (document, { first, count, trustsCounts }) => {
    if (trustsCounts) document.trustCounts()
    return document.measure(first, count)
  },
  thumbnail: async (document, { pixelCount, size, ...address }) => {
    const points = size ?? document.measure(address.page, 1).at(0)
    if (!points) return null
    const pixels = pixelsAt(points, scaleForPixelCount(points, pixelCount))
    const image = drawImage(document, { ...address, pixels })
    if (!image) return null
    const jpeg = await toJpeg(image, THUMBNAIL_QUALITY)
    return { jpeg, isDamaged: document.isDamaged(address) }
  },
  printedSpan: (document, { size, ...address }) => {
    const pixels = pixelsAt(size, scaleForPixelCount(size, SAMPLE_PIXELS))
    const drawn = document.draw({ ...address, pixels })
    return drawn.ok ? printedSpan(drawn.value) : null
  },
  picture: (document, request) => {
    const image = drawImage(document, request)
    return image && toJpeg(image, PICTURE_QUALITY)
  },
  glyphs: (document, address) => {
    const read = document.glyphs(address)
    return read.ok ? read.value : { text: '', boxes: [] }
  },
  links: (document, address) => {
    const read = document.links(address)
    return read.ok ? read.value : []
  },
  destination: (document, { place }) => document.destination(place),
  outline: (document) => document.outline(),
  labelRanges: (document) => document.labelRanges(),
  title: (document) => document.title(),
  structure: ({ objectCalls }) => objectCalls.structure(null),
  object: ({ objectCalls }, request) => objectCalls.object(request),
  namesIn: ({ objectCalls }, request) => objectCalls.namesIn(request),
  placement: ({ objectCalls }, request) => objectCalls.placement(request),
  texts: (document, { page, objectNumbers }) => {
    const endsAt = performance.now() + TEXT_TURN_MS
    const texts: PageText[] = []
    for (const objectNumber of objectNumbers) {
      const address = { page: page + texts.length, objectNumber }
      const read = document.text(address)
      const text = read.ok ? foldText(read.value) : ''
      texts.push({ text, isDamaged: document.isDamaged(address) })
      if (performance.now() > endsAt) break
    }
    return texts
  },
  bitmap: async (document, request) => {
    const image = drawImage(document, request)
    if (!image) return null
    const { x, y, width, height } = contentBounds(image)
    return { x, y, bitmap: await createImageBitmap(image, x, y, width, height) }
  },
  encode: async (document, request) => {
    const image = drawImage(document, request)
    if (!image) return null
    const box = contentBounds(image)
    const png = await encode(image, { type: 'image/png' }, box)
    const file = new Uint8Array(CORNER_BYTES + png.length)
    new Uint32Array(file.buffer, 0, 2).set([box.x, box.y])
    file.set(png, CORNER_BYTES)
    return file
  },
}

/** Runs in a worker. */
export const answerCall = async <Name extends DocumentCallName>(
  document: PdfDocument,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> => HANDLERS[name](document, input)

export const decodePicture = async (
  file: ByteSource,
): Promise<CroppedBitmap | null> => {
  const bytes = new Uint8Array(file.size)
  file.read(0, bytes)
  file.close()
  const png = new Blob([bytes.subarray(CORNER_BYTES)])
  const bitmap = await createImageBitmap(png).catch(() => null)
  if (!bitmap) return null
  const [x, y] = new Uint32Array(bytes.buffer, 0, 2)
  return { x, y, bitmap }
}
