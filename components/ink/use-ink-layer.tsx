import { useEffect, useMemo } from 'react'
import { scheduleOnUI } from 'react-native-worklets'
import useLatestCallback from 'use-latest-callback'

import type { InkSheet } from '@/@types/ink'
import type { PaneLayer } from '@/@types/pane'
import { InkControls } from '@/components/ink/ink-controls'
import { PaneInk } from '@/components/ink/pane-ink'
import { createHand } from '@/controllers/ink/hand'
import { createInkPane } from '@/controllers/ink/ink-pane'
import { createPointers } from '@/controllers/ink/pointers'
import { usePreferences } from '@/controllers/stores/settings.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useInkInput } from '@/hooks/ink/use-ink-input'

interface InkLayerSetup {
  control: ViewportControl
  annotating: boolean
  sheetOf: (page: number) => InkSheet
  /** While it is false no ink is read, so that the pages come first. */
  ready?: boolean
  /** Hears of each change once it is saved. */
  onEdited?: () => void
}

/** A pane's ink and, while annotating, the tools that change it. */
export const useInkLayer = ({
  control,
  annotating,
  sheetOf,
  ready = true,
  onEdited,
}: InkLayerSetup): PaneLayer => {
  const sheetNow = useLatestCallback(sheetOf)
  const tellEdited = useLatestCallback(() => onEdited?.())
  const pane = useMemo(
    () => createInkPane({ control, sheetOf: sheetNow, onEdited: tellEdited }),
    [control, sheetNow, tellEdited],
  )
  const pointers = useMemo(
    () => createPointers(pane.control.motion, createHand(pane)),
    [pane],
  )
  const gesture = useInkInput(pane, pointers, annotating)

  const stylusOnly = usePreferences((settings) => settings.stylusOnly)
  useEffect(() => {
    if (!annotating) return
    pointers.whoDraws.set(stylusOnly ? 'stylus' : 'anyone')
    control.motion.oneFingerScrolls.set(stylusOnly)
    return () => {
      pointers.whoDraws.set('nobody')
      control.motion.oneFingerScrolls.set(true)
      scheduleOnUI(pointers.release, true)
    }
  }, [control, pointers, annotating, stylusOnly])

  return {
    gesture,
    onTap: () => annotating && pointers.taken.get(),
    overlay: (
      <>
        {(ready || annotating) && (
          <PaneInk pane={pane} sheetOf={sheetOf} annotating={annotating} />
        )}
        {annotating && <InkControls pane={pane} />}
      </>
    ),
  }
}
