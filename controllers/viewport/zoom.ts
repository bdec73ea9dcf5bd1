import { scheduleOnUI } from 'react-native-worklets'

import type { Point } from '@/@types/geometry'
import type { Scale } from '@/@types/viewport'
import { glideToZoom } from '@/controllers/viewport/motion'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { widthZoom, zoomOf } from '@/utils/viewport/fit.helpers'
import { currentPage } from '@/utils/viewport/page-window.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'
import {
  allowedZoom,
  OPENING_POSITION,
  topOfPage,
  zoomed,
} from '@/utils/viewport/scene-moves.helpers'

export type ZoomChoice = number | 'width' | 'page' | 'text'

const DOUBLE_TAP_FACTOR = 2
/** Fitting text that is wider than this share of its page would change nothing. */
const WIDEST_TEXT = 0.92
const FIT_WIDTH: Scale = { zoom: 1, fit: 'width' }

const showAt = (control: ViewportControl, scale: Scale): void => {
  const now = control.scene()
  const page = currentPage(now)
  const focus = { x: now.view.width / 2, y: 0 }
  const after = zoomed(now, scale, focus, focus)
  const startsPage = scale.fit === 'page' || currentPage(after) !== page
  control.goTo(startsPage ? topOfPage(after.position, page) : after.position)
}

/** Sets a zoom or a fit, and stays on the current page. */
export const zoomTo = async (
  control: ViewportControl,
  choice: ZoomChoice,
): Promise<void> => {
  const { column, scene } = control
  if (typeof choice === 'number')
    return showAt(control, { zoom: allowedZoom(scene(), choice), fit: null })
  if (column.endless) return control.jumpTo(OPENING_POSITION)
  const fit =
    choice === 'text'
      ? await column.findTextArea?.(currentPage(scene()))
      : choice
  showAt(control, { zoom: 1, fit: fit ?? 'width' })
}

/**
 * A double tap fits the text, and the next one the width. On a page with no
 * margins to lose, it goes between the width and twice that.
 */
export const toggleZoom = async (
  control: ViewportControl,
  focus: Point,
): Promise<void> => {
  const glide = (scale: Scale): void =>
    scheduleOnUI(glideToZoom, control.motion, scale, focus)
  const scene = control.scene()
  const { fit: was } = scene.position
  if (was !== null && typeof was === 'object') return glide(FIT_WIDTH)
  const { page } = pointUnder(scene, focus)
  const fit = await control.column.findTextArea?.(page)
  if (fit && fit.share < WIDEST_TEXT) return glide({ zoom: 1, fit })

  const fitted = widthZoom(scene, page)
  const isFitted = Math.abs(zoomOf(scene, page) / fitted - 1) < 0.05
  const zoom = allowedZoom(scene, fitted * DOUBLE_TAP_FACTOR)
  glide(isFitted ? { zoom, fit: null } : FIT_WIDTH)
}
