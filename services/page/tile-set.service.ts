import { createStore } from 'zustand'

import type { DrawnTile, PageSource, Tile } from '@/@types/open-document'
import { isOnScreen, RETRY_AFTER_MS } from '@/constants/engine'
import { noteOnScreen } from '@/services/page/last-view.service'
import { drawTile, freeImage } from '@/services/page/tile.service'
import { tileKey } from '@/utils/page/tiles.helpers'

export interface TileSetState {
  /** Oldest first, which is the order to stack them in. */
  drawn: DrawnTile[]
  /** The keys of those that have reached the screen. */
  shown: ReadonlySet<string>
}

/** The tiles of one layer of one page. Old ones stay until all the wanted ones show. */
export interface TileSet {
  /** A tile whose priority is null is kept if it is there, but not drawn. */
  want: (tiles: Tile[], priorityOf: (tile: Tile) => number | null) => void
  markShown: (key: string) => void
  clear: () => void
  getState: () => TileSetState
  subscribe: (listener: () => void) => () => void
}

export const createTileSet = (pageSource: PageSource): TileSet => {
  const store = createStore<TileSetState>(() => ({
    drawn: [],
    shown: new Set(),
  }))
  const asked = new Map<string, { isDropped: boolean }>()
  let wanted = new Map<string, { tile: Tile; priority: number | null }>()
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failures = 0

  const keepOnly = (isKept: (tile: DrawnTile) => boolean): void => {
    const { drawn, shown } = store.getState()
    if (drawn.every(isKept)) return
    for (const tile of drawn) if (!isKept(tile)) freeImage(tile.image)
    const kept = drawn.filter(isKept)
    const keys = kept.map(({ key }) => key).filter((key) => shown.has(key))
    store.setState({ drawn: kept, shown: new Set(keys) })
  }

  const prune = (): void => {
    const { shown } = store.getState()
    const isComplete = [...wanted.keys()].every((key) => shown.has(key))
    const scale = [...wanted.values()][0]?.tile.scale
    keepOnly(
      (tile) => wanted.has(tile.key) || (!isComplete && tile.scale !== scale),
    )
  }

  const ask = async (key: string, tile: Tile): Promise<void> => {
    const request = { isDropped: false }
    asked.set(key, request)
    const outcome = await drawTile(pageSource, tile, () => {
      const priority = wanted.get(key)?.priority ?? null
      request.isDropped ||= priority === null
      return priority
    })
    asked.delete(key)
    if (outcome.ok) {
      if (!wanted.has(key)) return freeImage(outcome.value)
      const arrived = { ...tile, key, image: outcome.value }
      store.setState(({ drawn }) => ({ drawn: [...drawn, arrived] }))
    } else if (request.isDropped) {
      askForMissing()
    } else if (outcome.problem === 'engineFailed' && wanted.has(key)) {
      retryTimer ??= setTimeout(
        () => {
          retryTimer = undefined
          askForMissing()
        },
        RETRY_AFTER_MS * 2 ** failures++,
      )
    }
  }

  const askForMissing = (): void => {
    const { drawn } = store.getState()
    for (const [key, { tile, priority }] of wanted) {
      const isMissing = !asked.has(key) && !drawn.some((has) => has.key === key)
      if (isMissing && priority !== null) void ask(key, tile)
    }
  }

  const reportOnScreen = (): void => {
    const tiles = [...wanted.values()]
      .filter(({ priority }) => isOnScreen(priority))
      .map(({ tile }) => tile)
    noteOnScreen(pageSource, store, tiles)
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    want: (tiles, priorityOf) => {
      wanted = new Map(
        tiles.map((tile) => [
          tileKey(tile),
          { tile, priority: priorityOf(tile) },
        ]),
      )
      prune()
      askForMissing()
      reportOnScreen()
    },
    markShown: (key) => {
      const { drawn, shown } = store.getState()
      if (!drawn.some((tile) => tile.key === key)) return
      store.setState({ shown: new Set(shown).add(key) })
      prune()
    },
    clear: () => {
      clearTimeout(retryTimer)
      retryTimer = undefined
      wanted = new Map()
      prune()
      // A document that closes in this same commit still has its view to keep.
      queueMicrotask(reportOnScreen)
    },
  }
}
