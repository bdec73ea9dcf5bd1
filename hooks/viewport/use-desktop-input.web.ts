import { useEffect } from 'react'

import { moveBy, moveTo } from '@/controllers/viewport/motion'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { zoomTo } from '@/controllers/viewport/zoom'
import type { DesktopInput } from '@/hooks/viewport/use-desktop-input'
import { clamp } from '@/utils/common/number.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'
import { allowedZoom, zoomed } from '@/utils/viewport/scene-moves.helpers'

const LINE = 48
const ZOOM_STEP = 1.25
/** Keys belong to these elements while they have the focus. */
const KEY_TAKERS = 'input, textarea, [aria-modal], [role=menu], [role=slider]'

const turnWheel = (
  { motion }: ViewportControl,
  element: HTMLElement,
  event: WheelEvent,
): void => {
  event.preventDefault()
  motion.animation.set(0)
  if (!event.ctrlKey && !event.metaKey) {
    const { deltaX: x, deltaY: y } = event
    moveBy(motion, event.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y })
    return
  }
  const scene = motion.scene.get()
  const { left, top } = element.getBoundingClientRect()
  const focus = { x: event.clientX - left, y: event.clientY - top }
  // A touchpad's pinch sends many small deltas, and a wheel's notch one large.
  const factor = clamp(Math.exp(-event.deltaY / 100), 1 / ZOOM_STEP, ZOOM_STEP)
  const { page } = pointUnder(scene, focus)
  const zoom = allowedZoom(scene, zoomOf(scene, page) * factor)
  moveTo(motion, zoomed(scene, { zoom, fit: null }, focus, focus).position)
}

/** The click that follows a tap would land on whatever the tap has just opened. */
const dropClick = (event: TouchEvent): void => {
  if (event.cancelable) event.preventDefault()
}

const actionFor = (
  control: ViewportControl,
  event: KeyboardEvent,
): (() => void) | undefined => {
  const { view } = control.scene()
  const nudge = (x: number, y: number) => (): void =>
    moveBy(control.motion, { x: x * LINE, y: y * LINE })
  const leaf = (screens: number) => (): void =>
    control.scrollBy({ x: 0, y: screens * (view.height - 2 * LINE) })
  const zoom = (factor: number) => (): void =>
    void zoomTo(control, control.viewState.getState().zoom * factor)

  const actions: Record<string, () => void> =
    event.ctrlKey || event.metaKey
      ? {
          '+': zoom(ZOOM_STEP),
          '=': zoom(ZOOM_STEP),
          '-': zoom(1 / ZOOM_STEP),
          '0': () => void zoomTo(control, 'width'),
        }
      : {
          ArrowDown: nudge(0, 1),
          ArrowUp: nudge(0, -1),
          ArrowRight: nudge(1, 0),
          ArrowLeft: nudge(-1, 0),
          PageDown: leaf(1),
          PageUp: leaf(-1),
          ' ': leaf(event.shiftKey ? -1 : 1),
          Home: () => control.goToPage(0),
          End: () => control.goToPage(control.column.pageCount - 1),
        }
  return actions[event.key]
}

export const useDesktopInput: DesktopInput = (ref, control, takesKeys) => {
  useEffect(() => {
    const element = ref.current as unknown as HTMLElement
    const onWheel = (event: WheelEvent): void =>
      turnWheel(control, element, event)
    element.addEventListener('wheel', onWheel, { passive: false })
    element.addEventListener('touchend', dropClick)
    return () => {
      element.removeEventListener('wheel', onWheel)
      element.removeEventListener('touchend', dropClick)
    }
  }, [ref, control])

  useEffect(() => {
    if (!takesKeys) return
    const onKey = (event: KeyboardEvent): void => {
      const takers = event.key === ' ' ? `${KEY_TAKERS}, button` : KEY_TAKERS
      if (event.altKey || (event.target as Element).closest(takers)) return
      const action = actionFor(control, event)
      if (!action) return
      event.preventDefault()
      action()
    }
    window.addEventListener('keydown', onKey)
    return () => window.removeEventListener('keydown', onKey)
  }, [control, takesKeys])
}
