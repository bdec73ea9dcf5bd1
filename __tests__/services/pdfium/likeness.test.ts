import { execFileSync } from 'node:child_process'

import sharp from 'sharp'

import { findProgram } from '@/scripts/find-program'

import {
  hasPublicFiles,
  PUBLIC_FILES,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

const WIDTH = 800
const CELLS = 40

/** The darkness of each colour in each cell of a coarse grid. */
const inkGrid = async ({ data, width, height }, channels) => {
  const cells = await sharp(Buffer.from(data), {
    raw: { width, height, channels },
  })
    .removeAlpha()
    // Renderers round a page's edges differently.
    .extract({ left: 2, top: 2, width: width - 4, height: height - 4 })
    .resize(CELLS, CELLS, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer()
  // The extra speck makes two blank pages alike.
  return [1, ...cells.map((value) => 255 - value)]
}

const drawWithPoppler = (
  { path, password = '' },
  page,
  { width, height },
  isTurned,
) => {
  const [x, y] = isTurned ? [height, width] : [width, height]
  const options = `-q -cropbox -f ${page + 1} -l ${page + 1} -scale-to-x ${x} -scale-to-y ${y}`
  const picture = execFileSync(
    'pdftoppm',
    [...options.split(' '), '-upw', password, path],
    { maxBuffer: 2 ** 26 },
  )
  expect(picture.toString('latin1', 0, 20)).toContain(`${width} ${height}`)
  return { width, height, data: picture.subarray(-width * height * 3) }
}

const dot = (a, b) => a.reduce((sum, value, at) => sum + value * b[at], 0)

let engine
beforeAll(async () => {
  engine = await startEngine()
})

testWith(
  '../shared/pdfs and pdftoppm',
  hasPublicFiles && !!findProgram('pdftoppm'),
).each(PUBLIC_FILES)(
  '$file has its page count and looks as Poppler draws it',
  async (entry) => {
    const document = valueOf(engine.open(sourceOf(entry.path), entry.password))
    expect(document.pageCount).toBe(entry.pages)

    for (const page of new Set([0, entry.pages >> 1, entry.pages - 1])) {
      const [size] = document.measure(page, 1)
      const pixels = {
        width: WIDTH,
        height: Math.round((WIDTH * size.height) / size.width),
      }
      const isTurned = valueOf(document.transformOf({ page }))[0] === 0
      const ours = await inkGrid(valueOf(document.draw({ page, pixels })), 4)
      const theirs = await inkGrid(
        drawWithPoppler(entry, page, pixels, isTurned),
        3,
      )
      const [ourInk, theirInk] = [ours, theirs].map((grid) =>
        Math.sqrt(dot(grid, grid)),
      )
      // Ink lies in the same places, and there is about as much of it.
      expect(dot(ours, theirs) / (ourInk * theirInk)).toBeGreaterThan(0.97)
      expect(Math.abs(Math.log(ourInk / theirInk))).toBeLessThan(Math.log(1.4))
    }
    document.close()
  },
  30_000,
)
