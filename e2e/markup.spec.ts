import { existsSync, readFileSync } from 'node:fs'

import {
  centreOf,
  drag,
  expect,
  goToPage,
  importAndOpen,
  importFile,
  killApp,
  libraryItem,
  longPress,
  readView,
  rotateScreen,
  tap,
  test,
  titleOf,
  touchDown,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { LINES, smallDocument } from '@/scripts/documents/small-document'

const PROTECTED = '../shared/pdfs/libreoffice-writer-password.pdf'

const MANUAL = {
  name: 'Pump manual.pdf',
  buffer: smallDocument({
    pageCount: 9,
    lines: {
      1: ['Disconnect the supply before', 'opening the housing.'],
      2: ['Tighten each bolt in turn', 'to the stated torque.', 'Lubricate'],
      7: ['Replace the <seal> *yearly*'],
    },
    shapes: {
      7: { width: 612, height: 792, rotate: 270, cropOrigin: [40, 70] },
    },
  }),
}

const button = (page, name) => page.getByRole('button', { name, exact: true })

/** A place on a line of text, in points from where the line starts. */
const onLine = async (page, pageNumber, line, along = 20) => {
  const box = await page.getByTestId(`page-${pageNumber}`).last().boundingBox()
  const zoom = box.width / 612
  return {
    x: box.x + (LINES.left + along) * zoom,
    y: box.y + (LINES.firstBaseline + line * LINES.leading - 4) * zoom,
  }
}

const select = async (page, from, to) => {
  const finger = await touchDown(page, from)
  await expect(page.getByTestId('selected-text')).toHaveCount(1)
  if (to) await finger.moveTo(to)
  await finger.lift()
}

const saveNote = async (page, text) => {
  await page.getByTestId('note-input').fill(text)
  await button(page, 'Save').tap()
  await expect(page.getByTestId('note-input')).toBeHidden()
}

const previewNotes = async (page) => {
  await page.getByTestId('reader-share').tap()
  await page.getByRole('button', { name: 'Notes as Markdown' }).tap()
}

const downloadFrom = async (page, name) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).tap(),
  ])
  return {
    name: download.suggestedFilename(),
    buffer: readFileSync(await download.path()),
  }
}

test('Notes export', async ({ page }) => {
  await importAndOpen(page, MANUAL)
  for (const [pageNumber, lastLine, note] of [
    [7, 0, '# Order two'],
    [2, 1, 'Use the 12 mm socket.'],
  ]) {
    await goToPage(page, pageNumber)
    const start = await onLine(page, pageNumber, 0)
    await select(page, start, await onLine(page, pageNumber, lastLine, 300))
    expect(await onLine(page, pageNumber, 0)).toEqual(start)
    await button(page, 'Highlight').tap()

    const marks = page
      .getByTestId(`page-${pageNumber}`)
      .getByTestId('mark-highlight')
    await expect(marks).toHaveCount(lastLine + 1)
    const { x, y, height } = await marks.first().boundingBox()
    const corner = await onLine(page, pageNumber, 0, 0)
    expect(Math.hypot(x - corner.x, y + height / 2 - corner.y)).toBeLessThan(3)
    await tap(page, start)
    await saveNote(page, note)
  }

  page = await killApp(page)
  await waitForSharp(page, 2)
  await expect(page.getByTestId('mark-highlight')).toHaveCount(2)
  await previewNotes(page)
  const blocks = [
    '# Pump manual',
    '## Page 2',
    '> Tighten each bolt in turn to the stated torque.',
    'Use the 12 mm socket.',
    '## Page 7',
    '> Replace the \\<seal> \\*yearly\\*',
    '\\# Order two',
  ]
  await expect(page.getByTestId('markdown-block')).toHaveText(blocks)
  const { name, buffer } = await downloadFrom(page, 'Share notes')
  expect(name).toBe('Pump manual.md')
  expect(buffer.toString()).toBe(`${blocks.join('\n\n')}\n`)
})

test('handles adjust a selection, and follow the page', async ({ page }) => {
  await importAndOpen(page, MANUAL)
  await goToPage(page, 2)
  await select(page, await onLine(page, 2, 1, 25))
  const [start, end] = ['start', 'end'].map((edge) =>
    page.getByTestId(`selection-${edge}`),
  )
  expect(await end.boundingBox()).toMatchObject({
    width: expect.closeTo(44),
    height: expect.closeTo(44),
  })

  const gapToText = async () =>
    (await centreOf(end)).y - (await onLine(page, 2, 1)).y
  const gap = await gapToText()
  await drag(page, { x: 250, y: 450 }, { x: 250, y: 560 })
  await waitForRest(page)
  expect(Math.abs((await gapToText()) - gap)).toBeLessThan(1)

  const view = await readView(page, 2)
  expect(view.offsetY).toBeLessThan(-50)
  const pull = async (handle, across, lines) => {
    const { x, y } = await centreOf(handle)
    const down = lines * LINES.leading * view.zoom
    await drag(page, { x, y }, { x: x + across * view.zoom, y: y + down })
  }
  await pull(end, 200, 0)
  await pull(start, -45, -1)
  expect(await readView(page, 2)).toEqual(view)
  await button(page, 'Underline').tap()
  await expect(page.getByTestId('mark-underline')).toHaveCount(2)

  await select(page, await onLine(page, 2, 2))
  await tap(page, await onLine(page, 2, 12, 200))
  await expect(end).toBeHidden()
  await goToPage(page, 3)
  await longPress(page, await onLine(page, 3, 0))
  await expect(page.getByText('This page has no text')).toBeVisible()

  await previewNotes(page)
  await expect(page.getByTestId('markdown-block').last()).toHaveText(
    '> Tighten each bolt in turn to the stated torque.',
  )
})

