import { revalidateLogic, useForm, useStore } from '@tanstack/react-form'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Outcome } from '@/@types/outcome'
import type { ServerDraft, SyncProblem, SyncServer } from '@/@types/sync'
import { saveServer, testConnection } from '@/services/sync/servers.service'
import { showErrorToast } from '@/services/ui/toast.service'
import {
  keepsPassword,
  parseServerUrl,
  tidyDraft,
} from '@/utils/sync/webdav-address.helpers'

type Problems = Partial<Record<keyof ServerDraft, string>>
export type ConnectionTest = Outcome<null, SyncProblem> | 'running'

export interface ServerFormState {
  values: ServerDraft
  problems: Problems
  change: <Name extends keyof ServerDraft>(
    name: Name,
    value: ServerDraft[Name],
  ) => void
  /** Of the values as they are now. */
  tested?: ConnectionTest
  test: () => void
  save: () => void
  isSaving: boolean
  isSaved: boolean
  isChanged: boolean
}

const draftOf = (saved?: SyncServer): ServerDraft => ({
  url: saved?.url ?? '',
  username: saved?.username ?? '',
  password: '',
  remotePath: saved?.remotePath ?? '',
  localFolderId: saved?.localFolderId ?? null,
  schedule: saved?.schedule ?? 'off',
})

/** The form for a new server, or for changing `saved`. */
export const useServerForm = (saved?: SyncServer): ServerFormState => {
  const { t } = useTranslation()
  const [isSaved, setSaved] = useState(false)
  const [trial, setTrial] = useState<{
    of: ServerDraft
    state: ConnectionTest
  }>()

  const problemsOf = (draft: ServerDraft): Problems | undefined => {
    if (!parseServerUrl(draft.url)) return { url: t('sync.form.urlInvalid') }
    const tidy = tidyDraft(draft)
    const lacksPassword = tidy.username !== '' && tidy.password === ''
    return saved && lacksPassword && !keepsPassword(tidy, saved)
      ? { password: t('sync.form.passwordAgain') }
      : undefined
  }

  const tryOut = async (draft: ServerDraft): Promise<void> => {
    setTrial({ of: draft, state: 'running' })
    const state = await testConnection(draft, saved)
    setTrial((latest) => (latest?.of === draft ? { of: draft, state } : latest))
  }

  const form = useForm({
    defaultValues: draftOf(saved),
    // Problems show from the first Save or Test on, not while the address is half typed.
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => problemsOf(value) },
    onSubmitMeta: { isTest: false },
    onSubmit: async ({ value, meta }) => {
      if (meta.isTest) return void tryOut(value)
      const outcome = await saveServer(value, saved)
      if (outcome.ok) setSaved(true)
      else showErrorToast(t('common.notSaved'))
    },
  })
  const state = useStore(form.store, (whole) => whole)

  return {
    values: state.values,
    problems: state.errorMap.onDynamic ?? {},
    change: (name, value) => form.setFieldValue<keyof ServerDraft>(name, value),
    tested: trial?.of === state.values ? trial.state : undefined,
    test: () => void form.handleSubmit({ isTest: true }),
    save: () => {
      if (!form.state.isSubmitting && !isSaved) void form.handleSubmit()
    },
    isSaving: state.isSubmitting || isSaved,
    isSaved,
    isChanged: JSON.stringify(state.values) !== JSON.stringify(draftOf(saved)),
  }
}
