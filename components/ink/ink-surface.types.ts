import type { SharedValue } from 'react-native-reanimated'

import type { Point } from '@/@types/geometry'
import type { Stroke } from '@/@types/ink'
import type { InkPaneState } from '@/controllers/ink/ink-pane'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'

/** Strokes of one page that move together. */
export interface InkGroup {
  id: string
  page: number
  strokes: Stroke[]
  /** For strokes that the lasso holds. */
  shift?: SharedValue<Point>
}

export interface InkSurfaceProps {
  control: ViewportControl
  groups: InkGroup[]
  traces: InkPaneState['trails']
}
