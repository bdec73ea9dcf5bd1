import { type ReactElement, useMemo } from 'react'
import { PixelRatio } from 'react-native'

import type { PageSurfaceProps } from '@/@types/open-document'
import { TileLayer } from '@/components/page/tile-layer'
import { PRIORITY } from '@/constants/engine'
import { needsPatch, surfaceTiles } from '@/utils/tiles.helpers'

/** A whole page from the engine: the browser's surface, and a phone's where its own view fails. */
export const EngineSurface = ({
  document,
  page,
  size,
  zoom,
  visible,
  hurried,
  area,
  onPainted,
}: PageSurfaceProps): ReactElement => {
  const scale = zoom * PixelRatio.get()
  const tiles = useMemo(
    () => surfaceTiles(page, size, scale),
    [page, size, scale],
  )
  const priority =
    visible && !needsPatch(size, scale)
      ? PRIORITY.visiblePage
      : PRIORITY.neighbourPage

  return (
    <TileLayer
      finder={document}
      tiles={tiles}
      priority={hurried ? null : priority}
      area={area}
      zoom={zoom}
      onPainted={onPainted}
    />
  )
}
