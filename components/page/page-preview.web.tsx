import { toByteArray } from 'base64-js'
import { type ReactElement, useLayoutEffect, useState } from 'react'

import type { PagePreviewProps } from '@/@types/open-document'
import { BitmapCanvas } from '@/components/page/bitmap-canvas'

const FILL = { left: 0, top: 0, width: '100%', height: '100%' }

/** A picture that is already in memory need not pass through the network stack. */
const readPicture = async (uri: string): Promise<Blob> =>
  uri.startsWith('data:')
    ? new Blob([toByteArray(uri.split(',')[1]) as Uint8Array<ArrayBuffer>])
    : (await fetch(uri)).blob()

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
