import { type ReactElement, useLayoutEffect, useRef, useState } from 'react'

import type { InkBitmap } from '@/@types/engine'
import type { TileViewProps } from '@/@types/open-document'

/** Showing this frees a canvas's pixels at once. Showing null would allocate as many again. */
const onePixel = (): ImageBitmap => {
  const canvas = new OffscreenCanvas(1, 1)
  canvas.getContext('2d', { willReadFrequently: true })
  return canvas.transferToImageBitmap()
}

/**
 * A browser rounds a box to whole CSS pixels, which would resample the bitmap.
 * So the tile keeps its natural size, and a transform shrinks it into page points.
 */
export const TileView = ({ tile, onShown }: TileViewProps): ReactElement => {
  const { key, image, clip, scale } = tile
  const { bitmap, x, y } = image as InkBitmap
  const [size] = useState({ width: bitmap.width, height: bitmap.height })
  const canvas = useRef<HTMLCanvasElement>(null)

  useLayoutEffect(() => {
    const element = canvas.current
    const context = element?.getContext('bitmaprenderer', { alpha: false })
    // An effect can run again on the same canvas, which by then owns the pixels.
    if (bitmap.width > 0) context?.transferFromImageBitmap(bitmap)
    onShown(key)
    return () =>
      queueMicrotask(() => {
        if (!element?.isConnected) context?.transferFromImageBitmap(onePixel())
      })
  }, [key, bitmap, onShown])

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
      <canvas
        ref={canvas}
        {...size}
        style={{ position: 'absolute', left: x, top: y }}
      />
    </div>
  )
}
