import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react'

import type { Rect } from '@/@types/geometry'
import type { DrawnTile, PageFinder, Tile } from '@/@types/open-document'
import { createTileSet } from '@/services/documents/tile-set.service'
import { remoteness, tileKey } from '@/utils/tiles.helpers'

export interface TileWish {
  finder: PageFinder
  tiles: Tile[]
  /** Null draws nothing new. */
  priority: number | null
  /** Tiles are drawn from the middle of this area outwards. */
  area: Rect | null
}

interface Tiles {
  drawn: DrawnTile[]
  isComplete: boolean
  markShown: (key: string) => void
}

export const useTiles = ({
  finder,
  tiles,
  priority,
  area,
}: TileWish): Tiles => {
  const set = useMemo(() => createTileSet(finder), [finder])
  const { drawn, shown } = useSyncExternalStore(set.subscribe, set.getState)

  useLayoutEffect(() => {
    set.want(tiles, (tile) =>
      priority !== null && area ? priority + remoteness(tile, area) : priority,
    )
  }, [set, tiles, priority, area])
  useLayoutEffect(() => set.clear, [set])

  return {
    drawn,
    isComplete:
      tiles.length > 0 && tiles.every((tile) => shown.has(tileKey(tile))),
    markShown: set.markShown,
  }
}
