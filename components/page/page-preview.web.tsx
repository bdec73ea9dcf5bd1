import { type ReactElement, useLayoutEffect, useState } from 'react'

import type { PagePreviewProps } from '@/@types/open-document'
import { BitmapCanvas } from '@/components/page/bitmap-canvas'
import { readPicture } from '@/services/page/read-picture.service'

const FILL = { left: 0, top: 0, width: '100%', height: '100%' }

/** No image element: Chromium would keep the decoded pixels of every page ever passed. */
export const PagePreview = ({
  uri,
  onShown,
}: PagePreviewProps): ReactElement | null => {
  const [bitmap, setBitmap] = useState<ImageBitmap | null>(null)

  useLayoutEffect(() => {
    let isWanted = true
    const show = async (): Promise<void> => {
      const decoded = await createImageBitmap(await readPicture(uri))
      if (!isWanted) return decoded.close()
      setBitmap(decoded)
      onShown()
    }
    // The cache may have evicted the file. The page then waits for its sharp pixels.
    show().catch(() => {})
    return () => {
      isWanted = false
    }
  }, [uri, onShown])

  return bitmap && <BitmapCanvas bitmap={bitmap} style={FILL} />
}
