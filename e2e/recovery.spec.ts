import { type Page } from '@playwright/test'

import {
  expect,
  importFile,
  libraryItem,
  openDocument,
  pickFiles,
  restartApp,
  waitForSharp,
} from '@/e2e/support'
import { test } from '@/e2e/support/killable'
import { pdf, storedFiles } from '@/e2e/support/library'
import { enterLink, openLinkForm, serveLinks } from '@/e2e/support/link'
import { addServer, syncNow } from '@/e2e/support/sync'
import { startWebDav } from '@/e2e/support/webdav-server'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const choice = (page, name) => page.getByRole('menuitem', { name, exact: true })

const act = async (page, title, action) => {
  await button(page, `Actions for ${title}`).tap()
  await choice(page, action).tap()
}

const addFolder = async (page, name) => {
  await button(page, 'Add').tap()
  await choice(page, 'New folder').tap()
  await page.getByTestId('name-input').fill(name)
  await page.keyboard.press('Enter')
  await libraryItem(page, name).waitFor()
}

/** The index's documents, and whether `library/` holds just their files, whole. */
const readLibrary = (page: Page) =>
  page.evaluate(async () => {
    const documents = Object.entries(localStorage)
      .filter(([key]) => key.includes('\\document/'))
      .map(([, json]) => JSON.parse(json))
    const root = await navigator.storage.getDirectory()
    const folder = await root.getDirectoryHandle('library', { create: true })
    const files = []
    for await (const entry of folder.values()) {
      const file = await entry.getFile().catch(() => null)
      files.push(`library/${entry.name} ${file?.size}`)
    }
    const named = documents.map((one) => `${one.fileUri} ${one.sizeBytes}`)
    return {
      titles: documents.map(({ title }) => title).sort(),
      isWhole: files.sort().join() === named.sort().join(),
    }
  })

const expectLibrary = (page, titles) =>
  expect.poll(() => readLibrary(page)).toEqual({ titles, isWhole: true })

/** Documents are listed in groups, the newest first. */
const newestNumber = async (page: Page, round: number) => {
  const [text = ''] = await page.getByTestId('library-item').allTextContents()
  return Number(new RegExp(`Manual ${round}-(\\d+)x`).exec(text)?.[1] ?? -1)
}

test('a kill during an import loses no listed document, leaves no stray file, and the rest are named', async ({
  app,
}) => {
  const listed = []
  for (const [round, least] of [0, 11].entries()) {
    const names = Array.from({ length: 400 }, (_, n) => `Manual ${round}-${n}x`)
    await pickFiles(app.page, ...names.map((name) => pdf(`${name}.pdf`)))
    let newest = -1
    await expect
      .poll(async () => (newest = await newestNumber(app.page, round)), {
        intervals: [20],
      })
      .toBeGreaterThanOrEqual(least)
    await app.kill()
    listed.push(...names.slice(0, newest + 1))

    const page = await app.start()
    await expectLibrary(page, expect.arrayContaining(listed))
    const { titles } = await readLibrary(page)
    const missing = names.filter((name) => !titles.includes(name))
    await page.getByText(`${missing.length} files`, { exact: true }).waitFor()
    await expect(page.getByTestId('library-arrival').first()).toContainText(
      `Not imported${missing[0]}.pdf`,
    )
    await button(page, 'Dismiss all').tap()
  }
  const { titles } = await readLibrary(app.page)
  expect(titles.filter((title) => !title.startsWith('Manual'))).toEqual([])
  await app.page.getByTestId('library-search').fill(listed.at(-1))
  await openDocument(app.page, listed.at(-1))
})

test('a kill after a delete, a duplicate and a new folder keeps all three', async ({
  app,
}) => {
  await importFile(app.page, pdf('Kept.pdf'))
  await importFile(app.page, pdf('Deleted.pdf'))
  const page = await app.start()
  await addFolder(page, 'Work')
  await act(page, 'Kept', 'Duplicate')
  await libraryItem(page, 'Kept (copy)').waitFor()
  await act(page, 'Deleted', 'Delete')
  await button(page, 'Delete').tap()
  await expect.poll(() => storedFiles(page)).toHaveLength(2)
  await app.kill()

  await expectLibrary(await app.start(), ['Kept', 'Kept (copy)'])
  await expect(app.page.getByTestId('library-item')).toHaveCount(3)
  await openDocument(app.page, 'Kept (copy)')
})

