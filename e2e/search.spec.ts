import type { Page } from '@playwright/test'
import sharp from 'sharp'

import {
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  test,
  waitForSharp,
} from '@/e2e/support'
import { longDocument } from '@/scripts/documents/long-documents'
import {
  type SmallDocument,
  smallDocument,
} from '@/scripts/documents/small-document'

const openSmall = (page: Page, wanted: SmallDocument) =>
  importAndOpen(page, { name: 'Manual.pdf', buffer: smallDocument(wanted) })

const searchFor = async (page: Page, query: string) => {
  await page.getByTestId('search-input').fill(query)
  await expect(page.getByTestId('search-count')).toHaveAttribute(
    'data-state',
    'done',
    { timeout: 60_000 },
  )
}

/** The current hit is on that page, between the top bar and the sheet, and over ink. */
const expectHitOn = async (page: Page, pageNumber: number) => {
  await waitForSharp(page, pageNumber)
  await expect(async () => {
    const [hit, paper, viewport, sheet] = await Promise.all(
      [
        page.getByTestId('search-hit-current').first(),
        page.getByTestId(`page-${pageNumber}`),
        page.getByTestId('reader-viewport'),
        page.getByRole('dialog', { name: 'Search' }),
      ].map(async (part) => (await part.boundingBox())!),
    )
    expect(hit.y).toBeGreaterThan(Math.max(viewport.y, paper.y))
    expect(hit.y + hit.height).toBeLessThan(
      Math.min(sheet.y, paper.y + paper.height),
    )
    const [red] = (await sharp(await page.screenshot({ clip: hit })).stats())
      .channels
    expect(red.min).toBeLessThan(150)
  }).toPass({ timeout: 20_000 })
}

test('Search', async ({ page }) => {
  await openSmall(page, {
    pageCount: 60,
    lines: {
      2: ['Torque table', ...Array(26).fill('Bolts'), 'Check the torque'],
      17: ['Tighten to the stated tor-', 'que, in three stages'],
      40: ['TÖRQUE'],
      60: [...Array(28).fill('Nuts'), 'Final torque'],
    },
    shapes: {
      40: { width: 700, height: 500, rotate: 270, cropOrigin: [40, 70] },
    },
  })
  await page.getByTestId('reader-search').tap()
  await searchFor(page, 'torque')

  const count = page.getByTestId('search-count')
  for (const [index, pageNumber] of [2, 2, 17, 40, 60].entries()) {
    await expect(count).toHaveText(`Result ${index + 1} of 5`)
    await expectHitOn(page, pageNumber)
    await expect(page.getByTestId('search-hit-current')).toHaveCount(
      pageNumber === 17 ? 2 : 1,
    )
    await page.getByTestId('search-next').tap()
  }
  await expect(count).toHaveText('Result 1 of 5')
  await expectHitOn(page, 2)

  await page.getByTestId('search-previous').tap()
  await expect(count).toHaveText('Result 5 of 5')
  await expectHitOn(page, 60)
  await page.getByTestId('sheet-close').tap()
  await expect(page.getByTestId(/^search-/)).toHaveCount(0)
})

test('a long search starts where the reader is, gives way to a new query, and leaves one way back', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await goToPage(page, 1500)
  await page.getByTestId('reader-search').tap()
  await page.getByTestId('search-input').fill('th')
  await expectHitOn(page, 1500)

  await searchFor(page, 'xylophone')
  await expect(page.getByTestId('search-count')).toHaveText('Results: 0')
  await expect(page.getByTestId(/^search-hit/)).toHaveCount(0)
  await expect(page.getByTestId('search-next')).toBeDisabled()
  await expect
    .poll(
      () =>
        page.workers().filter((worker) => worker.url().includes('engine'))
          .length,
    )
    .toBe(2)

  await searchFor(page, '299')
  for (let step = 0; step < 3; step++) await page.keyboard.press('Enter')
  await expect.poll(() => indicatedPage(page)).toBeGreaterThan(1510)
  await page.getByTestId('sheet-close').tap()
  await page.getByTestId('history-back').tap()
  expect(await indicatedPage(page)).toBe(1500)
})

test('search says why it has no count: a short query, a failing engine, no text', async ({
  page,
}) => {
  await openSmall(page, { pageCount: 3 })
  await page.getByTestId('reader-search').tap()
  await page.getByTestId('search-input').fill('t')
  await expect(page.getByText('Type at least 2 characters')).toBeVisible()

  const mend = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (request) {
      if (request.name === 'texts') this.dispatchEvent(new ErrorEvent('error'))
      else postMessage.call(this, request)
    }
    return () => Object.assign(Worker.prototype, { postMessage })
  })
  await page.getByTestId('search-input').fill('torque')
  await expect(page.getByText('The search could not be finished')).toBeVisible()
  await expect(page.getByTestId('search-count')).toHaveCount(0)

  await mend.evaluate((run) => void run())
  await page.getByRole('button', { name: 'Try again' }).tap()
  await expect(
    page.getByText('This document has no searchable text'),
  ).toBeVisible()
})

test('a count that misses damaged pages says so, each time', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('bad-page'))
  await page.getByTestId('reader-search').tap()
  for (const query of ['the', 'no such words']) {
    await searchFor(page, query)
    await expect(page.getByTestId('search-incomplete')).toHaveText(
      'Count incomplete. Damaged pages: 1',
    )
  }
})