test('a note is kept until it is given up, and can be changed and deleted', async ({
  page,
}) => {
  await importAndOpen(page, MANUAL)
  const word = await onLine(page, 1, 0)
  const field = page.getByTestId('note-input')
  await select(page, word)
  await button(page, 'Note').tap()
  await field.fill('x'.repeat(2001))
  await button(page, 'Save').tap()
  await expect(page.getByText('at most 2000 characters')).toBeVisible()
  await button(page, 'Cancel').tap()
  await button(page.getByRole('dialog', { name: 'Discard' }), 'Cancel').tap()
  await expect(field).toHaveValue('x'.repeat(2001))
  await saveNote(page, '😀'.repeat(2000))
  await expect(page.getByTestId('mark-badge')).toBeVisible()

  await tap(page, word)
  await expect(field).toHaveValue('😀'.repeat(2000))
  await button(page, 'Underline').tap()
  await page.getByRole('radio', { name: 'Green' }).tap()
  await saveNote(page, 'Lock it out')
  await expect(page.getByTestId('mark-underline')).toHaveCSS(
    'background-color',
    'rgb(34, 197, 94)',
  )

  await tap(page, word)
  await button(page, 'Delete').tap()
  await button(page.getByRole('dialog', { name: 'Delete' }), 'Delete').tap()
  await expect(page.getByTestId(/^mark-/)).toHaveCount(0)
  await page.getByTestId('reader-share').tap()
  expect(await downloadFrom(page, 'Original PDF')).toEqual(MANUAL)
  await page.getByRole('button', { name: 'Notes as Markdown' }).tap()
  await expect(page.getByText('No notes yet')).toBeVisible()
})

test(
  'both panes show a mark, and turning the tablet keeps a note',
  { tag: '@tablet' },
  async ({ page }) => {
    await rotateScreen(page)
    await importAndOpen(page, MANUAL)
    await page.getByTestId('reader-split').tap()
    await expect(
      page.locator('[data-testid=page-1][data-state=sharp]'),
    ).toHaveCount(2)
    const word = await onLine(page, 1, 0)
    await select(page, word)
    await button(page, 'Highlight').tap()
    await expect(page.getByTestId('mark-highlight')).toHaveCount(2)

    await tap(page, word)
    await page.getByTestId('note-input').fill('Half a thou')
    await rotateScreen(page)
    await expect(page.getByTestId('reader-viewport')).toHaveCount(1)
    await expect(page.getByTestId('note-input')).toHaveValue('Half a thou')
  },
)

test("a protected document's quote is exported, but never stored", async ({
  page,
}) => {
  test.skip(!existsSync(PROTECTED), `Needs ${PROTECTED}`)
  await importFile(page, PROTECTED)
  await libraryItem(page, titleOf(PROTECTED)).tap()
  await page.getByTestId('password-input').fill('openpassword')
  await page.keyboard.press('Enter')
  await waitForSharp(page)
  await select(page, await onLine(page, 1, -1.3, 0))
  await button(page, 'Note').tap()
  await saveNote(page, 'Placeholder words')
  await previewNotes(page)
  await expect(page.getByTestId('markdown-block').nth(2)).toHaveText('> Lorem')

  const stored = await page.evaluate(async () => {
    let all = JSON.stringify(localStorage)
    const entries = [await navigator.storage.getDirectory()]
    for (const entry of entries) {
      if (entry.kind === 'file') all += await (await entry.getFile()).text()
      else entries.push(...(await Array.fromAsync(entry.values())))
    }
    return ['Placeholder words', 'Lorem'].filter((text) => all.includes(text))
  })
  expect(stored).toEqual(['Placeholder words'])
})

test('a drag keeps to its column, and its words take a highlight and an underline', async ({
  page,
}) => {
  const path = '../shared/pdfs/faults/columns.pdf'
  test.skip(!existsSync(path), 'Needs the public test files')
  await importAndOpen(page, { name: 'Columns.pdf', buffer: readFileSync(path) })
  const box = await page.getByTestId('page-1').boundingBox()
  const at = (x, y) => ({
    x: box.x + (x * box.width) / 612,
    y: box.y + ((792 - y) * box.width) / 612,
  })
  for (const kind of ['Highlight', 'Underline']) {
    await select(page, at(70, 704), at(155, 656))
    await button(page, kind).tap()
    await expect(page.getByTestId(`mark-${kind.toLowerCase()}`)).toHaveCount(4)
  }
  await expect(page.getByTestId('mark-highlight')).toHaveCount(4)
  for (const note of ['- one\n- two', 'https://example.org/~ann']) {
    await tap(page, at(100, 688))
    await expect(page.getByTestId('note-input')).toHaveValue('')
    await saveNote(page, note)
  }

  await previewNotes(page)
  const { buffer } = await downloadFrom(page, 'Share notes')
  expect(buffer.toString().trim().split('\n\n').slice(2)).toEqual([
    '> North valve opens first and feeds the upper tank until the float has risen to the painted line',
    '- one\n- two',
    'https://example.org/~ann',
  ])
})
