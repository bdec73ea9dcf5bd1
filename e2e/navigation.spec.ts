import {
  drag,
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  nearView,
  readView,
  showBars,
  tap,
  test,
  threeFingerSwipe,
  waitForSharp,
} from '@/e2e/support'
import { smallDocument } from '@/scripts/documents/small-document'

const open = (page, wanted = {}) =>
  importAndOpen(page, {
    name: 'Manual.pdf',
    buffer: smallDocument({ pageCount: 100, ...wanted }),
  })

const expectPage = (page, number) =>
  expect.poll(() => indicatedPage(page)).toBe(number)

const button = (page, name) => page.getByRole('button', { name, exact: true })

const addBookmark = async (page, name) => {
  await page.getByTestId('bookmark-name').fill(name)
  await page.keyboard.press('Enter')
}

test('Bookmark', async ({ page }) => {
  await open(page)
  await goToPage(page, 10)
  await page.getByTestId('reader-zoom').tap()
  await page.getByRole('menuitem', { name: '200%' }).tap()
  await drag(page, { x: 250, y: 500 }, { x: 150, y: 380 })
  await showBars(page)
  const marked = await readView(page)
  expect(marked).toMatchObject({ page: 10, zoom: expect.closeTo(2, 4) })

  await page.getByTestId('reader-bookmarks').tap()
  await addBookmark(page, 'Wiring')
  await expect(page.getByTestId('bookmark-item')).toContainText('Wiring')
  await page.getByTestId('sheet-close').tap()
  await goToPage(page, 1)
  await page.keyboard.press('Control+0')
  await page.reload()
  await waitForSharp(page, 1)

  await page.getByTestId('reader-bookmarks').tap()
  await page.getByTestId('bookmark-item').tap()
  await expect.poll(() => readView(page)).toEqual(nearView(marked))
})

test('a bookmark needs a name, and can be renamed and deleted', async ({
  page,
}) => {
  await open(page)
  await page.getByTestId('reader-bookmarks').tap()
  await addBookmark(page, '  ')
  await expect(page.getByText('Enter a name')).toBeVisible()
  await addBookmark(page, 'x'.repeat(81))
  await expect(page.getByText('Use at most 80 characters')).toBeVisible()
  await addBookmark(page, '🔧'.repeat(80))

  await page.getByRole('button', { name: /^Rename/ }).tap()
  await page.getByTestId('name-input').fill(`O'Neil's "fuse"; --`)
  await page.keyboard.press('Enter')
  await button(page, `Delete O'Neil's "fuse"; --`).tap()
  await page.getByTestId('dialog-confirm').tap()
  await expect(page.getByText('No bookmarks yet')).toBeVisible()

  await page.keyboard.press('Escape')
  await page.getByTestId('reader-contents').tap()
  await expect(page.getByText('This document has no contents')).toBeVisible()
})

test('contents of 10,000 entries open at the current section', async ({
  page,
}) => {
  const numbers = (length) => Array.from({ length }, (_, index) => index + 1)
  const outline = numbers(100).map((chapter) => ({
    title: `Chapter ${chapter}`,
    page: chapter,
    children: numbers(99).map((part) => ({
      title: `Part ${chapter}.${part}`,
      page: chapter,
      top: 100 + part * 5,
    })),
  }))
  await open(page, { outline })
  await goToPage(page, 70)
  const current = page.locator('[data-testid=outline-item][aria-current=true]')

  await page.getByTestId('reader-contents').tap()
  await expect(current).toContainText('Chapter 70')
  await expect(current).toBeInViewport()
  await button(page, 'Expand Chapter 71').tap()
  await page.getByText('Part 71.2', { exact: true }).tap()
  await expect
    .poll(() => readView(page))
    .toMatchObject({ page: 71, offsetY: expect.closeTo(96, -0.5) })

  await page.getByTestId('reader-contents').tap()
  await expect(current).toContainText('Part 71.2')
  await expect(current).toBeInViewport()
  expect(await page.getByTestId('outline-item').count()).toBeLessThan(100)
  await button(page, 'Collapse Chapter 71').tap()
  await expect(current).toHaveCount(0)
})

test('edge taps turn pages, and the history retraces jumps', async ({
  page,
}) => {
  await open(page)
  const { width } = page.viewportSize()
  for (const [across, number] of [
    [0.9, 2],
    [0.9, 3],
    [0.85, 3],
    [0.1, 2],
  ]) {
    await tap(page, { x: width * across, y: 400 })
    await expectPage(page, number)
  }

  await goToPage(page, 40)
  await goToPage(page, 80)
  const [left, right] = [100, 280].map((x) => ({ x, y: 400 }))
  await threeFingerSwipe(page, left, right)
  await expectPage(page, 40)
  await page.getByTestId('history-back').tap()
  await expectPage(page, 2)
  await expect(page.getByTestId('history-back')).toBeDisabled()
  await page.getByTestId('history-forward').tap()
  await threeFingerSwipe(page, right, left)
  await expectPage(page, 80)
  expect((await readView(page)).offsetY).toBeCloseTo(0)
})

test('links jump, and only web and mail links lead outside', async ({
  page,
  appUrl,
}) => {
  const url = `${appUrl}/metadata.json`
  const targets = [{ url: 'file:///manual.pdf' }, { url }, { page: 55 }]
  await open(page, {
    links: targets.map((to, index) => ({ page: 1, line: index * 5, to })),
  })
  const box = await page.getByTestId('page-1').boundingBox()
  const tapLink = (index) =>
    tap(page, { x: 200, y: box.y + ((95 + index * 120) * box.width) / 612 })

  await tapLink(0)
  await expect(page.getByText('Only web and mail links')).toBeVisible()
  await tapLink(1)
  await expect(page.getByRole('dialog')).toContainText(url)
  const opened = page.context().waitForEvent('page')
  await page.getByTestId('dialog-confirm').tap()
  await expect(await opened).toHaveURL(url)
  await (await opened).close()
  await tapLink(2)
  await expectPage(page, 55)
  await page.getByTestId('history-back').tap()
  await expectPage(page, 1)
})
