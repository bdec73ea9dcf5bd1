import { type ReactElement, useLayoutEffect, useState } from 'react'

import type { PagePreviewProps } from '@/@types/open-document'
import { BitmapCanvas } from '@/components/page/bitmap-canvas'
import {
  decodePreview,
  takeDecoded,
} from '@/services/page/decoded-previews.service'

const FILL = { left: 0, top: 0, width: '100%', height: '100%' }

/** No image element: Chromium would keep the decoded pixels of every page ever passed. */
export const PagePreview = ({
  uri,
  onShown,
}: PagePreviewProps): ReactElement | undefined => {
  const [bitmap, setBitmap] = useState(() => takeDecoded(uri))

  useLayoutEffect(() => {
    if (bitmap) return onShown()
    let isWanted = true
    const show = async (): Promise<void> => {
      const decoded = await decodePreview(uri)
      if (isWanted) setBitmap(decoded)
      else decoded.close()
    }
    // The cache may have evicted the file. The page then waits for its sharp pixels.
    show().catch(() => {})
    return () => {
      isWanted = false
    }
  }, [uri, bitmap, onShown])

  return bitmap && <BitmapCanvas bitmap={bitmap} style={FILL} />
}
