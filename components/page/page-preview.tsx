import type { ReactElement } from 'react'

import type { PagePreviewProps } from '@/@types/open-document'
import { ThumbnailImage } from '@/components/page/thumbnail-image'

export const PagePreview = ({
  uri,
  onShown,
}: PagePreviewProps): ReactElement => (
  <ThumbnailImage uri={uri} contentFit='fill' onLoad={onShown} />
)
