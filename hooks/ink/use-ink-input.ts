import { useEffect, useMemo } from 'react'
import { Gesture, type TouchData } from 'react-native-gesture-handler'

import type { PaneLayer } from '@/@types/pane'
import { type InkPane, togglePalette } from '@/controllers/ink/ink-pane'
import type { Contact, Pointers } from '@/controllers/ink/pointers'
import { onSqueeze } from '@/modules/stylus'

export type InkInput = (
  pane: InkPane,
  pointers: Pointers,
  annotating: boolean,
) => PaneLayer['gesture']

/** The patch to gesture-handler gives each touch `stylus` and `pressure`. */
const contacts = (touches: TouchData[]): Contact[] => {
  'worklet'
  return touches as (TouchData & Contact)[]
}

/** Feeds a pane's ink with touches, and with the stylus's squeeze. */
export const useInkInput: InkInput = (pane, pointers, annotating) => {
  useEffect(() => {
    if (!annotating) return
    return onSqueeze((hover) =>
      pane.control.element.current?.measureInWindow(
        (left, top, width, height) => {
          const x = hover ? hover.x - left : width / 2
          const y = hover ? hover.y - top : height / 2
          if (x >= 0 && x < width) togglePalette(pane, { x, y })
        },
      ),
    )
  }, [pane, annotating])

  return useMemo(() => {
    const { down, move, up, cancel } = pointers
    // It only watches, and never activates, so it takes nothing from other gestures.
    return Gesture.Manual()
      .withTestId('ink-touches')
      .onTouchesDown(({ changedTouches, numberOfTouches }) => {
        for (const each of contacts(changedTouches)) {
          down(each, numberOfTouches === 1)
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        for (const each of contacts(changedTouches)) move(each)
      })
      .onTouchesUp(({ changedTouches, numberOfTouches }, gesture) => {
        for (const each of contacts(changedTouches)) up(each)
        if (numberOfTouches === 0) gesture.fail()
      })
      .onTouchesCancelled(({ changedTouches }) => {
        for (const each of contacts(changedTouches)) cancel(each)
      })
  }, [pointers])
}
