import { type ReactElement, useMemo } from 'react'
import { PixelRatio } from 'react-native'

import type { PageSurfaceProps } from '@/@types/open-document'
import { TileLayer } from '@/components/page/tile-layer'
import { PRIORITY } from '@/constants/engine'
import { patchTiles, remoteness } from '@/utils/page/tiles.helpers'

/** Sharp pixels for just the part on screen, where the whole page is too large to draw. */
export const PagePatch = ({
  document,
  page,
  size,
  zoom,
  previewOnly,
  area,
  onPainted,
}: PageSurfaceProps): ReactElement => {
  const scale = zoom * PixelRatio.get()
  const tiles = useMemo(
    () => (area ? patchTiles(page, size, scale, area) : []),
    [page, size, scale, area],
  )
  return (
    <TileLayer
      pageSource={document}
      tiles={tiles}
      priorityOf={(tile) =>
        previewOnly || !area
          ? null
          : PRIORITY.visiblePage + remoteness(tile, area)
      }
      zoom={zoom}
      onPainted={onPainted}
    />
  )
}
