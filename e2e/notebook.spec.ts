import { execFileSync } from 'node:child_process'

import { type Locator, type Page } from '@playwright/test'
import sharp from 'sharp'

import {
  centreOf,
  closeDocument,
  expect,
  goToPage,
  libraryItem,
  penStroke,
  readView,
  restartApp,
  straightLine,
  test,
  turnWheel,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true })

const add = async (page: Page, action: string) => {
  await page.getByTestId('library-add').tap()
  await page.getByTestId(`add-${action}`).tap()
}

const createNotebook = async (page: Page, ...choices: string[]) => {
  await button(page, 'New notebook').tap()
  await page.getByRole('textbox', { name: 'Title' }).fill('Lectures')
  for (const name of choices) await page.getByRole('radio', { name }).tap()
  await button(page, 'Create').tap()
  await waitForSharp(page, 1)
}

/** Green, and stored on its side as a phone's camera does. */
const photoFile = async () => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: '#00c000' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer(),
})

const choose = async (page: Page, openPicker: () => Promise<void>, files) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ])
  await chooser.setFiles(files)
}

const write = async (page: Page, target: Locator) => {
  await waitForRest(page)
  const { x, y } = await centreOf(target)
  await penStroke(page, straightLine({ x: x - 40, y }, { x: x + 40, y }))
  await expectInMiddle(target, 'ink')
}

const expectInMiddle = (target: Locator, wanted: 'photo' | 'ink' | 'ruling') =>
  expect
    .poll(async () => {
      const { x, y } = await centreOf(target)
      const clip = { x: x - 25, y: y - 25, width: 50, height: 50 }
      const shot = await target.page().screenshot({ clip })
      const [red, green] = (await sharp(shot).stats()).channels
      if (green.mean - red.mean > 100) return 'photo'
      if (red.max < 255) return 'desk'
      return red.min < 120 ? 'ink' : red.min < 250 ? 'ruling' : 'blank'
    })
    .toBe(wanted)

const expectClearOfTools = async (page: Page, pageNumber: number) => {
  await waitForRest(page)
  const paper = (await page.getByTestId(`page-${pageNumber}`).boundingBox())!
  for (const id of ['tool-pen-1', 'stylus-only']) {
    const tool = (await page.getByTestId(id).boundingBox())!
    expect(tool.y + tool.height).toBeLessThanOrEqual(paper.y)
  }
}

const sharePdf = async (page: Page) => {
  await page.getByTestId('reader-share').tap()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share as PDF').tap(),
  ])
  expect(download.suggestedFilename()).toBe('Lectures.pdf')
  return `${execFileSync('pdfinfo', [await download.path()])}`
}

test('Notebook', async ({ page }) => {
  const rows = page.getByTestId('notebook-page-item')
  await createNotebook(page, 'Cornell')
  await page.getByTestId('reader-pages').tap()
  await button(page, 'Add page').tap()
  await choose(page, () => button(page, 'Photo').tap(), await photoFile())
  await expect(rows).toContainText(['Cornell', 'Photo'])
  await button(page, 'Move page 2 up').tap()
  await expect(rows).toContainText(['Photo', 'Cornell'])
  await button(page, 'Page 1, Photo').tap()

  await restartApp(page)
  await expectInMiddle(page.getByTestId('page-1'), 'photo')
  const box = (await page.getByTestId('page-1').boundingBox())!
  expect(box.height / box.width).toBeCloseTo(4 / 3)
  await expect(page.getByTestId('page-2')).toContainText('Cues')
  expect(await sharePdf(page)).toMatch(/Pages: +2\n/)
  await closeDocument(page)
  await expect(libraryItem(page, 'Lectures')).toContainText('2 pages')
})

