import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Point } from '@/@types/geometry'
import type { PaneLayer, Tab, TapAnswer } from '@/@types/pane'
import { PILL_ROW } from '@/constants/viewport'
import { useHistoryStore } from '@/controllers/stores/history.store'
import {
  useAnnotating,
  usePaneModeStore,
} from '@/controllers/stores/pane-mode.store'
import {
  setBarsHidden,
  useReaderBars,
} from '@/controllers/stores/reader-bars.store'
import { usePreferences } from '@/controllers/stores/settings.store'
import type { TouchHandlers } from '@/controllers/viewport/gestures'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { afterEdgeTap } from '@/utils/reader/page-turn.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'

/** The share of the width, at each side, in which a tap turns the page. */
const EDGE = 0.12

/** A tap goes to the layers, then turns the page at an edge, or shows or hides the bars. */
export const usePaneTaps = (
  tab: Tab,
  control: ViewportControl,
  layers: PaneLayer[],
): Pick<TouchHandlers, 'onTap' | 'onReadOn'> => {
  const { bottom } = useSafeAreaInsets()
  const annotating = useAnnotating(tab)

  const hideBars = (): void => {
    if (annotating || usePaneModeStore.getState().panel) return
    Keyboard.dismiss()
    setBarsHidden(true)
  }

  const onTap = (point: Point): TapAnswer => {
    const scene = control.scene()
    const at = pointUnder(scene, point)
    for (const layer of [...layers].reverse()) {
      const answer = layer.onTap?.(at)
      if (answer) return answer
    }

    const { hidden, touchChosePane } = useReaderBars.getState()
    const across = point.x / scene.view.width
    const isEdge = across < EDGE || across > 1 - EDGE
    if (!isEdge || !usePreferences.getState().edgeTap)
      return async () => {
        // The way out of the reader never waits for a slow page.
        if (hidden) setBarsHidden(false)
        for (const { onLateTap } of layers)
          if (onLateTap && (await onLateTap(at))) return
        if (!hidden && !touchChosePane) hideBars()
      }

    const rows = annotating || useHistoryStore.getState()[tab.id] ? 2 : 1
    const covered = bottom + (hidden ? 0 : rows * PILL_ROW)
    control.goTo(afterEdgeTap(scene, across < EDGE ? -1 : 1, covered))
    return true
  }

  return { onTap, onReadOn: hideBars }
}
