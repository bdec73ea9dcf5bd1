import { useEffect, useState } from 'react'

import type { OpenDocument } from '@/@types/open-document'
import type { Excerpt, SearchHit } from '@/@types/pdf/page-text'
import { PRIORITY } from '@/constants/engine'
import { readExcerpt } from '@/services/search/excerpts.service'

/** Undefined while it is read, and null if it cannot be. A row that leaves drops its work. */
export const useExcerpt = (
  document: OpenDocument,
  pattern: RegExp,
  { page, onPage }: SearchHit,
): Excerpt | null | undefined => {
  const [excerpt, setExcerpt] = useState<Excerpt | null>()
  useEffect(() => {
    let priority: number | null = PRIORITY.thumbnail
    void readExcerpt(document, pattern, { page, onPage }, () => priority).then(
      (read) => {
        if (priority !== null) setExcerpt(read.ok ? read.value : null)
      },
    )
    return () => {
      priority = null
    }
  }, [document, onPage, page, pattern])
  return excerpt
}
