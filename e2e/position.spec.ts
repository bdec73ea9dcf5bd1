import {
  centreOf,
  closeDocument,
  drag,
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  killApp,
  nearView,
  openDocument,
  paintedPageNumber,
  pinch,
  readView,
  rotateScreen,
  test,
  touchDown,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { longDocument } from '@/scripts/documents/long-documents'

/** As a hand does it: along the track, then away from it for finer and finer steps. */
const slideTo = async (page, target, pageCount) => {
  const track = await page.getByTestId('page-slider').boundingBox()
  const at = { x: track.x + 11, y: track.y + track.height / 2 }
  const finger = await touchDown(page, { ...at })
  at.x += ((track.width - 22) * target) / pageCount
  await finger.moveTo({ ...at })
  for (const rise of [130, 120]) {
    at.y -= rise
    await finger.moveTo({ ...at })
    const way = Math.sign(target - (await indicatedPage(page)))
    while (way * (target - (await indicatedPage(page))) > 0) {
      at.x += way * 3
      await finger.moveTo({ ...at }, 1)
    }
  }
  return finger
}

test('Import and restore position', async ({ page }) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  const middle = await centreOf(page.getByTestId('reader-viewport'))
  await pinch(page, middle, 200, 160)

  const finger = await slideTo(page, 2500, 3000)
  const bubble = page.getByTestId('slider-bubble')
  await expect(bubble).toContainText('page 2500 / 3000')
  await expect(bubble.locator('img')).toBeVisible()
  await finger.lift()
  await waitForSharp(page, 2500)
  const left = await readView(page)

  await closeDocument(page)
  await openDocument(page, 'manual-3000')
  await expect(page.getByTestId('page-indicator')).toHaveText(
    'page 2500 / 3000',
  )
  expect(await readView(page)).toEqual(nearView(left))
  expect(await paintedPageNumber(page, 2500)).toBe(2500)
})

test('the place survives a reload and a killed app', async ({ page }) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await goToPage(page, 2000)
  const middle = await centreOf(page.getByTestId('reader-viewport'))
  await pinch(page, middle, 80, 240)
  await drag(page, middle, { x: middle.x - 90, y: middle.y - 70 })
  await waitForRest(page)
  const left = await readView(page)

  await page.reload()
  await waitForSharp(page)
  expect(await readView(page)).toEqual(nearView(left))

  await drag(page, middle, { x: middle.x, y: middle.y - 200 })
  await page.waitForTimeout(1000)
  const later = await readView(page)
  const restarted = await killApp(page)
  await waitForSharp(restarted)
  expect(await readView(restarted)).toEqual(nearView(later))
})

test('a start from the Library stays in the Library', async ({ page }) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await closeDocument(page)
  await page.reload()
  await expect(page.getByTestId('library-item')).toBeVisible()
  await expect(page.getByTestId('reader-viewport')).toHaveCount(0)
})

test('rotation keeps the place, and a fitted view fitted', async ({ page }) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await goToPage(page, 1234)
  const middle = await centreOf(page.getByTestId('reader-viewport'))
  await drag(page, middle, { x: middle.x, y: middle.y - 150 })
  const upright = await readView(page)

  await rotateScreen(page)
  await expect
    .poll(async () => (await readView(page)).zoom * 612)
    .toBeCloseTo(page.viewportSize().width - 12, 0)
  const turned = await readView(page)
  expect(turned.page).toBe(1234)
  expect(Math.abs(turned.offsetY - upright.offsetY)).toBeLessThan(1)

  await rotateScreen(page)
  await expect.poll(() => readView(page)).toEqual(nearView(upright))
})

test('a typed page number jumps, and a wrong one is named', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await page.getByTestId('page-indicator').tap()
  await page.getByTestId('page-input').fill('3001')
  await page.keyboard.press('Enter')
  await expect(page.getByText('Enter a number from 1 to 3000')).toBeVisible()
  await page.getByTestId('page-input').fill('3,000')
  await page.keyboard.press('Enter')
  await waitForSharp(page, 3000)
  expect(await indicatedPage(page)).toBe(3000)
  expect(await paintedPageNumber(page, 3000)).toBe(3000)
})
