import { readFile } from 'node:fs/promises'

import {
  centreOf,
  closeDocument,
  expect,
  importFile,
  libraryItem,
  longPress,
  openDocument,
  restartApp,
  test,
} from '@/e2e/support'
import { pdf, storedFiles } from '@/e2e/support/library'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const choice = (page, name) => page.getByRole('menuitem', { name, exact: true })

/** In the order of the page's elements, which must also be the order on screen. */
const expectTitles = (page, titles) =>
  expect
    .poll(() =>
      page.getByTestId('library-item').evaluateAll((cells) => {
        const titleOf = (cell) =>
          cell.querySelector('[class*=font-strong]').textContent
        const placeOf = (cell) => cell.getBoundingClientRect()
        const seen = cells.toSorted(
          (a, b) => placeOf(a).y - placeOf(b).y || placeOf(a).x - placeOf(b).x,
        )
        return [cells.map(titleOf), seen.map(titleOf)]
      }),
    )
    .toEqual([titles, titles])

const enterName = async (page, name) => {
  await page.getByTestId('name-input').fill(name)
  await page.keyboard.press('Enter')
}

const addFolder = async (page, name) => {
  await button(page, 'Add').tap()
  await choice(page, 'New folder').tap()
  await enterName(page, name)
}

const act = async (page, title, action) => {
  await button(page, `Actions for ${title}`).first().tap()
  await choice(page, action).tap()
}

const share = async (page, title) => {
  const started = page.waitForEvent('download')
  await act(page, title, 'Share')
  const download = await started
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  }
}

