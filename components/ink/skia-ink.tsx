import {
  Canvas,
  createPicture,
  Group,
  Paint,
  Path,
  Picture,
  Skia,
  type SkPath,
} from '@shopify/react-native-skia'
import { memo, type ReactElement, useEffect } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'

import type { Stroke, Trace } from '@/@types/ink'
import type {
  InkGroup,
  InkSurfaceProps,
} from '@/components/ink/ink-surface.types'
import { HIGHLIGHTER_OPACITY } from '@/constants/ink'
import type { TraceStore } from '@/controllers/ink/ink-pane'
import type { MotionValues } from '@/controllers/viewport/motion'
import {
  type Batch,
  sameBatch,
  useStrokeBatches,
} from '@/hooks/ink/use-stroke-batches'
import { inkTransform } from '@/utils/ink/ink-transform.helpers'
import { boxOfLines, onceForLine } from '@/utils/ink/stroke-geometry.helpers'
import { strokePath } from '@/utils/ink/stroke-path.helpers'

/** Milliseconds that a finished trace stays, while React brings in its stroke. */
const HANDOVER = 32

const NO_TRACE: Trace = {
  path: 'M0 0',
  colorHex: '#000000',
  opacity: 0,
  origin: { x: 0, y: 0 },
  zoom: 1,
}

const pathOf = onceForLine(
  (line) => Skia.Path.MakeFromSVGString(strokePath(line)) as SkPath,
)

// The picture's box lets Skia skip a batch that is off the screen.
const BatchPicture = memo(function BatchPicture({ strokes }: Batch) {
  const picture = createPicture((canvas) => {
    const paint = Skia.Paint()
    paint.setAntiAlias(true)
    for (const stroke of strokes) {
      paint.setColor(Skia.Color(stroke.colorHex))
      canvas.drawPath(pathOf(stroke), paint)
    }
  }, boxOfLines(strokes))
  return <Picture picture={picture} />
}, sameBatch)

const drawBatch = (strokes: Stroke[]): ReactElement => (
  <BatchPicture key={strokes[0].id} strokes={strokes} />
)

const GroupInk = ({
  scene,
  page,
  strokes,
  shift,
}: InkGroup & Pick<MotionValues, 'scene'>): ReactElement => {
  const { pen, highlighter } = useStrokeBatches(strokes, {
    atOnce: Boolean(shift),
    scene,
    prepare: pathOf,
  })
  const density = PixelRatio.get()
  const transform = useDerivedValue(() =>
    inkTransform(scene.get(), page, density, shift?.get()),
  )
  return (
    <Group transform={transform}>
      {highlighter.length > 0 && (
        <Group layer={<Paint opacity={HIGHLIGHTER_OPACITY} />}>
          {highlighter.map(drawBatch)}
        </Group>
      )}
      {pen.map(drawBatch)}
    </Group>
  )
}

const TraceInk = ({ trace }: { trace: TraceStore }): ReactElement => {
  const shown = useSharedValue(NO_TRACE)
  useEffect(() => {
    const show = (): void => shown.set(trace.getState() ?? NO_TRACE)
    show()
    return trace.subscribe((now) => (now ? show() : setTimeout(show, HANDOVER)))
  }, [trace, shown])

  const path = useDerivedValue(() => shown.get().path)
  const color = useDerivedValue(() => shown.get().colorHex)
  const opacity = useDerivedValue(() => shown.get().opacity)
  const transform = useDerivedValue(() => {
    const { origin, zoom } = shown.get()
    return [{ translateX: origin.x }, { translateY: origin.y }, { scale: zoom }]
  })
  return (
    <Group transform={transform}>
      <Path path={path} color={color} opacity={opacity} />
    </Group>
  )
}

/** One canvas the size of the viewport, moved by the scene that moves the pages. */
export const SkiaCanvas = ({
  control,
  groups,
  traces,
}: InkSurfaceProps): ReactElement => (
  <View pointerEvents='none' style={StyleSheet.absoluteFill}>
    <Canvas testID='ink-surface' style={StyleSheet.absoluteFill}>
      {groups.map((group) => (
        <GroupInk key={group.id} scene={control.motion.scene} {...group} />
      ))}
      {traces.map(({ id, trace }) => (
        <TraceInk key={id} trace={trace} />
      ))}
    </Canvas>
  </View>
)
