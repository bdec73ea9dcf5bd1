import { Image, type ImageProps } from 'expo-image'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type ThumbnailImageProps = Pick<ImageProps, 'contentFit' | 'onLoad'> & {
  uri: string
}

/** expo-image's own cache stays off, or it would write a protected page to the disk. */
const Picture = ({ uri, ...props }: ThumbnailImageProps): ReactElement => (
  <Image
    source={{ uri }}
    cachePolicy='none'
    loading='eager'
    draggable={false}
    alt=''
    style={StyleSheet.absoluteFill}
    {...props}
  />
)

// In the browser, every render of an expo-image forces a layout.
export const ThumbnailImage = memo(Picture)
