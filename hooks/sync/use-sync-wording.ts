import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import type { SyncFailure, SyncProblem, SyncRun } from '@/@types/sync'

const MOMENT = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const

interface SyncWording {
  problem: (problem: SyncProblem) => string
  failure: (failure: SyncFailure) => string
  counts: (run: SyncRun) => string
  time: (time: number) => string
}

export const useSyncWording = (): SyncWording => {
  const { t, i18n } = useTranslation()
  const problem = (code: SyncProblem): string =>
    code === 'unreachable' && Platform.OS === 'web'
      ? t('sync.problem.unreachableInBrowser')
      : t(`sync.problem.${code}`)
  return {
    problem,
    failure: (failure) =>
      t('sync.failure', {
        path: failure.path,
        problem: problem(failure.problem),
      }),
    counts: ({ downloaded, skipped, failed }) =>
      t('sync.result', { downloaded, skipped, failed }),
    time: (time) => new Date(time).toLocaleString(i18n.language, MOMENT),
  }
}
