import type { Rect, Size } from '@/@types/geometry'
import type { Tile } from '@/@types/open-document'
import {
  pixelsAt,
  scaleForPixelCount,
  surfaceScale,
} from '@/utils/page/page-pixels.helpers'

const PATCH_CELL: Size = { width: 1024, height: 1024 }
const BAND_PIXELS = 2_000_000
const BAND_HEIGHT_LIMIT = 4096
const BACKDROP_PIXELS = 2_400_000

const cellsOver = (pixels: Size, cell: Size, area: Rect): Rect[] => {
  const left = Math.max(0, Math.floor(area.x / cell.width) * cell.width)
  const top = Math.max(0, Math.floor(area.y / cell.height) * cell.height)
  const right = Math.min(pixels.width, area.x + area.width)
  const bottom = Math.min(pixels.height, area.y + area.height)
  const cells: Rect[] = []
  for (let y = top; y < bottom; y += cell.height) {
    for (let x = left; x < right; x += cell.width) {
      cells.push({
        x,
        y,
        width: Math.min(cell.width, pixels.width - x),
        height: Math.min(cell.height, pixels.height - y),
      })
    }
  }
  return cells
}

export const needsPatch = (size: Size, scale: number): boolean =>
  surfaceScale(size, scale) < scale

/**
 * A whole page in even bands, which several workers can draw at once. Under a
 * patch they are only a backdrop, the same at every zoom.
 */
export const surfaceTiles = (
  page: number,
  size: Size,
  wantedScale: number,
): Tile[] => {
  const scale = needsPatch(size, wantedScale)
    ? surfaceScale(size, scaleForPixelCount(size, BACKDROP_PIXELS))
    : wantedScale
  const pixels = pixelsAt(size, scale)
  const tallest = Math.min(BAND_PIXELS / pixels.width, BAND_HEIGHT_LIMIT)
  const count = Math.ceil(pixels.height / tallest)
  const band = { width: pixels.width, height: Math.ceil(pixels.height / count) }
  return cellsOver(pixels, band, { x: 0, y: 0, ...pixels }).map((clip) => ({
    page,
    scale,
    pixels,
    clip,
  }))
}

/** The cells of a fixed grid that cover an area in points, so a pan draws only what is new. */
export const patchTiles = (
  page: number,
  size: Size,
  scale: number,
  area: Rect,
): Tile[] => {
  const pixels = pixelsAt(size, scale)
  return cellsOver(pixels, PATCH_CELL, {
    x: area.x * scale,
    y: area.y * scale,
    width: area.width * scale,
    height: area.height * scale,
  }).map((clip) => ({ page, scale, pixels, clip }))
}

export const tileKey = ({ page, scale, pixels, clip }: Tile): string =>
  [
    page,
    scale,
    pixels.width,
    pixels.height,
    clip.x,
    clip.y,
    clip.width,
    clip.height,
  ].join('-')

/** Whether a band reaches into an area in points. */
export const touches = ({ scale, clip }: Tile, area: Rect): boolean =>
  clip.y < (area.y + area.height) * scale &&
  clip.y + clip.height > area.y * scale

/** From 0 for a tile in the middle of an area, towards 1 for one far from it. */
export const remoteness = ({ scale, clip }: Tile, area: Rect): number => {
  const distance = Math.hypot(
    (clip.x + clip.width / 2) / scale - (area.x + area.width / 2),
    (clip.y + clip.height / 2) / scale - (area.y + area.height / 2),
  )
  return distance / (distance + 1)
}
