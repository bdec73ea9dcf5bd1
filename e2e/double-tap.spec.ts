import { type Locator } from '@playwright/test'

import {
  centreOf,
  doubleTap,
  expect,
  importAndOpen,
  importFile,
  libraryItem,
  pickFiles,
  tap,
  test,
} from '@/e2e/support'
import { pdf } from '@/e2e/support/library'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const items = (page) => page.getByTestId('library-item')

/** Its middle, once it is still and takes touches. */
const aimAt = async (target: Locator) => {
  await target.tap({ trial: true })
  return centreOf(target)
}

const tapTwice = async (target: Locator) => {
  const page = target.page()
  await doubleTap(page, await aimAt(target))
  await expect(page.getByTestId('tap-shield')).toHaveCount(0)
}

const addFolder = async (page, name) => {
  await page.getByTestId('library-add').tap()
  await page.getByTestId('add-folder').tap()
  await page.getByTestId('name-input').fill(name)
  await page.keyboard.press('Enter')
}

test.describe('a double tap', { tag: '@phone' }, () => {
  test('in a sheet or a dialog opens nothing beneath', async ({ page }) => {
    await pickFiles(
      page,
      ...[...'ABCDEFGHIJKL'].map((name) => pdf(`${name}.pdf`)),
    )
    await libraryItem(page, 'A').or(libraryItem(page, 'L')).first().waitFor()
    await page.getByTestId('library-layout').tap()
    await expect(items(page).nth(8)).toBeVisible()
    const actions = page.getByTestId('library-item-actions').first()

    await tapTwice(actions)
    await tapTwice(page.getByTestId('item-rename'))
    await page.getByTestId('name-input').fill('0')
    await tapTwice(page.getByTestId('dialog-confirm'))
    await button(page, 'Actions for 0').tap()
    await tapTwice(page.getByTestId('item-duplicate'))
    await expect(items(page).filter({ hasText: /^0/ })).toHaveCount(2)
    await button(page, 'Actions for 0').tap()
    await tapTwice(page.getByTestId('item-delete'))
    await tapTwice(page.getByTestId('dialog-confirm'))
    await expect(items(page).filter({ hasText: /^0/ })).toHaveCount(1)
    await expect(page.getByTestId('reader-back')).toHaveCount(0)
  })

  test('on a folder goes down one level', async ({ page }) => {
    await addFolder(page, 'Outer')
    await libraryItem(page, 'Outer').tap()
    await addFolder(page, 'Inner')
    await button(page, 'Back').tap()
    await tapTwice(libraryItem(page, 'Outer'))
    await expect(libraryItem(page, 'Inner')).toBeVisible()
  })

  test("on the last tab's × opens nothing in the Library", async ({ page }) => {
    await importAndOpen(page, pdf('Maintenance manual of the pump.pdf'))
    await tapTwice(page.getByRole('button', { name: /^Close Maint/ }))
    await expect(items(page)).toBeVisible()
    await expect(page.getByRole('menuitem')).toHaveCount(0)
  })

  test('saves a colour once, and counts twice on a stepper', async ({
    page,
  }) => {
    await page.getByTestId('tab-settings').tap()
    await page.getByTestId('setting-pen-1').tap()
    const thicker = await aimAt(button(page, 'Thicker'))
    await tapTwice(button(page, 'Save colour'))
    await expect(page.getByText('Saved colours: 1 of 12')).toBeVisible()

    const remove = await aimAt(button(page, 'Remove colour'))
    await Promise.all([tap(page, remove), doubleTap(page, thicker)])
    await expect(page.getByText('Saved colours: 0 of 12')).toBeVisible()
    await expect(page.getByRole('dialog')).toContainText('0.7 mm')
  })
})

test(
  'a toast takes no tap, and makes way for a sheet',
  { tag: '@phone' },
  async ({ page }) => {
    await importFile(page, pdf('Pump.pdf'))
    await addFolder(page, 'Manuals')
    await button(page, 'Actions for Pump').tap()
    await page.getByTestId('item-move').tap()
    await page.getByTestId('folder-choice').tap()
    // The toast's own timer stands still from here.
    await page.evaluate(() => {
      const start = window.setTimeout
      window.setTimeout = (run, time, ...rest) =>
        time > 2000 ? 0 : start(run, time, ...rest)
    })
    await page.getByTestId('folder-pick').tap()
    const toast = page.getByRole('alert').filter({ hasText: 'Moved to' })
    await expect(toast).toHaveCSS('pointer-events', 'none')
    await button(page, 'Actions for Manuals').tap()
    await expect(toast).toBeHidden()
  },
)
