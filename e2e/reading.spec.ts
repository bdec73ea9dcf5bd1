import sharp from 'sharp'

import {
  closeDocument,
  doubleTap,
  drag,
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  mountedPages,
  openDocument,
  restartApp,
  rotateScreen,
  tap,
  test,
  touchDown,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { longDocument } from '@/scripts/documents/long-documents'
import { R_MANUAL } from '@/scripts/system-packages'

const MIDDLE = { x: 190, y: 300 }

const boxOf = (page, number) => page.getByTestId(`page-${number}`).boundingBox()
const viewportBox = (page) => page.getByTestId('reader-viewport').boundingBox()

/** Where the print begins and ends in a band of the screen, in shares of its width. */
const printOnScreen = async (page) => {
  await waitForRest(page)
  await waitForSharp(page)
  const { width, height } = page.viewportSize()
  const clip = { x: 0, y: 100, width, height: height - 230 }
  const { data } = await sharp(await page.screenshot({ clip, scale: 'css' }))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const columns = new Set<number>()
  data.forEach((grey, at) => grey < 140 && columns.add(at % width))
  return [Math.min(...columns) / width, (Math.max(...columns) + 1) / width]
}

const expectTextFitted = async (page) => {
  const [left, right] = await printOnScreen(page)
  expect(right - left).toBeGreaterThan(0.9)
  expect(left).toBeGreaterThan(0)
  expect(right).toBeLessThan(1)
}

const chooseZoom = async (page, id) => {
  const button = page.getByTestId('reader-zoom')
  const before = await button.innerText()
  await button.tap()
  await page.getByTestId(`zoom-${id}`).tap()
  await expect(button).not.toHaveText(before)
}

test.describe('in the R manual', () => {
  test.beforeEach(async ({ page }) => {
    await importAndOpen(page, R_MANUAL)
    await page.getByTestId('page-slider').tap()
    await expect.poll(() => indicatedPage(page)).toBeGreaterThan(1000)
    await waitForSharp(page)
  })

  test('a double tap fits the text, which lasts through a turn and a restart', async ({
    page,
  }) => {
    const zoom = page.getByTestId('reader-zoom')
    const fitted = await zoom.innerText()
    await doubleTap(page, MIDDLE)
    await expect(zoom).not.toHaveText(fitted)
    await expectTextFitted(page)

    await rotateScreen(page)
    await closeDocument(page)
    await rotateScreen(page)
    await restartApp(page)
    await openDocument(page, 'fullrefman')
    await expectTextFitted(page)
    await doubleTap(page, MIDDLE)
    await expect(zoom).toHaveText(fitted)
  })

  test('the bars go and come with no jump of the page', async ({ page }) => {
    const number = await indicatedPage(page)
    const before = await boxOf(page, number)
    await tap(page, { ...MIDDLE, y: before.y + 8 })
    await expect(page.getByTestId('reader-back')).toBeHidden()
    await expect(page.getByTestId('page-slider')).toBeHidden()
    await waitForRest(page)
    expect((await boxOf(page, number)).y).toBeCloseTo(before.y, 0)
    expect((await viewportBox(page)).height).toBe(page.viewportSize().height)

    await tap(page, { ...MIDDLE, y: before.y + 8 })
    await expect(page.getByTestId('reader-back')).toBeVisible()
    await waitForRest(page)
    expect((await boxOf(page, number)).y).toBeCloseTo(before.y, 0)

    const finger = await touchDown(page, MIDDLE)
    await finger.moveTo({ ...MIDDLE, y: MIDDLE.y - 20 }, 1)
    await waitForRest(page)
    const held = await boxOf(page, number)
    await finger.moveTo({ ...MIDDLE, y: MIDDLE.y - 120 })
    await finger.lift()
    await expect(page.getByTestId('reader-back')).toBeHidden()
    expect((await boxOf(page, number)).y).toBeCloseTo(held.y - 100, 0)
  })

  for (const turned of [false, true]) {
    test(`edge taps skip no line, ${turned ? 'sideways' : 'upright'}`, async ({
      page,
    }) => {
      await chooseZoom(page, 'fit-text')
      if (turned) await rotateScreen(page)
      await waitForRest(page)
      await waitForSharp(page)
      const start = await indicatedPage(page)
      const { y: top, width } = await viewportBox(page)
      const clear =
        (await page.getByTestId('history-back').boundingBox()).y - top
      const place = async () => {
        const shown = (await mountedPages(page)).find((one) => one.visible)
        const pitch = (shown.height * 802) / 792
        return { at: shown.number * pitch - shown.y, pitch }
      }

      for (const [x, way, pages] of [
        [width - 9, 1, 20],
        [9, -1, 17],
      ]) {
        while (way * ((await indicatedPage(page)) - start - pages) < 0) {
          const before = await place()
          await tap(page, { x, y: top + 60 })
          await expect.poll(place, { intervals: [20] }).not.toEqual(before)
          await waitForRest(page)
          const moved = way * ((await place()).at - before.at)
          expect(moved).toBeGreaterThan(0)
          const turns = Math.abs(moved - before.pitch) < 1
          if (!turns || before.pitch > clear + 20)
            expect(moved).toBeLessThan(clear + 20)
        }
      }
    })
  }
})

test('the bars stay while a tool or a sheet is in use', async ({ page }) => {
  await importAndOpen(page, await longDocument('manual-3000'))
  await page.getByTestId('reader-search').tap()
  await drag(page, MIDDLE, { ...MIDDLE, y: 150 })
  await page.getByTestId('sheet-close').tap()
  await page.getByTestId('reader-annotate').tap()
  await page.getByTestId('stylus-only').tap()
  await drag(page, { ...MIDDLE, y: 500 }, MIDDLE)
  await waitForRest(page)
  await expect(page.getByTestId('reader-back')).toBeVisible()
})

test('Fit page shows the whole page', async ({ page }) => {
  await rotateScreen(page)
  await importAndOpen(page, await longDocument('manual-3000'))
  await goToPage(page, 9)
  await chooseZoom(page, 'fit-page')
  await waitForRest(page)
  const [view, sheet] = [await viewportBox(page), await boxOf(page, 9)]
  expect(sheet.y).toBeCloseTo(view.y, 0)
  expect(sheet.height).toBeCloseTo(view.height - 6, 0)
})
