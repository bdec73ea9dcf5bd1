import type { Point } from '@/@types/geometry'
import type { InkPoint, Line } from '@/@types/ink'
import type { PageBox, Scene } from '@/@types/viewport'
import { clamp } from '@/utils/common/number.helpers'
import { centreOf } from '@/utils/common/rect.helpers'
import { boxOfLines, rounded } from '@/utils/ink/stroke-geometry.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { lastPageIn } from '@/utils/viewport/page-layout.helpers'
import {
  pageBox,
  pointInView,
  pointOnPage,
  pointUnder,
} from '@/utils/viewport/scene.helpers'

type Transform = [
  { translateX: number },
  { translateY: number },
  { scale: number },
]

/** Lays ink on its page, to the same screen pixel, `shift` pixels aside. */
export const inkTransform = (
  scene: Scene,
  page: number,
  density: number,
  shift?: Point,
): Transform => {
  'worklet'
  const { x, y, zoom } = pageBox(scene, page) ?? { x: 0, y: 100_000, zoom: 1 }
  const snapped = (value: number): number =>
    Math.round(value * density) / density
  return [
    { translateX: snapped(x + (shift?.x ?? 0)) },
    { translateY: snapped(y + (shift?.y ?? 0)) },
    { scale: zoom },
  ]
}

/** Points of one page, `by` pixels further on the screen, in the points of another. */
export const onOtherPage = <At extends Point>(
  scene: Scene,
  [from, to]: [from: number, to: number],
  points: At[],
  by: Point = { x: 0, y: 0 },
): At[] => {
  const { x, y } = pointInView(scene, from, { x: 0, y: 0 })
  const corner = pointOnPage(scene, to, { x: x + by.x, y: y + by.y })
  const scale = zoomOf(scene, from) / zoomOf(scene, to)
  return points.map((at) => ({
    ...at,
    x: corner.x + at.x * scale,
    y: corner.y + at.y * scale,
  }))
}

const middleOf = (line: Line): Point => centreOf(boxOfLines([line]))

/**
 * Limits a move in pixels so that no line's middle leaves the column of pages, or
 * goes further from it: the view cannot be scrolled to what lies beyond.
 */
export const moveLimiter = (
  scene: Scene,
  pages: { page: number; strokes: Line[] }[],
): ((by: Point) => Point) => {
  const { layout } = scene
  if (layout.endless) return (by) => by
  const boxOf = (page: number): PageBox => pageBox(scene, page) as PageBox
  const [first, last] = [boxOf(layout.first), boxOf(lastPageIn(layout))]
  let [left, up, right, down] = [Infinity, Infinity, Infinity, Infinity]
  for (const { page, strokes } of pages) {
    const box = boxOf(page)
    for (const middle of strokes.map(middleOf)) {
      const { x, y } = pointInView(scene, page, middle)
      left = clamp(x - box.x, 0, left)
      right = clamp(box.x + box.width - x, 0, right)
      up = clamp(y - first.y, 0, up)
      down = clamp(last.y + last.height - y, 0, down)
    }
  }
  return ({ x, y }) => ({ x: clamp(x, -left, right), y: clamp(y, -up, down) })
}

/** A line after a move in pixels, on the page that is nearest to its middle. */
export const moved = (
  scene: Scene,
  from: number,
  line: Line,
  by: Point,
): { page: number; points: InkPoint[] } => {
  const { x, y } = pointInView(scene, from, middleOf(line))
  const { page } = pointUnder(scene, { x: x + by.x, y: y + by.y })
  const points = onOtherPage(scene, [from, page], line.points, by)
  return { page, points: points.map(rounded) }
}
