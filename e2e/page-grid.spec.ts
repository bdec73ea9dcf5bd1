import { type Page } from '@playwright/test'

import {
  centreOf,
  drag,
  expect,
  fling,
  goToPage,
  importAndOpen,
  indicatedPage,
  rotateScreen,
  test,
  touchDown,
  waitForSharp,
} from '@/e2e/support'
import { longDocument } from '@/scripts/documents/long-documents'
import { smallDocument } from '@/scripts/documents/small-document'

const cell = (page: Page, number: number) =>
  page.getByTestId(`thumbnail-${number}`)
const cells = (page: Page) => page.getByTestId(/^thumbnail-/)

const expectDrawn = async (page: Page, number: number) => {
  await expect(cell(page, number)).toHaveAttribute('data-state', 'drawn')
  await expect(cell(page, number)).toBeInViewport({ ratio: 0.95 })
  const element = await cell(page, number).elementHandle()
  await element.waitForElementState('stable')
}

test(
  'the grid opens at the current page of 100,000, and reaches the last',
  { tag: '@phone' },
  async ({ page }) => {
    await importAndOpen(page, await longDocument('manual-100000'))
    await goToPage(page, 60_000)
    await page.getByTestId('reader-pages').tap()
    await expectDrawn(page, 60_000)
    expect(await cells(page).count()).toBeLessThanOrEqual(24)

    const start = await centreOf(cell(page, 60_000))
    await drag(page, start, { ...start, y: start.y + 200 })
    const moved = (await centreOf(cell(page, 60_000))).y - start.y
    expect(moved).toBeGreaterThan(150)
    await drag(page, { ...start, y: start.y + 200 }, start)
    await rotateScreen(page)
    await expectDrawn(page, 60_000)
    await rotateScreen(page)
    await expectDrawn(page, 60_000)

    await fling(page, { x: 150, y: 700 }, { x: 150, y: 500 })
    await expect(cell(page, 60_000)).toHaveCount(0)

    const rail = await centreOf(page.getByTestId('pages-scroller'))
    const finger = await touchDown(page, rail)
    await expect(page.getByTestId('scroller-bubble')).toHaveText(/Page \d{5}/)
    await finger.moveTo({ ...rail, y: page.viewportSize()!.height - 1 })
    await finger.lift()
    await expectDrawn(page, 100_000)
    await cell(page, 99_998).tap()
    await waitForSharp(page, 99_998)
    await page.getByTestId('history-back').tap()
    await expect.poll(() => indicatedPage(page)).toBe(60_000)
  },
)

test(
  'at 320 points the top bar fits, and the filter lists the marked pages',
  { tag: '@phone' },
  async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await importAndOpen(page, {
      name: 'Manual.pdf',
      buffer: smallDocument({ pageCount: 100 }),
    })
    for (const id of [
      'contents',
      'pages',
      'search',
      'bookmarks',
      'annotate',
      'share',
    ]) {
      await expect(page.getByTestId(`reader-${id}`)).toBeInViewport({
        ratio: 1,
      })
      expect(
        (await page.getByTestId(`reader-${id}`).boundingBox())!.width,
      ).toBe(44)
    }
    const showMarked = async () => {
      await page.getByTestId('reader-pages').tap()
      await page.getByTestId('pages-filter').tap()
    }
    await showMarked()
    await expect(page.getByText('No marked pages yet')).toBeVisible()
    await page.getByTestId('sheet-close').tap()

    await goToPage(page, 70)
    await page.getByTestId('reader-bookmarks').tap()
    await page.getByTestId('bookmark-name').fill('Wiring')
    await page.keyboard.press('Enter')
    await expect(page.getByTestId('bookmark-item')).toBeVisible()
    await page.getByTestId('sheet-close').tap()
    await goToPage(page, 1)

    await showMarked()
    await expect(cells(page)).toHaveCount(1)
    await page.getByRole('button', { name: 'Page 70, bookmark' }).tap()
    await waitForSharp(page, 70)
  },
)
