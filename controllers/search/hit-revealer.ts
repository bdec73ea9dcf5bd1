import type { OpenDocument } from '@/@types/open-document'
import type { SearchHit } from '@/@types/pdf/page-text'
import type { Scene } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { hitBoxes, positionShowing } from '@/utils/search/search-hits.helpers'

/** Moves a pane to its search's hits. All moves of one visit are one step in the history. */
export interface HitRevealer {
  /** Starts a visit, and returns the way to end it. */
  open: () => () => void
  reveal: (hit: SearchHit, pattern: RegExp) => void
  forget: () => void
  /** Takes the pixels at the pane's bottom that the sheet and the keyboard hide. */
  setCovered: (pixels: number) => void
  /** The page that the reader was last on by choice, and not for a half-typed query. */
  startPage: () => number
  /** Makes a hit's page the one that the reader has chosen. */
  choose: (page: number) => void
}

export const createHitRevealer = (
  document: OpenDocument,
  viewport: ViewportControl,
): HitRevealer => {
  let target: { hit: SearchHit; pattern: RegExp } | undefined
  /** As the last hit left it. */
  let shown: Scene | undefined
  let chosenPage = 0
  /** The place that this visit has put in the history. */
  let origin: Scene | undefined

  const isAt = (scene?: Scene): boolean => {
    const { page, offsetY } = viewport.scene().position
    return (
      page === scene?.position.page &&
      Math.abs(offsetY - scene.position.offsetY) < 1
    )
  }

  const move = async (): Promise<void> => {
    const wanted = target
    if (!wanted) return
    const { page, onPage } = wanted.hit
    const glyphs = await readGlyphs(document, page, () =>
      target === wanted ? PRIORITY.opening : null,
    )
    if (target !== wanted) return
    const boxes = glyphs.ok ? hitBoxes(glyphs.value, wanted.pattern) : []
    const scene = viewport.scene()
    const position = positionShowing(
      scene,
      { page, column: document, boxes: boxes[onPage] ?? [] },
      scene.view.height - scene.footroom,
    )
    const hasGoneBack = isAt(origin) && !isAt(shown)
    if (position && origin && !hasGoneBack) viewport.goTo(position)
    else if (position) {
      viewport.jumpTo(position)
      origin = scene
    }
    shown = viewport.scene()
  }

  return {
    open: () => {
      origin = shown = undefined
      const stop = viewport.viewState.subscribe(() => {
        const isTurned = viewport.scene().view.width !== shown?.view.width
        if (isTurned && isAt(shown)) void move()
      })
      return () => {
        stop()
        target = undefined
        viewport.setFootroom(0)
      }
    },
    reveal: (hit, pattern) => {
      target = { hit, pattern }
      void move()
    },
    forget: () => {
      target = undefined
    },
    setCovered: (pixels) => {
      const hasStayed = isAt(shown)
      viewport.setFootroom(pixels)
      if (hasStayed) void move()
    },
    choose: (page) => {
      chosenPage = page
    },
    startPage: () => {
      if (!isAt(shown)) chosenPage = viewport.viewState.getState().currentPage
      return chosenPage
    },
  }
}
