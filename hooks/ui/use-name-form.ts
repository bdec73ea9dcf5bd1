import { useField, useForm } from '@tanstack/react-form'
import { useTranslation } from 'react-i18next'

export interface NameRules {
  initial?: string
  longest: number
  /** Gets the name trimmed. Returning false keeps it in the field. */
  onSubmit: (name: string) => Promise<boolean> | boolean | void
}

interface NameForm {
  value: string
  problem?: string
  change: (text: string) => void
  submit: () => void
}

/** A form with one field, for a name that is neither blank nor too long. */
export const useNameForm = ({
  initial = '',
  longest,
  onSubmit,
}: NameRules): NameForm => {
  const { t } = useTranslation()
  const form = useForm({
    defaultValues: { name: initial },
    onSubmit: async ({ value: { name }, formApi }) => {
      const saved = (await onSubmit(name.trim())) !== false
      if (saved && formApi.getFieldValue('name') === name) formApi.reset()
    },
  })
  const field = useField({
    form,
    name: 'name',
    validators: {
      onChange: ({ value }) => {
        const { length } = [...value.trim()]
        if (length === 0) return t('common.nameMissing')
        if (length > longest) return t('common.nameTooLong', { longest })
        return undefined
      },
    },
  })
  return {
    value: field.state.value,
    problem: field.state.meta.errors[0],
    change: field.handleChange,
    submit: () => void form.handleSubmit(),
  }
}
