import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import { join } from 'node:path'

import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { TEMPLATES } from '@/constants/notebook'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { createOutliner } from '@/services/notebook/label-outlines.service'
import {
  insertPages,
  readPages,
  templatePage,
} from '@/services/notebook/notebook-pages.service'
import { composeNotebookPdf } from '@/services/notebook/notebook-pdf.service'
import { createNotebook } from '@/services/notebook/notebooks.service'
import { addPhotoPages } from '@/services/notebook/photo-pages.service'

import { DETAILS, drawLine, picked, picture, sharp } from './notebook-fixtures'

jest.mock('expo-image-manipulator', () =>
  require('@/__tests__/stand-ins/image-manipulator'),
)

const FILE = join(disk.root, 'shared.pdf')
const [WHITE, BLUE] = [
  [255, 255, 255],
  [0, 0, 255],
]

const compose = async (id) => {
  fs.writeFileSync(FILE, await composeNotebookPdf(findNotebook(id)))
  execFileSync('qpdf', ['--check', FILE])
}

/** A page as Poppler draws it, one pixel to a point. */
const drawn = async (page) => {
  const png = execFileSync('pdftoppm', [
    '-png',
    '-r',
    '72',
    '-singlefile',
    '-f',
    `${page}`,
    FILE,
  ])
  const { data, info } = await sharp(png)
    .raw()
    .toBuffer({ resolveWithObject: true })
  const at = (x, y) => {
    const start = (y * info.width + x) * info.channels
    return [...data.subarray(start, start + 3)]
  }
  return {
    at,
    size: [info.width, info.height],
    picture: png.toString('base64'),
  }
}

test('every template, the photos and the ink reach the PDF', async () => {
  const id = await createNotebook(DETAILS, 'blank')
  await insertPages(
    id,
    TEMPLATES.slice(1).map((name) => templatePage(name, 'letter')),
  )
  const redOnTop = picture(400, 100).extend({
    bottom: 100,
    background: '#0000',
  })
  await addPhotoPages(id, [
    await picked('a.png', redOnTop.png()),
    await picked('b.jpg', picture(300, 300, 'black').jpeg()),
  ])
  const pages = await readPages(id)
  const highlighter = { tool: 'highlighter', colorHex: '#ffff00' }
  await drawLine(pages[0], 100, 200)
  await drawLine(pages[0], 150, 200, highlighter)
  await drawLine(pages[0], 210, 200, highlighter)
  await drawLine(pages[10], 700, 100)
  await compose(id)

  const sheets = []
  for (const index of pages.keys()) sheets.push(await drawn(index + 1))
  expect(new Set(sheets.map(({ picture }) => picture)).size).toBe(11)

  const [{ at, size }] = sheets
  expect(size).toEqual([612, 792])
  expect([at(120, 200), at(170, 200), at(120, 215)]).toEqual([
    BLUE,
    BLUE,
    WHITE,
  ])
  expect(at(290, 200)[2]).toBeCloseTo(255 * 0.65, -1)
  expect(at(230, 200)).toEqual(at(290, 200))

  expect(sheets[9].size).toEqual([612, 306])
  expect([sheets[9].at(300, 50), sheets[9].at(300, 250)]).toEqual([
    [255, 0, 0],
    WHITE,
  ])
  // Ink beyond the paper's edge widens its page.
  expect([sheets[10].at(300, 100), sheets[10].at(750, 100)]).toEqual([
    [0, 0, 0],
    BLUE,
  ])
  expect(
    `${execFileSync('pdfimages', ['-list', '-l', '9', FILE])}`,
  ).not.toContain(' image ')
  expect(`${execFileSync('pdfinfo', [FILE])}`).toContain(DETAILS.title)
})

test('a whiteboard is cropped to its ink, and shrunk to a page that readers accept', async () => {
  const id = await createNotebook({ ...DETAILS, paperSize: 'infinite' }, 'grid')
  const [board] = await readPages(id)
  await drawLine(board, -90_000, 70_000)
  await compose(id)
  const { at, size } = await drawn(1)
  expect(size).toEqual([166, 66])
  expect(at(83, 33)).toEqual(BLUE)

  await drawLine(board, 90_000, 0)
  await compose(id)
  expect(`${execFileSync('pdfinfo', [FILE])}`).toMatch(/Page size: +14400 x/)
})

test('each letter of Russian, Japanese, Korean and Chinese has its own outline', async () => {
  const outline = createOutliner()
  const letters = [...'ÜçğłИтогиまとめ曜ノート요약월总结威胁總', '\u{10ffff}']
  const paths = new Set()
  for (const letter of letters)
    paths.add(await outline(letter, { x: 0, y: 20 }))
  expect(paths.size).toBe(letters.length)
  for (const path of paths) expect(path).toMatch(/^M[MLQZ\d. -]+$/)
})
