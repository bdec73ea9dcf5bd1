import { randomUUID } from 'node:crypto'

import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native'
import { Profiler, useMemo } from 'react'
import { DeviceEventEmitter } from 'react-native'
import {
  GestureDetector,
  GestureHandlerRootView,
  State,
} from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'

import { nextFrame } from '@/__tests__/stand-ins/finger'
import { inkAcross, startSkia } from '@/__tests__/stand-ins/skia'
import { useInkLayer } from '@/components/ink/use-ink-layer'
import { Viewport } from '@/components/viewport/viewport'
import { PALM_GUARD_TIME } from '@/constants/ink'
import { updatePreferences } from '@/controllers/stores/settings.store'
import {
  changePenStyle,
  pickEraserMode,
  pickTool,
  useTools,
} from '@/controllers/stores/tools.store'
import { createViewportControl } from '@/controllers/viewport/viewport-control'
import { commit, select } from '@/services/storage/database.service'

jest.mock('@shopify/react-native-skia', () =>
  require('@/__tests__/stand-ins/skia').skiaPackage(),
)
// Under Jest it does nothing but warn.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  setGestureState: () => {},
}))

// The view is as wide as the page, so at zoom 1 its pixels are the page's points.
const PAGE = { width: 600, height: 800 }
const EVENTS = { down: 1, move: 2, up: 3, cancel: 4 }

let commits = 0

const Pane = ({ control, ownerId, annotating }) => {
  const sheetOf = (pageIndex) => ({ ownerId, pageIndex })
  const ink = useInkLayer({ control, annotating, sheetOf })
  return (
    <GestureHandlerRootView>
      <Viewport
        control={control}
        renderPage={() => null}
        gestures={useMemo(() => [ink.gesture], [ink.gesture])}
      />
      {ink.overlay}
    </GestureHandlerRootView>
  )
}

const settle = async () => {
  for (let frame = 0; frame < 5; frame++) await nextFrame()
}

const openPane = async (annotating = true, ownerId = randomUUID()) => {
  const control = createViewportControl({
    column: { pageCount: 9, sizeOf: () => PAGE },
    start: { page: 0, offsetX: 0, offsetY: 0, zoom: 1, fit: null },
    view: PAGE,
    onPosition: () => {},
  })
  render(
    <Profiler id='pane' onRender={() => (commits += 1)}>
      <Pane {...{ control, ownerId, annotating }} />
    </Profiler>,
  )
  await settle()
  const stored = () =>
    select('SELECT * FROM strokes WHERE ownerId = ?', ownerId)
  return { control, ownerId, stored }
}

/** One touch event, as the patched gesture-handler sends it. */
const send = async (type, touch, numberOfTouches = 1) => {
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('ink-touches').handlerTag,
      state: State.BEGAN,
      eventType: EVENTS[type],
      changedTouches: [touch],
      numberOfTouches,
    })
  })
  await nextFrame()
}

const pen = (x, y, pressure = 0.5) => ({ id: 1, stylus: true, x, y, pressure })
const finger = (x, y) => ({ id: 0, stylus: false, x, y, pressure: 1 })

const handLeaves = () =>
  act(() => jest.advanceTimersByTimeAsync(PALM_GUARD_TIME + 50))

const draw = async (pointer, y, pressure?) => {
  await send('down', pointer(100, y, pressure))
  for (const x of [150, 200, 250]) await send('move', pointer(x, y, pressure))
  await send('up', pointer(250, y, pressure), 0)
  await handLeaves()
}

beforeAll(startSkia)
beforeEach(() => {
  jest.useFakeTimers()
  updatePreferences({ stylusOnly: false })
  pickTool('pen-1')
})
afterEach(() => jest.useRealTimers())

test('Thickness', async () => {
  const { control, stored } = await openPane()
  await draw(pen, 100)
  expect(await stored()).toMatchObject([{ widthMm: 0.5 }])
  expect(inkAcross({ x: 180, y: 100 }).width).toBeCloseTo(1.42, 1)

  const { position } = control.scene()
  act(() => control.goTo({ ...position, zoom: 2 }))
  await settle()
  expect(inkAcross({ x: 60, y: 200 }).width / 2).toBeCloseTo(1.42, 1)
})

test('pressure widens a pen, and highlighter strokes stay see-through', async () => {
  await openPane()
  await draw(pen, 100, 1)
  await draw(pen, 200, 0)
  await draw(finger, 300)
  const widths = [100, 200, 300].map((y) => inkAcross({ x: 180, y }).width)
  expect(widths).toEqual([2.13, 1.42, 1.42].map((is) => expect.closeTo(is, 1)))

  fireEvent.press(screen.getByLabelText('Highlighter'))
  for (let pass = 0; pass < 3; pass++) await draw(pen, 400)
  expect(inkAcross({ x: 180, y: 400 }).opacity).toBeCloseTo(0.35, 1)
})

