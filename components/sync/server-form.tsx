import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView } from 'react-native'

import type { SyncServer } from '@/@types/sync'
import { AccountFields } from '@/components/sync/account-fields'
import { ConnectionCheck } from '@/components/sync/connection-check'
import { leaveServerScreen } from '@/components/sync/server-screen'
import { TargetField } from '@/components/sync/target-field'
import { ActionButton } from '@/components/ui/action-button'
import { ChoiceChips } from '@/components/ui/choice-group'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { SCHEDULES } from '@/constants/sync'
import { useServerForm } from '@/hooks/sync/use-server-form'

export const ServerForm = ({ saved }: { saved?: SyncServer }): ReactElement => {
  const { t } = useTranslation()
  const form = useServerForm(saved)
  const { values, change, isSaved } = form
  useEffect(() => {
    if (isSaved) leaveServerScreen()
  }, [isSaved])

  return (
    <ScreenFrame
      title={t(saved ? 'sync.edit' : 'sync.add')}
      onBack={leaveServerScreen}
      // Up here, the keyboard never covers it.
      actions={
        <ActionButton
          testID='server-save'
          label={t('common.save')}
          busy={form.isSaving}
          onPress={form.save}
        />
      }>
      <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps='handled'
          contentContainerClassName='w-full max-w-2xl gap-4 self-center px-4 pb-6 pt-1'>
          <AccountFields form={form} saved={saved} />
          <ConnectionCheck tested={form.tested} onTest={form.test} />
          <TargetField
            folderId={values.localFolderId}
            onChange={(folderId) => change('localFolderId', folderId)}
          />
          <ChoiceChips
            title={t('sync.form.schedule')}
            choices={SCHEDULES}
            chosen={values.schedule}
            labelOf={(schedule) => t(`sync.schedule.${schedule}`)}
            onChoose={(schedule) => change('schedule', schedule)}
          />
        </ScrollView>
      </KeyboardAvoidingView>
      <LeaveGuard isOn={form.isChanged && !isSaved} />
    </ScreenFrame>
  )
}
