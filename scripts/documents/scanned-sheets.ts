import sharp from 'sharp'

import { type PageCanvas } from './compose-document'
import { paintPageNumber, paragraph, seededDice } from './manual-text'

/** US Letter at 200 dots to the inch, an office scanner's usual colour setting. */
const SHEET = { width: 1700, height: 2200 }
const DISTINCT_SHEETS = 8

const scanSheet = (seed: number): Promise<Buffer> => {
  const dice = seededDice(seed)
  const lines = Array.from({ length: 14 }, () => [...paragraph(dice, 88), ''])
    .flat()
    .slice(0, 46)
    .map((line, row) => `<text x="166" y="${310 + row * 38}">${line}</text>`)
  const skew = (dice(9) - 4) / 10
  const print = `<svg width="${SHEET.width}" height="${SHEET.height}"><rect width="100%" height="100%" fill="#fff3d6" opacity="0.2"/><g font-family="serif" font-size="27" fill="#2b2a2e" transform="rotate(${skew})">${lines.join('')}</g></svg>`
  const grain = new Uint8Array(SHEET.width * SHEET.height).map(
    () => 236 + dice(9),
  )
  return sharp(grain, { raw: { ...SHEET, channels: 1 } })
    .toColourspace('srgb')
    .composite([{ input: Buffer.from(print) }])
    .jpeg({ quality: 70 })
    .toBuffer()
}

/**
 * Paints pages as a scanner does: one JPEG of about 420 kB each, with the page
 * number stamped on top. A few sheets take turns, which keeps writing gigabytes
 * quick; every page stores its own copy, so no viewer can share them.
 */
export const scannedPagePainter = async (): Promise<
  (page: PageCanvas) => void
> => {
  const sheets = await Promise.all(
    Array.from({ length: DISTINCT_SHEETS }, (_, seed) => scanSheet(seed)),
  )
  return (page) => {
    const sheet = sheets[page.number % DISTINCT_SHEETS]
    page.fillWithJpeg(sheet, SHEET.width, SHEET.height)
    paintPageNumber(page)
  }
}
