import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'

import { StateMessage } from '@/components/ui/state-message'
import { soleAccess } from '@/services/storage/sole-access.service'

/** Stands in for the app while another browser tab has its stores open. */
export const SoleCopy = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation()
  const [waiting, setWaiting] = useState(false)
  useEffect(() => soleAccess.onWaiting(() => setWaiting(true)), [])
  if (!waiting) return children
  return (
    <StateMessage
      glyph='tab'
      title={t('common.otherTabTitle')}
      hint={t('common.otherTabHint')}
    />
  )
}
