import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Shared } from '@/@types/files'
import { showErrorToast } from '@/services/ui/toast.service'

/** Runs a share, says while it is under way, and shows why it failed. */
export const useSharing = (
  send: () => Promise<Shared>,
): { isBusy: boolean; share: () => void } => {
  const { t } = useTranslation()
  const [isBusy, setBusy] = useState(false)
  const share = async (): Promise<void> => {
    setBusy(true)
    const outcome = await send()
    setBusy(false)
    if (!outcome.ok) showErrorToast(t(`library.problem.${outcome.problem}`))
  }
  return { isBusy, share }
}
