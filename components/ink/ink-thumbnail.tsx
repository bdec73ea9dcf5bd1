import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Size } from '@/@types/geometry'
import type { InkSheet, Stroke } from '@/@types/ink'
import { readStrokes } from '@/services/ink/strokes.service'
import { strokePath } from '@/utils/stroke-path.helpers'

interface InkThumbnailProps {
  sheet: InkSheet
  /** The page's size in points. */
  size: Size
}

/** A sheet's ink, scaled to fill the box that it is put in. */
export const InkThumbnail = ({
  sheet: { ownerId, pageIndex },
  size,
}: InkThumbnailProps): ReactElement => {
  const [strokes, setStrokes] = useState<Stroke[]>([])
  useEffect(() => {
    void readStrokes({ ownerId, pageIndex }).then(setStrokes)
  }, [ownerId, pageIndex])
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${size.width} ${size.height}`}>
      {strokes.map((stroke) => (
        <Path key={stroke.id} d={strokePath(stroke)} fill={stroke.colorHex} />
      ))}
    </Svg>
  )
}
