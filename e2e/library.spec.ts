import {
  closeDocument,
  expect,
  importFile,
  libraryItem,
  openDocument,
  restartApp,
  rotateScreen,
  test,
  waitForSharp,
} from '@/e2e/support'
import { pdf } from '@/e2e/support/library'

const MOST_CELLS = 80

test.beforeEach(async ({ page }) => {
  await importFile(page, pdf('Manual 0.pdf'))
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((one) =>
      /\\document\//.test(one),
    )
    const first = JSON.parse(localStorage[key])
    for (let n = 1; n < 2000; n++)
      localStorage[key + n] = JSON.stringify({
        ...first,
        id: first.id + n,
        title: `Manual ${n}`,
        modifiedAt: first.modifiedAt - n,
      })
  })
  await restartApp(page)
  await libraryItem(page, 'Manual 0').waitFor()
})

const scrollToEnd = async (page) => {
  await page
    .getByTestId('library-grid')
    .evaluate((grid) => (grid.scrollTop = grid.scrollHeight))
  await expect(libraryItem(page, 'Manual 1999')).toBeInViewport()
}

test('2,000 documents mount few cells, and the place outlasts a visit to the reader', async ({
  page,
}) => {
  const cells = page.getByTestId('library-item')
  expect(await cells.count()).toBeLessThan(MOST_CELLS)

  await scrollToEnd(page)
  await openDocument(page, 'Manual 1999')
  await rotateScreen(page)
  await rotateScreen(page)
  expect(await cells.count()).toBeLessThan(MOST_CELLS)

  await closeDocument(page)
  await expect(libraryItem(page, 'Manual 1999')).toBeInViewport()
  await expect(libraryItem(page, 'Manual 1999').locator('img')).toBeVisible()
  await page
    .getByTestId('library-grid')
    .evaluate((grid) => (grid.scrollTop = 0))
  await expect(libraryItem(page, 'Manual 0')).toBeInViewport()
})

test('every row in view is drawn after a document was opened in mid-scroll', async ({
  page,
}) => {
  await scrollToEnd(page)
  await libraryItem(page, 'Manual 1999').evaluate((item: HTMLElement) => {
    const grid = item.closest('[data-testid=library-grid]')
    grid.addEventListener('scroll', () => item.click(), { once: true })
    grid.scrollTop -= 20
  })
  await waitForSharp(page)
  // Outlasts the timers by which the covered list reports and redraws.
  await page.evaluate(() => new Promise((done) => setTimeout(done, 500)))
  await closeDocument(page)
  await expect(libraryItem(page, 'Manual 1999')).toBeInViewport()
  await expect(libraryItem(page, 'Manual 1997')).toBeInViewport()
})

test('a new document comes into view from far down the Library', async ({
  page,
}) => {
  await scrollToEnd(page)
  await importFile(page, pdf('Newest.pdf'))
  await expect(libraryItem(page, 'Newest')).toBeInViewport()
})

test('a rotation, a search and the list layout keep the same documents in view', async ({
  page,
}) => {
  const grid = page.getByTestId('library-grid')
  await grid.evaluate((element) => (element.scrollTop = 20_000))
  const titleOnTop = () =>
    grid.evaluate((element) => {
      const { x, y } = element.getBoundingClientRect()
      const cell = document.elementFromPoint(x + 40, y + 1).closest('button')
      return cell?.innerText.split('\n')[0]
    })
  await expect.poll(titleOnTop).toBeTruthy()
  const title = await titleOnTop()

  await rotateScreen(page)
  await expect(libraryItem(page, title)).toBeInViewport()

  await page.getByRole('searchbox').fill('manual 1234')
  await expect(page.getByTestId('library-item')).toHaveText([/Manual 1234/])
  await page.keyboard.press('Escape')
  await expect(libraryItem(page, title)).toBeInViewport()

  await page.getByRole('button', { name: 'Show as list' }).tap()
  await expect(libraryItem(page, title)).toContainText('·')
  await expect(libraryItem(page, title)).toBeInViewport()
})
