import { type Locator } from '@playwright/test'

import {
  closeDocument,
  expect,
  goToPage,
  importFile,
  libraryItem,
  openDocument,
  pickFiles,
  restartApp,
  test,
} from '@/e2e/support'
import { pdf } from '@/e2e/support/library'

/** The characters of an element's text that no box around them cuts off. */
const textInView = (target: Locator) =>
  target.evaluate((element) => {
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT)
    const range = document.createRange()
    let seen = ''
    for (let node; (node = texts.nextNode());) {
      const box = node.parentElement.closest('span').getBoundingClientRect()
      for (let index = 0; index < node.length; index++) {
        range.setStart(node, index)
        range.setEnd(node, index + 1)
        const { left, right, top } = range.getBoundingClientRect()
        if (
          left > box.left - 1 &&
          right < box.right + 1 &&
          top < box.bottom - 8
        )
          seen += node.data[index]
      }
    }
    return seen
  })

test(
  'the Library sorts by last opened, and shows how far each document is read',
  { tag: '@phone' },
  async ({ page }) => {
    await pickFiles(
      page,
      pdf('Pump.pdf', 200),
      pdf('Valve.pdf'),
      pdf('Fan.pdf'),
    )
    await openDocument(page, 'Valve')
    await closeDocument(page)
    await openDocument(page, 'Pump')
    await goToPage(page, 84)
    await closeDocument(page)
    await expect(libraryItem(page, 'Pump')).toContainText('42%')

    await page.getByTestId('library-sort').tap()
    await page.getByTestId('sort-opened').tap()
    const items = page.getByTestId('library-item')
    await expect(items).toHaveText([/Pump/, /Valve/, /Fan/])
    await restartApp(page)
    await expect(items).toHaveText([/42%Pump/, /^Valve/, /^Fan/])
  },
)

test(
  "a bookmark changes a document's date",
  { tag: '@phone' },
  async ({ page }) => {
    await pickFiles(page, pdf('Older.pdf'), pdf('Newer.pdf'))
    const items = page.getByTestId('library-item')
    await expect(items).toHaveText([/Newer/, /Older/])
    await openDocument(page, 'Older')
    await page.getByTestId('reader-bookmarks').tap()
    await page.getByTestId('bookmark-name').fill('Here')
    await page.keyboard.press('Enter')
    await page.getByTestId('bookmark-item').waitFor()
    await page.getByTestId('sheet-close').tap()
    await closeDocument(page)
    await expect(items).toHaveText([/Older/, /Newer/])
  },
)

test(
  'a long title shows both its ends, in the grid, the list and its tab',
  { tag: '@phone' },
  async ({ page }) => {
    const title = `Pump_${'Centrifugal_'.repeat(6)}Maintenance_Manual_Chapter_21`
    const expectBothEnds = async (place: Locator) => {
      const seen = await textInView(place.getByText(title, { exact: true }))
      expect(seen).toMatch(/^Pump.*_21$/)
      expect(seen.length).toBeLessThan(title.length)
    }
    await importFile(page, pdf(`${title}.pdf`))
    await expectBothEnds(libraryItem(page, title))
    await page.getByTestId('library-layout').tap()
    await expectBothEnds(libraryItem(page, title))
    await openDocument(page, title)
    await expectBothEnds(page.getByRole('tab', { name: title }))
  },
)
