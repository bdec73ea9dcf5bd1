import type { Scene, TextArea } from '@/@types/viewport'
import { FIT_MARGIN, MAX_ZOOM, TEXT_MARGIN } from '@/constants/viewport'
import { sizeIn } from '@/utils/viewport/page-layout.helpers'

/** The pages of one scan differ a little in width. */
export const isSameWidth = (width: number, other: number): boolean => {
  'worklet'
  return Math.abs(width / other - 1) < 0.05
}

/** Null unless the text is fitted and the page is like those that were sampled. */
export const textAreaOn = (scene: Scene, page: number): TextArea | null => {
  'worklet'
  const { fit } = scene.position
  if (fit === null || typeof fit === 'string') return null
  return isSameWidth(sizeIn(scene.layout, page).width, fit.pageWidth)
    ? fit
    : null
}

const zoomFilling = (pixels: number, points: number): number => {
  'worklet'
  return Math.min(Math.max(pixels, 1) / points, MAX_ZOOM)
}

export const widthZoom = (scene: Scene, page: number): number => {
  'worklet'
  const { width } = sizeIn(scene.layout, page)
  return zoomFilling(scene.view.width - 2 * FIT_MARGIN, width)
}

/** Pixels for each point of a page. In a fitted view every page has its own. */
export const zoomOf = (scene: Scene, page: number): number => {
  'worklet'
  const { position, view, lift } = scene
  if (position.fit === null) return position.zoom
  const { width, height } = sizeIn(scene.layout, page)
  const text = textAreaOn(scene, page)
  if (text) return zoomFilling(view.width - 2 * TEXT_MARGIN, text.share * width)
  const across = widthZoom(scene, page)
  if (position.fit !== 'page') return across
  // The height under the top bar, so that hiding the bar changes no zoom.
  return Math.min(across, zoomFilling(view.height - lift - FIT_MARGIN, height))
}

/** The x of a page that lies on the view's centre line while `offsetX` is 0. */
export const centreLineOf = (scene: Scene, page: number): number => {
  'worklet'
  const share = textAreaOn(scene, page)?.centres[page % 2] ?? 0.5
  return share * sizeIn(scene.layout, page).width
}
