import type { Size } from '@/@types/geometry'

const TILE = 256
const TILE_LIMIT = 120

/**
 * The most device pixels for each point at which Android draws all of a page.
 * Past its limit of tiles, the foot of the page stays blurred.
 */
export const largestTiledScale = (size: Size): number => {
  let largest = 0
  for (let columns = 1; columns <= TILE_LIMIT; columns += 1) {
    const rows = Math.floor(TILE_LIMIT / columns)
    // One pixel short, as the native grid is counted in single precision.
    const scale = Math.min(
      (columns * TILE - 1) / size.width,
      (rows * TILE - 1) / size.height,
    )
    largest = Math.max(largest, scale)
  }
  return largest
}
