import type { Rect, Size } from '@/@types/geometry'
import type { Template, TemplateArt, TemplatePaint } from '@/@types/notebook'
import {
  GRID_STEP,
  templateMarks,
} from '@/utils/notebook/template-marks.helpers'

/** A dash this short, with round ends, is a dot. Some renderers skip one of no length. */
const DOT = 0.01

const PAINTS: Record<string, TemplatePaint> = {
  band: { color: '#f1f5f9' },
  rule: { color: '#cbd5e1', lineWidth: 0.6 },
  dots: { color: '#94a3b8', lineWidth: 1.4, dash: [DOT, GRID_STEP - DOT] },
  frame: { color: '#94a3b8', lineWidth: 0.8 },
}

const outline = ({ x, y, width, height }: Rect): string => {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map((edge) =>
    edge.toFixed(2),
  )
  return width && height
    ? `M${left} ${top}L${right} ${top}L${right} ${bottom}L${left} ${bottom}Z`
    : `M${left} ${top}L${right} ${bottom}`
}

/** A template as a few SVG paths and its labels. */
export const templateArt = (
  template: Template,
  paper: Size,
  area: Rect,
): TemplateArt => {
  const marks = templateMarks(template, paper, area)
  const shapes = marks.filter((mark) => mark.kind !== 'label')
  return {
    labels: marks.filter((mark) => mark.kind === 'label'),
    paths: Object.entries(PAINTS)
      .map(([kind, paint]) => ({
        ...paint,
        path: shapes
          .filter((shape) => shape.kind === kind)
          .map(outline)
          .join(''),
      }))
      .filter(({ path }) => path),
  }
}
