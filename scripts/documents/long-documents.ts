import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import {
  composeDocument,
  type DocumentPlan,
  LETTER,
  type PageCanvas,
  type PageShape,
} from './compose-document'
import {
  manualOutline,
  paintManualPage,
  paintPageNumber,
  seededDice,
} from './manual-text'
import { scannedPagePainter } from './scanned-sheets'

/** Raise the version with any change to what the generator writes. */
const CACHE = join(tmpdir(), 'pdf-reader-notebook-documents-v1')

export const PAGE_COUNTS = {
  'manual-3000': 3000,
  'manual-30000': 30_000,
  'manual-100000': 100_000,
  'mixed-sizes': 3000,
  'scan-500mb': 1200,
  'scan-1gb': 2450,
  'scan-2gb': 5200,
  'long-page': 5,
  'slow-page': 40,
  'heavy-page': 100,
  'bad-page': 40,
  crowded: 1000,
}
export type LongDocumentName = keyof typeof PAGE_COUNTS

/** The number of the one unusual page in `long-page`, `slow-page` and `bad-page`. */
export const ODD_PAGE = 3

/** The page of `heavy-page` that has 200,000 paths, far from the first ones. */
export const HEAVY_PAGE = 50

/** `crowded` has this word 1,000 times on each of its first pages, and ten outline entries to a page. */
export const CROWD = { word: 'item', pages: 10 }

const MIXED_SHAPES: PageShape[] = [
  LETTER,
  { width: 595, height: 842 },
  { width: 792, height: 612, rotate: 90 },
  { width: 1191, height: 842 },
  { width: 700, height: 500, rotate: 270, cropOrigin: [40, 70] },
  { width: 420, height: 595 },
  { ...LETTER, rotate: 180 },
]

export const mixedShapeOf = (pageNumber: number): PageShape =>
  MIXED_SHAPES[(pageNumber - 1) % MIXED_SHAPES.length]

/** Long curves by the ten thousand, like a dense map or a CAD export. */
const paintDenseDrawing = (page: PageCanvas): void => {
  const dice = seededDice(page.number)
  const point = (): string => `${40 + dice(532)} ${40 + dice(640)}`
  page.draw('0.1 w')
  for (let curve = 0; curve < 40_000; curve++) {
    const colour = `0.${dice(10)} 0.${dice(10)} 0.${dice(10)} RG`
    page.draw(`${colour} ${point()} m ${point()} ${point()} ${point()} c S`)
  }
  paintPageNumber(page)
}

/** Short lines by the hundred thousand, which are slow to parse too. */
const paintManyPaths = (page: PageCanvas): void => {
  const dice = seededDice(page.number)
  page.draw('0.1 w')
  for (let path = 0; path < 200_000; path++) {
    const [x, y] = [40 + dice(512), 40 + dice(620)]
    page.draw(`${x} ${y} m ${x + dice(20)} ${y + dice(20)} l S`)
  }
  paintPageNumber(page)
}

const paintCrowd = (page: PageCanvas): void => {
  if (page.number <= CROWD.pages)
    for (let line = 0; line < 50; line++)
      page.text(`${CROWD.word} `.repeat(20), 72, 90 + line * 13, 10)
  paintPageNumber(page)
}

// Typesetters balance the page tree; scanning tools write one flat list.
const manual = (pageCount: number): DocumentPlan => ({
  pageCount,
  fanOut: 10,
  outline: manualOutline(pageCount),
  paint: paintManualPage,
})
const scan = async (pageCount: number): Promise<DocumentPlan> => ({
  pageCount,
  paint: await scannedPagePainter(),
})

const PLANS: Record<
  LongDocumentName,
  (pageCount: number) => DocumentPlan | Promise<DocumentPlan>
> = {
  'manual-3000': manual,
  'manual-30000': manual,
  'manual-100000': (count) => ({
    ...manual(count),
    paint: (page) => paintManualPage(page, 280),
  }),
  'mixed-sizes': (count) => ({ ...manual(count), shapeOf: mixedShapeOf }),
  'scan-500mb': scan,
  'scan-1gb': scan,
  'scan-2gb': scan,
  'long-page': (count) => ({
    ...manual(count),
    shapeOf: (n) => (n === ODD_PAGE ? { ...LETTER, height: 200 * 72 } : LETTER),
  }),
  'slow-page': (count) => ({
    ...manual(count),
    paint: (page) =>
      (page.number === ODD_PAGE ? paintDenseDrawing : paintManualPage)(page),
  }),
  'heavy-page': (count) => ({
    ...manual(count),
    paint: (page) =>
      (page.number === HEAVY_PAGE ? paintManyPaths : paintManualPage)(page),
  }),
  'bad-page': (count) => ({ ...manual(count), badPage: ODD_PAGE }),
  crowded: (count) => ({
    ...manual(count),
    paint: paintCrowd,
    hasNames: true,
    outline: Array.from({ length: count * 10 }, (_, entry) => ({
      title: `Entry ${entry + 1}`,
      page: Math.floor(entry / 10) + 1,
      top: 72 + (entry % 10) * 60,
    })),
  }),
}

/** The path of a generated document, `<name>.pdf`, written on first use. */
export const longDocument = async (name: LongDocumentName): Promise<string> => {
  const path = join(CACHE, `${name}.pdf`)
  if (existsSync(path)) return path

  const plan = await PLANS[name](PAGE_COUNTS[name])
  mkdirSync(CACHE, { recursive: true })
  const draft = `${path}.${process.pid}.part`
  const file = openSync(draft, 'w')
  try {
    composeDocument(plan, (bytes) => writeFileSync(file, bytes))
    renameSync(draft, path)
  } finally {
    closeSync(file)
    rmSync(draft, { force: true })
  }
  return path
}
