import { type PageCanvas } from './compose-document'
import { type OutlineEntry } from './outline-tree'

/** Gives a whole number below the bound. */
export type Dice = (bound: number) => number

/** Park and Miller's generator: the same seed always gives the same throws. */
export const seededDice = (seed: number): Dice => {
  let state = ((seed * 2654435761) % 2147483646) + 1
  return (bound) => {
    state = (state * 48271) % 2147483647
    return state % bound
  }
}

const words = (list: string): string[] => list.split(', ')
const VERBS = words(
  'Inspect, Remove, Install, Clean, Measure, Replace, Lubricate, Align, Disconnect, Adjust, Drain, Test',
)
const PLACES = words(
  'upper, lower, forward, rear, inboard, auxiliary, primary, left, right, standby',
)
const PARTS = words(
  'bearing housing, drive shaft, fuel filter, relief valve, wiring harness, control module, mounting flange, coolant pump, pressure sensor, gasket, actuator, heat exchanger, circuit breaker, access panel',
)
const CLAUSES = words(
  'before the unit is returned to service, and record the reading in the log, while a second technician holds the cover, if the wear exceeds the limit in the table, with a clean cloth that leaves no fibres, once the system has cooled, and check the seal for leaks, to the specified torque',
)

const pick = (dice: Dice, list: string[]): string => list[dice(list.length)]

const task = (dice: Dice): string =>
  `${pick(dice, VERBS)} the ${pick(dice, PLACES)} ${pick(dice, PARTS)}`

/** One paragraph, wrapped at about `columns` characters. */
export const paragraph = (dice: Dice, columns: number): string[] => {
  const text = Array.from(
    { length: 3 + dice(5) },
    () => `${task(dice)} (item ${100 + dice(900)}) ${pick(dice, CLAUSES)}.`,
  ).join(' ')
  return text.match(new RegExp(`\\S.{0,${columns}}(?=\\s|$)`, 'g')) ?? []
}

const SECTION_PAGES = 10
const CHAPTER_SECTIONS = 10
const MARGIN = 60
const LEADING = 13
const TABLE_ROWS = 5
const ROW_HEIGHT = 18

const sectionTitle = (section: number): string =>
  `${Math.floor(section / CHAPTER_SECTIONS) + 1}.${(section % CHAPTER_SECTIONS) + 1} ${task(seededDice(section))}`

/** A chapter for every 100 pages, and a section for every 10. */
export const manualOutline = (pageCount: number): OutlineEntry[] => {
  const sections = Array.from(
    { length: Math.ceil(pageCount / SECTION_PAGES) },
    (_, n) => ({ title: sectionTitle(n), page: n * SECTION_PAGES + 1 }),
  )
  return sections
    .filter((_, n) => n % CHAPTER_SECTIONS === 0)
    .map(({ page }, n) => ({
      title: `Chapter ${n + 1}`,
      page,
      children: sections.slice(
        n * CHAPTER_SECTIONS,
        (n + 1) * CHAPTER_SECTIONS,
      ),
    }))
}

const paintTable = (page: PageCanvas, dice: Dice, top: number): void => {
  const column = Math.floor((page.width - 2 * MARGIN) / 3)
  for (let row = 1; row <= TABLE_ROWS; row++) {
    const bottom = top + row * ROW_HEIGHT
    const cells = [pick(dice, PARTS), `P-${dice(99999)}`, `${5 + dice(200)} Nm`]
    cells.forEach((cell, index) => {
      const left = MARGIN + index * column
      page.draw(
        `0.5 w ${left} ${page.height - bottom} ${column} ${ROW_HEIGHT} re S`,
      )
      page.text(cell, left + 5, bottom - 5, 9)
    })
  }
}

/** Prints "Page n" large, under the mark, and returns its baseline. */
export const paintPageNumber = (page: PageCanvas): number => {
  const baseline = Math.round(page.width * 0.06) + 40
  page.text(`Page ${page.number}`, MARGIN, baseline, 36, true)
  return baseline
}

/** Fills the page, down to `depth` points, with a heading, paragraphs and tables. */
export const paintManualPage = (
  page: PageCanvas,
  depth = page.height,
): void => {
  const dice = seededDice(page.number)
  const section = Math.floor((page.number - 1) / SECTION_PAGES)
  const columns = Math.floor((page.width - 2 * MARGIN) / 4.6)
  const end = depth - MARGIN
  let top = paintPageNumber(page) + 28
  page.text(sectionTitle(section), MARGIN, top, 14, true)
  while ((top += 8) < end) {
    if (dice(8) === 0 && top + TABLE_ROWS * ROW_HEIGHT < end) {
      paintTable(page, dice, top + 4)
      top += TABLE_ROWS * ROW_HEIGHT + 4
      continue
    }
    for (const line of paragraph(dice, columns)) {
      if ((top += LEADING) < end) page.text(line, MARGIN, top, 10)
    }
  }
}
