import { memo, type ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Rect } from '@/@types/geometry'
import { boundsOf } from '@/utils/common/rect.helpers'
import { placedAt } from '@/utils/markup/mark.helpers'

/** A drawing costs Android a bitmap of its size, so a few boxes are cheaper as views. */
const MOST_VIEWS = 40

// Paper is white in both themes, so these colours are the same in both.
const YELLOW = 'rgba(250, 204, 21, 0.38)'
const HIT: ViewStyle = { borderRadius: 1.5, backgroundColor: YELLOW }
const CURRENT_HIT: ViewStyle = {
  ...HIT,
  backgroundColor: 'rgba(249, 115, 22, 0.35)',
  outlineColor: '#c2410c',
  outlineStyle: 'solid',
  outlineWidth: 1.5,
}

const asViews = (boxes: Rect[], testID: string, style: ViewStyle): ReactNode =>
  boxes.map((box, index) => (
    <View key={index} testID={testID} style={[style, placedAt(box)]} />
  ))

const outlineOf = ({ x, y, width, height }: Rect): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`

export const CurrentHit = ({ boxes }: { boxes: Rect[] }): ReactNode =>
  asViews(boxes, 'search-hit-current', CURRENT_HIT)

export const OtherHits = memo(function OtherHits({
  boxes,
  zoom,
}: {
  boxes: Rect[]
  zoom: number
}): ReactNode {
  if (boxes.length <= MOST_VIEWS) return asViews(boxes, 'search-hit', HIT)
  const { x, y, width, height } = boundsOf(boxes)
  // Laid out in screen pixels, so that the bitmap is sharp and no larger than it shows.
  return (
    <View
      testID='search-hits'
      style={[
        placedAt({ x, y, width: width * zoom, height: height * zoom }),
        { transformOrigin: 'left top', transform: [{ scale: 1 / zoom }] },
      ]}>
      <Svg width='100%' height='100%' viewBox={`${x} ${y} ${width} ${height}`}>
        <Path d={boxes.map(outlineOf).join('')} fill={YELLOW} />
      </Svg>
    </View>
  )
})
