import {
  type CSSProperties,
  type ReactElement,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'

/** Showing this frees a canvas's pixels at once. Showing null would allocate as many again. */
const onePixel = (): ImageBitmap => {
  const canvas = new OffscreenCanvas(1, 1)
  canvas.getContext('2d', { willReadFrequently: true })
  return canvas.transferToImageBitmap()
}

interface BitmapCanvasProps {
  bitmap: ImageBitmap
  style: CSSProperties
}

/** For the browser: takes one bitmap over, and frees it on unmounting. */
export const BitmapCanvas = ({
  bitmap,
  style,
}: BitmapCanvasProps): ReactElement => {
  const [size] = useState({ width: bitmap.width, height: bitmap.height })
  const canvas = useRef<HTMLCanvasElement>(null)

  useLayoutEffect(() => {
    const element = canvas.current
    const context = element?.getContext('bitmaprenderer', { alpha: false })
    // An effect can run again on the same canvas, which by then owns the pixels.
    if (bitmap.width > 0) context?.transferFromImageBitmap(bitmap)
    return () =>
      queueMicrotask(() => {
        if (!element?.isConnected) context?.transferFromImageBitmap(onePixel())
      })
  }, [bitmap])

  return (
    <canvas ref={canvas} {...size} style={{ position: 'absolute', ...style }} />
  )
}
