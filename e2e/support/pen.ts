import { expect, type Page } from '@playwright/test'

import { devtools } from './devtools'
import { between, type Point } from './touch'

/** `pressure` runs from 0 to 1. */
export type PenPoint = Point & { pressure?: number }

export const straightLine = (from: Point, to: Point, steps = 12): Point[] =>
  Array.from({ length: steps + 1 }, (_, n) => between(from, to, n / steps))

const sendPen = async (
  page: Page,
  type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
  { x, y, pressure = 0.5 }: PenPoint,
  button: 'left' | 'right' = 'left',
) =>
  (await devtools(page)).send('Input.dispatchMouseEvent', {
    type,
    x,
    y,
    pointerType: 'pen',
    button,
    buttons: type === 'mouseReleased' ? 0 : { left: 1, right: 2 }[button],
    clickCount: type === 'mouseMoved' ? 0 : 1,
    force: type === 'mouseReleased' ? 0 : pressure,
  })

/** Puts the pen down and leaves it there. */
export const penDown = async (page: Page, start: PenPoint) => {
  let at = start
  await sendPen(page, 'mousePressed', at)
  return {
    moveThrough: async (points: PenPoint[]) => {
      for (at of points) await sendPen(page, 'mouseMoved', at)
    },
    lift: () => sendPen(page, 'mouseReleased', at),
  }
}

export const penStroke = async (page: Page, [start, ...rest]: PenPoint[]) => {
  const pen = await penDown(page, start)
  await pen.moveThrough(rest)
  await pen.lift()
}

/** Waits until a touch no longer counts as the hand that held the pen. */
export const handLeaves = (page: Page) =>
  expect(page.getByTestId('reader-back')).toHaveCSS('pointer-events', 'auto')

export const pressBarrelButton = async (page: Page, at: Point) => {
  await sendPen(page, 'mousePressed', at, 'right')
  await sendPen(page, 'mouseReleased', at, 'right')
}
