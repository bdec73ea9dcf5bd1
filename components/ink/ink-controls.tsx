import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Size } from '@/@types/geometry'
import { FloatingPalette } from '@/components/ink/floating-palette'
import { InkToolbar } from '@/components/ink/ink-toolbar'
import { RulerView } from '@/components/ink/ruler-view'
import { SelectionFrame } from '@/components/ink/selection-frame'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { watchSelection } from '@/controllers/ink/lasso'
import { useOwnToolbar } from '@/hooks/ink/use-toolbar-place'

/** All that floats over a pane while annotating. */
export const InkControls = ({ pane }: { pane: InkPane }): ReactElement => {
  const selection = useStore(pane.state, (state) => state.selection)
  const palette = useStore(pane.state, (state) => state.palette)
  const rulerShown = useStore(pane.state, (state) => state.rulerShown)
  const [view, setView] = useState<Size>(() => pane.control.scene().view)
  const hasToolbar = useOwnToolbar(pane)
  useEffect(() => watchSelection(pane), [pane])
  useEffect(() => () => pane.state.setState({ palette: null }), [pane])

  return (
    <View
      pointerEvents='box-none'
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered measures nothing in the browser.
        if (layout.width > 0) setView(layout)
      }}>
      {selection && (
        <SelectionFrame
          key={selection.id}
          scene={pane.control.motion.scene}
          selection={selection}
        />
      )}
      {rulerShown && <RulerView pane={pane} view={view} />}
      {hasToolbar && <InkToolbar pane={pane} />}
      {palette && <FloatingPalette pane={pane} at={palette} view={view} />}
    </View>
  )
}
