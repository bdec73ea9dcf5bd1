import {
  centreOf,
  drag,
  expect,
  fling,
  goToPage,
  importAndOpen,
  indicatedPage,
  mountedPages,
  pinch,
  readView,
  test,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { longDocument } from '@/scripts/documents/long-documents'

const zoomOf = async (page) => (await readView(page)).zoom

/** Where a point of the screen lies on a page, as shares of the page's box. */
const shareOf = async (page, pageNumber, { x, y }) => {
  const box = await page.getByTestId(`page-${pageNumber}`).boundingBox()
  return [(x - box.x) / box.width, (y - box.y) / box.height]
}

test.describe('in a long manual', () => {
  test.beforeEach(async ({ page }) => {
    await importAndOpen(page, await longDocument('manual-3000'))
    await goToPage(page, 1500)
  })

  test('pages follow a finger, and a fling glides on', async ({ page }) => {
    const from = { x: 200, y: 650 }
    // Its first step is exactly the slop of a long press.
    const top = async () =>
      (await page.getByTestId('page-1500').boundingBox()).y
    const start = await top()
    await drag(page, from, { x: 200, y: 500 })
    expect(start - (await top())).toBeGreaterThan(120)
    expect(start - (await top())).toBeLessThan(151)

    const before = await indicatedPage(page)
    await fling(page, from, { x: 200, y: 250 }, 9000)
    await waitForRest(page)
    expect(await indicatedPage(page)).toBeGreaterThan(before + 2)
    await waitForSharp(page)
    await expect
      .poll(async () =>
        (await mountedPages(page)).map(({ visible }) => +visible).join(''),
      )
      .toMatch(/^01+0$/)
  })

  test('a fling glides on after a slow frame', async ({ page }) => {
    await page.evaluate(() =>
      addEventListener('pointermove', ({ clientY }) => {
        const until = performance.now() + (clientY < 251 ? 200 : 0)
        while (performance.now() < until);
      }),
    )
    await fling(page, { x: 200, y: 650 }, { x: 200, y: 250 }, 9000)
    await expect.poll(() => indicatedPage(page)).toBeGreaterThan(1502)
  })

  test('a pinch zooms about the fingers, up to 800%', async ({ page }) => {
    const focus = { x: 170, y: 300 }
    const held = await shareOf(page, 1500, focus)
    const fitted = await zoomOf(page)
    await pinch(page, focus, 100, 250)
    expect(await zoomOf(page)).toBeCloseTo(fitted * 2.5, 2)
    await pinch(page, focus, 40, 300)
    expect(await zoomOf(page)).toBeCloseTo(8, 3)
    expect(await shareOf(page, 1500, focus)).toEqual(
      held.map((share) => expect.closeTo(share, 2)),
    )
    await waitForSharp(page)
    await expect(page.getByTestId('reader-zoom')).toHaveText('800%')
  })

  test('the zoom menu sets an exact zoom on the same page', async ({
    page,
  }) => {
    await page.getByTestId('reader-zoom').tap()
    await page.getByRole('menuitem', { name: '200%' }).tap()
    await expect.poll(() => zoomOf(page)).toBeCloseTo(2, 4)
    expect(await indicatedPage(page)).toBe(1500)
  })

  test('the wheel and keys scroll, and Ctrl+wheel zooms', async ({ page }) => {
    const { x, y } = await centreOf(page.getByTestId('reader-viewport'))
    const fitted = await zoomOf(page)
    const scrolled = async () => (await readView(page, 1500)).offsetY * fitted
    await page.mouse.move(x, y)
    await page.mouse.wheel(0, 120)
    await expect.poll(scrolled).toBeGreaterThan(30)
    const wheeled = await scrolled()
    await page.keyboard.press('ArrowDown')
    await expect.poll(scrolled).toBeCloseTo(wheeled + 48, 0)

    await page.keyboard.press('End')
    await expect.poll(() => indicatedPage(page)).toBe(3000)
    await page.keyboard.press('Home')
    await expect.poll(() => indicatedPage(page)).toBe(1)
    await page.keyboard.press('PageDown')
    await expect.poll(() => indicatedPage(page)).toBe(2)

    await page.keyboard.down('Control')
    await page.mouse.wheel(0, -200)
    await expect.poll(() => zoomOf(page)).toBeCloseTo(fitted * 1.25, 3)
  })
})

test('mixed sizes are each fitted, one below the other, and stay put', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('mixed-sizes'))
  await page.keyboard.press('End')
  const target = (await indicatedPage(page)) - 7
  await goToPage(page, target)
  await waitForSharp(page)

  const sheets = await mountedPages(page)
  expect(sheets.find(({ number }) => number === target).y).toBeCloseTo(0, 0)
  expect(new Set(sheets.map(({ height }) => height)).size).toBeGreaterThan(1)
  for (const { width } of sheets)
    expect(width).toBeCloseTo(page.viewportSize().width - 12, 0)
  sheets.slice(1).forEach((sheet, index) => {
    const gap = sheet.y - sheets[index].y - sheets[index].height
    expect(gap).toBeGreaterThan(2)
    expect(gap).toBeLessThan(30)
    const offCentre = sheet.x + (sheet.width - page.viewportSize().width) / 2
    expect(Math.abs(offCentre)).toBeLessThan(1)
  })
})
