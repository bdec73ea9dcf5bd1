import { fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot, useSegments } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { Dimensions } from 'react-native'

import { runUntil } from '@/__tests__/components/reader/phone-reader'
import { nextFrame } from '@/__tests__/stand-ins/finger'
import { startSkia } from '@/__tests__/stand-ins/skia'

/** The routes that have been on screen, such as `(tabs)/sync`. */
export const visited = new Set()

const RouteLog = () => void visited.add(useSegments().join('/'))

export const resize = (width, height) => {
  const size = { width, height, scale: 2, fontScale: 1 }
  Dimensions.set({ window: size, screen: size })
}

export const startApp = async () => {
  await startSkia()
  resize(390, 844)
  // Sockets and the engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  // `renderRouter` would fake those three as well.
  render(
    <>
      <ExpoRoot context={getMockContext('./app')} location='/' />
      <RouteLog />
    </>,
  )
}

const topmost = (name) =>
  screen.queryAllByTestId(name).at(-1) ??
  screen.queryAllByLabelText(name).at(-1) ??
  screen.queryAllByText(name).at(-1)

/** Waits for a test id, an accessible name or a text. */
export const see = async (name) => {
  let found
  await runUntil(() => (found = topmost(name)), `${name} is on screen`)
  return found
}

const isEnabled = (node) =>
  !node || (!node.props?.accessibilityState?.disabled && isEnabled(node.parent))

export const press = async (...names) => {
  for (const name of names) {
    await see(name)
    await runUntil(() => isEnabled(topmost(name)), `${name} is enabled`)
    fireEvent.press(topmost(name))
    await nextFrame()
  }
}

export const type = async (name, text) => {
  fireEvent.changeText(await see(name), text)
  await nextFrame()
}

/** Opens something, waits for what it should show, and leaves it. */
export const peek = async (opener, shown, closer = 'sheet-close') => {
  await press(...[opener].flat())
  await see(shown)
  await press(closer)
}

/** Gives a size to the first view in there that waits for one. */
export const layOut = async (name) => {
  const [view] = (await see(name)).findAll(({ props }) => props.onLayout)
  fireEvent(view, 'layout', {
    nativeEvent: { layout: { width: 612, height: 750 } },
  })
}
