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
  manipulate: (uri) => {
    const image = sharp(fileURLToPath(uri)).autoOrient()
    const context = shared({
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
