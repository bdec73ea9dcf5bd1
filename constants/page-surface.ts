import type { SurfaceTraits } from '@/@types/open-document'

/** A native view is one bitmap: at most 28 MB, and within any phone's largest texture. */
export const SURFACE: SurfaceTraits = {
  maxWidth: 2300,
  maxHeight: 4096,
  maxPixels: 7_000_000,
  isDrawnByEngine: false,
}