test('folders nest, take what is added or moved, and go with all that is in them', async ({
  page,
}) => {
  await importFile(page, pdf('Loose.pdf'))
  await addFolder(page, 'Work')
  await addFolder(page, 'Home')
  await libraryItem(page, 'Work').tap()
  await expect(page.getByText('This folder is empty')).toBeVisible()
  await addFolder(page, 'Pumps')
  await libraryItem(page, 'Pumps').tap()
  await importFile(page, pdf('Seals.pdf'))
  await openDocument(page, 'Seals')
  await closeDocument(page)
  await button(page, 'Back').tap()
  await expectTitles(page, ['Pumps'])
  await page.keyboard.press('Escape')

  const folders = page.getByTestId('folder-choice')
  await act(page, 'Loose', 'Move')
  await folders.getByText('Work').tap()
  await button(page, 'New folder').tap()
  await enterName(page, 'Odds')
  await button(page, 'Move here').tap()
  await expect(page.getByText('Moved to Odds')).toBeVisible()
  await act(page, 'Work', 'Move')
  await expect(folders).toHaveText([/Home/])
  await folders.tap()
  await button(page, 'Move here').tap()

  await restartApp(page)
  await expect(page.getByTestId('library-item')).toHaveText([/Home1 item/])
  await act(page, 'Home', 'Delete')
  await expect(page.getByRole('dialog')).toContainText('The 5 items in it')
  await button(page, 'Cancel').tap()
  expect(await storedFiles(page)).toHaveLength(2)
  await act(page, 'Home', 'Delete')
  await button(page, 'Delete').tap()
  await expect(page.getByText('No documents yet')).toBeVisible()
  await expect.poll(() => storedFiles(page)).toEqual([])
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toMatch(/document\/|folder\/|position\/|measures\/|cache\//)
})

test('the sort and the layout are kept, and a search looks in every folder', async ({
  page,
}) => {
  await addFolder(page, 'Zinc')
  await libraryItem(page, 'Zinc').tap()
  await importFile(page, pdf('Café wiring.pdf'))
  await button(page, 'Back').tap()
  for (const name of ['Part 10', 'part 2', 'Part 33'])
    await importFile(page, pdf(`${name}.pdf`))
  await expectTitles(page, ['Zinc', 'Part 33', 'part 2', 'Part 10'])

  const byName = ['Zinc', 'part 2', 'Part 10', 'Part 33']
  await button(page, 'Sort').tap()
  await expect(page.getByRole('radio', { name: 'Sort by date' })).toBeChecked()
  await page.getByRole('radio', { name: 'Sort by name' }).tap()
  await expectTitles(page, byName)
  await button(page, 'Show as list').tap()
  await restartApp(page)
  await expectTitles(page, byName)
  await expect(libraryItem(page, 'part 2')).toContainText('3 pages · ')

  const search = page.getByRole('searchbox', { name: 'Search titles' })
  await search.fill('wirng cafe')
  await expect(page.getByTestId('library-item')).toHaveText([
    /Café wiring.*In Zinc/,
  ])
  const similar = page.getByRole('heading', { name: 'Similar titles' })
  await expect(similar).toBeVisible()
  await search.fill('wiring cafe')
  await expect(similar).toHaveCount(0)
  await search.fill('xylophone')
  await expect(page.getByText('No matching titles')).toBeVisible()
  await button(page, 'Clear search').tap()
  await expectTitles(page, byName)
})

test('a document with any title is renamed, duplicated with its bookmarks, shared and deleted', async ({
  page,
}) => {
  const file = pdf('Manual.pdf')
  const title = `../O'Neil "🔧" {{count}} $t(common.back)`
  await importFile(page, file)
  await openDocument(page, 'Manual')
  await page.getByTestId('reader-bookmarks').tap()
  await page.getByTestId('bookmark-name').fill('Wiring')
  await page.keyboard.press('Enter')
  await page.getByTestId('bookmark-item').waitFor()
  await page.getByTestId('sheet-close').tap()
  await closeDocument(page)

  await longPress(page, await centreOf(libraryItem(page, 'Manual')))
  await choice(page, 'Rename').tap()
  await enterName(page, ' ')
  await expect(page.getByText('Enter a name')).toBeVisible()
  await enterName(page, title)
  await act(page, title, 'Duplicate')
  await expectTitles(page, [`${title} (copy)`, title])

  await act(page, title, 'Delete')
  await expect(page.getByText(`Delete “${title}”?`)).toBeVisible()
  await button(page, 'Delete').tap()
  await expect.poll(() => storedFiles(page)).toHaveLength(1)
  expect(await share(page, `${title} (copy)`)).toEqual({
    name: `_O'Neil _🔧_ {{count}} $t(common.back) (copy).pdf`,
    bytes: file.buffer,
  })

  await openDocument(page, `${title} (copy)`)
  await expect(page.getByRole('tab', { name: 'Neil' })).toHaveCount(1)
  await page.getByTestId('reader-bookmarks').tap()
  await expect(page.getByTestId('bookmark-item')).toContainText('Wiring')
})

test('a notebook starts in the open folder, and has all the actions', async ({
  page,
}) => {
  await addFolder(page, 'Notes')
  await libraryItem(page, 'Notes').tap()
  await button(page, 'Add').tap()
  await choice(page, 'Quick note').tap()
  await closeDocument(page)

  await page.getByTestId('library-item-actions').tap()
  await choice(page, 'Rename').tap()
  await enterName(page, 'Log')
  await act(page, 'Log', 'Duplicate')
  await act(page, 'Log (copy)', 'Move')
  await button(page, 'Up one folder').tap()
  await button(page, 'Move here').tap()
  await act(page, 'Log', 'Delete')
  await button(page, 'Delete').tap()
  await button(page, 'Back').tap()
  await expect(page.getByTestId('library-item')).toHaveText([
    /Notes0 items/,
    /Log \(copy\)1 page/,
  ])
  const { name, bytes } = await share(page, 'Log (copy)')
  expect([name, `${bytes.subarray(0, 5)}`]).toEqual(['Log (copy).pdf', '%PDF-'])
})

test('the "+" menu scrolls to its last choice on a phone held sideways', async ({
  page,
}) => {
  await page.setViewportSize({ width: 640, height: 360 })
  await expect(button(page, 'New notebook')).toBeVisible()
  await button(page, 'Add').tap()
  await expect(page.getByRole('menuitem')).toContainText([
    'Import file',
    'Download from link',
    'Wi-Fi transfer',
    'New notebook',
    'Quick note',
    'Scan',
    'Photos',
    'New folder',
  ])
  await choice(page, 'Import file').hover()
  await page.mouse.wheel(0, 500)
  await expect(choice(page, 'New folder')).toBeInViewport({ ratio: 1 })
})
