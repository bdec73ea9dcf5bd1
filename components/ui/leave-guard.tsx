import { useNavigation } from 'expo-router'
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { QuestionDialog } from '@/components/ui/question-dialog'

/** Asks before any way of leaving the screen loses what was typed. */
export const LeaveGuard = ({
  isOn,
}: {
  isOn: boolean
}): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(isOn, ({ data }) => {
    Keyboard.dismiss()
    setLeaving(data.action)
  })
  return (
    leaving && (
      <QuestionDialog
        destructive
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        onConfirm={() => navigation.dispatch(leaving)}
        onCancel={() => setLeaving(null)}
      />
    )
  )
}
