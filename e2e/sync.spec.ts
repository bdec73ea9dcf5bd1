import { type Page } from '@playwright/test'

import {
  closeDocument,
  expect,
  goToPage,
  indicatedPage,
  libraryItem,
  openDocument,
  penStroke,
  restartApp,
  straightLine,
  test as base,
  waitForSharp,
} from '@/e2e/support'
import { makeCertificate } from '@/e2e/support/certificate'
import { drawnStrokes } from '@/e2e/support/ink'
import { storedFiles } from '@/e2e/support/library'
import { addServer, fillServerForm, syncNow } from '@/e2e/support/sync'
import { ACCOUNT, startWebDav, type WebDav } from '@/e2e/support/webdav-server'
import { smallDocument } from '@/scripts/documents/small-document'

const manual = (pageCount: number) => smallDocument({ pageCount })

const test = base.extend<{ dav: WebDav }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  dav: async ({}, provide) => {
    const dav = await startWebDav()
    for (const name of ['Pump', 'Café #1 100%', 'Fans/Axial'])
      dav.put(`/Manuals/${name}.pdf`, manual(20))
    await provide(dav)
    dav.close()
  },
})

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).tap()

test('Changed-files-only sync', async ({ page, dav }) => {
  await addServer(page, dav.url)
  await syncNow(page, '3 downloaded, 0 skipped, 0 failed')
  await restartApp(page)
  await page.getByTestId('tab-sync').tap()
  dav.put('/Manuals/Pump.pdf', manual(30))
  await syncNow(page, '1 downloaded, 2 skipped, 0 failed')
  expect(dav.downloads().slice(3)).toEqual(['GET /Manuals/Pump.pdf'])

  dav.remove('/Manuals/Café #1 100%.pdf')
  await syncNow(page, '0 downloaded, 2 skipped, 0 failed')
  await press(page, 'Sync log')
  await expect(page.getByTestId('sync-run')).toHaveCount(3)
  await press(page, 'Back')
  await page.getByTestId('tab-library').tap()
  await expect(page.getByTestId('sync-now')).toBeHidden()
  await expect(libraryItem(page, 'Pump')).toContainText('30 pages')
  await expect(libraryItem(page, 'Café #1 100%')).toContainText(
    'Removed from server',
  )
  await libraryItem(page, 'Fans').tap()
  await openDocument(page, 'Axial')
})

test('under a new etag, the same bytes are skipped and one other byte is not', async ({
  page,
  dav,
}) => {
  const padded = (last: string) =>
    Buffer.concat([
      manual(20),
      Buffer.alloc(3 * 2 ** 20, ' '),
      Buffer.from(last),
    ])
  for (let number = 1; number <= 30; number++)
    dav.put(`/Manuals/${number}.pdf`, manual(1))
  dav.put('/Manuals/Pump.pdf', padded('a'))
  await addServer(page, dav.url)
  await syncNow(page, '33 downloaded, 0 skipped, 0 failed')
  dav.put('/Manuals/Pump.pdf', padded('a'))
  await syncNow(page, '0 downloaded, 33 skipped, 0 failed')
  dav.put('/Manuals/Pump.pdf', padded('b'))
  await syncNow(page, '1 downloaded, 32 skipped, 0 failed')
  expect(dav.downloads()).toHaveLength(35)
  expect(await storedFiles(page)).toHaveLength(33)
})

test('Annotated copy protection', async ({ page, dav }) => {
  await addServer(page, dav.url)
  await syncNow(page, '3 downloaded')
  await page.getByTestId('tab-library').tap()
  await openDocument(page, 'Pump')
  await page.getByTestId('reader-annotate').tap()
  await page.getByTestId('tool-pen-1').waitFor()
  await penStroke(page, straightLine({ x: 120, y: 360 }, { x: 260, y: 420 }))
  const strokes = drawnStrokes(page)
  await expect(strokes).toHaveCount(1)
  await closeDocument(page)

  dav.put('/Manuals/Pump.pdf', manual(30))
  await page.getByTestId('tab-sync').tap()
  await syncNow(page, '1 downloaded, 2 skipped')
  await page.getByTestId('tab-library').tap()
  await expect(
    page
      .getByTestId('library-item')
      .filter({ hasText: /Pump \(updated \w{3} \d+, \d{4}\)/ }),
  ).toContainText('30 pages')
  await openDocument(page, 'Pump')
  await expect(page.getByTestId('page-indicator')).toContainText('/ 20')
  await expect(strokes).toHaveCount(1)
})

