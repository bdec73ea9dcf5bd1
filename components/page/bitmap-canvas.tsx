import {
  type CSSProperties,
  type ReactElement,
  useInsertionEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'

/** A dropped canvas holds its copy of the pixels until the next collection, so none is dropped. */
const spareCanvases: HTMLCanvasElement[] = []

const show = (canvas: HTMLCanvasElement, bitmap: ImageBitmap): void =>
  canvas
    .getContext('bitmaprenderer', { alpha: false })
    ?.transferFromImageBitmap(bitmap)

const takeCanvas = (bitmap: ImageBitmap): HTMLCanvasElement => {
  const canvas = spareCanvases.pop() ?? document.createElement('canvas')
  canvas.style.cssText = 'display: block; width: 100%; height: 100%'
  canvas.width = bitmap.width
  canvas.height = bitmap.height
  show(canvas, bitmap)
  return canvas
}

/** Showing one pixel frees the bitmap at once. Showing null would allocate as much again. */
const giveBack = (canvas: HTMLCanvasElement): void => {
  const pixel = new OffscreenCanvas(1, 1)
  pixel.getContext('2d', { willReadFrequently: true })
  show(canvas, pixel.transferToImageBitmap())
  canvas.remove()
  spareCanvases.push(canvas)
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
  const box = useRef<HTMLDivElement>(null)
  const canvas = useRef<HTMLCanvasElement>(null)

  useLayoutEffect(() => {
    canvas.current ??= takeCanvas(bitmap)
    box.current?.append(canvas.current)
  }, [bitmap])
  // Of all effects, only this kind ends on a real unmount alone.
  useInsertionEffect(
    () => () => {
      if (canvas.current) giveBack(canvas.current)
    },
    [],
  )

  return <div ref={box} style={{ position: 'absolute', ...size, ...style }} />
}
