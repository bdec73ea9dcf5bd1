import { useLocalSearchParams, useRouter } from 'expo-router'

import type { TransferScreenProps } from '@/@types/transfer'

export const useTransferRoute = (): TransferScreenProps => {
  const router = useRouter()
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>()
  return { folderId, onLeave: () => router.back() }
}
