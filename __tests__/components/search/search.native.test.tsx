import fs from 'node:fs'
import { join } from 'node:path'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import {
  runUntil,
  untilSharp,
} from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { openTab } from '@/services/reader/reading.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const SIDEWAYS = { width: 844, height: 390, scale: 2, fontScale: 1 }

const rows = () => screen.queryAllByTestId('search-result')
const untilCount = (text) => runUntil(() => screen.queryByText(text), text)
const keyboard = (event) =>
  act(() =>
    DeviceEventEmitter.emit(
      `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${event}`,
      {
        endCoordinates: { height: 200 },
      },
    ),
  )

test('results are listed, give way to the keyboard, and outlast the sheet', async () => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
  Dimensions.set({ window: SIDEWAYS, screen: SIDEWAYS })
  const path = join(disk.root, 'manual.pdf')
  const lines = { 1: ['Fit with LM here'], 3: Array(10).fill('lms '.repeat(9)) }
  fs.writeFileSync(path, smallDocument({ pageCount: 3, lines }))
  render(
    <PaperProvider>
      <ReaderScreen tab={openTab(storeDocument(path).id)} onBack={() => {}} />
    </PaperProvider>,
  )
  await runUntil(() => screen.queryByTestId('reader-viewport'))
  await untilSharp()
  await runUntil(() => screen.queryByTestId('reader-search'))

  fireEvent.press(screen.getByTestId('reader-search'))
  await runUntil(() => screen.queryByTestId('search-input'))
  fireEvent.changeText(screen.getByTestId('search-input'), 'lm')
  await untilCount('Result 1 of 91')
  await runUntil(() => screen.queryByText(/Fit with LM here/))
  expect(rows().length).toBeLessThan(12)
  fireEvent.press(rows()[2])
  await untilCount('Result 3 of 91')
  await runUntil(() => screen.queryByTestId('search-hits'))

  keyboard('Show')
  await runUntil(() => rows().length === 0)
  keyboard('Hide')
  await runUntil(() => rows().length > 0)

  fireEvent.press(screen.getByTestId('sheet-close'))
  await runUntil(() => screen.queryAllByTestId(/^search-/).length === 0)
  fireEvent.press(screen.getByTestId('reader-search'))
  await untilCount('Result 3 of 91')
  expect(screen.getByTestId('search-input').props.defaultValue).toBe('lm')

  fireEvent.press(screen.getByTestId('search-whole-words'))
  await untilCount('Result 1 of 1')
  expect(screen.getByTestId('search-whole-words')).toBeSelected()
})
