import { type ReactElement, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Rect } from '@/@types/geometry'
import type { NotebookPage } from '@/@types/notebook'
import { PALETTES } from '@/constants/theme'
import { strokesOn, useInkStore } from '@/controllers/stores/ink.store'
import { boxAround } from '@/utils/ink/stroke-geometry.helpers'
import { inkSheetOf } from '@/utils/notebook/notebook-page.helpers'

/** In pixels. */
const HALO = 16

interface InkSpotsProps {
  page: NotebookPage
  area: Rect
  zoom: number
}

/** Tints where a whiteboard has ink, for a view from so far that the ink fades. */
export const InkSpots = ({ page, area, zoom }: InkSpotsProps): ReactElement => {
  const strokes = useInkStore((ink) => strokesOn(inkSheetOf(page), ink))
  const path = useMemo(
    () =>
      strokes
        .map(({ points }) => boxAround(points, 1))
        .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}H${x}z`)
        .join(''),
    [strokes],
  )
  return (
    <Svg
      width='100%'
      height='100%'
      style={StyleSheet.absoluteFill}
      viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}>
      <Path
        d={path}
        fill={PALETTES.light.accent}
        stroke={PALETTES.light.accent}
        strokeWidth={HALO / zoom}
        strokeLinejoin='round'
        opacity={0.25}
      />
    </Svg>
  )
}
