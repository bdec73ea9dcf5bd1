import { useLayoutEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import type { Tab } from '@/@types/pane'
import type { PageColumn, Position, Scene } from '@/@types/viewport'
import { TOOLBAR_HEADROOM } from '@/constants/viewport'
import { recordJump } from '@/controllers/stores/history.store'
import { useAnnotating } from '@/controllers/stores/pane-mode.store'
import {
  createViewportControl,
  type ViewportControl,
} from '@/controllers/viewport/viewport-control'
import { useTopBarHeight } from '@/hooks/reader/use-top-bar-height'
import {
  rememberTabPosition,
  tabPosition,
} from '@/services/reader/positions.service'
import {
  OPENING_POSITION,
  sceneAt,
  topOfPage,
} from '@/utils/viewport/scene-moves.helpers'

/** The first page's top, below the drawing tools where they show. */
export const clearStart = (
  column: PageColumn,
  { view, headroom }: Pick<Scene, 'view' | 'headroom'>,
): Position =>
  topOfPage(sceneAt(column, OPENING_POSITION, view).position, 0, headroom)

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
  const room = { view: { width, height: height - useTopBarHeight() }, headroom }
  const [control] = useState(() =>
    createViewportControl({
      column,
      start: tabPosition(tab) ?? clearStart(column, room),
      ...room,
      onPosition: (position) => rememberTabPosition(tab, position),
      onLeave: (position) => recordJump(tab.id, position),
    }),
  )
  useLayoutEffect(() => control.connect(), [control])
  useLayoutEffect(() => control.setHeadroom(headroom), [control, headroom])
  return control
}
