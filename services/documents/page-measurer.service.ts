import type { CallProblem, EngineFile, GetPriority } from '@/@types/engine'
import type { PageSource } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import type { PageColumn } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import {
  type CacheEntry,
  documentCache,
} from '@/services/cache/document-cache.service'
import {
  findLastPlace,
  noteLastPlace,
} from '@/services/cache/last-place.service'
import { isKnownForTrueCounts } from '@/services/cache/true-counts.service'
import { engine } from '@/services/engine/engine.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import {
  BLOCK_PAGES,
  createPageTable,
  flattenMeasures,
  runAround,
} from '@/utils/documents/page-table.helpers'
import { createSharedWork } from '@/utils/engine/shared-work.helpers'

const URGENT_BATCH = 8
const NEARBY_BATCH = 32
const NOTED_EACH_SIDE = 12
const SETTLE_MS = 300

/** Learns the sizes of the pages around the reader, and keeps them for the next time. */
export interface PageMeasurer extends PageColumn, PageSource {
  setCurrentPage: (page: number) => void
  /** Stops measuring, and stores what has been learned. */
  stop: () => void
}

export const startPageMeasurer = (
  file: EngineFile,
  pageCount: number,
): PageMeasurer => {
  const isCached = file.password === undefined
  const table = createPageTable()
  const listeners = new Set<() => void>()
  const restoredBlocks = new Map<number, Promise<void>>()
  const unsavedBlocks = new Set<number>()
  const joinBatch = createSharedWork<Outcome<unknown, CallProblem>>()
  const joinNearby = createSharedWork<Outcome<unknown, CallProblem>>()
  let focus: number | undefined
  let settleTimer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  const trustsCounts = (): boolean =>
    isCached && isKnownForTrueCounts(file.path)

  const learn = (first: number, values: ArrayLike<number>): void => {
    if (table.put(first, values)) listeners.forEach((listener) => listener())
  }

  const entryOf = (first: number): CacheEntry => ({
    file: file.path,
    shelf: 'sizes',
    name: String(first),
  })

  const restoreBlock = (page: number): Promise<void> => {
    const { first } = runAround(page, BLOCK_PAGES, pageCount)
    const restored =
      restoredBlocks.get(first) ??
      documentCache.read(entryOf(first)).then((bytes) => {
        if (bytes && bytes.length % Float64Array.BYTES_PER_ELEMENT === 0)
          learn(first, new Float64Array(new Uint8Array(bytes).buffer))
      })
    restoredBlocks.set(first, restored)
    return restored
  }

  const saveBlock = (first: number): void => {
    const { count } = runAround(first, BLOCK_PAGES, pageCount)
    const bytes = new Uint8Array(table.slice(first, count).buffer)
    unsavedBlocks.delete(first)
    void documentCache.write(entryOf(first), bytes)
  }

  const measureAround = async (
    page: number,
    length: number,
    getPriority: GetPriority,
  ): Promise<Outcome<unknown, CallProblem>> => {
    const batch = runAround(page, length, pageCount)
    await restoreBlock(page)
    if (table.isMeasured(batch.first, batch.count)) return succeed(null)
    const range = { ...batch, trustsCounts: trustsCounts() }
    const measured = await engine.call(file, 'measure', range, getPriority)
    if (!measured.ok) return measured
    learn(batch.first, flattenMeasures(measured.value))
    if (isCached && !isStopped) {
      const block = runAround(page, BLOCK_PAGES, pageCount)
      unsavedBlocks.add(block.first)
      if (table.isMeasured(block.first, block.count)) saveBlock(block.first)
    }
    return measured
  }

  /** A page's dictionary lies among its contents, so measuring all would read the file. */
  const measureNearby = (centre: number): void => {
    for (const step of [0, 1, -1]) {
      const page = centre + step * NEARBY_BATCH
      const { first, count } = runAround(page, NEARBY_BATCH, pageCount)
      if (page < 0 || count <= 0) continue
      const isNear = (): boolean =>
        Math.abs((focus ?? 0) - page) <= 2 * NEARBY_BATCH
      void joinNearby(
        first,
        () => (!isStopped && isNear() ? PRIORITY.background : null),
        (joint) => measureAround(first, NEARBY_BATCH, joint),
      )
    }
  }

  const notePlace = (): void => {
    if (!isCached || focus === undefined) return
    const first = Math.max(0, focus - NOTED_EACH_SIDE)
    const values = table.slice(first, 2 * NOTED_EACH_SIDE + 1)
    noteLastPlace(file.path, first, [...values])
  }

  const lastPlace = findLastPlace(file.path)
  if (lastPlace) table.put(lastPlace.first, lastPlace.values)

  return {
    file,
    pageCount,
    sizeOf: table.sizeOf,
    measureOf: table.measureOf,
    trustsCounts,
    onSizesChanged: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    locate: async (page, getPriority) => {
      if (!table.isMeasured(page, 1)) {
        const outcome = await joinBatch(
          Math.floor(page / URGENT_BATCH),
          getPriority,
          (joint) => measureAround(page, URGENT_BATCH, joint),
        )
        if (!outcome.ok) return outcome
      }
      const measure = table.measureOf(page)
      return measure ? succeed(measure) : refuse('damaged')
    },
    setCurrentPage: (page) => {
      if (isStopped) return
      focus = page
      settleTimer ??= setTimeout(() => {
        settleTimer = undefined
        notePlace()
        measureNearby(focus ?? page)
      }, SETTLE_MS)
    },
    stop: () => {
      if (isStopped) return
      isStopped = true
      clearTimeout(settleTimer)
      notePlace()
      unsavedBlocks.forEach(saveBlock)
    },
  }
}
