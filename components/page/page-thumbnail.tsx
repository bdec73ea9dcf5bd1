import type { ImageProps } from 'expo-image'
import { type ReactElement, useEffect } from 'react'

import type { DocumentRecord } from '@/@types/library'
import { ThumbnailImage } from '@/components/page/thumbnail-image'
import { PRIORITY } from '@/constants/engine'
import { useThumbnail } from '@/hooks/page/use-thumbnail'
import { countPages } from '@/services/documents/page-count.service'

interface PageThumbnailProps extends Pick<ImageProps, 'onLoad'> {
  record: DocumentRecord
  page: number
  password?: string
}

/** Fills its parent with a page's picture, which is made only while this is mounted. */
export const PageThumbnail = ({
  record,
  page,
  password,
  onLoad,
}: PageThumbnailProps): ReactElement | null => {
  const isLocked = record.isProtected && password === undefined
  const { uri } = useThumbnail({
    path: isLocked ? null : record.fileUri,
    password,
    page,
    priority: PRIORITY.thumbnail,
  })

  // A file that arrived while the engine was down has not been counted yet.
  useEffect(() => {
    if (record.pageCount !== null || record.isProtected) return
    let priority: number | null = PRIORITY.thumbnail
    void countPages(record, undefined, () => priority)
    return () => {
      priority = null
    }
  }, [record])

  return uri ? (
    <ThumbnailImage uri={uri} contentFit='contain' onLoad={onLoad} />
  ) : null
}
