import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'

import {
  devtools,
  expect,
  importFile,
  libraryItem,
  pickFiles,
  restartApp,
  test,
} from '@/e2e/support'
import { pdf, storedFiles } from '@/e2e/support/library'
import { longDocument } from '@/scripts/documents/long-documents'

const PROTECTED = '../shared/pdfs/libreoffice-writer-password.pdf'
const ENGINE = '**/pdfium.*.wasm'

test('the empty Library imports a file, which outlasts a restart byte for byte', async ({
  page,
}) => {
  const file = pdf('Pump manual.pdf', 1200)
  await expect(page.getByText('No documents yet')).toBeVisible()
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Import' }).tap()
  await (await chooser).setFiles({ ...file, mimeType: 'application/pdf' })
  await libraryItem(page, 'Pump manual').waitFor()

  await restartApp(page)
  const item = libraryItem(page, 'Pump manual')
  await expect(item).toContainText(/1,200 pages\w{3} \d+, \d{4}/)
  await expect(item.locator('img')).toBeVisible()
  const digest = await page.evaluate(
    async ([name]) => {
      const root = await navigator.storage.getDirectory()
      const folder = await root.getDirectoryHandle('library')
      const copy = await (await folder.getFileHandle(name)).getFile()
      const hash = await crypto.subtle.digest('SHA-1', await copy.arrayBuffer())
      return [...new Uint8Array(hash)]
    },
    await storedFiles(page),
  )
  expect(digest).toEqual([...createHash('sha1').update(file.buffer).digest()])
})

test('several files import at once, whatever their names', async ({ page }) => {
  await pickFiles(
    page,
    pdf('SCAN.PDF'),
    pdf('Re\u0301sume\u0301 🔧.pdf'),
    pdf(`"Bob's" <b>{{count}} $t(common.back).pdf`),
  )
  for (const title of [
    'SCAN',
    'R\u00e9sum\u00e9 🔧',
    `"Bob's" <b>{{count}} $t(common.back)`,
  ])
    await expect(libraryItem(page, title)).toContainText('3 pages')
  await expect(page.getByTestId('library-arrival')).toHaveCount(0)
})

test('bad files are named and add nothing, and a good one among them imports', async ({
  page,
}) => {
  const bad = [
    { name: 'empty.pdf', buffer: Buffer.alloc(0) },
    { name: 'page.pdf', buffer: Buffer.from('<html>Sign in</html>') },
    { name: 'cut.pdf', buffer: pdf('').buffer.subarray(0, 60) },
  ]
  await pickFiles(page, ...bad, pdf('good.pdf'))
  await expect(page.getByTestId('library-item')).toHaveText([/good/])
  expect(await storedFiles(page)).toHaveLength(1)

  for (const { name } of bad) {
    const row = page.getByTestId('library-arrival').filter({ hasText: name })
    await expect(
      row.getByText('Cannot open this file', { exact: true }),
    ).toBeVisible()
    await page.getByRole('button', { name: `Dismiss ${name}` }).tap()
    await expect(row).toHaveCount(0)
  }
})

test('a protected file imports with a lock for its cover', async ({ page }) => {
  test.skip(!existsSync(PROTECTED), `Needs ${PROTECTED}`)
  await importFile(page, PROTECTED)
  const item = page.getByTestId('library-item')
  await expect(item.getByText('Protected', { exact: true })).toBeVisible()
  await expect(item.locator('img')).toHaveCount(0)
})

test('a copy cancelled part way leaves nothing, and the next file goes on', async ({
  page,
}) => {
  // Pressed from inside the page, so that the copy cannot outrun the test.
  await page.evaluate(() =>
    new MutationObserver(() => {
      const bar = document.querySelector('[aria-label="scan-500mb.pdf"]')
      if (/^[1-9]|Checking/.test(bar?.ariaValueText))
        document.querySelector('[aria-label="Cancel scan-500mb.pdf"]').click()
    }).observe(document.body, { subtree: true, attributes: true }),
  )
  await pickFiles(
    page,
    await longDocument('scan-500mb'),
    await longDocument('manual-3000'),
  )
  await expect(page.getByTestId('library-item')).toHaveText([/manual-3000/])
  await expect.poll(() => storedFiles(page)).toHaveLength(1)
  await expect(page.getByTestId('library-arrival')).toHaveCount(0)
})

test('a full disk is named, and the room is given back', async ({
  page,
  baseURL,
}) => {
  const session = await devtools(page)
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(baseURL).origin,
    quotaSize: 20e6,
  })
  await pickFiles(page, await longDocument('scan-500mb'))
  await expect(page.getByText('Not enough storage')).toBeVisible()
  expect(await storedFiles(page)).toEqual([])

  await importFile(page, pdf('small.pdf'))
  await expect(page.getByTestId('library-item')).toHaveCount(1)
})

test('an engine that cannot start does not lose the import', async ({
  page,
  context,
}) => {
  await context.route(ENGINE, (route) => route.abort())
  await restartApp(page)
  await importFile(page, pdf('manual.pdf'))
  await expect(page.getByText('Cannot open this file')).toHaveCount(0)

  await context.unroute(ENGINE)
  await restartApp(page)
  await expect(libraryItem(page, 'manual')).toContainText('3 pages')
})

test(
  'an import says so when SQLite cannot load',
  { tag: '@phone' },
  async ({ page, context }) => {
    await context.route(/wa-sqlite.*\.wasm/, () => {})
    await page.clock.install()
    await restartApp(page)
    await pickFiles(page, pdf('manual.pdf'))
    await page.getByText('Waiting').waitFor()
    await page.clock.fastForward(20_000)
    await expect(page.getByTestId('library-arrival')).toContainText(
      'The Library’s storage did not open',
    )
    expect(await storedFiles(page)).toEqual([])
  },
)

test('a second tab waits for the first, then sweeps its unfinished import, but no file whose record is lost', async ({
  page,
  context,
}) => {
  await importFile(page, pdf('kept.pdf'))
  const kept = await storedFiles(page)
  await page.evaluate(() => localStorage.clear())

  // An engine that never loads holds the import between its copy and its record.
  await context.route(ENGINE, () => {})
  await restartApp(page)
  await pickFiles(page, pdf('unfinished.pdf'))
  await page.getByText('Checking').waitFor()

  const second = await context.newPage()
  await second.goto('/')
  await second.getByText('The app is open in another tab').waitFor()
  expect(await storedFiles(second)).toHaveLength(2)

  await Promise.all([second.waitForEvent('load'), page.close()])
  await expect.poll(() => storedFiles(second)).toEqual(kept)
})
