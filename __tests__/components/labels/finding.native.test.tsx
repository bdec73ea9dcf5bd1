import { fireEvent, render, screen } from '@testing-library/react-native'
import { PaperProvider } from 'react-native-paper'

import {
  pageStates,
  runFor,
  runUntil,
} from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { PasswordPrompt } from '@/components/reader/password-prompt'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { R_MANUAL } from '@/scripts/system-packages'
import { listBookmarks } from '@/services/bookmarks/bookmarks.service'
import { writeMark } from '@/services/markup/marks.service'
import { openTab } from '@/services/reader/reading.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const see = async (name) => {
  const find = () => screen.queryByTestId(name) ?? screen.queryByText(name)
  await runUntil(find, `${name} is on screen`)
  return find()
}
const press = async (name) => fireEvent.press(await see(name))

const enter = async (testId, text) => {
  fireEvent.changeText(await see(testId), text)
  await runFor(16)
  fireEvent(screen.getByTestId(testId), 'submitEditing')
}

const labelReads = () =>
  engineHost.requests.filter(({ name }) => name === 'labelRanges').length

const openManual = async () => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
  const { id } = storeDocument(R_MANUAL)
  render(
    <PaperProvider>
      <ReaderScreen tab={openTab(id)} onBack={() => {}} />
    </PaperProvider>,
  )
  await runUntil(() => pageStates().length > 0)
  return id
}

test('labels are read once, after the first page, and can be typed', async () => {
  await openManual()
  expect(labelReads()).toBe(0)
  expect(await see('page-label')).toHaveTextContent('I')

  await press('page-indicator')
  const { props } = await see('page-input')
  expect(props.keyboardType).toBe('numbers-and-punctuation')
  // It would override the keyboard's type.
  expect(props.inputMode).toBeUndefined()
  await enter('page-input', 'xii')
  await see('page 13 / 2415')
  expect(labelReads()).toBe(1)
})

test('a filtered section is bookmarked under its name, once for a double tap', async () => {
  const id = await openManual()
  await press('reader-contents')
  await see('The stats package')
  await enter('outline-filter', 'agrep')
  await see('page 40 / 2415')

  await press('reader-bookmarks')
  await runUntil(() => screen.queryByDisplayValue('agrep'))
  const add = screen.getByLabelText('Add bookmark')
  fireEvent.press(add)
  fireEvent.press(add)
  expect(await see('bookmark-item')).toHaveTextContent(/^agrepPage 40 \(9\)/)
  fireEvent.press(add)
  await enter('bookmark-name', 'Fuzzy')
  await see('Fuzzy')
  const names = (await listBookmarks(id)).map(({ name }) => name)
  expect(names.sort()).toEqual(['Fuzzy', 'agrep'])
})

test('the Markdown has the label after the page', async () => {
  const documentId = await openManual()
  await writeMark({
    id: 'mark',
    documentId,
    pageIndex: 622,
    kind: 'highlight',
    colorHex: '#fde047',
    quads: [],
    quotedText: 'Date-time conversion',
    isQuoteFinal: true,
    textStart: 0,
    textEnd: 20,
    noteText: null,
    createdAt: 0,
  })
  await press('reader-share')
  await press('Notes as Markdown')
  expect(await see(/Page 623/)).toHaveTextContent('## Page 623 (592)')
})

test('"Wrong password" goes when the field is changed', () => {
  render(<PasswordPrompt wasWrong onSubmit={() => {}} />)
  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong password/)
  fireEvent.changeText(screen.getByTestId('password-input'), 'o')
  expect(screen.queryByRole('alert')).toBeNull()
})
