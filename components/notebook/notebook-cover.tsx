import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import type { CoverId, NotebookRecord } from '@/@types/notebook'
import { COVERS } from '@/constants/notebook'

const repeat = (length: number, draw: (index: number) => string): string =>
  Array.from({ length }, (_, index) => draw(index)).join('')

/** Each colour has a pattern of its own, so that covers differ without colour too. */
const PATTERNS: Record<CoverId, string> = {
  blue: repeat(14, (row) => `M0 ${row * 10}q6 -6 12 0${'t12 0'.repeat(8)}`),
  green: repeat(24, (line) => `M${line * 10} 0l-130 130`),
  red: repeat(14, (row) => `M0 ${row * 10}${'l8 6l8 -6'.repeat(7)}`),
  yellow: repeat(
    13,
    (line) => `M0 ${line * 10 + 5}h100M${line * 10 + 5} 0v130`,
  ),
  purple: repeat(16, (ring) => {
    const radius = ring * 10 + 10
    return `M${100 - radius} 130a${radius} ${radius} 0 0 1 ${radius} ${-radius}`
  }),
  grey: repeat(15, (line) => `M${line * 6 + 15} 0v130`),
}

/** Fills its parent. */
export const NotebookCover = ({
  record: { coverId },
}: {
  record: Pick<NotebookRecord, 'coverId'>
}): ReactElement => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg
      width='100%'
      height='100%'
      viewBox='0 0 100 130'
      preserveAspectRatio='none'>
      <Rect width={100} height={130} fill={COVERS[coverId]} />
      <Path
        d={PATTERNS[coverId]}
        fill='none'
        stroke='white'
        strokeOpacity={0.22}
      />
      <Rect width={10} height={130} fill={COVERS[coverId]} />
      <Rect width={10} height={130} fill='black' fillOpacity={0.3} />
      <Rect x={27} y={26} width={56} height={28} rx={2} fill='white' />
      <Path d='M34 37h42M34 45h42' stroke={COVERS[coverId]} strokeWidth={0.6} />
    </Svg>
  </View>
)
