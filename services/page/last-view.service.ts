import type { CroppedBitmap, GetPriority } from '@/@types/engine'
import type { PageSource, Tile } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { SURFACE } from '@/constants/page-surface'
import {
  type CacheEntry,
  documentCache,
  pathOf,
} from '@/services/cache/document-cache.service'
import { engine } from '@/services/engine/engine.service'
import { tileKey } from '@/utils/page/tiles.helpers'

const SHELF = 'last-view'

const onScreen = new WeakMap<PageSource, Map<object, Tile[]>>()

const entryOf = ({ file }: PageSource, tile: Tile): CacheEntry => ({
  file: file.path,
  shelf: SHELF,
  name: `${tileKey(tile)}.tile`,
})

/** Each layer of each page says which of its tiles are in view. */
export const noteOnScreen = (
  pageSource: PageSource,
  layer: object,
  tiles: Tile[],
): void => {
  const layers = onScreen.get(pageSource) ?? new Map<object, Tile[]>()
  onScreen.set(pageSource, layers)
  if (tiles.length > 0) layers.set(layer, tiles)
  else layers.delete(layer)
}

/**
 * Stores what is in view, without loss, so that a reopen is sharp before the
 * engine has read the file's index. A phone's own view does not wait for the engine.
 */
export const keepLastView = async (pageSource: PageSource): Promise<void> => {
  const { file, measureOf } = pageSource
  const tiles = [...(onScreen.get(pageSource)?.values() ?? [])].flat()
  if (!SURFACE.isDrawnByEngine || file.password !== undefined) return
  if (tiles.every((tile) => isTileKept(pageSource, tile))) return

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
      await documentCache.write(entryOf(pageSource, tile), encoded.value)
  }
  await Promise.all(tiles.map(keep))
}

export const isTileKept = (pageSource: PageSource, tile: Tile): boolean =>
  documentCache.has(entryOf(pageSource, tile))

/** A worker reads it, since the page's own thread is busy building the reader. */
export const readKeptTile = async (
  pageSource: PageSource,
  tile: Tile,
  getPriority: GetPriority,
): Promise<CroppedBitmap | null> => {
  const path = pathOf(entryOf(pageSource, tile))
  const decoded = await engine.call({ path }, 'decode', null, getPriority)
  return decoded.ok ? decoded.value : null
}
