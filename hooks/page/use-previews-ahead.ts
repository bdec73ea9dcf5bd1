import { useEffect } from 'react'
import { Platform } from 'react-native'
import { shallow } from 'zustand/shallow'

import type { EngineFile } from '@/@types/engine'
import type { PageView } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import {
  decodeAhead,
  dropDecoded,
} from '@/services/page/decoded-previews.service'
import { prefetchThumbnail } from '@/services/page/thumbnail.service'
import {
  headingOf,
  type PageRange,
  pagesAhead,
} from '@/utils/viewport/page-window.helpers'

const inView = (pages: PageView[]): PageRange => {
  const seen = pages.filter(({ visible }) => visible).map(({ page }) => page)
  return { first: seen[0], last: seen[seen.length - 1] }
}

/** Gets previews ready beyond the window, so that a page mounts with its own. */
export const usePreviewsAhead = (
  file: EngineFile,
  { viewState, column }: ViewportControl,
): void =>
  useEffect(() => {
    let heading = 0
    let ahead: number[] = []

    const prepare = async (page: number): Promise<void> => {
      const isWanted = (): boolean => ahead.includes(page)
      const found = await prefetchThumbnail(file, page, () =>
        isWanted() ? PRIORITY.previewAhead : null,
      )
      if (found && Platform.OS === 'web')
        await decodeAhead(found.uri, isWanted).catch(() => {})
    }

    const stop = viewState.subscribe(({ pages, neighboursWait }, before) => {
      const [from, to] = [before.pages, pages].map(inView)
      if (!shallow(from, to)) heading = headingOf(from, to)
      // Once a jump has settled, the reader most likely goes onwards.
      const isSettled = !neighboursWait && !pages.some((one) => one.previewOnly)
      heading ||= Number(isSettled)
      const asked = ahead
      ahead = pagesAhead(to, heading, column.pageCount)
      for (const page of ahead) if (!asked.includes(page)) void prepare(page)
    })
    return () => {
      stop()
      ahead = []
      dropDecoded()
    }
  }, [file, viewState, column])