test('ink follows its page as pages are added, moved and deleted', async ({
  page,
}) => {
  const indicator = page.getByTestId('page-indicator')
  await add(page, 'quick-note')
  await expectClearOfTools(page, 1)
  await write(page, page.getByTestId('page-1'))
  for (const count of [2, 3]) {
    await button(page, 'New page after this one').tap()
    await expect(indicator).toHaveText(`page ${count} / ${count}`)
    await expectClearOfTools(page, count)
  }

  await page.getByTestId('reader-pages').tap()
  await button(page, 'Move page 1 to…').tap()
  await page.getByRole('textbox', { name: 'New page number' }).fill('3')
  await button(page, 'Move').tap()
  await button(page, 'Delete page 2').tap()
  await button(page, 'Delete').tap()
  await expect(page.getByTestId('notebook-page-item')).toHaveCount(2)
  await button(page, 'Page 2, Lined').tap()
  await expectInMiddle(page.getByTestId('page-2'), 'ink')
  await goToPage(page, 1)
  await expectInMiddle(page.getByTestId('page-1'), 'ruling')
})

test(
  'a long screenshot becomes pages, and the list scrolls back to the first',
  { tag: '@phone' },
  async ({ page }) => {
    const buffer = await sharp({
      create: { width: 1080, height: 18_000, channels: 3, background: 'green' },
    })
      .png()
      .toBuffer()
    await createNotebook(page, 'Cornell')
    await page.getByTestId('reader-pages').tap()
    await button(page, 'Add page').tap()
    const file = { name: 'chat.png', mimeType: 'image/png', buffer }
    await choose(page, () => button(page, 'Photo').tap(), file)
    await button(page, 'Page 2, Photo').tap()
    await goToPage(page, 13)
    await page.getByTestId('reader-pages').tap()
    await expect(button(page, 'Page 13, Photo')).toBeInViewport()
    await button(page, 'Page 12, Photo').hover()
    await turnWheel(page, -3000)
    await expect(button(page, 'Page 1, Cornell')).toBeInViewport()

    await button(page, 'Page 2, Photo').tap()
    await button(page, 'New page after this one').tap()
    await expect(page.getByTestId('page-3')).toContainText('Cues')
  },
)

test('a whiteboard is ruled and takes ink far from its start', async ({
  page,
}) => {
  const viewport = page.getByTestId('reader-viewport')
  await createNotebook(page, 'Infinite whiteboard', 'Grid')
  await viewport.hover()
  await turnWheel(page, -200_000)
  await page.mouse.wheel(400_000, 0)
  await expect
    .poll(async () => (await readView(page, 1)).offsetX)
    .toBeGreaterThan(50_000)
  expect((await readView(page, 1)).offsetY).toBeLessThan(-50_000)
  await expectInMiddle(viewport, 'ruling')
  await write(page, viewport)

  expect(await sharePdf(page)).toMatch(
    /Page size: +\d{2,3}(\.\d+)? x \d\d(\.\d+)? pts/,
  )
  await restartApp(page)
  await expectInMiddle(viewport, 'ink')
  await page.getByTestId('reader-pages').tap()
  await button(page, 'Back to the start').tap()
  await expectInMiddle(viewport, 'ruling')

  await page.getByTestId('reader-pages').tap()
  await button(page, 'Show all').tap()
  await expect
    .poll(async () => (await readView(page, 1)).offsetX)
    .toBeGreaterThan(50_000)
})

test('Scan and Photos start notebooks from the Library', async ({
  page,
  context,
}) => {
  const indicator = page.getByTestId('page-indicator')
  const scan = async () => {
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4)
    await button(page, 'Take photo').tap()
    await expect(page.getByText('1 page added')).toBeVisible()
    await button(page, 'Done').tap()
  }
  await context.grantPermissions([])
  await add(page, 'scan')
  await expect(page.getByText('Scan needs the camera')).toBeVisible()
  await context.grantPermissions(['camera'])
  await button(page, 'Try again').tap()
  await scan()
  await waitForSharp(page, 1)
  await page.getByTestId('reader-pages').tap()
  await button(page, 'Add page').tap()
  await button(page, 'Scan').tap()
  await scan()
  await expect(page.getByTestId('notebook-page-item')).toHaveCount(2)
  await page.getByTestId('sheet-close').tap()
  await closeDocument(page)

  const photo = await photoFile()
  const damaged = { ...photo, buffer: Buffer.from('no picture') }
  await choose(page, () => add(page, 'photos'), [photo, damaged, photo])
  await expect(page.getByText('1 photo could not be read')).toBeVisible()
  await expect(indicator).toHaveText('page 1 / 2')
  await expectInMiddle(page.getByTestId('page-1'), 'photo')
})
