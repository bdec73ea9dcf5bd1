import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { PixelRatio } from 'react-native'

import type { Jpeg } from '@/@types/engine'
import type { TileViewProps } from '@/@types/open-document'
import { jpegUri } from '@/utils/page/page-pixels.helpers'

/** Laid out at its size on screen, then shrunk into page points, which the viewport undoes. */
export const TileView = ({ tile, onShown }: TileViewProps): ReactElement => {
  const ratio = PixelRatio.get()
  const { key, image, clip, scale } = tile
  return (
    <Image
      source={{ uri: jpegUri(image as Jpeg) }}
      cachePolicy='none'
      contentFit='fill'
      allowDownscaling={false}
      onDisplay={() => onShown(key)}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: clip.width / ratio,
        height: clip.height / ratio,
        transformOrigin: 'top left',
        transform: [
          { scale: ratio / scale },
          { translateX: clip.x / ratio },
          { translateY: clip.y / ratio },
        ],
      }}
    />
  )
}
