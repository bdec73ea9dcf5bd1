import type { SurfaceTraits } from '@/@types/open-document'

/** Enough for a page that fills the width of the largest tablet on its side. */
export const SURFACE: SurfaceTraits = {
  maxWidth: 4096,
  maxHeight: Infinity,
  maxPixels: 11_000_000,
  isDrawnByEngine: true,
}
