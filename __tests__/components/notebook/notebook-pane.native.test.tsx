import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  mountedPages,
  openReader,
  runUntil,
} from '@/__tests__/components/reader/phone-reader'
import { DETAILS } from '@/__tests__/services/notebook/notebook-fixtures'
import {
  movePage,
  readPages,
  templatePage,
} from '@/services/notebook/notebook-pages.service'
import { recordNotebook } from '@/services/notebook/notebooks.service'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))
// The Skia canvas is a native view.
jest.mock('@/components/ink/ink-surface', () => ({ InkSurface: () => null }))

test('a notebook of 500 pages mounts a few, and goes to a page added after the first', async () => {
  jest.useFakeTimers()
  const pages = Array.from({ length: 500 }, (_, place) =>
    templatePage(place === 0 ? 'cornell' : 'dotted', 'letter'),
  )
  const id = await recordNotebook('long', DETAILS, pages)
  await openReader({ id })
  await runUntil(() => mountedPages().length > 2)
  expect(mountedPages()).toEqual([1, 2, 3, 4])

  fireEvent.press(screen.getByLabelText('New page after this one'))
  await runUntil(() => screen.queryByText('page 2 / 501'))
  expect((await readPages(id))[1].template).toBe('cornell')
})

test('going back reaches the page that was left, also after it has moved', async () => {
  jest.useFakeTimers()
  const pages = Array.from({ length: 9 }, () => templatePage('blank', 'letter'))
  const id = await recordNotebook('reordered', DETAILS, pages)
  await openReader({ id })
  fireEvent.press(screen.getByTestId('page-indicator'))
  fireEvent.changeText(screen.getByTestId('page-input'), '9')
  fireEvent(screen.getByTestId('page-input'), 'submitEditing')
  await runUntil(() => screen.queryByText('page 9 / 9'))

  await act(() => movePage(id, pages[0].id, 4))
  fireEvent.press(screen.getByTestId('history-back'))
  expect(screen.getByTestId('page-indicator')).toHaveTextContent('page 5 / 9')
})
