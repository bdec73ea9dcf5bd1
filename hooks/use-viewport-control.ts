import { useLayoutEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import type { Tab } from '@/@types/pane'
import type { PageColumn } from '@/@types/viewport'
import { TOOLBAR_HEADROOM } from '@/constants/viewport'
import { recordJump } from '@/controllers/stores/history.store'
import { useAnnotating } from '@/controllers/stores/pane-mode.store'
import {
  createViewportControl,
  type ViewportControl,
} from '@/controllers/viewport/viewport-control'
import { rememberTabPosition, tabPosition } from '@/services/positions.service'
import { openingPosition } from '@/utils/scene-moves.helpers'

/**
 * A viewport that starts where its tab was left, and remembers where it goes.
 * It serves one column for the life of its component.
 */
export const useViewportControl = (
  tab: Tab,
  column: PageColumn,
): ViewportControl => {
  const { width, height } = useWindowDimensions()
  const headroom = useAnnotating(tab) ? TOOLBAR_HEADROOM : 0
  const [control] = useState(() =>
    createViewportControl({
      column,
      start: tabPosition(tab) ?? openingPosition(column),
      view: { width, height },
      headroom,
      onPosition: (position) => rememberTabPosition(tab, position),
      onLeave: (position) => recordJump(tab.id, position),
    }),
  )
  useLayoutEffect(() => control.connect(), [control])
  useLayoutEffect(() => control.setHeadroom(headroom), [control, headroom])
  return control
}
