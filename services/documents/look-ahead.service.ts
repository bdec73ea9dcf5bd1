import { PixelRatio } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { SURFACE } from '@/constants/page-surface'
import type { PageSurvey } from '@/services/documents/page-survey.service'
import { findThumbnail } from '@/services/documents/thumbnail.service'
import { drawTileAhead } from '@/services/documents/tile.service'
import { needsPatch, surfaceTiles } from '@/utils/tiles.helpers'

const PAGE_LIMIT = 4
const KEPT_FOR_MS = 10_000

interface LookAhead {
  prepare: OpenDocument['prepare']
  cancel: () => void
}

/** Draws the place that the reader is about to jump to. Only the latest place counts. */
export const createLookAhead = (survey: PageSurvey): LookAhead => {
  let current: { key: string; undo: (() => void)[] } | undefined

  const cancel = (): void => {
    current?.undo.forEach((step) => step())
    current = undefined
  }

  const prepare = async (
    first: number,
    zoom: number,
    viewHeight: number,
  ): Promise<void> => {
    const key = `${first} ${zoom}`
    if (current?.key === key) return
    cancel()
    const timer = setTimeout(cancel, KEPT_FOR_MS)
    const plan = { key, undo: [(): void => clearTimeout(timer)] }
    current = plan
    const urgency = (): number | null =>
      current === plan ? PRIORITY.visiblePreview : null
    const scale = zoom * PixelRatio.get()
    const end = Math.min(first + PAGE_LIMIT, survey.pageCount)

    for (let page = first, left = viewHeight; page < end && left > 0; page++) {
      if (!survey.measureOf(page)) await survey.locate(page, urgency)
      if (current !== plan) return
      const size = survey.sizeOf(page)
      if (SURFACE.isDrawnByEngine && !needsPatch(size, scale)) {
        for (const tile of surfaceTiles(page, size, scale)) {
          if (tile.clip.y >= left * PixelRatio.get()) break
          plan.undo.push(drawTileAhead(survey, tile, PRIORITY.visiblePage))
        }
      } else {
        void findThumbnail(survey.file, page, urgency).then((found) => {
          if (found.ok) found.value.release()
        })
      }
      left -= size.height * zoom
    }
  }

  return { prepare: (...view) => void prepare(...view), cancel }
}
