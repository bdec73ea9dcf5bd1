import {
  type CSSProperties,
  memo,
  type ReactElement,
  useEffect,
  useRef,
} from 'react'
import { PixelRatio, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStore } from 'zustand'

import type { Stroke, Trace } from '@/@types/ink'
import type {
  InkGroup,
  InkSurfaceProps,
} from '@/components/ink/ink-surface.types'
import { HIGHLIGHTER_OPACITY } from '@/constants/ink'
import type { TraceStore } from '@/controllers/ink/ink-pane'
import {
  type Batch,
  sameBatch,
  useStrokeBatches,
} from '@/hooks/ink/use-stroke-batches'
import { inkTransform } from '@/utils/ink/ink-transform.helpers'
import { onceForLine } from '@/utils/ink/stroke-geometry.helpers'
import { strokePath } from '@/utils/ink/stroke-path.helpers'

/** The browser keeps such a layer's pixels, at the scale at which it first drew them. */
const LAYER = {
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: 'left top',
  willChange: 'transform',
} as const
const UNBOUNDED: CSSProperties = { position: 'absolute', overflow: 'visible' }

const pathOf = onceForLine(strokePath)

const BatchPaths = memo(function BatchPaths({ strokes }: Batch) {
  return (
    <g>
      {strokes.map((stroke) => (
        <path key={stroke.id} d={pathOf(stroke)} fill={stroke.colorHex} />
      ))}
    </g>
  )
}, sameBatch)

const drawBatch = (strokes: Stroke[]): ReactElement => (
  <BatchPaths key={strokes[0].id} strokes={strokes} />
)

const GroupInk = ({
  control,
  page,
  strokes,
  shift,
}: InkGroup & Pick<InkSurfaceProps, 'control'>): ReactElement => {
  const { scene } = control.motion
  const { pen, highlighter } = useStrokeBatches(strokes, {
    atOnce: Boolean(shift),
    scene,
    prepare: pathOf,
  })
  const zoom = useStore(
    control.viewState,
    ({ pages, zoom }) => pages.find((view) => view.page === page)?.zoom ?? zoom,
  )
  const density = PixelRatio.get()
  const placement = useAnimatedStyle(() => ({
    transform: inkTransform(scene.get(), page, density, shift?.get()),
  }))
  // The inner layer undoes the settled zoom, so that its pixels are the screen's.
  return (
    <Animated.View style={[LAYER, placement]}>
      <div style={{ ...LAYER, transform: `scale(${1 / zoom})` }}>
        <svg style={UNBOUNDED} data-testid={`ink-${page + 1}`}>
          <g transform={`scale(${zoom})`}>
            <g opacity={HIGHLIGHTER_OPACITY}>{highlighter.map(drawBatch)}</g>
            {pen.map(drawBatch)}
          </g>
        </svg>
      </div>
    </Animated.View>
  )
}

const paint = (path: SVGPathElement, trace: Trace | null): void => {
  if (!trace) return path.removeAttribute('d')
  const { origin, zoom } = trace
  const place = `translate(${origin.x} ${origin.y}) scale(${zoom})`
  path.setAttribute('d', trace.path)
  path.setAttribute('fill', trace.colorHex)
  path.setAttribute('fill-opacity', `${trace.opacity}`)
  path.setAttribute('transform', place)
}

const TraceInk = ({ trace }: { trace: TraceStore }): ReactElement => {
  const path = useRef<SVGPathElement>(null)
  useEffect(() => {
    const element = path.current as SVGPathElement
    paint(element, trace.getState())
    return trace.subscribe((now) => paint(element, now))
  }, [trace])
  return (
    <svg width='100%' height='100%' style={LAYER}>
      <path ref={path} />
    </svg>
  )
}

export const InkSurface = ({
  control,
  groups,
  traces,
}: InkSurfaceProps): ReactElement => (
  <View
    aria-hidden
    className='pointer-events-none absolute inset-0 overflow-hidden'>
    {groups.map((group) => (
      <GroupInk key={group.id} control={control} {...group} />
    ))}
    {traces.map(({ id, trace }) => (
      <TraceInk key={id} trace={trace} />
    ))}
  </View>
)
