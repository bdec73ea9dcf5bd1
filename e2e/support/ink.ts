import { expect, type Locator, type Page } from '@playwright/test'
import sharp from 'sharp'

import { type Stroke } from '@/@types/ink'

import { SCREEN_SCALE } from './browser'
import { readDatabase } from './database'
import { type Point } from './touch'

export const drawnStrokes = (page: Page, pageNumber = 1) =>
  page.getByTestId(`ink-${pageNumber}`).locator('path')

/** The rows in SQLite, the oldest first, once there are this many. */
export const storedStrokes = async (page: Page, count: number) => {
  let rows = []
  await expect(async () => {
    const database = await readDatabase(page)
    rows = database.prepare('SELECT * FROM strokes ORDER BY createdAt').all()
    expect(rows).toHaveLength(count)
  }).toPass({ timeout: 30_000 })
  return rows.map((row): Stroke => ({ ...row, points: JSON.parse(row.points) }))
}

/** Turns a page's points into screen places, as the page lies now. */
export const placesOn = async (
  within: Page | Locator,
  pageNumber = 1,
  width = 612,
) => {
  const box = (await within.getByTestId(`page-${pageNumber}`).boundingBox())!
  const zoom = box.width / width
  return (x: number, y: number) => ({
    x: box.x + x * zoom,
    y: box.y + y * zoom,
  })
}

/** The colours of the screen's pixels, in an upright run of 24 CSS pixels through a place. */
export const pixelsThrough = async (page: Page, { x, y }: Point) => {
  const clip = { x: Math.round(x), y: Math.round(y) - 12, width: 1, height: 24 }
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer({ resolveWithObject: true })
  return Array.from({ length: info.height }, (_, row) => {
    const [red, green, blue] = data.subarray(row * info.width * info.channels)
    return { red, green, blue }
  })
}

/** In CSS pixels, how much ink of the first pen that run crosses, and how much of it is blurred. */
export const inkAcross = async (page: Page, at: Point) => {
  const pixels = await pixelsThrough(page, at)
  const cover = pixels.map(({ red }) => (255 - red) / (255 - 0x0f))
  return {
    width: cover.reduce((sum, share) => sum + share) / SCREEN_SCALE,
    blur: cover.filter((is) => is > 0.05 && is < 0.95).length / SCREEN_SCALE,
  }
}

export const expectInkAt = (page: Page, at: Point) =>
  expect
    .poll(async () => {
      const middle = (await pixelsThrough(page, at)).slice(20, 28)
      return Math.min(...middle.map(({ red }) => red))
    })
    .toBeLessThan(110)
