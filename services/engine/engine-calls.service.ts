import { fromByteArray } from 'base64-js'

import type {
  CallInput,
  CallOutput,
  DocumentCallName,
  Jpeg,
} from '@/@types/engine'
import type { ByteSource, DrawRequest, PdfDocument } from '@/@types/pdfium'
import { pixelsAt, scaleForPixelCount } from '@/utils/page-pixels.helpers'

const THUMBNAIL_QUALITY = 0.72
const PICTURE_QUALITY = 0.92

type CallHandlers = {
  [Name in DocumentCallName]: (
    document: PdfDocument,
    input: CallInput<Name>,
  ) => CallOutput<Name> | Promise<CallOutput<Name>>
}

const drawImage = (
  document: PdfDocument,
  request: DrawRequest,
): ImageData | null => {
  const drawn = document.draw(request)
  if (!drawn.ok) return null
  return new ImageData(drawn.value.data, drawn.value.width, drawn.value.height)
}

const encode = async (
  image: ImageData,
  format: ImageEncodeOptions,
): Promise<Uint8Array> => {
  const canvas = new OffscreenCanvas(image.width, image.height)
  // The hint keeps the pixels off the GPU, which would only hand them back.
  canvas
    .getContext('2d', { willReadFrequently: true })
    ?.putImageData(image, 0, 0)
  const file = await canvas.convertToBlob(format)
  return new Uint8Array(await file.arrayBuffer())
}

const toJpeg = async (image: ImageData, quality: number): Promise<Jpeg> =>
  fromByteArray(await encode(image, { type: 'image/jpeg', quality }))

const HANDLERS: CallHandlers = {
  pageCount: (document) => document.pageCount,
  measure: (document, { first, count }) => document.measure(first, count),
  thumbnail: (document, { pixelCount, size, ...address }) => {
    const points = size ?? document.measure(address.page, 1).at(0)
    if (!points) return null
    const pixels = pixelsAt(points, scaleForPixelCount(points, pixelCount))
    const image = drawImage(document, { ...address, pixels })
    return image && toJpeg(image, THUMBNAIL_QUALITY)
  },
  picture: (document, request) => {
    const image = drawImage(document, request)
    return image && toJpeg(image, PICTURE_QUALITY)
  },
  bitmap: (document, request) => {
    const image = drawImage(document, request)
    return image && createImageBitmap(image)
  },
  png: (document, request) => {
    const image = drawImage(document, request)
    return image && encode(image, { type: 'image/png' })
  },
}

/** Runs in a worker. */
export const answerCall = async <Name extends DocumentCallName>(
  document: PdfDocument,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> => HANDLERS[name](document, input)

export const decodePicture = (
  file: ByteSource,
): Promise<ImageBitmap | null> => {
  const bytes = new Uint8Array(file.size)
  file.read(0, bytes)
  file.close()
  return createImageBitmap(new Blob([bytes])).catch(() => null)
}
