import type { Jpeg } from '@/@types/engine'
import type { Size } from '@/@types/geometry'
import { SURFACE } from '@/constants/page-surface'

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
    SURFACE.maxHeight / size.height,
    scaleForPixelCount(size, SURFACE.maxPixels),
  )

export const jpegUri = (jpeg: Jpeg): string => `data:image/jpeg;base64,${jpeg}`

/** Whether a page of this size has exactly these pixels at this scale. */
export const comesOutAt = (
  size: Size,
  scale: number,
  pixels: Size,
): boolean => {
  const { width, height } = pixelsAt(size, scale)
  return width === pixels.width && height === pixels.height
}
