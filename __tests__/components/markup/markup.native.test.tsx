import fs from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { fireEvent, render, screen } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { PaperProvider } from 'react-native-paper'
import Toast from 'react-native-toast-message'

import {
  runUntil,
  untilSharp,
} from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { touchDown } from '@/__tests__/stand-ins/finger'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { readPageMarks, writeMark } from '@/services/markup/marks.service'
import { rememberTabPosition } from '@/services/reader/positions.service'
import { openTab } from '@/services/reader/reading.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const press = async (name) => {
  await runUntil(() => screen.queryByText(name))
  fireEvent.press(screen.getByText(name))
}

/** The view shows the first page at 100%, so its pixels are that page's points. */
const openManual = async () => {
  const path = join(disk.root, 'manual.pdf')
  const lines = { 1: ['Tighten each bolt in turn', 'to the stated torque.'] }
  fs.writeFileSync(path, smallDocument({ pageCount: 3, lines }))
  const { id } = storeDocument(path)
  const tab = openTab(id)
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
  return id
}

test('a selection outlasts failed saves, and its note is shared among thousands', async () => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
  const toast = jest.spyOn(Toast, 'show')
  const id = await openManual()

  const finger = touchDown('select-text', { x: 135, y: 96 })
  await finger.move({ x: 30 })
  finger.lift()
  await runUntil(() => screen.queryByTestId('selection-end'))
  const handle = touchDown('drag-selection-end', { x: 200, y: 120 })
  await handle.move({ x: 100, y: 24 })
  handle.lift()
  await runUntil(() => screen.queryAllByTestId('selected-text').length === 2)

  sqlite.database.pragma('query_only = ON')
  await press('Highlight')
  await runUntil(() => toast.mock.calls.length > 0)
  expect(toast.mock.lastCall[0].text1).toMatch('could not be saved')
  expect(screen.queryByTestId('mark-highlight')).toBeNull()
  await press('Note')
  await runUntil(() => screen.queryByTestId('note-input'))
  fireEvent.changeText(screen.getByTestId('note-input'), '12 N·m')
  await press('Save')
  await runUntil(() => screen.queryByText(/could not be saved/))

  sqlite.database.pragma('query_only = OFF')
  await press('Save')
  await runUntil(() => screen.queryAllByTestId('mark-note').length === 2)
  const [mark] = await readPageMarks(id, 0)
  for (let place = 3000; place > 0; place--) {
    const later = { id: `${place}`, pageIndex: 2, textStart: place }
    await writeMark({
      ...mark,
      ...later,
      quotedText: `${place}`,
      noteText: null,
    })
  }

  fireEvent.press(screen.getByTestId('reader-share'))
  await press('Notes as Markdown')
  await press('Share notes')
  await runUntil(() => shareAsync.mock.calls.length > 0)
  expect(screen.getAllByTestId('markdown-block').length).toBeLessThan(200)
  const [uri, { mimeType }] = shareAsync.mock.lastCall
  expect([uri.split('/').pop(), mimeType]).toEqual([
    'Manual.md',
    'text/markdown',
  ])
  expect(
    fs.readFileSync(fileURLToPath(uri), 'utf8').trim().split('\n\n'),
  ).toEqual([
    '# Manual',
    '## Page 1',
    '> each bolt in turn to the stated torque.',
    '12 N·m',
    '## Page 3',
    ...Array.from({ length: 3000 }, (_, index) => `> ${index + 1}`),
  ])
})
