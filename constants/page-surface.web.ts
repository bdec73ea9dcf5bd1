import type { SurfaceTraits } from '@/@types/open-document'

/** Enough for a page that fills the width of the largest tablet on its side. */
export const SURFACE: SurfaceTraits = {
  maxWidth: 4096,
  maxPixels: 11_000_000,
  isDrawnByEngine: true,
}
