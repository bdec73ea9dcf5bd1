import type { Matrix, Point, Rect } from '@/@types/geometry'
import type { Stroke } from '@/@types/ink'
import type { Mark, Quad, Side } from '@/@types/markup'
import { HIGHLIGHTER_OPACITY, POINTS_PER_MM } from '@/constants/ink'
import { MARK_OPACITY } from '@/constants/markup'
import { boundsOf } from '@/utils/common/rect.helpers'
import { arrayOf, numbers, textString } from '@/utils/export/pdf-values.helpers'
import { boxOfLines } from '@/utils/ink/stroke-geometry.helpers'
import { strokePath } from '@/utils/ink/stroke-path.helpers'
import { badgeOf, underlineOf } from '@/utils/markup/mark.helpers'
import { paintOperators } from '@/utils/notebook/pdf-drawing.helpers'
import { transformPoint } from '@/utils/pdfium/page-transform.helpers'

/** Shapes in page points, which take their opacity together. */
export interface Layer {
  opacity: number
  operators: string
}

export interface Annotation {
  /** Its name, time and colour are those of this mark or stroke. */
  origin: Mark | Stroke
  /** The entries that its kind has. */
  entries: [key: string, value: string][]
  /** In page points. */
  box: Rect
  /** Its appearance, from the bottom. */
  layers: Layer[]
}

/** Bounds the work between two looks at Cancel. */
const MOST_PEN_STROKES = 50
/** The corner, counted clockwise from the top left, that is top left to the text. */
const FIRST_CORNER: Record<Side, number> = {
  bottom: 0,
  left: 1,
  top: 2,
  right: 3,
}

const clockwise = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
]

const pair = ({ x, y }: Point): string => numbers([x, y])

const boxPath = (box: Rect): string => `M${clockwise(box).map(pair).join('L')}Z`

/** Round but for its lower left corner. */
const badgePath = (box: Rect): string => {
  const corners = clockwise(box)
  const middleAfter = (at: number): string => {
    const [from, to] = [corners[at], corners[(at + 1) % 4]]
    return pair({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 })
  }
  const curves = [0, 1, 2].map(
    (at) => `Q${pair(corners[at])} ${middleAfter(at)}`,
  )
  return `M${pair(corners[3])}L${middleAfter(3)}${curves.join('')}Z`
}

/** Readers expect a line's top edge and then its foot, both in reading direction. */
const quadCorners = (quad: Quad): Point[] =>
  [0, 1, 3, 2].map((at) => clockwise(quad)[(FIRST_CORNER[quad.foot] + at) % 4])

const pointsIn = (toUserSpace: Matrix, points: Point[]): string =>
  arrayOf(points.map((point) => pair(transformPoint(toUserSpace, point))))

/** A note is a faint highlight with text, as on screen. */
export const markAnnotation = (mark: Mark, toUserSpace: Matrix): Annotation => {
  const { kind, quads, noteText, colorHex: color } = mark
  const isUnderline = kind === 'underline'
  const shapes = isUnderline ? quads.map(underlineOf) : quads
  const annotation: Annotation = {
    origin: mark,
    entries: [
      ['Subtype', isUnderline ? '/Underline' : '/Highlight'],
      ['QuadPoints', pointsIn(toUserSpace, quads.flatMap(quadCorners))],
    ],
    box: boundsOf(quads),
    layers: [
      {
        opacity: MARK_OPACITY[kind],
        operators: paintOperators(shapes.map(boxPath).join(''), { color }),
      },
    ],
  }
  if (noteText === null) return annotation
  const badge = badgeOf(quads[0])
  annotation.entries.push(['Contents', textString(noteText)])
  annotation.box = boundsOf([annotation.box, badge])
  annotation.layers.push({
    opacity: MARK_OPACITY.badge,
    operators: paintOperators(badgePath(badge), { color }),
  })
  return annotation
}

/**
 * The strokes of each Ink annotation, from the bottom: all highlighter strokes,
 * which share their opacity, and then each run of one pen.
 */
export const inkGroups = (strokes: Stroke[]): Stroke[][] => {
  const runs: Stroke[][] = []
  for (const stroke of strokes.filter(({ tool }) => tool === 'pen')) {
    const run = runs.at(-1)
    if (
      run?.[0].colorHex === stroke.colorHex &&
      run[0].widthMm === stroke.widthMm &&
      run.length < MOST_PEN_STROKES
    )
      run.push(stroke)
    else runs.push([stroke])
  }
  const highlighted = strokes.filter(({ tool }) => tool === 'highlighter')
  return highlighted.length > 0 ? [highlighted, ...runs] : runs
}

export const inkAnnotation = (
  strokes: Stroke[],
  toUserSpace: Matrix,
): Annotation => {
  const [first] = strokes
  const scale = Math.hypot(toUserSpace[0], toUserSpace[1])
  const lines = strokes.map(({ points }) => pointsIn(toUserSpace, points))
  const operators = strokes.map((stroke) =>
    paintOperators(strokePath(stroke), { color: stroke.colorHex }),
  )
  return {
    origin: first,
    entries: [
      ['Subtype', '/Ink'],
      ['InkList', arrayOf(lines)],
      ['BS', `<</W ${numbers([first.widthMm * POINTS_PER_MM * scale])}>>`],
    ],
    box: boxOfLines(strokes),
    layers: [
      {
        opacity: first.tool === 'pen' ? 1 : HIGHLIGHTER_OPACITY,
        operators: operators.join(''),
      },
    ],
  }
}
