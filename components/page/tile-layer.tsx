import { memo, type ReactElement, useLayoutEffect } from 'react'

import type { PageSurfaceProps } from '@/@types/open-document'
import { TileView } from '@/components/page/tile-view'
import { type TileWish, useTiles } from '@/hooks/page/use-tiles'

const StillTile = memo(TileView)

type TileLayerProps = TileWish & Pick<PageSurfaceProps, 'zoom' | 'onPainted'>

/** The engine's sharp pixels: a browser's page surface, and the patch on both platforms. */
export const TileLayer = ({
  zoom,
  onPainted,
  ...wish
}: TileLayerProps): ReactElement[] => {
  const { drawn, isComplete, markShown } = useTiles(wish)
  useLayoutEffect(() => {
    onPainted(isComplete ? zoom : null)
    return () => onPainted(null)
  }, [isComplete, zoom, onPainted])

  return drawn.map((tile) => (
    <StillTile key={tile.key} tile={tile} onShown={markShown} />
  ))
}
