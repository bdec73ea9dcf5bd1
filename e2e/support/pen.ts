import { type Page } from '@playwright/test'

import { devtools } from './devtools'
import { between, type Point } from './touch'

/** `pressure` runs from 0 to 1. */
export type PenPoint = Point & { pressure?: number }

export const straightLine = (from: Point, to: Point, steps = 12): Point[] =>
  Array.from({ length: steps + 1 }, (_, n) => between(from, to, n / steps))

export const penStroke = async (page: Page, points: PenPoint[]) => {
  const session = await devtools(page)
  const send = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    { x, y, pressure = 0.5 }: PenPoint,
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: type === 'mouseReleased' ? 0 : pressure,
    })

  await send('mousePressed', points[0])
  for (const point of points.slice(1)) await send('mouseMoved', point)
  await send('mouseReleased', points[points.length - 1])
}
