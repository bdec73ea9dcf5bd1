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

export const boundsOf = (boxes: Rect[]): Rect => {
  const x = Math.min(...boxes.map((box) => box.x))
  const y = Math.min(...boxes.map((box) => box.y))
  return {
    x,
    y,
    width: Math.max(...boxes.map((box) => box.x + box.width)) - x,
    height: Math.max(...boxes.map((box) => box.y + box.height)) - y,
  }
}

/** How far a point lies outside a box, on each axis. */
export const gapTo = (box: Rect, { x, y }: Point): Point => ({
  x: Math.max(box.x - x, x - box.x - box.width, 0),
  y: Math.max(box.y - y, y - box.y - box.height, 0),
})

export const distanceTo = (box: Rect, point: Point): number => {
  const { x, y } = gapTo(box, point)
  return Math.hypot(x, y)
}
