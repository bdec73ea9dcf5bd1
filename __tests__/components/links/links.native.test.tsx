import fs from 'node:fs'
import { join } from 'node:path'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { PaperProvider } from 'react-native-paper'

import { runFor, runUntil } from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'
import { openLinkedDocument } from '@/services/links/linked-document.service'
import {
  rememberTabPosition,
  tabPosition,
} from '@/services/reader/positions.service'
import { openTab } from '@/services/reader/reading.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const store = (title) => {
  const path = join(disk.root, `${title}.pdf`)
  const links = [{ page: 1, line: 0, to: { page: 8 } }]
  fs.writeFileSync(path, smallDocument({ pageCount: 20, links }))
  return storeDocument(path, { title })
}

const Reader = () => (
  <PaperProvider>
    <ReaderScreen tab={useReaderStore(activeTabOf)} onBack={() => {}} />
  </PaperProvider>
)

const place = () => tabPosition(activeTabOf(useReaderStore.getState()))

/** The first page shows at 100%, so the view's pixels are its points. */
const open = async ({ id }) => {
  const top = { page: 0, offsetX: 0, offsetY: 0, zoom: 1, fit: null }
  rememberTabPosition(openTab(id), top)
  render(<Reader />)
  await runUntil(() => screen.queryByTestId('reader-viewport'))
  fireEvent(screen.getByTestId('reader-viewport'), 'layout', {
    nativeEvent: { layout: { width: 612, height: 750 } },
  })
}

const tapLink = () =>
  act(() =>
    fireGestureHandler(getByGestureTestId('viewport-tap'), [{ x: 300, y: 95 }]),
  )

beforeAll(() => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  engineHost.setUp(true)
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
})

test('a link is followed before the page has been read, and Back names the page left', async () => {
  await open(store('Early'))
  tapLink()
  await runUntil(() => place().page === 7)
  await runUntil(() => screen.queryByLabelText('Back to page 1'))
  fireEvent.press(screen.getByLabelText('Back to page 1'))
  await runUntil(() => screen.queryByLabelText('Forward to page 8'))
})

test('a double tap follows no link, read or not', async () => {
  await open(store('Zoomed'))
  for (let round = 0; round < 2; round++) {
    const { zoom } = place()
    tapLink()
    tapLink()
    await runUntil(() => place().zoom !== zoom)
    await runFor(1000)
    expect(place().page).toBe(0)
  }
})

test('a link to another file opens it in a tab, at its place', async () => {
  const [one, two] = [store('One'), store('Two')]
  await open(one)
  const wanted = { page: 11, x: null, y: 592 }
  act(() => openLinkedDocument({ file: 'two.pdf', place: wanted }, one))
  await runUntil(() => place()?.page === 11)
  expect(activeTabOf(useReaderStore.getState()).itemId).toBe(two.id)
  expect(place().offsetY).toBeCloseTo(186)
})
