// Sends one pan gesture the events that gesture-handler's native side would.
import { act } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

export const FRAME_MS = 16
const TOUCH = { down: 1, move: 2, up: 3 }

/** Needs fake timers. */
export const nextFrame = () =>
  act(() => jest.advanceTimersByTimeAsync(FRAME_MS))

export const touchDown = (testId, start) => {
  let [state, at, velocity] = [State.UNDETERMINED, start, { x: 0, y: 0 }]
  const place = () => ({ ...at, absoluteX: at.x, absoluteY: at.y })
  const send = (name, fields) =>
    act(() => {
      const { handlerTag } = getByGestureTestId(testId)
      DeviceEventEmitter.emit(name, { handlerTag, state, ...fields })
    })
  const pan = () => ({
    ...place(),
    numberOfPointers: 1,
    translationX: at.x - start.x,
    translationY: at.y - start.y,
    velocityX: velocity.x,
    velocityY: velocity.y,
  })
  const touch = (eventType) =>
    send('onGestureHandlerEvent', {
      eventType,
      numberOfTouches: eventType === TOUCH.up ? 0 : 1,
      changedTouches: [{ id: 0, ...place() }],
      allTouches: [{ id: 0, ...place() }],
    })
  const enter = (next) => {
    const oldState = state
    state = next
    if (next !== oldState)
      send('onGestureHandlerStateChange', { oldState, ...pan() })
  }

  touch(TOUCH.down)
  enter(State.BEGAN)
  return {
    /** Moves by this much in one frame. */
    move: async ({ x = 0, y = 0 }) => {
      enter(State.ACTIVE)
      at = { x: at.x + x, y: at.y + y }
      velocity = { x: (x * 1000) / FRAME_MS, y: (y * 1000) / FRAME_MS }
      touch(TOUCH.move)
      send('onGestureHandlerEvent', pan())
      await nextFrame()
    },
    lift: () => {
      touch(TOUCH.up)
      enter(state === State.ACTIVE ? State.END : State.FAILED)
    },
  }
}
