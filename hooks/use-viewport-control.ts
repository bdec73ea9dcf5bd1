import { useLayoutEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import type { PageColumn } from '@/@types/viewport'
import { recordJump } from '@/controllers/stores/history.store'
import {
  createViewportControl,
  type ViewportControl,
} from '@/controllers/viewport/viewport-control'
import { lastPosition, rememberPosition } from '@/services/positions.service'
import { openingPosition } from '@/utils/scene-moves.helpers'

/**
 * A viewport that starts where the item was left, and remembers where it goes.
 * It serves one column for the life of its component.
 */
export const useViewportControl = (
  itemId: string,
  column: PageColumn,
): ViewportControl => {
  const { width, height } = useWindowDimensions()
  const [control] = useState(() =>
    createViewportControl({
      column,
      start: lastPosition(itemId) ?? openingPosition(column),
      view: { width, height },
      onPosition: (position) => rememberPosition(itemId, position),
      onLeave: (position) => recordJump(itemId, position),
    }),
  )
  useLayoutEffect(() => control.connect(), [control])
  return control
}
