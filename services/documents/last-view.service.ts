import type { InkBitmap, Urgency } from '@/@types/engine'
import type { PageFinder, Tile } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { SURFACE } from '@/constants/page-surface'
import {
  type CacheEntry,
  documentCache,
  pathOf,
} from '@/services/cache/document-cache.service'
import { engine } from '@/services/engine/engine.service'
import { tileKey } from '@/utils/tiles.helpers'

const SHELF = 'last-view'

const onScreen = new WeakMap<PageFinder, Map<object, Tile[]>>()

const entryOf = ({ file }: PageFinder, tile: Tile): CacheEntry => ({
  file: file.path,
  shelf: SHELF,
  name: `${tileKey(tile)}.tile`,
})

/** Each layer of each page says which of its tiles are in view. */
export const noteOnScreen = (
  finder: PageFinder,
  layer: object,
  tiles: Tile[],
): void => {
  const layers = onScreen.get(finder) ?? new Map<object, Tile[]>()
  onScreen.set(finder, layers)
  if (tiles.length > 0) layers.set(layer, tiles)
  else layers.delete(layer)
}

/**
 * Stores what is in view, without loss, so that a reopen is sharp before the
 * engine has read the file's index. A phone's own view does not wait for the engine.
 */
export const keepLastView = async (finder: PageFinder): Promise<void> => {
  const { file, measureOf } = finder
  const tiles = [...(onScreen.get(finder)?.values() ?? [])].flat()
  if (!SURFACE.isDrawnByEngine || file.password !== undefined) return
  if (tiles.every((tile) => isTileKept(finder, tile))) return

  void documentCache.drop(file.path, SHELF)
  const keep = async (tile: Tile): Promise<void> => {
    const { page, pixels, clip } = tile
    const objectNumber = measureOf(page)?.objectNumber
    const request = { page, objectNumber, pixels, clip }
    const encoded = await engine.call(
      file,
      'encode',
      request,
      () => PRIORITY.background,
    )
    if (encoded.ok && encoded.value)
      await documentCache.write(entryOf(finder, tile), encoded.value)
  }
  await Promise.all(tiles.map(keep))
}

export const isTileKept = (finder: PageFinder, tile: Tile): boolean =>
  documentCache.has(entryOf(finder, tile))

/** A worker reads it, since the page's own thread is busy building the reader. */
export const readKeptTile = async (
  finder: PageFinder,
  tile: Tile,
  urgency: Urgency,
): Promise<InkBitmap | null> => {
  const path = pathOf(entryOf(finder, tile))
  const decoded = await engine.call({ path }, 'decode', null, urgency)
  return decoded.ok ? decoded.value : null
}
