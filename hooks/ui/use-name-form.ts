import { useField, useForm } from '@tanstack/react-form'
import { useRef } from 'react'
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
  // A double tap submits twice, the second time during or just after the save.
  const isSpent = useRef(false)
  const form = useForm({
    defaultValues: { name: initial },
    onSubmit: async ({ value: { name }, formApi }) => {
      if (isSpent.current) return
      isSpent.current = true
      const saved = (await onSubmit(name.trim())) !== false
      if (!saved) isSpent.current = false
      else if (formApi.getFieldValue('name') === name) formApi.reset()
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
    change: (text) => {
      isSpent.current = false
      field.handleChange(text)
    },
    submit: () => {
      if (!isSpent.current) void form.handleSubmit()
    },
  }
}
