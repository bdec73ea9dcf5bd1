import { useCallback } from 'react'

import type { PageSource } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { useCachedCall } from '@/hooks/documents/use-cached-call'
import { outlines } from '@/services/contents/outline.service'
import { sectionAt, sectionInView } from '@/utils/contents/outline.helpers'

/** `y` is in page points. Without it, the section that the page opens with. */
export type SectionTitle = (page: number, y?: number) => string | undefined

/** Places have no title until the outline is read, and nothing is read without a document. */
export const useSectionTitle = (document?: PageSource): SectionTitle => {
  const { value: outline } = useCachedCall(
    outlines,
    document?.file,
    PRIORITY.thumbnail,
  )
  return useCallback(
    (page, y) => {
      if (!outline) return undefined
      const index =
        y === undefined
          ? sectionInView(outline, page, 0)
          : sectionAt(outline, { page, x: null, y })
      return outline[index]?.title || undefined
    },
    [outline],
  )
}
