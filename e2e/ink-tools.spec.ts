import { type Page } from '@playwright/test'

import {
  centreOf,
  drag,
  expect,
  handLeaves,
  importAndOpen,
  penStroke,
  type Point,
  pressBarrelButton,
  restartApp,
  straightLine,
  test,
} from '@/e2e/support'
import {
  drawnStrokes,
  expectInkAt,
  pixelsThrough,
  placesOn,
  storedStrokes,
} from '@/e2e/support/ink'
import { smallDocument } from '@/scripts/documents/small-document'

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true })
const draw = (page: Page, from: Point, to: Point) =>
  penStroke(page, straightLine(from, to, 6))

test.beforeEach(async ({ page }) => {
  const lines = { 1: Array(12).fill('E'.repeat(40)) }
  const buffer = smallDocument({ pageCount: 4, lines })
  await importAndOpen(page, { name: 'Manual.pdf', buffer })
  await page.getByTestId('reader-annotate').tap()
})

test('each pen remembers its own colour, and twelve swatches are kept', async ({
  page,
}) => {
  const at = await placesOn(page)
  await button(page, 'Pen 2').tap()
  await page.getByTestId('tool-nib').tap()
  const hex = page.getByLabel('Hex code')
  await hex.fill('teal')
  await hex.press('Enter')
  await expect(page.getByText('Enter a hex code such as')).toBeVisible()
  for (let shade = 10; shade < 22; shade++) {
    await hex.fill(`0088${shade}`)
    await button(page, 'Save colour').tap()
  }
  await hex.fill(' #AA00CC ')
  await expect(button(page, 'Save colour')).toBeDisabled()

  await restartApp(page)
  await page.getByTestId('reader-annotate').tap()
  for (const pen of ['Pen 1', 'Pen 2']) {
    await button(page, pen).tap()
    await draw(page, at(100, 450), at(300, 450))
  }
  const colors = (await storedStrokes(page, 2)).map((one) => one.colorHex)
  expect(colors).toEqual(['#0f172a', '#aa00cc'])
  await page.getByTestId('tool-nib').tap()
  await page.getByRole('radio', { name: '#008821' }).tap()
  await button(page, 'Remove colour').tap()
  await expect(page.getByText('Saved colours: 11 of 12')).toBeVisible()
})

test('neither a refused hex code nor a swipe that closes the sheet changes the pen', async ({
  page,
}) => {
  const at = await placesOn(page)
  await page.getByTestId('tool-nib').tap()
  const hex = page.getByLabel('Hex code')
  await hex.clear()
  await hex.pressSequentially('#11223344')
  await hex.press('Enter')
  await expect(page.getByText('Enter a hex code such as')).toBeVisible()

  const slider = page.getByRole('slider', { name: 'Thickness' })
  const start = await centreOf(slider)
  await drag(page, start, { x: start.x, y: page.viewportSize()!.height - 4 })
  await expect(slider).toBeHidden()
  await draw(page, at(100, 450), at(300, 450))
  expect(await storedStrokes(page, 1)).toMatchObject([
    { colorHex: '#0f172a', widthMm: 0.5 },
  ])

  await page.getByTestId('tool-nib').tap()
  await slider.hover()
  const middle = await centreOf(slider)
  await drag(page, middle, { ...middle, x: page.viewportSize()!.width - 4 })
  await expect(slider).toHaveAttribute('aria-valuetext', '10.0 mm')
})

test('text shows through many highlighter strokes, and a laser leaves nothing', async ({
  page,
}) => {
  const at = await placesOn(page)
  await button(page, 'Highlighter').tap()
  for (let pass = 0; pass < 5; pass++)
    await draw(page, at(80, 287), at(300, 287))
  const pixels = await pixelsThrough(page, at(200, 287))
  expect(pixels.some(({ red, blue }) => red > 240 && blue < 190)).toBe(true)
  const across = await Promise.all(
    [200, 202, 204].map((x) => pixelsThrough(page, at(x, 287))),
  )
  const covered = across.flat().filter(({ red, blue }) => red - blue > 60)
  expect(Math.min(...covered.map(({ red }) => red))).toBeLessThan(150)

  await button(page, 'Laser').tap()
  await draw(page, at(100, 500), at(300, 500))
  const trail = page.locator('path[fill="#ff1f3d"]')
  await expect(trail).toHaveCount(1)
  await expect(trail).toHaveCount(0)
  await storedStrokes(page, 5)
})

