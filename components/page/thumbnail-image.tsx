import { Image, type ImageProps } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type ThumbnailImageProps = Pick<ImageProps, 'contentFit' | 'onLoad'> & {
  uri: string
}

/** expo-image's own cache stays off, or it would write a protected page to the disk. */
export const ThumbnailImage = ({
  uri,
  ...props
}: ThumbnailImageProps): ReactElement => (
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
