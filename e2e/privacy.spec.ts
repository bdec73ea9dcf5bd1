import { readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import {
  closeDocument,
  expect,
  goToPage,
  importAndOpen,
  libraryItem,
  openDocument,
  penStroke,
  restartApp,
  straightLine,
  test,
  touchDown,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { LAUNCH_OPTIONS } from '@/e2e/support/browser'
import { placesOn, storedStrokes } from '@/e2e/support/ink'
import { enterLink, openLinkForm, serveLinks } from '@/e2e/support/link'
import { addServer, syncNow } from '@/e2e/support/sync'
import { startWebDav } from '@/e2e/support/webdav-server'
import { LINES, smallDocument } from '@/scripts/documents/small-document'

const NET_LOG = join(tmpdir(), `pdf-reader-net-log-${process.pid}.json`)
/** Longer than usage counts are gathered for before they would be sent. */
const LINGER_MS = 6000

const MANUAL = smallDocument({
  pageCount: 9,
  lines: { 1: ['Tighten each bolt', 'See the maker'], 7: ['Check the torque'] },
  links: [{ page: 1, line: 1, to: { url: 'https://maker.example/' } }],
})

// Chromium's own log has every request, the workers' too.
test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, `--log-net-log=${NET_LOG}`],
  },
})
test.afterAll(() => rmSync(NET_LOG, { force: true }))

/** Leaves out what the browser asks for by itself, which has no origin behind it. */
const requestsOfPages = () =>
  JSON.parse(readFileSync(NET_LOG, 'utf8'))
    .events.map(({ params }) => params ?? {})
    .filter(
      ({ url, initiator }) => url && initiator && initiator !== 'not an origin',
    )
    .map(({ url }) => new URL(url))

test(
  'a full tour contacts only the servers that the user named',
  { tag: '@phone' },
  async ({ page, context, appUrl }) => {
    const press = async (...ids) => {
      for (const id of ids) await page.getByTestId(id).tap()
    }
    const choose = (name) => page.getByRole('button', { name }).tap()
    const download = (name) =>
      Promise.all([page.waitForEvent('download'), choose(name)])
    const site = await serveLinks((_, response) => response.end(MANUAL))
    const dav = await startWebDav()
    dav.put('/Manuals/Valve.pdf', MANUAL)

    await test.step('import, read and search', async () => {
      await importAndOpen(page, { name: 'Pump.pdf', buffer: MANUAL })
      await closeDocument(page)
      await press('tab-settings', 'setting-usage-data')
      await expect(page.getByTestId('setting-usage-data')).toBeChecked()
      await restartApp(page)
      await openDocument(page, 'Pump')
      await press('reader-contents', 'sheet-close', 'reader-search')
      await page.getByTestId('search-input').fill('torque')
      await waitForSharp(page, 7)
      await press('sheet-close', 'reader-bookmarks')
      await page.getByTestId('bookmark-name').fill('Torque')
      await page.keyboard.press('Enter')
      await press('bookmark-item')
      await goToPage(page, 1)
    })

    await test.step('mark, export and draw', async () => {
      await waitForRest(page)
      const at = await placesOn(page)
      const finger = await touchDown(
        page,
        at(LINES.left + 20, LINES.firstBaseline - 4),
      )
      await page.getByTestId('selected-text').waitFor()
      await finger.lift()
      await choose(/^Highlight$/)
      await page.getByTestId('mark-highlight').waitFor()
      await press('reader-share')
      await choose('Notes as Markdown')
      await download('Share notes')
      await press('sheet-close', 'reader-annotate', 'tool-pen-1')
      await penStroke(page, straightLine(at(150, 500), at(400, 500)))
      await storedStrokes(page, 1)
      await closeDocument(page)
    })

    await test.step('make and share a notebook with a photo', async () => {
      await press('library-add', 'add-notebook')
      await choose('Create')
      await press('reader-pages')
      await choose('Add page')
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        choose(/^Photo$/),
      ])
      await chooser.setFiles('assets/icons/app.png')
      await expect(page.getByTestId('notebook-page-item')).toHaveCount(2)
      await press('sheet-close', 'reader-share')
      await download('Share as PDF')
      await closeDocument(page)
    })

    await test.step('download, open Wi-Fi transfer and sync', async () => {
      await openLinkForm(page)
      await enterLink(page, `${site.origin}/Linked.pdf`)
      await libraryItem(page, 'Linked').waitFor()
      await press('library-add', 'add-wifi')
      await page.getByText('Wi-Fi transfer needs the phone app').waitFor()
      await choose(/^Back$/)
      await addServer(page, dav.url)
      await syncNow(page, '1 downloaded')
    })

    await test.step('read About and change the language', async () => {
      await press('tab-settings', 'setting-about')
      await choose('abort-controller')
      await press('sheet-close')
      await choose(/^Back$/)
      await press('setting-language', 'language-ja')
      await expect(page.getByTestId('tab-settings')).toContainText('設定')
      await page.waitForTimeout(LINGER_MS)
    })

    // The log is complete once the browser has closed.
    await context.close()
    site.close()
    dav.close()
    const requests = requestsOfPages()
    expect(new Set(requests.map(({ origin }) => origin))).toEqual(
      new Set([new URL(appUrl).origin, site.origin, dav.url]),
    )
    // Only a worker asks for this file.
    expect(requests.join()).toMatch(/wa-sqlite[^,]*\.wasm/)
  },
)
