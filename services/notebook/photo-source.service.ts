import { File, Paths } from 'expo-file-system'
import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator'

import type { PhotoSource } from '@/@types/notebook'
import { PHOTO_QUALITY } from '@/constants/notebook'
import { boundedPixels } from '@/utils/notebook/notebook-page.helpers'

/** As a JPEG, what is clear in one of these would turn black on Android. */
const MAY_BE_CLEAR = /\.(png|webp|gif)$/i

/** Only a copy in the app's cache is ever deleted, never the user's original. */
const release = (uri: string): void => {
  if (!uri.startsWith(Paths.cache.uri)) return
  const copy = new File(uri)
  if (copy.exists) copy.delete()
}

/** Both systems turn a picture upright as they load it. */
const redraw = async (
  uri: string,
  format: SaveFormat,
): Promise<ImageResult> => {
  const context = ImageManipulator.manipulate(uri)
  const held: { release: () => void }[] = [context]
  try {
    const upright = await context.renderAsync()
    held.push(upright)
    const bounded = await context.resize(boundedPixels(upright)).renderAsync()
    held.push(bounded)
    return await bounded.saveAsync({ format, compress: PHOTO_QUALITY })
  } finally {
    for (const pixels of held) pixels.release()
  }
}

export const photoSource: PhotoSource = {
  prepare: async (source) => {
    const isPng = MAY_BE_CLEAR.test(source)
    const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG
    const { uri, width, height } = await redraw(source, format)
    try {
      const bytes = await new File(uri).bytes()
      return { bytes, width, height, extension: isPng ? 'png' : 'jpg' }
    } finally {
      release(uri)
    }
  },
  release,
}
