import { useEffect, useSyncExternalStore } from 'react'

import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'

export const shapeOf = (document: OpenDocument, page: number): number => {
  const { width, height } = document.sizeOf(page)
  return height / width
}

/** A page's height over its width. It is an estimate unless `exact` asks for more. */
export const usePageShape = (
  document: OpenDocument,
  page: number,
  exact: boolean,
): number => {
  useEffect(() => {
    if (!exact || document.measureOf(page)) return
    let priority: number | null = PRIORITY.thumbnail
    void document.locate(page, () => priority)
    return () => {
      priority = null
    }
  }, [document, page, exact])
  return useSyncExternalStore(document.onSizesChanged, () =>
    shapeOf(document, page),
  )
}
