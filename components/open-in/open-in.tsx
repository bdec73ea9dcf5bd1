import { useRouter } from 'expo-router'
import { useEffect } from 'react'

import { setResume } from '@/controllers/stores/reader.store'
import { useOpenItem } from '@/hooks/library/use-open-item'
import { importIncoming } from '@/services/open-in/import-incoming.service'
import { watchIncomingFiles } from '@/services/open-in/incoming-files.service'

/**
 * Imports and opens a PDF from another app. The Library shows its progress or
 * its error. Mount it before `ResumeReading`, whose document it replaces.
 */
export const OpenIn = (): null => {
  const router = useRouter()
  const openItem = useOpenItem()
  useEffect(() => {
    let underWay = 0
    return watchIncomingFiles(async (addresses) => {
      // iOS reports several files one by one, before the router has moved.
      if (underWay++ === 0) {
        setResume(false)
        if (router.canDismiss()) router.dismissAll()
        router.navigate('/')
      }
      const record = await importIncoming(addresses).finally(() => underWay--)
      if (record) openItem(record.id)
    })
  }, [router, openItem])
  return null
}
