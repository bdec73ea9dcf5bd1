import {
  centreOf,
  closeDocument,
  doubleTap,
  drag,
  expect,
  goToPage,
  importAndOpen,
  libraryItem,
  openDocument,
  restartApp,
  rotateScreen,
  test,
  waitForSharp,
} from '@/e2e/support'
import { smallDocument } from '@/scripts/documents/small-document'

const buffer = smallDocument({ pageCount: 30 })
const open = (page, title) =>
  importAndOpen(page, { name: `${title}.pdf`, buffer })
const button = (page, name) => page.getByRole('button', { name, exact: true })

test('tabs keep their own places over a restart, and close', async ({
  page,
}) => {
  await open(page, 'Pumps')
  await goToPage(page, 12)
  await closeDocument(page)
  await open(page, 'Valves')
  await goToPage(page, 25)

  await restartApp(page)
  await waitForSharp(page, 25)
  await page.getByRole('tab', { name: 'Pumps' }).tap()
  await waitForSharp(page, 12)
  await expect(page.getByTestId('page-25')).toHaveCount(0)

  await button(page, 'Close Pumps').tap()
  await waitForSharp(page, 25)
  await button(page, 'Close Valves').tap()
  await openDocument(page, 'Pumps')
  await waitForSharp(page, 12)
})

test(
  'a ninth tab closes the oldest unpinned one',
  { tag: '@tablet' },
  async ({ page }) => {
    for (const title of 'ABCDEFGHI') {
      await open(page, title)
      if (title !== 'B') await button(page, `Pin ${title}`).tap()
      if (title !== 'I') await closeDocument(page)
    }
    await expect(page.getByTestId('reader-tab')).toHaveText([...'ACDEFGHI'])
    await closeDocument(page)
    await libraryItem(page, 'B').tap()
    await expect(page.getByText('All tabs are pinned')).toBeVisible()
  },
)

test('only a tablet in landscape splits, into independent panes', async ({
  page,
}) => {
  await open(page, 'Pumps')
  await goToPage(page, 5)
  const split = page.getByTestId('reader-split')
  await expect(split).toHaveCount(0)
  await rotateScreen(page)
  await waitForSharp(page, 5)
  if (page.viewportSize().height < 600) return expect(split).toHaveCount(0)

  await split.tap()
  const indicators = page.getByTestId('page-indicator')
  await indicators.nth(1).tap()
  await page.getByTestId('page-input').fill('20')
  await page.keyboard.press('Enter')
  await expect(indicators).toHaveText(['page 5 / 30', 'page 20 / 30'])

  await rotateScreen(page)
  await expect(indicators).toHaveText(['page 20 / 30'])
  await rotateScreen(page)
  await expect(indicators).toHaveText(['page 5 / 30', 'page 20 / 30'])
  await expect(page.getByTestId('page-5')).toHaveAttribute(
    'data-state',
    'sharp',
  )

  await page.getByTestId('pane-left').tap()
  // A tap that hid the bars would do so by now.
  await page.evaluate(() => new Promise((done) => setTimeout(done, 700)))
  await split.tap()
  await expect(indicators).toHaveText(['page 5 / 30'])

  await expect(page.getByTestId('reader-tab')).toHaveText(['Pumps'])
  await button(page, 'Close Pumps').tap()
  await openDocument(page, 'Pumps')
  await expect(indicators).toHaveText(['page 5 / 30'])
})

test(
  'a × closes one document, whose name is in view',
  { tag: '@phone' },
  async ({ page }) => {
    for (const title of 'ABCDE') {
      await open(page, title)
      await closeDocument(page)
    }
    await openDocument(page, 'C')
    await expect(button(page, 'Close B')).toHaveCount(0)

    const start = await centreOf(page.getByRole('tab', { name: 'C' }))
    await doubleTap(page, await centreOf(button(page, 'Close C')))
    await waitForSharp(page, 1)
    await expect(page.getByTestId('reader-tab')).toHaveText([...'ABDE'])

    await drag(page, start, { ...start, x: start.x + 220 })
    await expect(button(page, 'Close B')).toBeVisible()
  },
)
