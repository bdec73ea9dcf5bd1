import type { ViewStyle } from 'react-native'

import type { Point, Rect, Size } from '@/@types/geometry'
import type { Mark, Quad } from '@/@types/markup'
import type { Scene } from '@/@types/viewport'
import { clamp } from '@/utils/common/number.helpers'
import { distanceTo, leastBy } from '@/utils/common/rect.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'

/** Shares of a line's thickness. */
const UNDERLINE = 0.09
const BADGE = 0.6

/** In page points. */
const SAME_PLACE = 0.5

/** Pixels that the menu keeps from the view's edge, the handles and the page slider. */
const MENU_MARGIN = 6
const HANDLE_ROOM = 26
const SLIDER_ROOM = 96

export const placedAt = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
})

const thicknessOf = ({ foot, width, height }: Quad): number =>
  foot === 'left' || foot === 'right' ? width : height

export const underlineOf = (quad: Quad): Rect => {
  const { x, y, width, height, foot } = quad
  const stroke = thicknessOf(quad) * UNDERLINE
  return {
    top: { x, y, width, height: stroke },
    right: { x: x + width - stroke, y, width: stroke, height },
    bottom: { x, y: y + height - stroke, width, height: stroke },
    left: { x, y, width: stroke, height },
  }[foot]
}

/** The sign that a mark has a note. It sits on a corner, between the lines. */
export const badgeOf = (quad: Quad): Rect => {
  const side = thicknessOf(quad) * BADGE
  return {
    x: quad.x + quad.width - side / 4,
    y: quad.y - side / 2,
    width: side,
    height: side,
  }
}

export const coverTheSame = (one: Quad[], other: Quad[]): boolean =>
  one.length === other.length &&
  one.every((quad, at) =>
    (['x', 'y', 'width', 'height'] as const).every(
      (side) => Math.abs(quad[side] - other[at][side]) < SAME_PLACE,
    ),
  )

/**
 * The nearest mark within reach. So that all can be tapped, it is the shorter of
 * two that overlap, and marks on the same words take turns after `lastId`.
 */
export const markAt = (
  marks: Mark[],
  point: Point,
  reach: number,
  lastId?: string,
): Mark | undefined => {
  const distanceOf = ({ quads }: Mark): number =>
    Math.min(...quads.map((quad) => distanceTo(quad, point)))
  const lengthOf = (mark: Mark): number => mark.textEnd - mark.textStart
  const near = marks
    .filter((mark) => distanceOf(mark) <= reach)
    .sort((one, other) => lengthOf(one) - lengthOf(other))
  if (near.length === 0) return undefined
  const { quads } = leastBy(near, distanceOf)
  const twins = near
    .filter((mark) => coverTheSame(mark.quads, quads))
    .sort((one, other) => one.createdAt - other.createdAt)
  return twins[(twins.findIndex(({ id }) => id === lastId) + 1) % twins.length]
}

/** A box of a page in the view's pixels, or null while none of it shows. */
export const boxInView = (
  scene: Scene,
  page: number,
  box: Rect,
): Rect | null => {
  'worklet'
  const sheet = pageBox(scene, page)
  if (!sheet) return null
  const { zoom } = sheet
  const x = sheet.x + box.x * zoom
  const y = sheet.y + box.y * zoom
  const width = box.width * zoom
  const height = box.height * zoom
  const shows =
    x + width >= 0 &&
    y + height >= 0 &&
    x <= scene.view.width &&
    y <= scene.view.height
  return shows ? { x, y, width, height } : null
}

/** Above the text where there is room, else below it, and always in the view. */
export const menuPlace = (text: Rect, menu: Size, view: Size): Point => {
  'worklet'
  const above = text.y - HANDLE_ROOM - menu.height
  const below = text.y + text.height + HANDLE_ROOM
  const lowest = view.height - SLIDER_ROOM - menu.height
  return {
    x: clamp(
      text.x + (text.width - menu.width) / 2,
      MENU_MARGIN,
      view.width - menu.width - MENU_MARGIN,
    ),
    y: Math.min(above >= MENU_MARGIN ? above : below, lowest),
  }
}
