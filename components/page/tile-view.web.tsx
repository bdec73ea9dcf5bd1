import { type ReactElement, useLayoutEffect } from 'react'

import type { CroppedBitmap } from '@/@types/engine'
import type { TileViewProps } from '@/@types/open-document'
import { BitmapCanvas } from '@/components/page/bitmap-canvas'

/**
 * A browser rounds a box to whole CSS pixels, which would resample the bitmap.
 * So the tile keeps its natural size, and a transform shrinks it into page points.
 */
export const TileView = ({ tile, onShown }: TileViewProps): ReactElement => {
  const { key, image, clip, scale } = tile
  const { bitmap, x, y } = image as CroppedBitmap
  useLayoutEffect(() => onShown(key), [key, onShown])

  return (
    <div
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: clip.width,
        height: clip.height,
        background: 'white',
        willChange: 'transform',
        transformOrigin: '0 0',
        transform: `scale(${1 / scale}) translate(${clip.x}px, ${clip.y}px)`,
      }}>
      <BitmapCanvas bitmap={bitmap} style={{ left: x, top: y }} />
    </div>
  )
}
