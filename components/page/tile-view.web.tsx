import { type ReactElement, useLayoutEffect, useRef } from 'react'

import type { TileViewProps } from '@/@types/open-document'

/** Showing this frees a canvas's pixels at once. Showing null would allocate as many again. */
const onePixel = (): ImageBitmap => {
  const canvas = new OffscreenCanvas(1, 1)
  canvas.getContext('2d', { willReadFrequently: true })
  return canvas.transferToImageBitmap()
}

/**
 * A browser rounds a box to whole CSS pixels, which would resample the bitmap.
 * So the canvas keeps its natural size, and a transform shrinks it into page points.
 */
export const TileView = ({ tile, onShown }: TileViewProps): ReactElement => {
  const { key, image, clip, scale } = tile
  const canvas = useRef<HTMLCanvasElement>(null)

  useLayoutEffect(() => {
    const element = canvas.current
    const context = element?.getContext('bitmaprenderer', { alpha: false })
    const bitmap = image as ImageBitmap
    // An effect can run again on the same canvas, which by then owns the pixels.
    if (bitmap.width > 0) context?.transferFromImageBitmap(bitmap)
    onShown(key)
    return () =>
      queueMicrotask(() => {
        if (!element?.isConnected) context?.transferFromImageBitmap(onePixel())
      })
  }, [key, image, onShown])

  return (
    <canvas
      ref={canvas}
      width={clip.width}
      height={clip.height}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        transformOrigin: '0 0',
        transform: `scale(${1 / scale}) translate(${clip.x}px, ${clip.y}px)`,
      }}
    />
  )
}
