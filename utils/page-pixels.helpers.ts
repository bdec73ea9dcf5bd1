import type { Rect, Size } from '@/@types/geometry'
import { SURFACE } from '@/constants/page-surface'

const PATCH_TILE = 1024
const BAND_PIXELS = 1_200_000

/** A scale is device pixels for each page point: the zoom times the pixel ratio. */
export const pixelsAt = (size: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(size.width * scale)),
  height: Math.max(1, Math.round(size.height * scale)),
})

export const scaleForPixelCount = (size: Size, pixelCount: number): number =>
  Math.sqrt(pixelCount / (size.width * size.height))

/** `scale` itself where a surface can hold the whole page at it, else the most that it can. */
export const surfaceScale = (size: Size, scale: number): number =>
  Math.min(
    scale,
    SURFACE.maxWidth / size.width,
    scaleForPixelCount(size, SURFACE.maxPixels),
  )

export const scaleRect = (rect: Rect, scale: number): Rect => ({
  x: rect.x * scale,
  y: rect.y * scale,
  width: rect.width * scale,
  height: rect.height * scale,
})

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

/** Cuts a whole page into even bands, which several workers can draw at once. */
export const bandsOf = (pixels: Size): Rect[] => {
  const count = Math.ceil((pixels.width * pixels.height) / BAND_PIXELS)
  const band = { width: pixels.width, height: Math.ceil(pixels.height / count) }
  return cellsOver(pixels, band, { x: 0, y: 0, ...pixels })
}

/** The squares of a fixed grid that cover an area, so a pan draws only what is new. */
export const squaresOver = (pixels: Size, area: Rect): Rect[] =>
  cellsOver(pixels, { width: PATCH_TILE, height: PATCH_TILE }, area)
