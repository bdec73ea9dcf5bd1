import type { Point } from '@/@types/geometry'
import type { InkPoint, Line } from '@/@types/ink'
import type { Scene } from '@/@types/viewport'
import { PAGE_GAP } from '@/constants/viewport'
import { clamp } from '@/utils/common/number.helpers'
import { centreOf } from '@/utils/common/rect.helpers'
import { boxOfLines, rounded } from '@/utils/ink/stroke-geometry.helpers'
import {
  lastPageIn,
  pageAt,
  sizeIn,
  topIn,
} from '@/utils/viewport/page-layout.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'

type Transform = [
  { translateX: number },
  { translateY: number },
  { scale: number },
]

/** Lays ink on its page, to the same screen pixel, `shift` page points aside. */
export const inkTransform = (
  scene: Scene,
  page: number,
  density: number,
  shift?: Point,
): Transform => {
  'worklet'
  const { zoom } = scene.position
  const { x, y } = pageBox(scene, page) ?? { x: 0, y: 100_000 }
  const snapped = (value: number): number =>
    Math.round(value * density) / density
  return [
    { translateX: snapped(x + (shift?.x ?? 0) * zoom) },
    { translateY: snapped(y + (shift?.y ?? 0) * zoom) },
    { scale: zoom },
  ]
}

/** What to add to a point of one page to name it in the points of another. */
export const pageOffset = (
  { layout }: Scene,
  from: number,
  to: number,
): Point => ({
  x: (sizeIn(layout, to).width - sizeIn(layout, from).width) / 2,
  y: topIn(layout, from) - topIn(layout, to),
})

const middleOf = (line: Line): Point => centreOf(boxOfLines([line]))

/**
 * Limits a move so that no line's middle leaves the column of pages, or goes
 * further from it: the view cannot be scrolled to what lies beyond.
 */
export const moveLimiter = (
  { layout }: Scene,
  pages: { page: number; strokes: Line[] }[],
): ((by: Point) => Point) => {
  if (layout.endless) return (by) => by
  const end =
    topIn(layout, lastPageIn(layout)) +
    sizeIn(layout, lastPageIn(layout)).height
  let [left, up, right, down] = [Infinity, Infinity, Infinity, Infinity]
  for (const { page, strokes } of pages) {
    for (const { x, y } of strokes.map(middleOf)) {
      left = clamp(x, 0, left)
      right = clamp(sizeIn(layout, page).width - x, 0, right)
      up = clamp(topIn(layout, page) + y, 0, up)
      down = clamp(end - topIn(layout, page) - y, 0, down)
    }
  }
  return ({ x, y }) => ({ x: clamp(x, -left, right), y: clamp(y, -up, down) })
}

/** A line after a move, on the page that is nearest to its middle. */
export const moved = (
  scene: Scene,
  from: number,
  line: Line,
  by: Point,
): { page: number; points: InkPoint[] } => {
  const { layout } = scene
  const y = topIn(layout, from) + middleOf(line).y + by.y
  const page = pageAt(layout, y + PAGE_GAP / 2)
  const offset = pageOffset(scene, from, page)
  const points = line.points.map(({ x, y, pressure }) =>
    rounded({ x: x + by.x + offset.x, y: y + by.y + offset.y, pressure }),
  )
  return { page, points }
}
