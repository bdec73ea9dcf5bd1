import { useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Setting } from '@/@types/settings'
import { useLoaded } from '@/hooks/ui/use-loaded'
import { documentCache } from '@/services/cache/document-cache.service'
import { measureStorage } from '@/services/settings/storage-use.service'
import { showErrorToast, showSuccessToast } from '@/services/ui/toast.service'
import { byteSize } from '@/utils/common/byte-size.helpers'

const PARTS = [
  { id: 'documents', icon: 'file-document-multiple-outline' },
  { id: 'notes', icon: 'notebook-outline' },
  { id: 'cache', icon: 'cached' },
] as const

/** The storage used, measured each time that the screen comes into view, and Clear cache. */
export const useStorageRows = (): Setting[] => {
  const { t } = useTranslation()
  const { value: use, reload } = useLoaded(measureStorage)
  const [isClearing, setClearing] = useState(false)
  const navigation = useNavigation()
  useEffect(() => navigation.addListener('focus', reload), [navigation, reload])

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
