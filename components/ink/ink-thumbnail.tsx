import { type ReactElement, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Size } from '@/@types/geometry'
import type { InkSheet, Line } from '@/@types/ink'
import { HIGHLIGHTER_OPACITY, POINTS_PER_MM } from '@/constants/ink'
import { strokesOn, useInkStore } from '@/controllers/stores/ink.store'
import { usePageStrokes } from '@/hooks/ink/use-page-strokes'

// At this size a centre line will do, and all lines of one look share a path.
const sketch = (lines: Line[]): ReactElement[] => {
  const looks: Record<string, { line: Line; path: string }> = {}
  for (const line of lines) {
    const key = `${line.tool} ${line.colorHex} ${line.widthMm}`
    const places = line.points.map(
      ({ x, y }) => `${Math.round(x)} ${Math.round(y)}`,
    )
    looks[key] ??= { line, path: '' }
    looks[key].path += `M${places[0]}L${places.join(' ')}`
  }
  // Highlighters sort first, and so lie underneath.
  return Object.keys(looks)
    .sort()
    .map((key) => {
      const { line, path } = looks[key]
      return (
        <Path
          key={key}
          d={path}
          fill='none'
          stroke={line.colorHex}
          strokeOpacity={line.tool === 'pen' ? 1 : HIGHLIGHTER_OPACITY}
          strokeWidth={line.widthMm * POINTS_PER_MM}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      )
    })
}

interface InkThumbnailProps {
  sheet: InkSheet
  /** The page's size in points. */
  size: Size
}

/** A sheet's ink, scaled to fill the box that it is put in. */
export const InkThumbnail = ({
  sheet,
  size,
}: InkThumbnailProps): ReactElement => {
  usePageStrokes(sheet)
  const strokes = useInkStore((ink) => strokesOn(sheet, ink))
  const paths = useMemo(() => sketch(strokes), [strokes])
  return (
    <Svg
      width='100%'
      height='100%'
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${size.width} ${size.height}`}>
      {paths}
    </Svg>
  )
}
