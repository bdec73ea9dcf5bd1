import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'

import { StateMessage } from '@/components/ui/state-message'
import { useStorageStore } from '@/controllers/stores/storage.store'
import { saveIndex } from '@/services/storage/index-backup.service'
import { storageLock } from '@/services/storage/storage-lock.service'

/** Lets a resumed document draw before the index is checked against its backup. */
const HEAD_START_MS = 1500

/** Stands in for the app while the stores belong to a newer release, or to another browser tab. */
export const StorageGuard = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation()
  const isNewer = useStorageStore((storage) => storage.isNewer)
  const [waiting, setWaiting] = useState(false)
  useEffect(() => storageLock.onWaiting(() => setWaiting(true)), [])
  useEffect(() => {
    const timer = setTimeout(() => saveIndex().catch(() => {}), HEAD_START_MS)
    return () => clearTimeout(timer)
  }, [])

  if (isNewer)
    return (
      <StateMessage
        icon='update'
        title={t('common.newerStoreTitle')}
        hint={t('common.newerStoreHint')}
      />
    )
  if (!waiting) return children
  return (
    <StateMessage
      icon='tab'
      title={t('common.otherTabTitle')}
      hint={t('common.otherTabHint')}
    />
  )
}
