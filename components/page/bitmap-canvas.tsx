import {
  type CSSProperties,
  type ReactElement,
  useInsertionEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'

import { giveBack, takeCanvas } from '@/services/page/canvas-pool.service'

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
