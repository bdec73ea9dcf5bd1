import type { Point, Rect } from '@/@types/geometry'

/** The first of the items with the lowest cost. */
export const leastBy = <Item>(
  items: Item[],
  costOf: (item: Item) => number,
): Item => {
  let [least, lowest] = [items[0], Infinity]
  for (const item of items) {
    const cost = costOf(item)
    if (cost < lowest) [least, lowest] = [item, cost]
  }
  return least
}

export const centreOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
})

export const enclose = (a: Rect, b: Rect): Rect => {
  const x = Math.min(a.x, b.x)
  const y = Math.min(a.y, b.y)
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  }
}

/** Of one box or more. */
export const boundsOf = (boxes: Rect[]): Rect => boxes.reduce(enclose)

/** How far a point lies outside a box, on each axis. */
export const gapTo = (box: Rect, { x, y }: Point): Point => ({
  x: Math.max(box.x - x, x - box.x - box.width, 0),
  y: Math.max(box.y - y, y - box.y - box.height, 0),
})

export const distanceTo = (box: Rect, point: Point): number => {
  const { x, y } = gapTo(box, point)
  return Math.hypot(x, y)
}
