import { type Page } from '@playwright/test'
import sharp from 'sharp'

import {
  closeDocument,
  enterPage,
  expect,
  goToPage,
  importAndOpen,
  openDocument,
  paintedPageNumber,
  pinch,
  readView,
  restartApp,
  test,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { longDocument, ODD_PAGE } from '@/scripts/documents/long-documents'

const CENTRE = { x: 190, y: 300 }
/** Clear of the bars on both screens. */
const SAMPLE = { x: 0, y: 100, width: 390, height: 610 }

/** The tiles' own pixels, copied unscaled to where they lie in the sample. */
const tilePixels = (page: Page) =>
  page.evaluate(({ y, width, height }) => {
    const copy = document.createElement('canvas')
    copy.width = width * devicePixelRatio
    copy.height = height * devicePixelRatio
    for (const tile of document.querySelectorAll('canvas')) {
      const box = tile.getBoundingClientRect()
      if (Math.abs(box.width * devicePixelRatio - tile.width) > 0.1) continue
      const left = Math.round(box.x * devicePixelRatio)
      const top = Math.round((box.y - y) * devicePixelRatio)
      copy.getContext('2d')!.drawImage(tile, left, top)
    }
    return copy.toDataURL().split(',')[1]
  }, SAMPLE)

const expectCrisp = async (page: Page) => {
  await waitForRest(page)
  await waitForSharp(page)
  const rgba = (png: Buffer) => sharp(png).ensureAlpha().raw().toBuffer()
  const screen = await rgba(await page.screenshot({ clip: SAMPLE }))
  const drawn = await rgba(Buffer.from(await tilePixels(page), 'base64'))
  let [inked, altered] = [0, 0]
  for (let at = 0; at < drawn.length; at += 4) {
    if (drawn[at + 3] === 0) continue
    if (drawn[at] < 128) inked++
    if (Math.abs(drawn[at] - screen[at]) > 2) altered++
  }
  expect(inked).toBeGreaterThan(1000)
  expect(altered).toBe(0)
}

const pixelsHeld = (page: Page) =>
  page
    .locator('canvas')
    .evaluateAll((tiles: HTMLCanvasElement[]) =>
      tiles.reduce((sum, tile) => sum + tile.width * tile.height, 0),
    )

for (const deviceScaleFactor of [2, 3]) {
  test.describe(`at scale ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor })

    test('drawn pixels reach the screen unaltered at every zoom', async ({
      page,
    }) => {
      await importAndOpen(page, await longDocument('manual-3000'))
      await goToPage(page, 2500)
      await expectCrisp(page)

      await pinch(page, CENTRE, 100, 200 / (await readView(page)).zoom)
      await expectCrisp(page)

      await pinch(page, CENTRE, 50, 340)
      await expectCrisp(page)
      expect((await readView(page)).zoom).toBeCloseTo(8)
    })
  })
}

test('a zoom keeps the old pixels until the new ones are there', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  const sheet = page.getByTestId('page-1')
  const stateOnRemoval = sheet.evaluate(
    (element: HTMLElement) =>
      new Promise((resolve) => {
        const old = [...element.querySelectorAll('canvas')].at(-1)!
        new MutationObserver(() => {
          if (!old.isConnected) resolve(element.dataset.state)
        }).observe(element, { childList: true, subtree: true })
      }),
  )
  await pinch(page, CENTRE, 100, 150)
  expect(await stateOnRemoval).toBe('sharp')
})

test('a page 200 inches long is sharp far down, from few pixels', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('long-page'))
  await goToPage(page, ODD_PAGE)
  await page.mouse.move(CENTRE.x, CENTRE.y)
  await page.mouse.wheel(0, 7000)
  await expect
    .poll(async () => (await readView(page)).offsetY)
    .toBeGreaterThan(2000)
  await waitForRest(page)
  await waitForSharp(page, ODD_PAGE)
  expect(await pixelsHeld(page)).toBeLessThan(20_000_000)
})

test('a bad page says so, and spoils no other', async ({ page }) => {
  await importAndOpen(page, await longDocument('bad-page'))
  await enterPage(page, ODD_PAGE)
  const bad = page.getByTestId(`page-${ODD_PAGE}`)
  await expect(bad).toContainText('This page is damaged')
  await expect(bad).toHaveAttribute('data-state', 'empty')
  await goToPage(page, ODD_PAGE + 1)
  expect(await paintedPageNumber(page, ODD_PAGE + 1)).toBe(ODD_PAGE + 1)
})

test('a slow page holds up neither its neighbour nor a jump away', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('slow-page'))
  await goToPage(page, 20)
  await enterPage(page, ODD_PAGE)
  await waitForSharp(page, ODD_PAGE + 1)
  await goToPage(page, 30)
  expect(await paintedPageNumber(page, 30)).toBe(30)
})

test('a reopened view is the same to the pixel, and needs no reading of the file', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await goToPage(page, 2500)
  await waitForSharp(page)
  const drawn = await page.screenshot({ clip: SAMPLE })
  await closeDocument(page)
  const keptTiles = () =>
    page.evaluate(
      () =>
        Object.entries(localStorage)
          .find(([key]) => key.endsWith('/last-view'))?.[1]
          .match(/\.tile/g).length,
    )
  await expect.poll(keptTiles).toBe(page.viewportSize()!.width < 500 ? 2 : 4)

  await restartApp(page)
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory()
      await root.removeEntry('library', { recursive: true })
    }),
  ).toPass()
  await openDocument(page, 'manual-3000')
  expect((await page.screenshot({ clip: SAMPLE })).equals(drawn)).toBe(true)
})
