import { useEffect } from 'react'
import { shallow } from 'zustand/shallow'

import type { EngineFile } from '@/@types/engine'
import type { PageView } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { prefetchThumbnail } from '@/services/page/thumbnail.service'
import {
  type PageRange,
  pagesAhead,
} from '@/utils/viewport/page-window.helpers'

const inView = (pages: PageView[]): PageRange => {
  const seen = pages.filter(({ visible }) => visible).map(({ page }) => page)
  return { first: seen[0], last: seen[seen.length - 1] }
}

/** Draws previews beyond the window the way that it scrolls, so that a page mounts with its own. */
export const usePreviewsAhead = (
  file: EngineFile,
  { viewState, column }: ViewportControl,
): void =>
  useEffect(() => {
    let ahead: number[] = []
    const stop = viewState.subscribe(({ pages }, before) => {
      const [from, to] = [before.pages, pages].map(inView)
      if (shallow(from, to)) return
      const asked = ahead
      ahead = pagesAhead(from, to, column.pageCount)
      for (const page of ahead)
        if (!asked.includes(page))
          prefetchThumbnail(file, page, () =>
            ahead.includes(page) ? PRIORITY.previewAhead : null,
          )
    })
    return () => {
      stop()
      ahead = []
    }
  }, [file, viewState, column])
