import { readFileSync } from 'node:fs'

import { cutsInAllLanguages } from '@/e2e/find-cuts'
import {
  closeDocument,
  expect,
  goToPage,
  importAndOpen,
  importFile,
  openDocument,
  test,
  touchDown,
  waitForSharp,
} from '@/e2e/support'
import { placesOn } from '@/e2e/support/ink'
import { fillServerForm, syncNow } from '@/e2e/support/sync'
import { startWebDav } from '@/e2e/support/webdav-server'
import en from '@/i18n/locales/en/sync.json'
import { LINES, smallDocument } from '@/scripts/documents/small-document'
import { R_MANUAL } from '@/scripts/system-packages'

// The titles are short, since a user's own words may be shortened.
const PUMP = {
  name: 'Pump.pdf',
  buffer: smallDocument({ pageCount: 3, lines: { 1: ['Torque bolts'] } }),
}

const NARROWEST = { width: 320, height: 640 }

test.use({ viewport: NARROWEST, deviceScaleFactor: 1 })

test(
  'no text is cut at 320 points, in any language',
  { tag: '@phone' },
  async ({ page }) => {
    test.slow()
    await page.evaluate(() => document.fonts.ready)
    const look = async (screen: string) => {
      expect.soft(await cutsInAllLanguages(page), screen).toEqual([])
    }
    const tap = (id: string) => page.getByTestId(id).last().tap()
    const press = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().tap()
    /** Opens a sheet, menu or dialog, looks at it once it has its content, and closes it. */
    const visit = async (id: string, content = page.getByRole('dialog')) => {
      await tap(id)
      await content.first().waitFor()
      await look(id)
      await page.keyboard.press('Escape')
      await expect(content).toHaveCount(0)
    }

    await test.step('Library', async () => {
      await page.getByTestId('library-add').waitFor()
      await look('empty Library')
      await importFile(page, PUMP)
      await look('Library')
      await visit('library-add', page.getByRole('menuitem'))
      await visit('library-sort', page.getByRole('radio'))
      await visit('library-item-actions')
      for (const action of ['rename', 'move', 'delete']) {
        await tap('library-item-actions')
        await visit(`item-${action}`)
      }
      for (const screen of ['link', 'wifi', 'scan']) {
        await tap('library-add')
        await tap(`add-${screen}`)
        await expect(page.getByTestId('library-add')).toBeHidden()
        await look(screen)
        await press('Back')
      }
    })

    await test.step('Reader', async () => {
      await openDocument(page, 'Pump')
      const at = await placesOn(page)
      const finger = await touchDown(
        page,
        at(LINES.left + 20, LINES.firstBaseline - 4),
      )
      await page.getByTestId('selected-text').waitFor()
      await finger.lift()
      await look('selection')
      await press('Note')
      await page.getByTestId('note-input').fill('Check')
      await look('note')
      await press('Save')

      await closeDocument(page)

      await importAndOpen(page, {
        name: 'R.pdf',
        buffer: readFileSync(R_MANUAL),
      })
      await goToPage(page, 2400)
      await goToPage(page, 2388)
      await page.getByTestId('page-label').waitFor()
      await look('reader')
      await tap('page-indicator')
      await look('empty page field')
      await page.getByTestId('page-input').fill('1592')
      await page.getByTestId('page-choice-printed').waitFor()
      await look('page field')
      await page.keyboard.press('Escape')
      await visit('reader-pages', page.getByTestId(/^thumbnail-/))
      await tap('reader-contents')
      await page.getByTestId('outline-item').first().waitFor()
      await look('contents')
      await page.getByTestId('outline-filter').fill('qqq')
      await expect(page.getByTestId('outline-item')).toHaveCount(0)
      await look('filtered contents')
      await tap('sheet-close')
      await visit('reader-zoom', page.getByTestId('zoom-fit-text'))
      for (const panel of ['bookmarks', 'share']) await visit(`reader-${panel}`)
      await tap('reader-search')
      await look('empty search')
      await page.getByTestId('search-input').fill('value')
      await expect(page.getByTestId('search-count')).toHaveAttribute(
        'data-state',
        'done',
        { timeout: 120_000 },
      )
      await page.getByTestId('search-result').first().waitFor()
      await look('search')
      await tap('sheet-close')

      await tap('reader-annotate')
      for (const tool of ['eraser', 'lasso', 'laser', 'highlighter']) {
        await tap(`tool-${tool}`)
        await look(tool)
      }
      await visit('tool-nib')
      // From this width on the eraser's modes are words.
      await page.setViewportSize({ ...NARROWEST, width: 370 })
      for (const tool of ['eraser', 'pen-1']) {
        await tap(`tool-${tool}`)
        await look(`${tool} at 370`)
      }
      await page.setViewportSize(NARROWEST)
      await closeDocument(page)
    })

    await test.step('Notebook', async () => {
      await tap('library-add')
      await tap('add-notebook')
      await page.getByRole('textbox', { name: 'Title' }).fill('Maths')
      await look('new notebook')
      await page.getByRole('radio', { name: 'Weekly plan' }).tap()
      await press('Create')
      await waitForSharp(page, 1)
      await look('notebook')
      await visit('reader-share')
      await tap('reader-pages')
      await page.getByTestId('notebook-page-item').first().waitFor()
      await look('notebook pages')
      await press('Add page')
      await look('add page')
      await tap('sheet-close')
      await closeDocument(page)
    })

    await look('Library in use')
    await tap('library-layout')
    await look('Library as a list')
    await tap('library-layout')

    await test.step('Sync', async () => {
      const dav = await startWebDav()
      try {
        dav.put('/Manuals/Fan.pdf', smallDocument({ pageCount: 1 }))
        await tap('tab-sync')
        await page.getByTestId('server-add').first().waitFor()
        await look('empty Sync')
        await fillServerForm(page, dav.url)
        await look('add server')
        await tap('server-save')
        await syncNow(page, '1 downloaded')
      } finally {
        dav.close()
      }
      await look('Sync')
      for (const screen of [en.log, en.edit]) {
        await press(screen)
        await expect(page.getByTestId('sync-now')).toBeHidden()
        await look(screen)
        await press('Back')
      }
    })

    await test.step('Settings', async () => {
      await tap('tab-settings')
      await page.getByTestId('setting-about').waitFor()
      await look('Settings')
      await visit('setting-language')
      await tap('setting-about')
      await expect(page.getByTestId('setting-about')).toBeHidden()
      await look('About')
    })
  },
)
