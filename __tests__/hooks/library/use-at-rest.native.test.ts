import { act, renderHook } from '@testing-library/react-native'

import { noteLibraryScroll, useHasSlowed } from '@/hooks/library/use-at-rest'

afterEach(() => jest.useRealTimers())

test('a stall in a fling does not end it, and a rest does', async () => {
  jest.useFakeTimers()
  const pass = (ms) => act(async () => jest.advanceTimersByTime(ms))
  await pass(16)
  noteLibraryScroll(4000)
  const { result } = renderHook(useHasSlowed)

  // After a stall, what is overdue runs before the frame's scroll is reported.
  await act(async () => jest.runOnlyPendingTimers())
  noteLibraryScroll(8000)
  await pass(100)
  expect(result.current).toBe(false)

  await pass(100)
  expect(result.current).toBe(true)
})
