import { useEffect, useState } from 'react'

import type { StoredPath } from '@/@types/files'
import { fileStore } from '@/services/files/file-store.service'

/** A stored picture's address: undefined while it is looked up, null if it is missing. */
export const useStoredPicture = (
  path: StoredPath,
): string | null | undefined => {
  const [uri, setUri] = useState<string | null>()
  useEffect(() => {
    const address = fileStore.addressOf(path).catch(() => null)
    void address.then((found) => setUri(found?.uri ?? null))
    return () => void address.then((found) => found?.release())
  }, [path])
  return uri
}
