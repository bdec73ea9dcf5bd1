import fs from 'node:fs'
import { join } from 'node:path'

import { fireEvent, render, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { PaperProvider } from 'react-native-paper'
import Toast from 'react-native-toast-message'

import {
  runUntil,
  untilSharp,
} from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { touchDown } from '@/__tests__/stand-ins/finger'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { rememberTabPosition } from '@/services/reader/positions.service'
import { openTab } from '@/services/reader/reading.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))
// Both native modules resolve to true, and Android's rejects where the system throws.
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}))

test('Copy mends words as a quote does, and a refusal keeps the selection', async () => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
  const toast = jest.spyOn(Toast, 'show')
  const path = join(disk.root, 'manual.pdf')
  const lines = {
    1: ['Check the tor-', 'que of each self-', 'locking nut.'],
    70: ['Final torque'],
  }
  fs.writeFileSync(path, smallDocument({ pageCount: 70, lines }))
  const tab = openTab(storeDocument(path).id)
  rememberTabPosition(tab, {
    page: 0,
    offsetX: 0,
    offsetY: 0,
    zoom: 1,
    fit: null,
  })
  render(
    <PaperProvider>
      <ReaderScreen tab={tab} onBack={() => {}} />
    </PaperProvider>,
  )
  await runUntil(() => screen.queryByTestId('reader-viewport'))
  fireEvent(screen.getByTestId('reader-viewport'), 'layout', {
    nativeEvent: { layout: { width: 612, height: 750 } },
  })
  await untilSharp()

  const finger = touchDown('select-text', { x: 80, y: 96 })
  await finger.move({ x: 50, y: 48 })
  finger.lift()
  const copy = async (message) => {
    await runUntil(() => screen.queryByLabelText('Copy'))
    fireEvent.press(screen.getByLabelText('Copy'))
    await runUntil(() => message.test(toast.mock.lastCall?.[0].text1))
  }
  setStringAsync.mockRejectedValueOnce(new Error('Refused'))
  await copy(/could not be copied/)
  await copy(/^Copied$/)
  expect(setStringAsync).toHaveBeenLastCalledWith(
    'Check the torque of each self-locking nut',
  )
  await runUntil(() => !screen.queryByTestId('selection-end'))
})
