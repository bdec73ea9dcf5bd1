import type { Rect, Size } from '@/@types/geometry'
import type { Template, TemplateLabel, TemplateMark } from '@/@types/notebook'
import { POINTS_PER_MM } from '@/constants/ink'
import { RULINGS } from '@/constants/notebook'

export const GRID_STEP = 5 * POINTS_PER_MM
const LINE_STEP = 8 * POINTS_PER_MM
const TASK_STEP = 10 * POINTS_PER_MM
const TASK_BOX = 11
const MARGIN = 32
const HEADING = 24
const GAP = 10

/** Over a vast area the ruling thins out, so that its cost stays bounded. */
export const MOST_RULES = 400

/** The multiples of a step within a span, which keeps a ruling still as the span moves. */
const stops = (from: number, length: number, step: number): number[] => {
  const first = Math.floor(from / step) + 1
  return Array.from(
    { length: Math.ceil((from + length) / step) - first },
    (_, index) => (first + index) * step,
  )
}

const thinned = (step: number, { width, height }: Size): number => {
  const excess = Math.max(width, height) / step / MOST_RULES
  return step * 2 ** Math.max(0, Math.ceil(Math.log2(excess)))
}

const rows = (
  area: Rect,
  step: number,
  kind: 'rule' | 'dots' = 'rule',
): TemplateMark[] =>
  stops(area.y, area.height, step).map((y) => ({ ...area, kind, y, height: 0 }))

const columns = (area: Rect, step: number): TemplateMark[] =>
  stops(area.x, area.width, step).map((x) => ({
    ...area,
    kind: 'rule',
    x,
    width: 0,
  }))

/** A row of dots starts with one, so it starts on the grid. */
const dots = (area: Rect): TemplateMark[] => {
  const [x] = stops(area.x, area.width, GRID_STEP)
  if (x === undefined) return []
  return rows({ ...area, x, width: area.x + area.width - x }, GRID_STEP, 'dots')
}

const below = (box: Rect, by: number): Rect => ({
  ...box,
  y: box.y + by,
  height: box.height - by,
})

const split = (box: Rect, share: number): [left: Rect, right: Rect] => {
  const width = (box.width - GAP) * share
  return [
    { ...box, width },
    { ...box, x: box.x + width + GAP, width: box.width - width - GAP },
  ]
}

/** A label and a line to write on, along the top of a box. */
const field = (box: Rect, label: TemplateLabel): TemplateMark[] => [
  { kind: 'label', label, x: box.x, y: box.y + HEADING - 6 },
  { ...below(box, HEADING), kind: 'frame', height: 0 },
]

const panel = (box: Rect, label: TemplateLabel): TemplateMark[] => [
  { ...box, kind: 'band', height: HEADING },
  { ...box, kind: 'frame' },
  { kind: 'label', label, x: box.x + 8, y: box.y + HEADING - 8 },
]

/** Whole rows of about one step, which together fill a box. */
const evenRows = (box: Rect, step: number): Rect[] => {
  const length = Math.round(box.height / step)
  const height = box.height / length
  return Array.from({ length }, (_, row) => ({
    ...box,
    y: box.y + row * height,
    height,
  }))
}

const linedPanel = (box: Rect, label: TemplateLabel): TemplateMark[] => [
  ...panel(box, label),
  ...evenRows(below(box, HEADING), LINE_STEP)
    .slice(1)
    .map((row): TemplateMark => ({ ...row, kind: 'rule', height: 0 })),
]

const panels = (
  box: Rect,
  across: number,
  labels: TemplateLabel[],
  draw = panel,
): TemplateMark[] => {
  const width = (box.width + GAP) / across - GAP
  const height = (box.height + GAP) / (labels.length / across) - GAP
  return labels.flatMap((label, index) => {
    const x = box.x + (index % across) * (width + GAP)
    const y = box.y + Math.floor(index / across) * (height + GAP)
    return draw({ x, y, width, height }, label)
  })
}

const cornell = (body: Rect): TemplateMark[] => {
  const height = body.height * 0.8
  const [cues, notes] = split({ ...body, height }, 0.3)
  return [
    ...panel(cues, 'cues'),
    ...linedPanel(notes, 'notes'),
    ...linedPanel(below(body, height + GAP), 'summary'),
  ]
}

const task = (row: Rect): TemplateMark[] => [
  { ...below(row, row.height), kind: 'rule' },
  {
    kind: 'frame',
    x: row.x,
    y: row.y + (row.height - TASK_BOX) / 2,
    width: TASK_BOX,
    height: TASK_BOX,
  },
]

const WEEK: TemplateLabel[] = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
  'notes',
]
const KANBAN: TemplateLabel[] = ['todo', 'doing', 'done']
const SWOT: TemplateLabel[] = [
  'strengths',
  'weaknesses',
  'opportunities',
  'threats',
]

export const isRuling = (template: Template): boolean =>
  RULINGS.some((ruling) => ruling === template)

/** A ruling covers `area`, wherever that lies. A layout fills the paper once. */
export const templateMarks = (
  template: Template,
  paper: Size,
  area: Rect,
): TemplateMark[] => {
  const inside = {
    x: MARGIN,
    y: MARGIN,
    width: paper.width - 2 * MARGIN,
    height: paper.height - 2 * MARGIN,
  }
  const body = below(inside, HEADING + GAP)
  const [left, right] = split(inside, 0.7)
  const headed = (
    label: TemplateLabel,
    marks: TemplateMark[],
  ): TemplateMark[] => [
    ...field(left, label),
    ...field(right, 'date'),
    ...marks,
  ]
  const gridStep = thinned(GRID_STEP, area)

  switch (template) {
    case 'blank':
      return []
    case 'lined':
      return rows(area, thinned(LINE_STEP, area))
    case 'grid':
      return [...rows(area, gridStep), ...columns(area, gridStep)]
    case 'dotted':
      // From where a ruling thins out, dots are too small to see.
      return gridStep === GRID_STEP ? dots(area) : []
    case 'cornell':
      return headed('topic', cornell(body))
    case 'todo':
      return headed('todo', evenRows(body, TASK_STEP).flatMap(task))
    case 'weekly':
      return headed('week', panels(body, 2, WEEK, linedPanel))
    case 'kanban':
      return headed('topic', panels(body, 3, KANBAN))
    case 'swot':
      return headed('topic', panels(body, 2, SWOT))
  }
}
