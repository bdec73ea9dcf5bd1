import { type ReactElement, useMemo } from 'react'
import { PixelRatio } from 'react-native'

import type { PageSurfaceProps, Tile } from '@/@types/open-document'
import { TileLayer } from '@/components/page/tile-layer'
import { PRIORITY } from '@/constants/engine'
import { needsPatch, surfaceTiles, touches } from '@/utils/page/tiles.helpers'

/** A whole page from the engine: the browser's surface, and a phone's where its own view fails. */
export const EngineSurface = ({
  document,
  page,
  size,
  zoom,
  visible,
  previewOnly,
  area,
  onPainted,
}: PageSurfaceProps): ReactElement => {
  const scale = zoom * PixelRatio.get()
  const tiles = useMemo(
    () => surfaceTiles(page, size, scale),
    [page, size, scale],
  )
  const priorityOf = (tile: Tile): number | null => {
    if (previewOnly) return null
    return area && touches(tile, area) && !needsPatch(size, scale)
      ? PRIORITY.visiblePage
      : PRIORITY.neighbourPage
  }

  return (
    <TileLayer
      pageSource={document}
      tiles={tiles}
      priorityOf={priorityOf}
      zoom={zoom}
      onPainted={onPainted}
    />
  )
}
