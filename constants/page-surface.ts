import type { SurfaceTraits } from '@/@types/open-document'

/** Android draws a view in at most 120 tiles of 256 pixels. */
export const SURFACE: SurfaceTraits = {
  maxWidth: 2300,
  maxPixels: 7_000_000,
  isDrawnByEngine: false,
}
