import { type ServerResponse } from 'node:http'

import { type Page } from '@playwright/test'

import { expect, libraryItem, openDocument, test } from '@/e2e/support'
import { enterLink, openLinkForm, serveLinks } from '@/e2e/support/link'
import { smallDocument } from '@/scripts/documents/small-document'

const PDF = smallDocument({ pageCount: 4 })
const HALF = PDF.length >> 1

let site: Awaited<ReturnType<typeof serveLinks>>
let held: ServerResponse

const ANSWERS: Record<string, (response: ServerResponse) => unknown> = {
  '/page.pdf': (response) =>
    response.setHeader('Content-Type', 'text/html').end('<h1>Sign in</h1>'),
  '/closed.pdf': (response) => {
    response.removeHeader('Access-Control-Allow-Origin')
    response.end(PDF)
  },
  '/gone.pdf': (response) => response.writeHead(404).end(),
  '/locked.pdf': (response) => response.writeHead(401).end(),
  '/half.pdf': (response) => response.end(PDF.subarray(0, HALF)),
  '/short': (response) => response.writeHead(302, { Location: '/7' }).end(),
  '/7': (response) =>
    response
      .setHeader('Content-Disposition', "inline; filename*=UTF-8''%C3%96l.pdf")
      .end(PDF),
  '/Slow.pdf': (response) => {
    held = response.writeHead(200, { 'Content-Length': PDF.length })
    response.flushHeaders()
  },
}

test.beforeAll(async () => {
  site = await serveLinks(({ url }, response) => ANSWERS[url!](response))
})
test.afterAll(() => site.close())

const goBack = (page: Page) => page.getByRole('button', { name: 'Back' }).tap()

const storedFileCount = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    const folder = await root.getDirectoryHandle('library', { create: true })
    return (await Array.fromAsync(folder.keys())).length
  })

test('Link download', async ({ page }) => {
  await openLinkForm(page)
  await expect(page.getByTestId('link-url')).toBeFocused()
  await enterLink(page, `${site.origin}/page.pdf`)
  await expect(
    page.getByText('This link is not a PDF', { exact: true }),
  ).toBeVisible()
  await expect(page.getByTestId('link-url')).toHaveValue(/page\.pdf$/)

  await enterLink(page, `${site.origin}/closed.pdf`)
  await expect(page.getByText(/cross-origin rule/)).toBeVisible()
  await goBack(page)
  await expect(page.getByText('No documents yet')).toBeVisible()
  expect(await storedFileCount(page)).toBe(0)

  await openLinkForm(page)
  await enterLink(page, ` <${site.origin}/short> `)
  await expect(libraryItem(page, 'Öl')).toContainText('4 pages')
  await openDocument(page, 'Öl')
})

test('a download can be cancelled, and goes on after its screen is left', async ({
  page,
}) => {
  const progress = page.getByRole('progressbar', { name: 'Slow.pdf' })
  const startAgain = async () => {
    await page.getByTestId('link-start').tap()
    await expect(progress).toBeVisible()
    await goBack(page)
    await expect(page.getByTestId('link-url')).toHaveCount(0)
    await expect(progress).toBeVisible()
  }
  await openLinkForm(page)
  await enterLink(page, `${site.origin}/Slow.pdf`)
  await expect(progress).toContainText('0%')
  // A row shows a new figure at most ten times a second.
  await page.waitForTimeout(150)
  held.write(PDF.subarray(0, HALF))
  await expect(progress).toContainText('50%')
  await page.getByRole('button', { name: 'Cancel Slow.pdf' }).tap()
  await expect.poll(() => held.closed).toBe(true)
  await expect.poll(() => storedFileCount(page)).toBe(0)

  await startAgain()
  held.destroy()
  const row = page.getByTestId('library-arrival')
  await expect(row).toContainText('The download was interrupted')

  await openLinkForm(page)
  await startAgain()
  held.end(PDF)
  await expect(libraryItem(page, 'Slow')).toBeVisible()
  await expect(row).toHaveCount(0)
  expect(await storedFileCount(page)).toBe(1)
})

test("a link's failure is headed by its cause", async ({ page }) => {
  await openLinkForm(page)
  for (const [path, heading] of [
    ['/gone.pdf', 'File not found'],
    ['/locked.pdf', 'This link needs a sign-in'],
    ['/half.pdf', 'This file is incomplete'],
  ]) {
    await enterLink(page, site.origin + path)
    await expect(page.getByText(heading, { exact: true })).toBeVisible()
  }
  await enterLink(page, `${site.origin}/7`)
  await expect(page.getByTestId('library-item')).toHaveCount(1)
})

test('Wi-Fi transfer says that it needs the phone app', async ({ page }) => {
  await page.getByTestId('library-add').tap()
  await page.getByTestId('add-wifi').tap()
  await expect(
    page.getByText('Wi-Fi transfer needs the phone app'),
  ).toBeVisible()
})