test('the eraser takes whole strokes or an area, and undo and redo follow', async ({
  page,
}) => {
  const at = await placesOn(page)
  await expect(button(page, 'Undo')).toBeDisabled()
  for (const y of [450, 600]) await draw(page, at(100, y), at(500, y))
  const drawn = await storedStrokes(page, 2)

  await button(page, 'Eraser').tap()
  await draw(page, at(300, 420), at(300, 480))
  expect(await storedStrokes(page, 1)).toEqual([drawn[1]])
  await page.getByRole('radio', { name: 'Area' }).tap()
  await draw(page, at(300, 560), at(300, 640))
  const xs = (await storedStrokes(page, 2)).flatMap(({ points }) =>
    points.map(({ x }) => Math.abs(x - 300)),
  )
  expect(Math.min(...xs)).toBeGreaterThan(7)
  expect(Math.min(...xs)).toBeLessThan(18)

  await button(page, 'Undo').tap()
  await storedStrokes(page, 1)
  await button(page, 'Undo').tap()
  expect(await storedStrokes(page, 2)).toEqual(drawn)
  await button(page, 'Redo').tap()
  await expect(drawnStrokes(page)).toHaveCount(1)
})

test('the lasso moves ink over the edge of its page, recolours and deletes it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 })
  await expect
    .poll(async () => (await page.getByTestId('page-1').boundingBox())!.width)
    .toBeLessThan(390)
  const at = await placesOn(page)
  await draw(page, at(150, 450), at(250, 600))
  await draw(page, at(450, 450), at(550, 450))
  await button(page, 'Lasso').tap()
  await penStroke(page, [
    at(100, 400),
    at(300, 400),
    at(300, 650),
    at(100, 650),
  ])

  await draw(page, at(200, 525), at(200, 785))
  await expectInkAt(page, at(240, 845))
  await draw(page, at(200, 785), at(200, 985))
  await expect(drawnStrokes(page, 2)).toHaveCount(1)
  await expectInkAt(page, at(200, 985))

  await button(page, 'Recolour').tap()
  await page.getByRole('radio', { name: 'Green' }).tap()
  await page.getByTestId('sheet-close').tap()
  await expect
    .poll(() => storedStrokes(page, 2))
    .toMatchObject([
      { pageIndex: 1, colorHex: '#16a34a' },
      { pageIndex: 0, colorHex: '#0f172a' },
    ])
  await button(page, 'Delete').tap()
  expect(await storedStrokes(page, 1)).toMatchObject([{ pageIndex: 0 }])
})

test('the ruler moves, turns and straightens a shaky stroke', async ({
  page,
}) => {
  await button(page, 'Ruler').tap()
  const ruler = page.getByTestId('ruler')
  await ruler.hover()
  const start = await centreOf(ruler)
  await drag(page, start, { x: start.x, y: start.y - 40 })
  const { x, y } = await centreOf(ruler)
  expect(y).toBeCloseTo(start.y - 40, 0)
  const arm = (await ruler.boundingBox())!.width / 2 - 20
  await drag(page, { x: x + arm, y }, { x: x + 100, y: y + 100 })
  await expect(ruler).toContainText('45°')

  const shaky = [0, 9, -7, 12, 0].map((shake, n) => ({
    x: x + 32 + 15 * n + shake,
    y: y - 32 + 15 * n,
  }))
  await penStroke(page, shaky)
  const [{ points }] = await storedStrokes(page, 1)
  expect(points).toHaveLength(5)
  for (const point of points) {
    expect(point.x - points[0].x).toBeCloseTo(point.y - points[0].y, 1)
  }

  await handLeaves(page)
  const end = arm / Math.SQRT2
  await drag(page, { x: x + end, y: y + end }, { x, y: y + 100 })
  await expect(ruler).toContainText('90°')
  await drag(page, { x, y }, { x: x + 30, y })
  expect((await centreOf(ruler)).x).toBeCloseTo(x + 30, 0)
  await expect(ruler).toContainText('90°')
})

test("the pen's barrel button opens the palette under it", async ({ page }) => {
  await expect(page.getByTestId('tool-pen-1')).toBeVisible()
  await pressBarrelButton(page, { x: 200, y: 500 })
  const palette = page.getByTestId('floating-palette')
  expect(await centreOf(palette)).toEqual({ x: 200, y: 500 })
  await penStroke(page, [await centreOf(palette.getByLabel('Eraser'))])
  await expect(palette).toBeHidden()
  await expect(button(page, 'Eraser')).toHaveAttribute('aria-pressed', 'true')
  await expect(drawnStrokes(page)).toHaveCount(0)
})

test('the palette opens clear of the page bar', async ({ page }) => {
  const bar = await page.getByTestId('page-indicator').boundingBox()
  await pressBarrelButton(page, { x: 200, y: bar.y - 4 })
  const { y, height } = await page.getByTestId('floating-palette').boundingBox()
  expect(y + height).toBeLessThan(bar.y)
})
