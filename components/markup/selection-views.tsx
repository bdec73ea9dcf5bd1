import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { MarkKind, TextSelection } from '@/@types/markup'
import { SelectionHandle } from '@/components/markup/selection-handle'
import { SelectionMenu } from '@/components/markup/selection-menu'
import { SELECTION_COLOR } from '@/constants/markup'
import type { Selector } from '@/controllers/markup/selector'
import type { MotionValues } from '@/controllers/viewport/motion'
import { placedAt } from '@/utils/markup/mark.helpers'
import { quadsOf } from '@/utils/markup/selection.helpers'

const styles = StyleSheet.create({
  tint: { backgroundColor: `${SELECTION_COLOR}40` },
  controls: {
    ...StyleSheet.absoluteFill,
    // Above the ink, which is a later layer.
    zIndex: 1,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
})

/** Tints the selected text, if it is on this page. */
export const SelectionTint = ({
  selector,
  page,
}: {
  selector: Selector
  page: number
}): ReactNode => {
  const here = useStore(selector.state, ({ selection }) =>
    selection?.page === page ? selection : null,
  )
  return (
    here &&
    quadsOf(here).map((box, index) => (
      <View
        key={index}
        testID='selected-text'
        style={[styles.tint, placedAt(box)]}
      />
    ))
  )
}

interface SelectionControlsProps {
  motion: MotionValues
  selector: Selector
  onMark: (selection: TextSelection, kind: MarkKind) => void
  onCopy: () => Promise<void>
}

/** The handles and the menu. They follow the pages, but keep their size at any zoom. */
export const SelectionControls = ({
  onMark,
  onCopy,
  ...pane
}: SelectionControlsProps): ReactElement | null => {
  const { selection, dragging } = useStore(pane.selector.state)
  if (!selection) return null
  return (
    <View style={styles.controls}>
      <SelectionHandle {...pane} selection={selection} edge='start' />
      <SelectionHandle {...pane} selection={selection} edge='end' />
      {!dragging && (
        <SelectionMenu
          scene={pane.motion.scene}
          selection={selection}
          onChoose={(kind) => onMark(selection, kind)}
          onCopy={onCopy}
          onDismiss={pane.selector.clear}
        />
      )}
    </View>
  )
}