test('a kill during a download leaves nothing of it', async ({ app }) => {
  const { buffer } = pdf('Manual.pdf', 200)
  const site = await serveLinks((_request, response) => {
    response.writeHead(200, { 'Content-Length': buffer.length })
    response.write(buffer.subarray(0, buffer.length >> 1))
  })
  await openLinkForm(app.page)
  await enterLink(app.page, `${site.origin}/Manual.pdf`)
  await expect.poll(() => storedFiles(app.page)).not.toEqual([])
  await app.kill()
  site.close()

  await expectLibrary(await app.start(), [])
})

test('after a kill during a sync, the next run brings only what is missing', async ({
  app,
}) => {
  const dav = await startWebDav()
  const titles = ['Axial', 'Pump', 'Valve']
  for (const title of titles)
    dav.put(`/Manuals/Sub/${title}.pdf`, pdf(title).buffer)
  dav.overrides.set('/Manuals/Sub/Valve.pdf', (response) =>
    response.write('%PDF-1.7'),
  )
  await addServer(app.page, dav.url)
  await app.page.getByTestId('sync-now').tap()
  await expect.poll(() => dav.downloads()).toHaveLength(3)
  await expect
    .poll(async () => (await readLibrary(app.page)).titles)
    .toHaveLength(2)
  await app.kill()
  dav.overrides.clear()

  const page = await app.start()
  await libraryItem(page, 'Sub').waitFor()
  await page.getByTestId('tab-sync').tap()
  await syncNow(page, '0 failed')
  await expectLibrary(page, titles)
  dav.close()
})

test('a new notebook outlasts a kill', async ({ app }) => {
  await button(app.page, 'Add').tap()
  await choice(app.page, 'Quick note').tap()
  await app.page.getByTestId('reader-back').tap()
  await expect(app.page.getByTestId('library-item')).toHaveText(/Quick note/)
  await app.kill()

  const page = await app.start()
  await page.goto('/settings')
  await page.getByTestId('tab-library').tap()
  await expect(page.getByTestId('library-item')).toHaveText(/Quick note/)
})

test('a damaged index and a lost one are rebuilt', async ({ page }) => {
  await addFolder(page, 'Work')
  await libraryItem(page, 'Work').tap()
  await importFile(page, pdf('Manual.pdf'))
  for (const damage of [
    () => Object.keys(localStorage).forEach((key) => (localStorage[key] = '{')),
    () => localStorage.clear(),
  ]) {
    await page.evaluate(damage)
    await restartApp(page)
    await libraryItem(page, 'Work').tap()
    await expect(libraryItem(page, 'Manual')).toContainText('3 pages')
  }
  await openDocument(page, 'Manual')
})

test('a resumed reader draws its page without the backup, and then leads to the Library', async ({
  page,
  context,
}) => {
  await importFile(page, pdf('Manual.pdf'))
  await openDocument(page, 'Manual')
  await context.route(/wa-sqlite.*\.wasm/, () => {})
  await restartApp(page)
  await waitForSharp(page)
  await expect(page.getByTestId('library-item')).toHaveCount(0)
  await page.getByTestId('reader-back').tap()
  await expect(libraryItem(page, 'Manual')).toBeVisible()
})

test("a newer release's store gets a message, and stays as it is", async ({
  page,
}) => {
  await importFile(page, pdf('Manual.pdf'))
  await page.evaluate(() => (localStorage['mmkv.default\\format'] = 99))
  await restartApp(page)
  const read = () => page.evaluate(() => ({ ...localStorage }))
  await page.getByText('Update the app to open your Library').waitFor()
  const before = await read()
  await page.goto('/settings')
  await page.getByText('Update the app to open your Library').waitFor()
  expect(await read()).toEqual(before)
  expect(before['mmkv.default\\format']).toBe('99')
})
