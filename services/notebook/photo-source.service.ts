import { File, Paths } from 'expo-file-system'
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator'

import type { PhotoSource, PreparedPhoto } from '@/@types/notebook'
import { PHOTO_QUALITY } from '@/constants/notebook'
import {
  boundedPixels,
  photoParts,
} from '@/utils/notebook/notebook-page.helpers'

/** As a JPEG, what is clear in one of these would turn black on Android. */
const MAY_BE_CLEAR = /\.(png|webp|gif)$/i

/** Only a copy in the app's cache is ever deleted, never the user's original. */
const release = (uri: string): void => {
  if (!uri.startsWith(Paths.cache.uri)) return
  const copy = new File(uri)
  if (copy.exists) copy.delete()
}

/** Renders a context's picture, and frees the pixels of both once `work` is done. */
const withImage = async <Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> => {
  let image: ImageRef | undefined
  try {
    image = await context.renderAsync()
    return await work(image)
  } finally {
    image?.release()
    context.release()
  }
}

const encode = async (
  image: ImageRef,
  isPng: boolean,
): Promise<PreparedPhoto> => {
  const { uri, width, height } = await image.saveAsync({
    format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: PHOTO_QUALITY,
  })
  try {
    const bytes = await new File(uri).bytes()
    return { bytes, width, height, extension: isPng ? 'png' : 'jpg' }
  } finally {
    release(uri)
  }
}

export const photoSource: PhotoSource = {
  // Both systems turn a picture upright as they load it.
  prepare: (source) =>
    withImage(ImageManipulator.manipulate(source), async (upright) => {
      const isPng = MAY_BE_CLEAR.test(source)
      const photos: PreparedPhoto[] = []
      for (const { x, y, ...size } of photoParts(upright)) {
        const part = ImageManipulator.manipulate(upright)
          .crop({ originX: x, originY: y, ...size })
          .resize(boundedPixels(size))
        photos.push(await withImage(part, (image) => encode(image, isPng)))
      }
      return photos
    }),
  release,
}
