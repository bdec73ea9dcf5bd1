import type { Rect } from '@/@types/geometry'
import type { PhotoSource, PreparedPhoto } from '@/@types/notebook'
import { PHOTO_QUALITY } from '@/constants/notebook'
import {
  boundedPixels,
  photoParts,
} from '@/utils/notebook/notebook-page.helpers'

const cutOut = async (
  upright: ImageBitmap,
  part: Rect,
): Promise<PreparedPhoto> => {
  const { width, height } = boundedPixels(part)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.scale(width / part.width, height / part.height)
  context.drawImage(upright, -part.x, -part.y)
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY,
  })
  const bytes = new Uint8Array(await jpeg.arrayBuffer())
  return { bytes, width, height, extension: 'jpg' }
}

export const photoSource: PhotoSource = {
  prepare: async (uri) => {
    const upright = await createImageBitmap(await (await fetch(uri)).blob())
    try {
      const photos: PreparedPhoto[] = []
      for (const part of photoParts(upright))
        photos.push(await cutOut(upright, part))
      return photos
    } finally {
      upright.close()
    }
  },
  release: (uri) => URL.revokeObjectURL(uri),
}
