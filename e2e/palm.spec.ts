import { type Page } from '@playwright/test'

import {
  centreOf,
  expect,
  handLeaves,
  importAndOpen,
  penDown,
  penStroke,
  readView,
  straightLine,
  tap,
  test,
  touchDown,
  waitForRest,
} from '@/e2e/support'
import { devtools } from '@/e2e/support/devtools'
import { storedStrokes } from '@/e2e/support/ink'
import { smallDocument } from '@/scripts/documents/small-document'

const LINE = straightLine({ x: 100, y: 260 }, { x: 200, y: 260 }, 4)
const indicator = (page: Page) => page.getByTestId('page-indicator')

test.beforeEach(async ({ page }) => {
  const buffer = smallDocument({ pageCount: 100 })
  await importAndOpen(page, { name: 'Manual.pdf', buffer })
  await tap(page, await centreOf(page.getByRole('slider')))
  await page.getByTestId('reader-annotate').tap()
  await page.getByTestId('stylus-only').tap()
  await waitForRest(page)
})

test('no control takes a touch during a stroke, or just after it', async ({
  page,
}) => {
  const before = await indicator(page).innerText()
  const slider = await centreOf(page.getByRole('slider'))
  const edge = { x: page.viewportSize()!.width - 10, y: 260 }
  const places = [{ ...slider, x: slider.x + 50 }, edge]
  for (const id of ['history-back', 'reader-back', 'tool-eraser'])
    places.push(await centreOf(page.getByTestId(id)))

  const pen = await penDown(page, LINE[0])
  await pen.moveThrough(LINE)
  for (const place of places) await tap(page, place)
  // Queued together, so that a busy machine puts no pause between them.
  await Promise.all([pen.lift(), tap(page, edge)])
  await storedStrokes(page, 1)
  await handLeaves(page)
  await expect(indicator(page)).toHaveText(before)
  await expect(page.getByTestId('tool-pen-1')).toHaveAttribute(
    'aria-pressed',
    'true',
  )

  await tap(page, edge)
  await expect(indicator(page)).not.toHaveText(before)
})

test('the stylus presses a control straight after its stroke', async ({
  page,
}) => {
  const eraser = page.getByTestId('tool-eraser')
  const place = await centreOf(eraser)
  const pen = await penDown(page, LINE[0])
  await pen.moveThrough(LINE)
  await pen.lift()
  await penStroke(page, [place])
  await expect(eraser).toHaveAttribute('aria-pressed', 'true')
  await storedStrokes(page, 1)
})

test('a stroke takes back the drag of a hand that was on the slider first', async ({
  page,
}) => {
  const before = await indicator(page).innerText()
  const shown = Number.parseInt(before.replace(/^\D*/, ''))
  const view = await readView(page, shown)
  const slider = await centreOf(page.getByRole('slider'))
  const palm = await touchDown(page, slider)
  await palm.moveTo({ ...slider, x: slider.x + 40 })
  await expect(page.getByTestId(`page-${shown}`)).toHaveCount(0)

  const pen = await penDown(page, LINE[0])
  await palm.moveTo({ ...slider, x: slider.x + 60 })
  await pen.moveThrough(LINE)
  await pen.lift()
  await handLeaves(page)
  await palm.lift()
  await waitForRest(page)
  expect(await readView(page, shown)).toEqual(view)
  expect(await storedStrokes(page, 1)).toMatchObject([{ pageIndex: shown - 1 }])
})

test('after the pen lifts, a finger scrolls while the palm still rests', async ({
  page,
}) => {
  const shown = Number.parseInt(
    (await indicator(page).innerText()).replace(/^\D*/, ''),
  )
  const before = await readView(page, shown)
  const palm = await touchDown(page, { x: 300, y: 280 })
  await penStroke(page, LINE)
  await handLeaves(page)
  await palm.moveTo({ x: 300, y: 240 })
  expect(await readView(page, shown)).toEqual(before)

  const session = await devtools(page)
  for (let y = 290; y >= 210; y -= 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: y === 290 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 300, y: 240, id: 0 },
        { x: 120, y, id: 1 },
      ],
    })
  }
  await palm.lift()
  const after = await readView(page, shown)
  expect((after.offsetY - before.offsetY) * after.zoom).toBeCloseTo(80, -1)
  expect(after.zoom).toBe(before.zoom)
})
