import type { Point, Rect } from '@/@types/geometry'
import type { Destination, PageLink } from '@/@types/pdf/navigation'
import type { PageColumn, Position, Scene } from '@/@types/viewport'
import { centreOf, distanceTo, leastBy } from '@/utils/common/rect.helpers'
import { keptOnPage } from '@/utils/reader/landing.helpers'
import { topOfPage } from '@/utils/viewport/scene-moves.helpers'

/** Points left above and before a destination, which is often a text's baseline. */
export const DESTINATION_MARGIN = 14

/** Shows a destination as high in the view as its page allows, at the zoom that the view has. */
export const positionFor = (
  { page, x, y }: Destination,
  scene: Scene,
  column: PageColumn,
): Position => {
  const { position, view } = scene
  const place = topOfPage(position, page)
  const { width, height } = column.sizeOf(page)
  if (y !== null && y > DESTINATION_MARGIN) {
    place.offsetY = Math.min(y, height) - DESTINATION_MARGIN
  }
  if (x !== null && position.fit === null) {
    const shown = view.width / position.zoom
    place.offsetX = x - DESTINATION_MARGIN + (shown - width) / 2
  }
  return keptOnPage(place, scene, column)
}

const surrounds = (outer: Rect, inner: Rect): boolean =>
  outer.width * outer.height > inner.width * inner.height &&
  distanceTo(outer, inner) === 0 &&
  distanceTo(outer, { x: inner.x + inner.width, y: inner.y + inner.height }) ===
    0

/** How far a point is from a box's middle, in shares of the box's size. */
const offCentre = (box: Rect, { x, y }: Point): number => {
  const centre = centreOf(box)
  return Math.hypot((x - centre.x) / box.width, (y - centre.y) / box.height)
}

/**
 * The nearest link within `reach` of a point, since a finger is wider than a
 * line. Where boxes overlap, it is the innermost, and then the best centred.
 */
export const linkNear = (
  links: PageLink[],
  point: Point,
  reach: number,
): PageLink | undefined => {
  const distanceOf = ({ box }: PageLink): number => distanceTo(box, point)
  const near = links.filter((link) => distanceOf(link) <= reach)
  const hit = near.filter((link) => distanceOf(link) === 0)
  if (hit.length === 0) return leastBy(near, distanceOf)
  const smallest = leastBy(hit, ({ box }) => box.width * box.height)
  return leastBy(
    hit.filter(({ box }) => !surrounds(box, smallest.box)),
    ({ box }) => offCentre(box, point),
  )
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
