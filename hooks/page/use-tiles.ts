import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react'

import type { DrawnTile, PageSource, Tile } from '@/@types/open-document'
import { createTileSet } from '@/services/page/tile-set.service'
import { tileKey } from '@/utils/page/tiles.helpers'

export interface TileWish {
  pageSource: PageSource
  tiles: Tile[]
  /** Null leaves a tile undrawn for now. */
  priorityOf: (tile: Tile) => number | null
}

interface Tiles {
  drawn: DrawnTile[]
  isComplete: boolean
  markShown: (key: string) => void
}

export const useTiles = ({
  pageSource,
  tiles,
  priorityOf,
}: TileWish): Tiles => {
  const set = useMemo(() => createTileSet(pageSource), [pageSource])
  const { drawn, shown } = useSyncExternalStore(set.subscribe, set.getState)

  useLayoutEffect(() => set.want(tiles, priorityOf), [set, tiles, priorityOf])
  useLayoutEffect(() => set.clear, [set])

  return {
    drawn,
    isComplete:
      tiles.length > 0 && tiles.every((tile) => shown.has(tileKey(tile))),
    markShown: set.markShown,
  }
}
