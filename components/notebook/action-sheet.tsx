import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type ReactElement, useTransition } from 'react'
import { useWindowDimensions } from 'react-native'

import type { IconName } from '@/@types/ui'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'

const HEIGHT = { base: 150, eachAction: 60 }
const CONTENT = { gap: 16, padding: 16, paddingTop: 0 }

interface SheetAction {
  icon: IconName
  label: string
  run: () => Promise<void> | void
}

interface ActionSheetProps {
  title: string
  hint: string
  /** The main one first. */
  actions: SheetAction[]
  onClose: () => void
}

/** A sentence and a button or two. It closes once a button's work is done. */
export const ActionSheet = ({
  title,
  hint,
  actions,
  onClose,
}: ActionSheetProps): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const [busy, whileBusy] = useTransition()
  const height = HEIGHT.base + HEIGHT.eachAction * actions.length
  return (
    <Sheet title={title} height={height * fontScale} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={CONTENT}>
        <Label tone='muted'>{hint}</Label>
        {actions.map(({ run, ...button }, index) => (
          <ActionButton
            key={button.label}
            {...button}
            kind={index === 0 ? 'primary' : 'secondary'}
            busy={busy}
            onPress={() =>
              whileBusy(async () => {
                await run()
                onClose()
              })
            }
          />
        ))}
      </BottomSheetScrollView>
    </Sheet>
  )
}
