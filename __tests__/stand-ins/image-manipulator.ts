/**
 * expo-image-manipulator on sharp. As on both systems, a picture is upright once
 * loaded, a context keeps its changes, and a result is saved to the cache.
 */
import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { disk } from './expo-file-system'
import { requireInNode } from './node-side'

const sharp = requireInNode('sharp')

/** The native objects that have not been released. */
export const held = new Set()

const shared = (object) => {
  held.add(object)
  return Object.assign(object, { release: () => held.delete(object) })
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

export const ImageManipulator = {
  manipulate: (source) => {
    if (typeof source !== 'string' && !held.has(source))
      throw new Error('The image has been released')
    const image = source.copy?.() ?? sharp(fileURLToPath(source)).autoOrient()
    const context = shared({
      crop: ({ originX: left, originY: top, width, height }) => {
        image.extract({ left, top, width, height })
        return context
      },
      resize: ({ width, height }) => {
        image.resize(width, height, { fit: 'fill' })
        return context
      },
      renderAsync: async () => {
        const drawn = image.clone()
        const { info } = await drawn.raw().toBuffer({ resolveWithObject: true })
        const size = { width: info.width, height: info.height }
        return shared({
          ...size,
          copy: () => drawn.clone(),
          saveAsync: async ({ format }) => {
            const path = join(disk.root, 'Caches', `${randomUUID()}.${format}`)
            await drawn.toFormat(format).toFile(path)
            return { ...size, uri: pathToFileURL(path).href }
          },
        })
      },
    })
    return context
  },
}
