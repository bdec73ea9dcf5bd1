import type { Matrix, Rect } from '@/@types/geometry'
import type { PageLink } from '@/@types/pdf/navigation'
import type { Destinations } from '@/services/pdfium/navigation/destinations.service'
import {
  type Pointer,
  readFloats,
  readString,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'
import { distanceTo } from '@/utils/common/rect.helpers'
import { transformBox } from '@/utils/pdfium/page-transform.helpers'

const URI_ACTION = 3
/** Points by which writers' rounding lets a line stick out of its link's box. */
const LEEWAY = 2

const listLinks = (runtime: Runtime, page: Pointer): Pointer[] =>
  withScratch(runtime, 8, (cursor) => {
    const links: Pointer[] = []
    while (runtime.FPDFLink_Enumerate(page, cursor, cursor + 4))
      links.push(runtime.pdfium.HEAPU32[cursor / 4 + 1])
    return links
  })

/** A link that wraps gives each line's corners, since its own box covers other links. */
const boxesOf = (
  runtime: Runtime,
  link: Pointer,
  transform: Matrix,
): Rect[] => {
  const whole = transformBox(
    transform,
    readFloats(runtime, 4, (into) => runtime.FPDFLink_GetAnnotRect(link, into)),
  )
  const count = runtime.FPDFLink_CountQuadPoints(link)
  const lines = Array.from({ length: count }, (_, index) => {
    const corners = readFloats(runtime, 8, (into) =>
      runtime.FPDFLink_GetQuadPoints(link, index, into),
    )
    const [xs, ys] = [0, 1].map((axis) =>
      corners.filter((_value, at) => at % 2 === axis),
    )
    return transformBox(transform, [
      Math.min(...xs),
      Math.max(...ys),
      Math.max(...xs),
      Math.min(...ys),
    ])
  })
  const liesInside = ({ x, y, width, height }: Rect): boolean =>
    distanceTo(whole, { x, y }) <= LEEWAY &&
    distanceTo(whole, { x: x + width, y: y + height }) <= LEEWAY
  return count > 0 && lines.every(liesInside) ? lines : [whole]
}

/** The page may belong to another handle of the same file, whose object numbers agree. */
export const extractLinks = (
  runtime: Runtime,
  openDestinations: () => Destinations,
  page: Pointer,
  transform: Matrix,
): PageLink[] =>
  listLinks(runtime, page).flatMap((link) => {
    const { handle, follow, actionOf } = openDestinations()
    const { document } = handle
    const action = runtime.FPDFLink_GetAction(link)
    const target =
      action && runtime.FPDFAction_GetType(action) === URI_ACTION
        ? readString(runtime, 'utf8', (into, size) =>
            runtime.FPDFAction_GetURIPath(document, action, into, size),
          ).trim()
        : (follow(link, action, () =>
            runtime.FPDFLink_GetDest(document, link),
          ) ?? actionOf(action))
    if (!target) return []
    return boxesOf(runtime, link, transform).map((box) => ({ box, target }))
  })
