import type { PhotoSource } from '@/@types/notebook'
import { PHOTO_QUALITY } from '@/constants/notebook'
import { boundedPixels } from '@/utils/notebook/notebook-page.helpers'

export const photoSource: PhotoSource = {
  prepare: async (uri) => {
    const upright = await createImageBitmap(await (await fetch(uri)).blob())
    const { width, height } = boundedPixels(upright)
    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D
    context.fillStyle = 'white'
    context.fillRect(0, 0, width, height)
    context.imageSmoothingQuality = 'high'
    context.drawImage(upright, 0, 0, width, height)
    upright.close()
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_QUALITY,
    })
    const bytes = new Uint8Array(await jpeg.arrayBuffer())
    return { bytes, width, height, extension: 'jpg' }
  },
  release: (uri) => URL.revokeObjectURL(uri),
}
