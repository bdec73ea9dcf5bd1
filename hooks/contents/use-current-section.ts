import { useState } from 'react'

import type { OutlineEntry } from '@/@types/pdf/navigation'
import type { Position } from '@/@types/viewport'
import { sectionBeingRead } from '@/controllers/contents/current-section'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { fromCurrentPage } from '@/utils/viewport/scene-moves.helpers'

/**
 * The index of the section being read, or -1; undefined until `notePlace` is
 * called, since the scene must not be read in a render.
 */
export const useCurrentSection = (
  control: ViewportControl,
  outline?: OutlineEntry[] | null,
): [current: number | undefined, notePlace: () => void] => {
  const [place, setPlace] = useState<Position>()
  return [
    place && sectionBeingRead(control, outline ?? [], place),
    () => setPlace(place ?? fromCurrentPage(control.scene())),
  ]
}
