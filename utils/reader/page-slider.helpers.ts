import { clamp } from '@/utils/common/number.helpers'

// Pixels from the track: full speed up to the first, the finest from the second.
const FINER_FROM = 40
const FINEST_FROM = 220
const FINEST_PIXELS_PER_PAGE = 12

/** How far a finger's sideways pixel moves the slider, at a distance from the track. */
export const pagesPerPixel = (
  pageCount: number,
  trackWidth: number,
  distance: number,
): number => {
  'worklet'
  const full = (pageCount - 1) / Math.max(trackWidth, 1)
  const finest = 1 / FINEST_PIXELS_PER_PAGE
  if (full <= finest) return full
  const share = (distance - FINER_FROM) / (FINEST_FROM - FINER_FROM)
  return full * (finest / full) ** clamp(share, 0, 1)
}

/**
 * The page that a typed number names, or null. It takes full-width digits, and
 * thousands set apart in any language's way: "2,500", "2.500", "2 500".
 */
export const typedPage = (text: string, pageCount: number): number | null => {
  const typed = text.normalize('NFKC').trim()
  if (!/^(\d+|\d{1,3}([,.' ]\d{3})+)$/.test(typed)) return null
  const number = Number(typed.replace(/\D/g, ''))
  return number >= 1 && number <= pageCount ? number - 1 : null
}
