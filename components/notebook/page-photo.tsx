import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { StoredPath } from '@/@types/files'
import { ThumbnailImage } from '@/components/page/thumbnail-image'
import { Icon } from '@/components/ui/icon'
import { useStoredPicture } from '@/hooks/notebook/use-stored-picture'

interface PagePhotoProps {
  path: StoredPath
  onShown?: () => void
}

/** Fills its parent. Key it by its path. */
export const PagePhoto = ({
  path,
  onShown,
}: PagePhotoProps): ReactElement | null => {
  const uri = useStoredPicture(path)
  if (uri === undefined) return null
  return uri === null ? (
    <View className='flex-1 items-center justify-center bg-sunken'>
      <Icon name='image-broken-variant' size={40} />
    </View>
  ) : (
    <ThumbnailImage uri={uri} contentFit='fill' onLoad={onShown} />
  )
}
