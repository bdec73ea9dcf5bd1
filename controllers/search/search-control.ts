import { createStore, type StoreApi } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import type { SearchHit } from '@/@types/page-text'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { searchDocument } from '@/services/search/search-document.service'
import {
  hitBeside,
  hitBoxes,
  numberOfHit,
  positionShowing,
  UNREAD,
} from '@/utils/search/search-hits.helpers'
import { patternFor } from '@/utils/search/search-pattern.helpers'

const TYPING_PAUSE_MS = 200
const REPORT_EVERY_MS = 200

export interface SearchState {
  phase: 'idle' | 'searching' | 'done' | 'noText' | 'failed'
  pattern: RegExp | null
  /** The number of hits on each page. It fills in place. */
  counts: Int32Array
  total: number
  percentRead: number
  /** Known at the end. Any such page makes the total incomplete. */
  damagedPages: number
  current: SearchHit | null
  /** The current hit's number, from 1. */
  number: number
}

/** The search of one pane. */
export interface SearchControl {
  state: StoreApi<SearchState>
  /** Cancels the last query, and starts this one once typing pauses. */
  type: (query: string) => void
  /** Starts a waiting or failed query at once, or else goes to the next hit. */
  submit: () => void
  step: (direction: 1 | -1) => void
}

const IDLE: SearchState = {
  phase: 'idle',
  pattern: null,
  counts: new Int32Array(0),
  total: 0,
  percentRead: 0,
  damagedPages: 0,
  current: null,
  number: 0,
}

/** `coveredHeight` tells how many pixels at the bottom of the view are hidden. */
export const createSearchControl = (
  document: OpenDocument,
  viewport: ViewportControl,
  coveredHeight: () => number,
): SearchControl => {
  const state = createStore(() => IDLE)
  let query = ''
  let run: AbortController | undefined
  let typingTimer: ReturnType<typeof setTimeout> | undefined
  let hasJumped = false
  /** A step waits here until the pages up to its hit have been read. */
  let wanted: { from: SearchHit; direction: 1 | -1 } | undefined

  const reveal = async (hit: SearchHit, pattern: RegExp): Promise<void> => {
    const { page, onPage } = hit
    const isCurrent = (): boolean => state.getState().current === hit
    const glyphs = await readGlyphs(document, page, () =>
      isCurrent() ? PRIORITY.opening : null,
    )
    if (!isCurrent()) return
    const boxes = glyphs.ok ? hitBoxes(glyphs.value, pattern) : []
    const scene = viewport.scene()
    const position = positionShowing(
      scene,
      { page, column: document, boxes: boxes[onPage] ?? [] },
      scene.view.height - coveredHeight(),
    )
    if (!position) return
    if (hasJumped) viewport.goTo(position)
    else viewport.jumpTo(position)
    hasJumped = true
  }

  const takeWantedStep = (news?: Partial<SearchState>): void => {
    const { counts, pattern } = state.getState()
    const current = wanted && hitBeside(counts, wanted.from, wanted.direction)
    if (!current || !pattern) return
    wanted = undefined
    state.setState({ ...news, current, number: numberOfHit(counts, current) })
    void reveal(current, pattern)
  }

  const start = async (pattern: RegExp): Promise<void> => {
    clearTimeout(typingTimer)
    const { signal } = (run = new AbortController())
    const counts = new Int32Array(document.pageCount).fill(UNREAD)
    const fromPage = viewport.viewState.getState().currentPage
    const tally = { total: 0, percentRead: 0, damagedPages: 0 }
    let pagesRead = 0
    let reportedAt = 0
    wanted = { from: { page: fromPage, onPage: -1 }, direction: 1 }
    state.setState({ ...IDLE, phase: 'searching', pattern, counts })

    const report = (phase: SearchState['phase']): void => {
      reportedAt = Date.now()
      takeWantedStep(tally)
      const { current } = state.getState()
      const number = current ? numberOfHit(counts, current) : 0
      state.setState({ ...tally, phase, number })
    }

    const outcome = await searchDocument(document, {
      pattern,
      fromPage,
      signal,
      onCounts: (first, found) => {
        const hits = found.reduce((sum, count) => sum + count)
        counts.set(found, first)
        pagesRead += found.length
        tally.total += hits
        tally.percentRead = Math.floor((100 * pagesRead) / counts.length)
        if ((wanted && hits > 0) || Date.now() - reportedAt >= REPORT_EVERY_MS)
          report('searching')
      },
    })
    if (signal.aborted) return
    if (outcome.ok) {
      const { hasText, damagedPages } = outcome.value
      tally.damagedPages = damagedPages
      return report(hasText || damagedPages > 0 ? 'done' : 'noText')
    }
    run = undefined
    state.setState({ ...IDLE, phase: 'failed', pattern })
  }

  const step = (direction: 1 | -1): void => {
    const from = state.getState().current
    if (!from) return
    wanted = { from, direction }
    takeWantedStep()
  }

  return {
    state,
    step,
    type: (typed) => {
      if (typed.trim() === query) return
      // A query that grows letter by letter adds one place to the history.
      hasJumped &&= typed.trim().startsWith(query)
      query = typed.trim()
      clearTimeout(typingTimer)
      run?.abort()
      run = undefined
      const pattern = patternFor(query)
      state.setState(pattern ? { ...IDLE, phase: 'searching', pattern } : IDLE)
      if (pattern)
        typingTimer = setTimeout(() => start(pattern), TYPING_PAUSE_MS)
    },
    submit: () => {
      const { pattern } = state.getState()
      if (run) step(1)
      else if (pattern) void start(pattern)
    },
  }
}
