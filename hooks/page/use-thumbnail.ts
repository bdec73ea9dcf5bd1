import { useLayoutEffect, useMemo, useRef, useState } from 'react'

import type { PictureAddress, StoredPath } from '@/@types/files'
import type { PageProblem } from '@/@types/open-document'
import { RETRY_AFTER_MS } from '@/constants/engine'
import {
  findThumbnail,
  recallThumbnail,
} from '@/services/page/thumbnail.service'

interface ThumbnailWish {
  /** Null asks for nothing. */
  path: StoredPath | null
  password?: string
  page: number
  priority: number
}

interface Thumbnail {
  uri?: string
  isDamaged?: boolean
  problem?: PageProblem
}

/** Asks for a page's thumbnail, and drops the request when the caller no longer shows it. */
export const useThumbnail = ({
  path,
  password,
  page,
  priority,
}: ThumbnailWish): Thumbnail => {
  const key = `${path}#${page}`
  const [found, setFound] = useState<Thumbnail & { key: string }>()
  const recalled = useMemo(
    () => (path === null ? undefined : recallThumbnail(path, page)),
    [path, page],
  )
  const latestPriority = useRef(priority)
  useLayoutEffect(() => {
    latestPriority.current = priority
  }, [priority])

  useLayoutEffect(() => {
    if (path === null || recalled) return
    let isWanted = true
    let address: PictureAddress | undefined
    let retryTimer: ReturnType<typeof setTimeout> | undefined

    const ask = async (retryAfter: number): Promise<void> => {
      const outcome = await findThumbnail({ path, password }, page, () =>
        isWanted ? latestPriority.current : null,
      )
      if (outcome.ok) address = outcome.value
      if (!isWanted) return address?.release()
      if (outcome.ok) {
        const { uri, isDamaged } = outcome.value
        return setFound({ key, uri, isDamaged })
      }
      setFound({ key, problem: outcome.problem })
      if (outcome.problem === 'engineFailed')
        retryTimer = setTimeout(() => ask(retryAfter * 2), retryAfter)
    }
    void ask(RETRY_AFTER_MS)

    return () => {
      isWanted = false
      clearTimeout(retryTimer)
      address?.release()
      setFound(undefined)
    }
  }, [key, path, password, page, recalled])

  return recalled ?? (found?.key === key ? found : {})
}
