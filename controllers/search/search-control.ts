import { createStore, type StoreApi } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import type { SearchHit } from '@/@types/pdf/page-text'
import {
  createHitRevealer,
  type HitRevealer,
} from '@/controllers/search/hit-revealer'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { searchDocument } from '@/services/search/search-document.service'
import {
  hitBeside,
  runningTotals,
  UNREAD,
} from '@/utils/search/search-hits.helpers'
import { patternFor } from '@/utils/search/search-pattern.helpers'

const TYPING_PAUSE_MS = 200
const REPORT_EVERY_MS = 200

interface Findings {
  phase: 'idle' | 'searching' | 'done' | 'noText' | 'failed'
  pattern: RegExp | null
  /** The number of hits on each page. It fills in place. */
  counts: Int32Array
  /** The `runningTotals` of the counts, as last reported. */
  totals: Int32Array
  percentRead: number
  /** Known at the end. Any such page makes the total incomplete. */
  damagedPages: number
  current: SearchHit | null
}

export interface SearchState extends Findings {
  query: string
  wholeWords: boolean
}

/** The search of one pane. */
export interface SearchControl extends Pick<HitRevealer, 'setCovered'> {
  state: StoreApi<SearchState>
  /** Goes on with what was unfinished. Returns the way to close, which keeps the findings. */
  open: () => () => void
  /** Cancels the last query, and starts this one once typing pauses. */
  type: (query: string) => void
  toggleWholeWords: () => void
  /** Starts a waiting or failed query at once, or else goes to the next hit. */
  submit: () => void
  step: (direction: 1 | -1) => void
  show: (hit: SearchHit) => void
}

const IDLE: Findings = {
  phase: 'idle',
  pattern: null,
  counts: new Int32Array(0),
  totals: new Int32Array(1),
  percentRead: 0,
  damagedPages: 0,
  current: null,
}

export const createSearchControl = (
  document: OpenDocument,
  viewport: ViewportControl,
): SearchControl => {
  const state = createStore<SearchState>(() => ({
    ...IDLE,
    query: '',
    wholeWords: false,
  }))
  const revealer = createHitRevealer(document, viewport)
  let run: AbortController | undefined
  let typingTimer: ReturnType<typeof setTimeout> | undefined
  /** A step waits here until the pages up to its hit have been read. */
  let wanted: { from: SearchHit; direction: 1 | -1 } | undefined

  /** Also takes the waiting step, if it can be taken now. */
  const report = (news?: Partial<Findings>): void => {
    const { counts, pattern } = state.getState()
    const current = wanted && hitBeside(counts, wanted.from, wanted.direction)
    state.setState({
      ...news,
      ...(current && { current }),
      totals: runningTotals(counts),
    })
    if (!current || !pattern) return
    wanted = undefined
    revealer.reveal(current, pattern)
  }

  const stop = (): void => {
    clearTimeout(typingTimer)
    run?.abort()
    run = wanted = undefined
  }

  const start = async (): Promise<void> => {
    stop()
    const { pattern, current, counts: kept } = state.getState()
    if (!pattern) return
    const { signal } = (run = new AbortController())
    const counts =
      kept.length > 0 ? kept : new Int32Array(document.pageCount).fill(UNREAD)
    const fromPage = revealer.startPage()
    let pagesRead = 0
    let reportedAt = 0
    if (!current)
      wanted = { from: { page: fromPage, onPage: -1 }, direction: 1 }
    state.setState({ phase: 'searching', counts })

    const outcome = await searchDocument(document, {
      pattern,
      fromPage,
      signal,
      onCounts: (first, found) => {
        counts.set(found, first)
        pagesRead += found.length
        const isDue = Date.now() - reportedAt >= REPORT_EVERY_MS
        if (!isDue && !(wanted && found.some(Boolean))) return
        reportedAt = Date.now()
        report({ percentRead: Math.floor((100 * pagesRead) / counts.length) })
      },
    })
    if (signal.aborted) return
    if (outcome.ok) {
      const { hasText, damagedPages } = outcome.value
      return report({
        phase: hasText || damagedPages > 0 ? 'done' : 'noText',
        damagedPages,
      })
    }
    stop()
    state.setState({ ...IDLE, phase: 'failed', pattern })
  }

  const ask = (query: string, wholeWords: boolean, pause: number): void => {
    stop()
    revealer.forget()
    const pattern = patternFor(query, wholeWords)
    state.setState({
      ...IDLE,
      query,
      wholeWords,
      pattern,
      phase: pattern ? 'searching' : 'idle',
    })
    typingTimer = setTimeout(start, pause)
  }

  const step = (direction: 1 | -1): void => {
    const from = state.getState().current
    if (!from) return
    wanted = { from, direction }
    report()
    revealer.choose(state.getState().current?.page ?? from.page)
  }

  return {
    state,
    step,
    setCovered: revealer.setCovered,
    open: () => {
      const leave = revealer.open()
      if (state.getState().phase === 'searching') void start()
      return () => {
        leave()
        stop()
      }
    },
    type: (typed) => {
      const { query, wholeWords } = state.getState()
      if (typed.trim() !== query) ask(typed.trim(), wholeWords, TYPING_PAUSE_MS)
    },
    toggleWholeWords: () => {
      const { query, wholeWords } = state.getState()
      ask(query, !wholeWords, 0)
    },
    submit: () => {
      if (run || state.getState().phase === 'done') step(1)
      else void start()
    },
    show: (current) => {
      const { pattern } = state.getState()
      wanted = undefined
      state.setState({ current })
      revealer.choose(current.page)
      if (pattern) revealer.reveal(current, pattern)
    },
  }
}
