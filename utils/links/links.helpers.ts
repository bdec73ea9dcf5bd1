import type { Point } from '@/@types/geometry'
import type { Destination, PageLink } from '@/@types/navigation'
import type { PageColumn, Position, Scene } from '@/@types/viewport'
import { distanceTo, leastBy } from '@/utils/common/rect.helpers'
import { topOfPage } from '@/utils/viewport/scene-moves.helpers'

/** Points left above and before a destination, which is often a text's baseline. */
export const DESTINATION_MARGIN = 14

/** Shows a destination at the top of the view, at the zoom that the view has. */
export const positionFor = (
  { page, x, y }: Destination,
  { position, view }: Scene,
  column: PageColumn,
): Position => {
  const place = topOfPage(position, page)
  const { width, height } = column.sizeOf(page)
  if (y !== null && y > DESTINATION_MARGIN) {
    place.offsetY = Math.min(y, height) - DESTINATION_MARGIN
  }
  if (x !== null && position.fit === null) {
    const shown = view.width / position.zoom
    place.offsetX = x - DESTINATION_MARGIN + (shown - width) / 2
  }
  return place
}

/** The nearest link within `reach` of a point, since a finger is wider than a line. */
export const linkNear = (
  links: PageLink[],
  point: Point,
  reach: number,
): PageLink | undefined => {
  const distanceOf = ({ box }: PageLink): number => distanceTo(box, point)
  const near = links.filter((link) => distanceOf(link) <= reach)
  return leastBy(near, distanceOf)
}

/** An address as it is shown and opened, or null unless it is http, https or mailto. */
export const outsideAddress = (written: string): string | null => {
  const address = written.trim().replace(/^www\./i, 'https://www.')
  if (!/^(https?:\/\/|mailto:)\S/i.test(address)) return null
  // Android matches schemes by case, and escapes keep hidden characters in sight.
  return address
    .replace(/^\w+/, (scheme) => scheme.toLowerCase())
    .replace(/[\s\p{Cc}\p{Cf}]/gu, encodeURIComponent)
}
