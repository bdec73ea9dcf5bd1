import { type ReactElement, useLayoutEffect, useRef } from 'react'
import { PixelRatio } from 'react-native'

import type { CellPictureProps } from '@/components/page-grid/cell-picture.types'
import { readPicture } from '@/services/page/read-picture.service'

/** One canvas for the cell's life, in the screen's own pixels, so that a scroll frame scales nothing. */
export const CellPicture = ({
  uri,
  width,
  height,
  onShown,
}: CellPictureProps): ReactElement => {
  const canvas = useRef<HTMLCanvasElement>(null)
  const across = PixelRatio.getPixelSizeForLayoutSize(width)
  const down = PixelRatio.getPixelSizeForLayoutSize(height)

  useLayoutEffect(() => {
    const element = canvas.current
    if (!uri || !element) return
    let isWanted = true
    const show = async (): Promise<void> => {
      const bitmap = await createImageBitmap(await readPicture(uri), {
        resizeWidth: across,
        resizeHeight: down,
        resizeQuality: 'medium',
      })
      if (isWanted) {
        element
          .getContext('2d', { alpha: false, willReadFrequently: true })
          ?.drawImage(bitmap, 0, 0)
        element.style.display = 'block'
        onShown()
      }
      bitmap.close()
    }
    // The cache may have evicted the file. The cell then stays blank.
    show().catch(() => {})
    return () => {
      isWanted = false
      element.style.display = 'none'
    }
  }, [uri, across, down, onShown])

  return (
    <canvas
      ref={canvas}
      width={across}
      height={down}
      style={{ position: 'absolute', display: 'none', width, height }}
    />
  )
}
