import { expect, type Page } from '@playwright/test'
import sharp from 'sharp'

import { readPageMark } from '@/scripts/documents/page-mark'

import { SCREEN_SCALE } from './browser'
import { tap } from './touch'

const OFTEN = { intervals: [20, 50, 100] }
const LETTER_WIDTH = 612

/** A page's box is in CSS pixels from the viewport's top left corner. */
export interface MountedPage {
  number: number
  state: 'empty' | 'preview' | 'sharp'
  visible: boolean
  x: number
  y: number
  width: number
  height: number
}

export const mountedPages = (page: Page): Promise<MountedPage[]> =>
  page.getByTestId('reader-viewport').evaluate((viewport) => {
    const frame = viewport.getBoundingClientRect()
    return [...viewport.querySelectorAll<HTMLElement>('[data-testid^=page-]')]
      .map((element) => {
        const box = element.getBoundingClientRect()
        return {
          number: Number(element.dataset.testid!.slice('page-'.length)),
          state: element.dataset.state as MountedPage['state'],
          visible: box.bottom > frame.top + 1 && box.top < frame.bottom - 1,
          x: box.x - frame.x,
          y: box.y - frame.y,
          width: box.width,
          height: box.height,
        }
      })
      .filter(({ number }) => number > 0)
      .sort((one, other) => one.number - other.number)
  })

export const visiblePages = async (page: Page) =>
  (await mountedPages(page)).filter(({ visible }) => visible)

/** Waits until the given page, or else every page on screen, is visible and sharp. */
export const waitForSharp = (page: Page, pageNumber?: number) =>
  expect
    .poll(
      async () => {
        const states = (await visiblePages(page))
          .filter(({ number }) => number === (pageNumber ?? number))
          .map(({ state }) => state)
        return [...new Set(states)]
      },
      { ...OFTEN, message: `page ${pageNumber ?? 'on screen'} is sharp` },
    )
    .toEqual(['sharp'])

/** Waits until the pages have not moved for ten frames. */
export const waitForRest = (page: Page) =>
  page.getByTestId('reader-viewport').evaluate(async (viewport) => {
    let last = ''
    for (let still = 0; still < 10;) {
      await new Promise(requestAnimationFrame)
      const sheet = viewport.querySelector('[data-testid^=page-][data-state]')
      const now = JSON.stringify(sheet?.getBoundingClientRect())
      still = now === last ? still + 1 : 0
      last = now
    }
  })

/** Reading on hides the bars, and a tap brings them back. */
export const showBars = async (page: Page) => {
  const back = page.getByTestId('reader-back')
  await back.waitFor({ state: 'attached' })
  if (await back.isVisible()) return
  await waitForRest(page)
  await tap(page, { x: page.viewportSize()!.width * 0.13, y: 100 })
  await expect(back).toBeVisible()
  await waitForRest(page)
}

/** Types the number of a page of the file, and does not wait for the page. */
export const enterPage = async (page: Page, pageNumber: number) => {
  await showBars(page)
  await page.getByTestId('page-indicator').tap()
  const input = page.getByTestId('page-input')
  await expect(input).toHaveAttribute('data-state', 'ready')
  await input.fill(String(pageNumber))
  const filePage = page.getByTestId('page-choice-file')
  if (await filePage.isVisible()) await filePage.tap()
  else await page.keyboard.press('Enter')
}

export const goToPage = async (page: Page, pageNumber: number) => {
  await enterPage(page, pageNumber)
  await waitForSharp(page, pageNumber)
}

/** The n of "page n / N". */
export const indicatedPage = async (page: Page) => {
  const text = await page.getByTestId('page-indicator').innerText()
  return Number(text.split('/')[0].replace(/\D/g, ''))
}

/**
 * Zoom and offset, read from the box of the given page or else the top one on
 * screen. Offsets are in that page's points, up to the viewport's corner.
 */
export const readView = async (
  page: Page,
  pageNumber?: number,
  widthInPoints = LETTER_WIDTH,
) => {
  const sheet = (await mountedPages(page)).find(({ number, visible }) =>
    pageNumber ? number === pageNumber : visible,
  )
  if (!sheet) throw new Error(`Page ${pageNumber ?? 'view'} is not mounted`)
  const zoom = sheet.width / widthInPoints
  return {
    page: sheet.number,
    zoom,
    offsetX: -sheet.x / zoom,
    offsetY: -sheet.y / zoom,
  }
}

/** The number in a generated page's mark, from the screen. The page's whole top edge must show. */
export const paintedPageNumber = async (page: Page, pageNumber: number) => {
  const box = (await page.getByTestId(`page-${pageNumber}`).boundingBox())!
  const { data, info } = await sharp(await page.screenshot({ scale: 'css' }))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return readPageMark(
    (x, y) => data[Math.round(box.y + y) * info.width + Math.round(box.x + x)],
    box.width,
  )
}

/** Jumps to a page of a generated document, and checks by pixels that it is the one. */
export const visitPage = async (page: Page, pageNumber: number) => {
  await goToPage(page, pageNumber)
  expect(await paintedPageNumber(page, pageNumber)).toBe(pageNumber)
}

/** Scrolls down by CSS pixels. Chromium divides a wheel's delta by the emulated scale. */
export const turnWheel = (page: Page, pixels: number) =>
  page.mouse.wheel(0, pixels * SCREEN_SCALE)

/** Matches a `readView` to within the rounding to screen pixels. */
export const nearView = ({ page, zoom, offsetX, offsetY }) => ({
  page,
  zoom: expect.closeTo(zoom, 3),
  offsetX: expect.closeTo(offsetX, 0),
  offsetY: expect.closeTo(offsetY, 0),
})
