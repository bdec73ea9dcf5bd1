// For the browser. A phone's image view decodes on a thread of its own.
import { LRUCache } from 'lru-cache'

import { readPicture } from '@/services/page/read-picture.service'

const decodedAhead = new LRUCache<string, ImageBitmap>({
  max: 4,
  dispose: (bitmap, _uri, reason) => {
    if (reason !== 'delete') bitmap.close()
  },
})

export const decodePreview = async (uri: string): Promise<ImageBitmap> =>
  createImageBitmap(await readPicture(uri))

/** Decoding takes several turns of the page's thread, and on a slow device each is a frame or more. */
export const decodeAhead = async (
  uri: string,
  isWanted: () => boolean,
): Promise<void> => {
  if (decodedAhead.has(uri)) return
  const bitmap = await decodePreview(uri)
  if (isWanted()) decodedAhead.set(uri, bitmap)
  else bitmap.close()
}

export const dropDecoded = (): void => {
  while (decodedAhead.size > 0) decodedAhead.pop()
}

/** The caller owns the bitmap. */
export const takeDecoded = (uri: string): ImageBitmap | undefined => {
  const bitmap = decodedAhead.get(uri)
  decodedAhead.delete(uri)
  return bitmap
}
