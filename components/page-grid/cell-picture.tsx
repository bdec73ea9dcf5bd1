import type { ReactElement } from 'react'

import { ThumbnailImage } from '@/components/page/thumbnail-image'
import type { CellPictureProps } from '@/components/page-grid/cell-picture.types'

export const CellPicture = ({
  uri,
  onShown,
}: CellPictureProps): ReactElement | null =>
  uri ? <ThumbnailImage uri={uri} contentFit='fill' onLoad={onShown} /> : null
