import { PixelRatio } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { SURFACE } from '@/constants/page-surface'
import type { PageMeasurer } from '@/services/documents/page-measurer.service'
import { prefetchThumbnail } from '@/services/page/thumbnail.service'
import { prefetchTile } from '@/services/page/tile.service'
import { needsPatch, surfaceTiles } from '@/utils/page/tiles.helpers'

const PAGE_LIMIT = 4
const KEPT_FOR_MS = 10_000

interface PagePrefetcher {
  prefetch: OpenDocument['prefetch']
  cancel: () => void
}

/** Draws the place that the reader is about to jump to. Only the latest place counts. */
export const createPagePrefetcher = (
  measurer: PageMeasurer,
): PagePrefetcher => {
  let current: { key: string; undo: (() => void)[] } | undefined

  const cancel = (): void => {
    current?.undo.forEach((step) => step())
    current = undefined
  }

  const prefetch = (first: number, zoom: number, viewHeight: number): void => {
    const key = `${first} ${zoom}`
    if (current?.key === key) return
    cancel()
    const timer = setTimeout(cancel, KEPT_FOR_MS)
    const plan = { key, undo: [(): void => clearTimeout(timer)] }
    current = plan
    const getPriority = (): number | null =>
      current === plan ? PRIORITY.visiblePreview : null
    const scale = zoom * PixelRatio.get()
    const end = Math.min(first + PAGE_LIMIT, measurer.pageCount)

    for (let page = first, left = viewHeight; page < end && left > 0; page++) {
      const size = measurer.sizeOf(page)
      if (SURFACE.isDrawnByEngine && !needsPatch(size, scale)) {
        for (const tile of surfaceTiles(page, size, scale)) {
          if (tile.clip.y >= left * PixelRatio.get()) break
          plan.undo.push(prefetchTile(measurer, tile, PRIORITY.visiblePage))
        }
      } else {
        void prefetchThumbnail(measurer.file, page, getPriority)
      }
      left -= size.height * zoom
    }
  }

  return { prefetch, cancel }
}