test('Offline sync', async ({ page, context, dav }) => {
  await addServer(page, dav.url)
  await context.setOffline(true)
  await syncNow(page, 'No connection, sync will retry')
  await expect(page.getByLabel('Status: error')).toBeVisible()
  await context.setOffline(false)
  await syncNow(page, '3 downloaded')
  await expect(page.getByLabel('Status: OK')).toBeVisible()
  dav.close()
  await syncNow(page, 'cross-origin')
})

test('a run that ends with the app is logged, is no last sync, and is retried', async ({
  page,
  dav,
}) => {
  const row = page.getByTestId('sync-server')
  await addServer(page, dav.url)
  dav.overrides.set('/Manuals/Fans/Axial.pdf', () => {})
  await syncNow(page, 'Downloading 3 of 3')
  await expect.poll(() => dav.downloads()).toHaveLength(3)
  dav.overrides.set('/Manuals/Fans/', (reply) => reply.writeHead(401).end())
  await restartApp(page)
  await page.getByTestId('tab-sync').tap()
  await expect(row).toContainText('Fans/: Sign-in refused')
  await expect(row).toContainText('Last attempt')
  await expect(row).not.toContainText('Last sync')
  await press(page, 'Sync log')
  await expect(page.getByTestId('sync-run').last()).toContainText(
    /The app closed during sync.*2 downloaded/,
  )
})

test('a self-signed certificate is named among the causes', async ({
  page,
}) => {
  const secure = await startWebDav(makeCertificate())
  await addServer(page, secure.url)
  await syncNow(page, 'certificate may not be trusted')
  secure.close()
  expect(secure.requests).toEqual([])
})

test('the form checks, tests, edits and removes a server', async ({
  page,
  dav,
}) => {
  const alert = page.getByRole('alert')
  const password = page.getByTestId('server-password')
  await fillServerForm(page, 'ftp://localhost')
  await press(page, 'Save')
  await expect(alert).toContainText('https://')
  await page.getByTestId('server-url').fill(` ${dav.url}// `)
  await press(page, 'Test connection')
  await expect(alert).toHaveText('The connection works')
  await password.fill('wrong')
  await expect(alert).toHaveCount(0)
  await press(page, 'Back')
  await press(page, 'Cancel')
  await page.getByRole('radio', { name: 'Daily' }).tap()
  await press(page, 'Save')
  await syncNow(page, 'Sign-in refused')
  await expect(page.getByText('The schedule is paused')).toBeVisible()

  await press(page, 'Edit server')
  await page
    .getByTestId('server-url')
    .fill(dav.url.replace('127.0.0.1', 'localhost'))
  await press(page, 'Save')
  await expect(alert).toContainText('Enter the password')
  await press(page, 'Back')
  await press(page, 'Discard')
  await press(page, 'Edit server')
  await password.fill(ACCOUNT.password)
  await press(page, 'Save')
  await expect(page.getByTestId('sync-server')).not.toContainText('refused')
  await syncNow(page, '3 downloaded')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    ACCOUNT.password,
  )

  await press(page, 'Remove server')
  await press(page, 'Remove')
  await expect(page.getByText('No servers yet')).toBeVisible()
  await page.getByTestId('tab-library').tap()
  await expect(page.getByTestId('library-item')).toHaveCount(3)
})

test('a run that is due on opening replaces the open document at its place', async ({
  page,
  dav,
}) => {
  await addServer(page, dav.url)
  await syncNow(page, '3 downloaded')
  await press(page, 'Edit server')
  await page.getByRole('radio', { name: 'Hourly' }).tap()
  await press(page, 'Save')
  await page.getByTestId('tab-library').tap()
  await openDocument(page, 'Pump')
  await goToPage(page, 12)

  const reopenWith = async (pageCount: number, hoursLater: number) => {
    dav.put('/Manuals/Pump.pdf', manual(pageCount))
    await page.clock.setSystemTime(Date.now() + hoursLater * 3_600_000)
    await restartApp(page)
    await expect(page.getByTestId('page-indicator')).toContainText(
      `/ ${pageCount}`,
    )
    await waitForSharp(page)
  }
  await reopenWith(30, 2)
  expect(await indicatedPage(page)).toBe(12)
  await reopenWith(5, 4)
  await waitForSharp(page, 5)
})
