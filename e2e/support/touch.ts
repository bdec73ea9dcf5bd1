import { setTimeout as sleep } from 'node:timers/promises'

import { type Locator, type Page } from '@playwright/test'

import { devtools } from './devtools'

export interface Point {
  x: number
  y: number
}

/** Long enough for a velocity tracker to see that the finger has stopped. */
const REST_MS = 150
const SAMPLE_MS = 8

export const centreOf = async (target: Locator): Promise<Point> => {
  const box = await target.boundingBox()
  if (!box) throw new Error(`${target} is not on the screen`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

export const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
})

const sendTouch = async (
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: Point[],
  atMs = Date.now(),
) =>
  (await devtools(page)).send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    timestamp: atMs / 1000,
  })

/** Puts fingers down and leaves them there, to look at the screen in mid-gesture. */
export const touchDown = async (page: Page, ...start: Point[]) => {
  let points = start
  await sendTouch(page, 'touchStart', points)
  return {
    moveTo: async (target: Point | Point[], steps = 10) => {
      const [from, to] = [points, [target].flat()]
      for (let step = 1; step <= steps; step++) {
        points = from.map((point, n) => between(point, to[n], step / steps))
        await sendTouch(page, 'touchMove', points)
      }
    },
    /** Rests first, so that nothing glides on. */
    lift: async () => {
      await sleep(REST_MS)
      await sendTouch(page, 'touchEnd', [])
    },
  }
}

/** Both events are queued at once, so that a busy machine cannot stretch a tap into a hold. */
export const tap = async (page: Page, point: Point) => {
  await Promise.all([
    sendTouch(page, 'touchStart', [point]),
    sendTouch(page, 'touchEnd', []),
  ])
}

export const doubleTap = async (page: Page, point: Point) => {
  await Promise.all([tap(page, point), tap(page, point)])
}

export const longPress = async (page: Page, point: Point) => {
  const finger = await touchDown(page, point)
  // The page's own clock, which fires after the app's shorter timer however busy it is.
  await page.evaluate(() => new Promise((done) => setTimeout(done, 700)))
  await finger.lift()
}

export const drag = async (page: Page, from: Point, to: Point) => {
  const finger = await touchDown(page, from)
  await finger.moveTo(to)
  await finger.lift()
}

/** Moves up at `speed` px/s, on past the screen's edge. Like a finger, it waits for no frame. */
export const dragSteadily = async (
  page: Page,
  from: Point,
  speed: number,
  seconds: number,
) => {
  const finger = await touchDown(page, from)
  const start = performance.now()
  const moves = []
  for (let elapsed = 0; elapsed < seconds;) {
    await sleep(SAMPLE_MS)
    elapsed = (performance.now() - start) / 1000
    const point = { x: from.x, y: from.y - speed * elapsed }
    // A closed page also fails the lift, which reports it.
    moves.push(sendTouch(page, 'touchMove', [point]).catch(() => {}))
  }
  await Promise.all(moves)
  return { lift: finger.lift }
}

/** Lifts at `speed` px/s. The events carry their own times, so load does not change it. */
export const fling = async (
  page: Page,
  from: Point,
  to: Point,
  speed = 4000,
) => {
  const duration = (1000 * Math.hypot(to.x - from.x, to.y - from.y)) / speed
  const steps = Math.max(4, Math.round(duration / SAMPLE_MS))
  const start = Date.now()
  await sendTouch(page, 'touchStart', [from], start)
  for (let step = 1; step < steps; step++) {
    const share = step / steps
    const at = start + duration * share
    await sendTouch(page, 'touchMove', [between(from, to, share)], at)
  }
  // Queued together, so that a busy machine puts no pause before the lift.
  await Promise.all([
    sendTouch(page, 'touchMove', [to], start + duration),
    sendTouch(page, 'touchEnd', [], start + duration + 1),
  ])
}

/** Two fingers either side of `centre`, whose gap goes from one width to the other. */
export const pinch = async (
  page: Page,
  centre: Point,
  fromGap: number,
  toGap: number,
) => {
  const pair = (gap: number) =>
    [-0.5, 0.5].map((side) => ({ x: centre.x + side * gap, y: centre.y }))
  const fingers = await touchDown(page, ...pair(fromGap))
  await fingers.moveTo(pair(toGap), 20)
  await fingers.lift()
}

export const threeFingerSwipe = async (page: Page, from: Point, to: Point) => {
  const hand = ({ x, y }: Point) =>
    [-50, 0, 50].map((gap) => ({ x, y: y + gap }))
  const fingers = await touchDown(page, ...hand(from))
  await fingers.moveTo(hand(to))
  await fingers.lift()
}
