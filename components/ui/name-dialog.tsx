import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QuestionDialog } from '@/components/ui/question-dialog'
import { TextField } from '@/components/ui/text-field'
import { type NameRules, useNameForm } from '@/hooks/ui/use-name-form'

interface NameDialogProps extends NameRules {
  title: string
  onCancel: () => void
}

/** Asks for a name, new or changed. */
export const NameDialog = ({
  title,
  onCancel,
  ...rules
}: NameDialogProps): ReactElement => {
  const { t } = useTranslation()
  const { value, problem, change, submit } = useNameForm(rules)
  return (
    <QuestionDialog
      typing
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={submit}
      onCancel={onCancel}>
      <TextField
        autoFocus
        selectTextOnFocus
        testID='name-input'
        label={t('common.name')}
        value={value}
        problem={problem}
        onChangeText={change}
        onSubmitEditing={submit}
      />
    </QuestionDialog>
  )
}
