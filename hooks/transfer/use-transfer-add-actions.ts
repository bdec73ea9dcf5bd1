import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { AddAction } from '@/@types/library'

/** The ways to add a document over a network. */
export const useTransferAddActions = (folderId: string | null): AddAction[] => {
  const { t } = useTranslation()
  const router = useRouter()
  const params = folderId ? { folderId } : {}
  return [
    {
      id: 'link',
      icon: 'link-variant',
      label: t('transfer.link.title'),
      run: () => router.navigate({ pathname: '/transfer/link', params }),
    },
    {
      id: 'wifi',
      icon: 'wifi',
      label: t('transfer.wifi.title'),
      run: () => router.navigate({ pathname: '/transfer/wifi', params }),
    },
  ]
}
