import type { Page } from '@playwright/test'
import sharp from 'sharp'

import {
  centreOf,
  drag,
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  longPress,
  rotateScreen,
  test,
  waitForSharp,
} from '@/e2e/support'
import { longDocument } from '@/scripts/documents/long-documents'
import {
  LINES,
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

  await searchFor(page, '200')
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

test(
  'results are listed with their sections, and are kept with the query',
  { tag: '@phone' },
  async ({ page }) => {
    const line = (number: number) =>
      LINES.firstBaseline + number * LINES.leading
    await openSmall(page, {
      pageCount: 90,
      lines: {
        2: ['By Millard Fillmore'],
        80: ['Café LM, the first', ...Array(24).fill('Bolts'), 'See lm again'],
        90: Array(28).fill('film '.repeat(12)),
      },
      outline: [
        { title: 'Authors', page: 1 },
        { title: 'Models', page: 80, top: line(10) },
      ],
    })
    await page.getByTestId('reader-search').tap()
    await searchFor(page, 'lm')
    const count = page.getByTestId('search-count')
    const rows = page.getByTestId('search-result')
    await expect(count).toHaveText('Result 1 of 339')
    await expect(rows.nth(1)).toHaveText(/^Page 80AuthorsCafé LM, the first/)
    await expect(rows.nth(2)).toHaveText(/^Page 80Models.*See lm again$/)
    await rows.nth(2).tap()
    await expect(count).toHaveText('Result 3 of 339')
    await expectHitOn(page, 80)

    const middle = await centreOf(page.getByTestId('search-list'))
    await drag(page, middle, { ...middle, y: middle.y - 500 })
    await expect(rows.first()).toContainText('Page 90')
    expect(await rows.count()).toBeLessThan(20)

    await rotateScreen(page)
    await expectHitOn(page, 80)
    await page.getByTestId('sheet-close').tap()
    await page.getByTestId('reader-search').tap()
    await expect(page.getByTestId('search-input')).toHaveValue('lm')
    await expect(count).toHaveText('Result 3 of 339')
    await expect(rows.filter({ hasText: 'Models' }).first()).toBeInViewport()

    await page.getByTestId('search-whole-words').tap()
    await expect(count).toHaveText('Result 1 of 2')
    await expect(rows).toHaveCount(2)
    await expectHitOn(page, 80)
  },
)

test(
  'selected text is copied',
  { tag: '@phone' },
  async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    await openSmall(page, {
      pageCount: 2,
      lines: { 1: ['tor-', 'que wrench'], 2: ['Final torque'] },
    })
    const paper = (await page.getByTestId('page-1').boundingBox())!
    const zoom = paper.width / 612
    await longPress(page, {
      x: paper.x + (LINES.left + 8) * zoom,
      y: paper.y + (LINES.firstBaseline - 4) * zoom,
    })
    await page.getByRole('button', { name: 'Copy', exact: true }).tap()
    await expect(page.getByText('Copied')).toBeVisible()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      'torque',
    )
  },
)
