import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { requireInNode } from '@/__tests__/stand-ins/node-side'
import { saveEdit } from '@/services/ink/strokes.service'
import { inkSheetOf } from '@/utils/notebook/notebook-page.helpers'

export const sharp = requireInNode('sharp')

export const DETAILS = {
  title: 'Physik für Anfänger',
  folderId: null,
  coverId: 'blue',
  kind: 'notebook',
  paperSize: 'letter',
}

export const filesIn = (folder) =>
  fs
    .readdirSync(join(disk.root, folder), { recursive: true })
    .filter((name) => name.includes('.'))

export const picture = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } })

/** A file in the cache, where the picker and the camera leave theirs. */
export const picked = async (name, image) => {
  const path = join(disk.root, 'Caches', name)
  fs.writeFileSync(path, image ? await image.toBuffer() : 'not a picture')
  return pathToFileURL(path).href
}

/** Stores a level line that is 100 points long. */
export const drawLine = (page, x, y, look = {}) =>
  saveEdit({
    removed: [],
    added: [
      {
        ...inkSheetOf(page),
        id: randomUUID(),
        createdAt: Date.now(),
        tool: 'pen',
        colorHex: '#0000ff',
        widthMm: 3,
        points: [0, 25, 50, 75, 100].map((by) => ({
          x: x + by,
          y,
          pressure: 0.5,
        })),
        ...look,
      },
    ],
  })
