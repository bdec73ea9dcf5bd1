import type { Rect, Size } from '@/@types/geometry'
import type { InkSheet, Line } from '@/@types/ink'
import type { NotebookPage, Template } from '@/@types/notebook'
import type { Position } from '@/@types/viewport'
import { POINTS_PER_MM } from '@/constants/ink'
import { PHOTO_LIMITS } from '@/constants/notebook'
import { enclose } from '@/utils/common/rect.helpers'
import { boxAround, cornersOf } from '@/utils/ink/stroke-geometry.helpers'
import { isRuling } from '@/utils/notebook/template-marks.helpers'
import { topOfPage } from '@/utils/viewport/scene-moves.helpers'

/** Sheets of paper that the tallest photo page is as long as. */
const TALLEST_PHOTO = 4
const CROP_MARGIN = 24
/** No camera or screen makes a picture that is this many times as high as wide. */
const LONG_SHAPE = 3
/** In pixels. It bounds the number of pages that a thin strip becomes. */
const SHORTEST_PART = 1000
/** A share of the width, which is more than a line of text. */
const PART_OVERLAP = 0.08

export const inkSheetOf = ({ id }: NotebookPage): InkSheet => ({
  ownerId: id,
  pageIndex: 0,
})

export const wholeOf = ({ width, height }: Size): Rect => ({
  x: 0,
  y: 0,
  width,
  height,
})

/** The pixels that a photo is kept at. It is never enlarged. */
export const boundedPixels = ({ width, height }: Size): Size => {
  const scale = Math.min(
    1,
    PHOTO_LIMITS.side / Math.max(width, height),
    Math.sqrt(PHOTO_LIMITS.pixels / (width * height)),
  )
  const scaled = (side: number): number => Math.max(1, Math.floor(side * scale))
  return { width: scaled(width), height: scaled(height) }
}

/**
 * What becomes a page each: the whole picture, or the parts of a long screenshot,
 * which would be unreadable if it shrank. A line that one part cuts is whole in the next.
 */
export const photoParts = (photo: Size): Rect[] => {
  const { width, height } = photo
  if (height <= LONG_SHAPE * width) return [wholeOf(photo)]
  const overlap = Math.round(PART_OVERLAP * width)
  const length = Math.ceil(height / Math.max(Math.SQRT2 * width, SHORTEST_PART))
  const edge = (part: number): number =>
    Math.round(((height - overlap) * part) / length)
  return Array.from({ length }, (_, part) => ({
    x: 0,
    y: edge(part),
    width,
    height: edge(part + 1) + overlap - edge(part),
  }))
}

/** A photo's page has the photo's shape, and is as wide as the notebook's paper. */
export const photoPageSize = (photo: Size, paper: Size): Size => {
  const shape = photo.width / photo.height
  const width = Math.min(paper.width, TALLEST_PHOTO * paper.height * shape)
  return { width, height: width / shape }
}

/** A photo has no template, so the nearest page before it, or else after it, gives one. */
export const templateAfter = (
  pages: NotebookPage[],
  page: number,
): Template => {
  const isPaper = ({ imageUri }: NotebookPage): boolean => imageUri === null
  const model =
    pages.slice(0, page + 1).findLast(isPaper) ?? pages.find(isPaper)
  return model?.template ?? 'blank'
}

/** After an edit the view shows the first new page, or else stays with its own. */
export const positionAfterEdit = (
  position: Position,
  before: NotebookPage[],
  after: NotebookPage[],
  showsNewPages: boolean,
  headroom = 0,
): Position => {
  const known = new Set(before.map(({ id }) => id))
  const added = after.findIndex(({ id }) => !known.has(id))
  if (showsNewPages && added >= 0) return topOfPage(position, added, headroom)
  const page = after.findIndex(({ id }) => id === before[position.page]?.id)
  return page >= 0
    ? { ...position, page }
    : topOfPage(position, Math.min(position.page, after.length - 1))
}

/**
 * The part of a page that a PDF shows: the paper and any ink beyond its edges.
 * A whiteboard is cropped to its ink, and to its template where that is a layout.
 */
export const sharedArea = (
  page: NotebookPage,
  lines: Line[],
  endless: boolean,
): Rect => {
  const paper = wholeOf(page)
  if (lines.length === 0) return paper
  const corners = lines.flatMap(({ points, widthMm }) =>
    cornersOf(boxAround(points, widthMm * POINTS_PER_MM)),
  )
  const ink = boxAround(corners, endless ? CROP_MARGIN : 0)
  return endless && isRuling(page.template) ? ink : enclose(paper, ink)
}
