import { FRAME_MS } from '../runtime'

// gesture-handler's `State` and `TouchEventType`.
const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5]
const [DOWN, MOVE, UP] = [1, 2, 3]

const MOVES = 12
const START = { x: 195, y: 350 }

/** gesture-handler's native half, and fingers that drive the pan on a view. */
export const createGestures = (machine, reanimated) => {
  const handlers = new Map()
  const module = {
    install: () => true,
    createGestureHandler: (kind, tag) => handlers.set(tag, { kind, tag }),
    attachGestureHandler: (tag, viewTag) =>
      Object.assign(handlers.get(tag), { viewTag }),
    dropGestureHandler: (tag) => handlers.delete(tag),
  }

  const panOn = (view) => {
    const { tag } = [...handlers.values()].find(
      ({ kind, viewTag }) =>
        kind === 'PanGestureHandler' && viewTag === view.tag,
    )
    let state = UNDETERMINED
    const send = (name, fields) =>
      reanimated.dispatch(view.tag, name, { handlerTag: tag, state, ...fields })
    return {
      touch: (eventType, points) => {
        const touches = points.map((point, id) => ({ id, ...point }))
        send('onGestureHandlerEvent', {
          eventType,
          allTouches: touches,
          changedTouches: touches,
          numberOfTouches: eventType === UP ? 0 : touches.length,
        })
      },
      update: (motion) => send('onGestureHandlerEvent', motion),
      enter: (next, motion) => {
        const oldState = state
        state = next
        send('onGestureHandlerStateChange', { oldState, ...motion })
      },
    }
  }

  /** Moves the pages up by a distance, and lets go at a speed in points a second. */
  const drag = async (view, distance, speed = 0) => {
    const pan = panOn(view)
    const motionAt = (share) => ({
      numberOfPointers: 1,
      x: START.x,
      y: START.y - distance * share,
      translationX: 0,
      translationY: -distance * share,
      velocityX: 0,
      velocityY: -speed,
    })
    pan.touch(DOWN, [START])
    pan.enter(BEGAN, motionAt(0))
    pan.enter(ACTIVE, motionAt(0))
    for (let move = 1; move <= MOVES; move++) {
      await machine.wait(FRAME_MS)
      pan.touch(MOVE, [motionAt(move / MOVES)])
      pan.update(motionAt(move / MOVES))
    }
    pan.touch(UP, [motionAt(1)])
    pan.enter(END, motionAt(1))
  }

  /** The fingers' middle stays still, so the pan itself never becomes active. */
  const pinch = async (view, ratio) => {
    const pan = panOn(view)
    const fingersAt = (share) => {
      const reach = 50 * ratio ** share
      return [-reach, reach].map((side) => ({ ...START, x: START.x + side }))
    }
    pan.touch(DOWN, fingersAt(0))
    pan.enter(BEGAN)
    for (let move = 1; move <= MOVES; move++) {
      await machine.wait(FRAME_MS)
      pan.touch(MOVE, fingersAt(move / MOVES))
    }
    pan.touch(UP, fingersAt(1))
    pan.enter(FAILED)
  }

  return { module, drag, pinch }
}
