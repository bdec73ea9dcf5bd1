import { useEffect } from 'react'

import { togglePalette } from '@/controllers/ink/ink-pane'
import type { Contact } from '@/controllers/ink/pointers'
import type { InkInput } from '@/hooks/ink/use-ink-input'

const TIP = 0
/** Both its number in `button` and its bit in `buttons`. */
const BARREL = 2

export const useInkInput: InkInput = (pane, pointers, annotating) => {
  useEffect(() => {
    if (!annotating) return
    const element = pane.control.element.current as unknown as HTMLElement
    let frame = element.getBoundingClientRect()
    const contactOf = (event: PointerEvent): Contact => ({
      id: event.pointerId,
      stylus: event.pointerType === 'pen',
      x: event.clientX - frame.left,
      y: event.clientY - frame.top,
      pressure: event.pressure,
    })
    // While the tip is down, a press of the barrel arrives as a move.
    const heedBarrel = (event: PointerEvent): void => {
      const pressed = event.button === BARREL && event.buttons & BARREL
      if (event.pointerType === 'pen' && pressed) {
        frame = element.getBoundingClientRect()
        pointers.release(true)
        togglePalette(pane, contactOf(event))
      }
    }
    const onDown = (event: PointerEvent): void => {
      frame = element.getBoundingClientRect()
      if (event.button === TIP) pointers.down(contactOf(event), event.isPrimary)
    }
    const onMove = (event: PointerEvent): void => {
      const samples = event.getCoalescedEvents?.() ?? []
      for (const sample of samples.length > 0 ? samples : [event]) {
        pointers.move(contactOf(sample))
      }
    }
    const onUp = (event: PointerEvent): void => pointers.up(contactOf(event))
    const onCancel = (event: PointerEvent): void =>
      pointers.cancel(contactOf(event))
    const onMenu = (event: Event): void => event.preventDefault()

    const listening = new AbortController()
    const options = { capture: true, signal: listening.signal }
    element.addEventListener('pointerdown', onDown, options)
    window.addEventListener('pointermove', onMove, options)
    window.addEventListener('pointerup', onUp, options)
    window.addEventListener('pointercancel', onCancel, options)
    const withControls = element.parentElement as HTMLElement
    withControls.addEventListener('pointerdown', heedBarrel, options)
    withControls.addEventListener('pointermove', heedBarrel, options)
    withControls.addEventListener('contextmenu', onMenu, options)
    return () => listening.abort()
  }, [pane, pointers, annotating])
  return undefined
}