test('the stylus draws past a palm, without a render, and holds the pages still', async () => {
  const { control, stored } = await openPane()
  await send('down', finger(400, 500))
  await send('down', pen(100, 100), 2)
  commits = 0
  await send('move', finger(400, 560), 2)
  await send('cancel', finger(400, 560))
  await send('move', pen(200, 100))
  await settle()
  expect(inkAcross({ x: 150, y: 100 }).opacity).toBe(1)
  expect([commits, control.motion.claimed.get()]).toEqual([0, true])

  await send('up', pen(200, 100), 0)
  expect((await stored()).map((row) => JSON.parse(row.points))).toEqual([
    [100, 200].map((x) => ({ x, y: 100, pressure: 0.5 })),
  ])
  await handLeaves()
  expect(control.motion.claimed.get()).toBe(false)
})

test('no control takes a touch, and no finger draws, until a moment after the pen', async () => {
  const { stored } = await openPane()
  const tapEraser = () => {
    fireEvent.press(screen.getByLabelText('Eraser'))
    return useTools.getState().tool
  }
  await send('down', pen(100, 100))
  expect(tapEraser()).toBe('pen-1')
  await send('up', pen(100, 100), 0)
  await send('down', finger(400, 500))
  await send('up', finger(400, 500), 0)
  expect(tapEraser()).toBe('pen-1')

  await send('down', pen(200, 100))
  await handLeaves()
  expect(tapEraser()).toBe('pen-1')
  await send('up', pen(200, 100), 0)
  await handLeaves()
  expect(tapEraser()).toBe('eraser')
  expect(await stored()).toHaveLength(2)
})

test('the controls open to a stylus that hovers over them, until its next stroke', async () => {
  await openPane()
  const dot = async () => {
    await send('down', pen(100, 100))
    await send('up', pen(100, 100), 0)
  }
  await dot()
  const guard = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast((each) => within(each).queryByLabelText('Eraser'))
  act(() => fireGestureHandler(guard.props.gesture))
  fireEvent.press(screen.getByLabelText('Eraser'))
  expect(useTools.getState().tool).toBe('eraser')

  await dot()
  fireEvent.press(screen.getByLabelText('Lasso'))
  expect(useTools.getState().tool).toBe('eraser')
  await handLeaves()
})

test('Stylus-only mode', async () => {
  const { control, stored } = await openPane()
  expect(control.motion.oneFingerScrolls.get()).toBe(false)
  fireEvent.press(screen.getByLabelText('Only the stylus draws'))
  await draw(finger, 100)
  expect(control.motion.oneFingerScrolls.get()).toBe(true)
  expect(await stored()).toEqual([])
})

test('there is a canvas only while there is ink to show', async () => {
  const { ownerId } = await openPane()
  await draw(pen, 100)
  screen.unmount()
  const { control, stored } = await openPane(false, ownerId)
  expect(inkAcross({ x: 180, y: 100 }).opacity).toBe(1)
  await draw(pen, 200)
  expect(await stored()).toHaveLength(1)

  act(() => control.goTo({ ...control.scene().position, page: 6 }))
  expect(screen.queryByTestId('ink-surface')).toBeNull()
})

test('a stroke that cannot be saved stays, with a way to try again', async () => {
  const { stored } = await openPane()
  await commit(['PRAGMA query_only = ON'])
  await draw(pen, 100)
  expect(screen.getByText('Your latest ink is not saved')).toBeTruthy()
  expect(inkAcross({ x: 180, y: 100 }).opacity).toBe(1)

  await commit(['PRAGMA query_only = OFF'])
  fireEvent.press(screen.getByLabelText('Try again'))
  await settle()
  expect(await stored()).toHaveLength(1)
  expect(screen.queryByText('Your latest ink is not saved')).toBeNull()
})

test('a squeeze opens the palette at the hover point', async () => {
  const Stylus = new globalThis.expo.EventEmitter()
  const addListener = Stylus.addListener.bind(Stylus)
  globalThis.expo.modules.Stylus = { addListener }
  const { control } = await openPane()
  control.element.current.measureInWindow = (tell) => tell(0, 100, 600, 800)
  act(() => Stylus.emit('onSqueeze', { hover: { x: 300, y: 500 } }))
  expect(screen.getByTestId('floating-palette')).toHaveStyle({
    left: 141,
    top: 351,
  })

  fireEvent.press(screen.getByTestId('palette-eraser'))
  expect(useTools.getState().tool).toBe('eraser')
  expect(screen.queryByTestId('floating-palette')).toBeNull()
})

test('the area eraser cuts a wide line only once it reaches its middle', async () => {
  const { stored } = await openPane()
  act(() => changePenStyle('pen-1', { widthMm: 10 }))
  await draw(pen, 100)
  const whole = await stored()
  act(() => pickEraserMode('area'))
  act(() => pickTool('eraser'))
  await draw(pen, 120)
  expect(await stored()).toEqual(whole)
  await draw(pen, 105)
  expect(await stored()).toEqual([])
})

test('a page of 2,000 strokes is whole within a few frames', async () => {
  const ownerId = randomUUID()
  await commit(
    ...Array.from({ length: 2000 }, (_, n) => {
      const y = n < 1999 ? 100 : 500
      const points = [100, 250].map((x) => ({ x, y, pressure: 0.5 }))
      return [
        "INSERT INTO strokes VALUES (?, ?, 0, 'pen', '#000000', 0.5, ?, ?)",
        ...[randomUUID(), ownerId, JSON.stringify(points), n],
      ]
    }),
  )
  await openPane(false, ownerId)
  expect(inkAcross({ x: 180, y: 500 }).opacity).toBe(1)
})
