// Redraws `assets/icons/`: npx tsx scripts/draw-icons.ts
import { mkdirSync } from 'node:fs'

import sharp from 'sharp'

import { PALETTES } from '@/constants/theme'

const { accent, ground } = PALETTES.light
const FOLDER = 'assets/icons'

/** A stack of pages with a ribbon. Its lines are holes, so it also works in one colour. */
const MARK = `
  <mask id="print">
    <rect x="-400" y="-400" width="800" height="800" fill="#fff"/>
    <path d="M50 -251h96v214l-48 -42l-48 42z"/>
    <path d="M-176 -70h140M-176 40h300M-176 130h300M-176 220h190"
      stroke="#000" stroke-width="34" stroke-linecap="round"/>
  </mask>
  <g mask="url(#print)">
    <path d="M-190 -292h410q30 0 30 30v510" fill="none" stroke="${ground}"
      stroke-opacity=".6" stroke-width="32" stroke-linecap="round"/>
    <rect x="-262" y="-250" width="470" height="560" rx="24" fill="${ground}"/>
  </g>`

const tile = (corner: number): string =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="${accent}"/>`

const ICONS = [
  { name: 'app', side: 1024, drawing: tile(0) + MARK },
  // Android masks all but the middle 61% of this one.
  {
    name: 'adaptive',
    side: 1024,
    drawing: `<g transform="scale(.66)">${MARK}</g>`,
  },
  { name: 'rounded', side: 512, drawing: tile(230) + MARK },
]

mkdirSync(FOLDER, { recursive: true })
for (const { name, side, drawing } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${drawing}</svg>`
  void sharp(Buffer.from(svg))
    .resize(side)
    .png({ compressionLevel: 9 })
    .toFile(`${FOLDER}/${name}.png`)
}
