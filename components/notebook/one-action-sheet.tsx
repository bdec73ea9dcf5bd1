import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type ReactElement, useTransition } from 'react'
import { useWindowDimensions } from 'react-native'

import type { IconName } from '@/@types/ui'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'

const HEIGHT = 210
const CONTENT = { gap: 16, padding: 16, paddingTop: 0 }

interface OneActionSheetProps {
  title: string
  hint: string
  icon: IconName
  label: string
  onAct: () => Promise<void> | void
  onClose: () => void
}

/** A sentence and a button. It closes once the button's work is done. */
export const OneActionSheet = ({
  title,
  hint,
  onAct,
  onClose,
  ...button
}: OneActionSheetProps): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const [busy, whileBusy] = useTransition()
  const act = async (): Promise<void> => {
    await onAct()
    onClose()
  }
  return (
    <Sheet title={title} height={HEIGHT * fontScale} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={CONTENT}>
        <Label tone='muted'>{hint}</Label>
        <ActionButton {...button} busy={busy} onPress={() => whileBusy(act)} />
      </BottomSheetScrollView>
    </Sheet>
  )
}
