import { type Page } from '@playwright/test'

import {
  drag,
  expect,
  handLeaves,
  importAndOpen,
  killApp,
  penDown,
  penStroke,
  pinch,
  readView,
  rotateScreen,
  straightLine,
  tap,
  test,
  touchDown,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import {
  drawnStrokes,
  expectInkAt,
  inkAcross,
  placesOn,
  storedStrokes,
} from '@/e2e/support/ink'
import { smallDocument } from '@/scripts/documents/small-document'

const annotate = async (page: Page, shapes = {}) => {
  const buffer = smallDocument({ pageCount: 8, shapes })
  await importAndOpen(page, { name: 'Manual.pdf', buffer })
  await page.getByTestId('reader-annotate').tap()
  await page.getByTestId('tool-pen-1').tap()
}

const zoomTo = async (page: Page, name: string) => {
  await page.getByTestId('reader-zoom').tap()
  await page.getByRole('menuitem', { name }).tap()
  await waitForRest(page)
  await waitForSharp(page)
}

test('Stylus-only mode', async ({ page }) => {
  await annotate(page)
  const toggle = page.getByRole('button', { name: 'Only the stylus draws' })
  await page.getByTestId('stylus-only').tap()
  await expect(toggle).toHaveAttribute('aria-pressed', 'true')

  const before = await readView(page, 1)
  await drag(page, { x: 200, y: 500 }, { x: 200, y: 380 })
  const after = await readView(page, 1)
  expect((after.offsetY - before.offsetY) * after.zoom).toBeGreaterThan(90)
  await expect(drawnStrokes(page)).toHaveCount(0)

  await penStroke(page, straightLine({ x: 100, y: 300 }, { x: 200, y: 400 }))
  await storedStrokes(page, 1)
  expect(await readView(page, 1)).toEqual(after)

  await handLeaves(page)
  await pinch(page, { x: 200, y: 400 }, 100, 200)
  expect((await readView(page, 1)).zoom).toBeCloseTo(2 * after.zoom, 1)
  await expect(drawnStrokes(page)).toHaveCount(1)
})

test('Thickness', async ({ page }) => {
  await annotate(page)
  await page.getByTestId('tool-nib').tap()
  const slider = page.getByRole('slider', { name: 'Thickness' })
  await slider.tap({ position: { x: 2, y: 22 } })
  await expect(slider).toHaveAttribute('aria-valuetext', '0.1 mm')
  for (let step = 0; step < 4; step++) {
    await page.getByRole('button', { name: 'Thicker' }).tap()
  }
  await expect(slider).toHaveAttribute('aria-valuetext', '0.5 mm')
  await page.getByTestId('sheet-close').tap()

  await zoomTo(page, '100%')
  const at = await placesOn(page)
  await penStroke(page, straightLine(at(220, 140), at(400, 140)))
  const [stroke] = await storedStrokes(page, 1)
  expect(stroke).toMatchObject({ widthMm: 0.5, tool: 'pen', pageIndex: 0 })
  expect(stroke.points[0]).toEqual({ x: 220, y: 140, pressure: 0.5 })
  const { width } = await inkAcross(page, at(306, 140))
  expect(Math.abs(width - 1.42)).toBeLessThan(0.1)

  await zoomTo(page, '400%')
  const close = await inkAcross(page, (await placesOn(page))(306, 140))
  expect(Math.abs(close.width / 4 - 1.42)).toBeLessThan(0.05)
  expect(close.blur).toBeLessThanOrEqual(1)
})

test('one finger draws, two scroll, and a mark at the edge turns no page', async ({
  page,
}) => {
  await annotate(page)
  const before = await readView(page, 1)
  const edge = page.viewportSize()!.width - 20
  await drag(page, { x: 200, y: 500 }, { x: 200, y: 350 })
  await tap(page, { x: edge, y: 400 })
  await penStroke(page, [{ x: edge, y: 450 }])
  await storedStrokes(page, 3)
  expect(await readView(page, 1)).toEqual(before)

  await handLeaves(page)
  const pair = (y: number) => [150, 250].map((x) => ({ x, y }))
  const fingers = await touchDown(page, ...pair(500))
  await fingers.moveTo(pair(400))
  await fingers.lift()
  expect((await readView(page, 1)).offsetY).toBeGreaterThan(before.offsetY + 50)
  await expect(drawnStrokes(page)).toHaveCount(3)
})

test('a palm that lands before or during a stroke draws and moves nothing', async ({
  page,
}) => {
  await annotate(page)
  const before = await readView(page, 1)
  const line = (y: number) => straightLine({ x: 60, y }, { x: 200, y }, 4)
  for (const y of [280, 340]) {
    await handLeaves(page)
    const early = await touchDown(page, { x: 300, y: 520 })
    await penStroke(page, line(y))
    await early.moveTo({ x: 300, y: 440 }, 4)
    await early.lift()

    const pen = await penDown(page, line(y + 30)[0])
    const late = await touchDown(page, { x: 300, y: 520 })
    await late.moveTo({ x: 300, y: 440 }, 4)
    await pen.moveThrough(line(y + 30))
    await late.lift()
    await expectInkAt(page, line(y + 30)[2])
    await pen.lift()
    await page.getByTestId('stylus-only').tap()
  }
  for (const { points } of await storedStrokes(page, 4)) {
    expect(points.map(({ y }) => y)).toEqual(Array(5).fill(points[0].y))
  }
  expect(await readView(page, 1)).toEqual(before)
})

test('ink outlives a kill at pen-up, and stays put on a turned, cropped page', async ({
  page: first,
}) => {
  const shape = { width: 700, height: 500, rotate: 270, cropOrigin: [40, 90] }
  await annotate(first, { 1: shape })
  const at = await placesOn(first, 1, 700)
  await penStroke(first, straightLine(at(200, 300), at(400, 100)))
  const page = await killApp(first)
  await waitForSharp(page)

  const [{ points }] = await storedStrokes(page, 1)
  expect(Math.hypot(points[0].x - 200, points[0].y - 300)).toBeLessThan(1)
  await expectInkAt(page, at(380, 120))
  await zoomTo(page, '150%')
  await expectInkAt(page, (await placesOn(page, 1, 700))(380, 120))
  await rotateScreen(page)
  await waitForRest(page)
  await expectInkAt(page, (await placesOn(page, 1, 700))(380, 120))

  if (page.viewportSize()!.height < 600) return
  await page.getByTestId('reader-split').tap()
  await expect(drawnStrokes(page)).toHaveCount(2)
  for (const pane of await page.getByTestId('reader-viewport').all()) {
    await expectInkAt(page, (await placesOn(pane, 1, 700))(380, 120))
  }
})

test('a whiteboard keeps ink above and left of where it starts', async ({
  page,
}) => {
  await page.getByTestId('library-add').tap()
  await page.getByTestId('add-notebook').tap()
  await page.getByRole('radio', { name: 'Infinite whiteboard' }).tap()
  await page.getByRole('button', { name: 'Create' }).tap()
  await page.getByTestId('tool-pen-1').tap()
  await page.getByTestId('reader-viewport').hover()
  await page.mouse.wheel(-40_000, -40_000)
  await waitForRest(page)
  await penStroke(page, straightLine({ x: 100, y: 400 }, { x: 300, y: 400 }))

  const [{ points }] = await storedStrokes(page, 1)
  expect(Math.max(points[0].x, points[0].y)).toBeLessThan(-10_000)
  await page.reload()
  await expect(drawnStrokes(page)).toHaveCount(1)
  await expectInkAt(page, { x: 200, y: 400 })
})
