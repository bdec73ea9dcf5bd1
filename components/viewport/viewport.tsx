import { type ReactElement, type ReactNode, useMemo, useRef } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import type { PageView } from '@/@types/viewport'
import { PageSlot } from '@/components/viewport/page-slot'
import { viewportGesture } from '@/controllers/viewport/gestures'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useDesktopInput } from '@/hooks/use-desktop-input'

interface ViewportProps {
  control: ViewportControl
  label: string
  /** Keep it stable: a new function renders every page again. */
  renderPage: (view: PageView) => ReactNode
  takesKeys: boolean
}

/** Scrolls and zooms a column of pages, mounting only the window's. */
export const Viewport = ({
  control,
  label,
  renderPage,
  takesKeys,
}: ViewportProps): ReactElement => {
  const element = useRef<View>(null)
  const pages = useStore(control.sight, (sight) => sight.pages)
  useDesktopInput(element, control, takesKeys)

  const gesture = useMemo(() => viewportGesture(control), [control])

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={element}
        testID='reader-viewport'
        role='document'
        aria-label={label}
        tabIndex={0}
        collapsable={false}
        className='flex-1 overflow-hidden bg-desk web:outline-none'
        onLayout={({ nativeEvent: { layout } }) =>
          control.resize({ width: layout.width, height: layout.height })
        }>
        {pages.map((view) => (
          <PageSlot
            key={view.page}
            scene={control.rig.scene}
            view={view}
            renderPage={renderPage}
          />
        ))}
      </View>
    </GestureDetector>
  )
}
