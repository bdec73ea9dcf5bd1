import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react'
import { View } from 'react-native'
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler'
import useLatestCallback from 'use-latest-callback'
import { useStore } from 'zustand'

import type { PageView } from '@/@types/viewport'
import { PositionedPage } from '@/components/viewport/positioned-page'
import {
  type TouchHandlers,
  viewportGesture,
} from '@/controllers/viewport/gestures'
import { createTapCounter } from '@/controllers/viewport/taps'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { toggleZoom } from '@/controllers/viewport/zoom'
import { useDesktopInput } from '@/hooks/viewport/use-desktop-input'

interface ViewportProps extends TouchHandlers {
  control: ViewportControl
  label: string
  /** Keep it stable: a new function renders every page again. */
  renderPage: (view: PageView) => ReactNode
  /** They run together with the viewport's own. Keep the list stable. */
  gestures: (GestureType | ComposedGesture)[]
  takesKeys: boolean
}

/** Scrolls and zooms a column of pages, mounting only the window's. */
export const Viewport = ({
  control,
  label,
  renderPage,
  gestures,
  takesKeys,
  onTap,
  onSwipe,
  onReadOn,
}: ViewportProps): ReactElement => {
  const { element } = control
  const pages = useStore(control.viewState, (viewState) => viewState.pages)
  useDesktopInput(element, control, takesKeys)

  const tap = useLatestCallback(onTap)
  const swipe = useLatestCallback(onSwipe)
  const readOn = useLatestCallback(onReadOn)
  const taps = useMemo(
    () => createTapCounter(tap, (point) => void toggleZoom(control, point)),
    [control, tap],
  )
  useEffect(() => taps.cancel, [taps])
  const own = useMemo(
    () => viewportGesture(control, { onSwipe: swipe, onReadOn: readOn }, taps),
    [control, swipe, readOn, taps],
  )
  const gesture = useMemo(
    () => Gesture.Simultaneous(own, ...gestures),
    [own, gestures],
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={element}
        testID='reader-viewport'
        role='document'
        aria-label={label}
        tabIndex={0}
        collapsable={false}
        className='flex-1 overflow-hidden bg-desk web:overflow-clip web:outline-none'>
        {pages.map((view) => (
          <PositionedPage
            key={view.page}
            scene={control.motion.scene}
            view={view}
            renderPage={renderPage}
          />
        ))}
      </View>
    </GestureDetector>
  )
}
