import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Setting } from '@/@types/settings'
import { useLoaded } from '@/hooks/ui/use-loaded'
import { documentCache } from '@/services/cache/document-cache.service'
import {
  measureStorage,
  watchStorage,
} from '@/services/settings/storage-use.service'
import { showErrorToast, showSuccessToast } from '@/services/ui/toast.service'
import { byteSize } from '@/utils/common/byte-size.helpers'

const PARTS = [
  { id: 'documents', icon: 'file-document-multiple-outline' },
  { id: 'notes', icon: 'notebook-outline' },
  { id: 'cache', icon: 'cached' },
] as const

/** The storage used, kept current while the screen is in view, and Clear cache. */
export const useStorageRows = (): Setting[] => {
  const { t } = useTranslation()
  const { value: use, reload } = useLoaded(measureStorage)
  const [isClearing, setClearing] = useState(false)
  useFocusEffect(
    useCallback(() => {
      reload()
      return watchStorage(reload)
    }, [reload]),
  )

  const sizeOf = (part: (typeof PARTS)[number]['id']): string | undefined => {
    if (!use) return use === null ? t('settings.storage.unknown') : undefined
    const { unit, amount } = byteSize(use[part])
    return t(`settings.size.${unit}`, { amount })
  }

  const clear = async (): Promise<void> => {
    setClearing(true)
    await documentCache.clear().then(
      () => showSuccessToast(t('settings.storage.cleared')),
      () => showErrorToast(t('common.crashTitle')),
    )
    setClearing(false)
    reload()
  }

  return [
    ...PARTS.map((part) => ({
      ...part,
      title: t(`settings.storage.${part.id}`),
      value: sizeOf(part.id),
      busy: use === undefined,
    })),
    {
      id: 'clear-cache',
      icon: 'broom',
      title: t('settings.storage.clear'),
      hint: t('settings.storage.clearHint'),
      kind: 'action',
      busy: isClearing,
      onPress: () => void clear(),
    },
  ]
}
