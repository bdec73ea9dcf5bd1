import sharp from 'sharp'

import {
  browserMemoryMib,
  closeDocument,
  drag,
  enterPage,
  expect,
  importAndOpen,
  indicatedPage,
  mountedPages,
  openDocument,
  paintedPageNumber,
  pinch,
  readView,
  restartApp,
  test,
  turnWheel,
  visitPage,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import {
  longDocument,
  ODD_PAGE,
  PAGE_COUNTS,
} from '@/scripts/documents/long-documents'

const MIDDLE = { x: 195, y: 420 }

for (const name of ['scan-2gb', 'manual-100000'] as const) {
  test(`${name} shows any page in little memory, and keeps its place`, async ({
    page,
  }) => {
    const last = PAGE_COUNTS[name]
    const path = await longDocument(name)
    const memoryBefore = await browserMemoryMib(page)
    await importAndOpen(page, path)

    for (const number of [last, last / 2, 2, last - 777])
      await visitPage(page, number)
    const pages = await mountedPages(page)
    expect(pages.filter(({ visible }) => !visible).length).toBeLessThan(3)
    expect((await browserMemoryMib(page)) - memoryBefore).toBeLessThan(800)

    await closeDocument(page)
    await restartApp(page)
    await openDocument(page, name)
    expect(await paintedPageNumber(page, last - 777)).toBe(last - 777)
  })
}

test('a page 200 inches long is sharp all the way down, also zoomed in', async ({
  page,
}) => {
  const expectCrispPrint = async () => {
    await waitForRest(page)
    await waitForSharp(page, ODD_PAGE)
    const clip = { x: 40, y: 200, width: 310, height: 400 }
    const greys = await sharp(await page.screenshot({ clip }))
      .greyscale()
      .raw()
      .toBuffer()
    // A stretched preview has only pale greys where the letters are.
    const black = greys.filter((grey) => grey < 80).length / greys.length
    expect(black).toBeGreaterThan(0.005)
    expect(black).toBeLessThan(0.3)
  }
  await importAndOpen(page, await longDocument('long-page'))
  await visitPage(page, ODD_PAGE)
  const memoryBefore = await browserMemoryMib(page)

  await page.mouse.move(MIDDLE.x, MIDDLE.y)
  for (let turn = 0; turn < 8; turn++) {
    await turnWheel(page, 1000)
    await expectCrispPrint()
  }
  expect((await readView(page, ODD_PAGE)).offsetY).toBeGreaterThan(170 * 72)

  await pinch(page, MIDDLE, 60, 300)
  await pinch(page, MIDDLE, 60, 300)
  await expectCrispPrint()
  expect((await readView(page, ODD_PAGE)).zoom).toBeGreaterThan(5)
  expect((await browserMemoryMib(page)) - memoryBefore).toBeLessThan(400)
})

test('every control works beside a page that takes seconds to draw', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('slow-page'))
  await enterPage(page, ODD_PAGE)
  await expect.poll(() => indicatedPage(page)).toBe(ODD_PAGE)

  const sheet = page.getByTestId(`page-${ODD_PAGE}`)
  const { y } = await sheet.boundingBox()
  await drag(page, MIDDLE, { ...MIDDLE, y: MIDDLE.y - 150 })
  expect((await sheet.boundingBox()).y).toBeLessThan(y - 100)
  await visitPage(page, 30)

  await enterPage(page, ODD_PAGE)
  await closeDocument(page)
  await page.getByTestId('library-item').tap()
  await expect(page.getByTestId(`page-${ODD_PAGE}`)).toHaveAttribute(
    'data-state',
    'sharp',
    { timeout: 600_000 },
  )
  expect(await paintedPageNumber(page, ODD_PAGE)).toBe(ODD_PAGE)
})
