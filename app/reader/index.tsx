import { Redirect, useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { ReaderScreen } from '@/components/reader/reader-screen'
import { useDocumentsStore } from '@/controllers/stores/documents.store'
import { useReaderStore } from '@/controllers/stores/reader.store'

const ReaderRoute = (): ReactElement => {
  const router = useRouter()
  const id = useReaderStore((state) => state.documentId)
  const record = useDocumentsStore((state) => state.documents[id ?? ''])
  if (!record) return <Redirect href='/' />
  return <ReaderScreen record={record} onBack={() => router.dismissTo('/')} />
}

export default ReaderRoute
