import { act, renderHook } from '@testing-library/react-native'

import { useResultWindow } from '@/hooks/search/use-result-window'
import { runningTotals, UNREAD } from '@/utils/search/search-hits.helpers'

const ROW = 50

/** A list that, as on Android, scrolls no further than it has been laid out. */
const openList = (counts, current) => {
  let [offset, laidOut] = [0, 0]
  const scrollTo = ({ y }) => (offset = Math.min(y, Math.max(laidOut - 200, 0)))
  const list = { current: { scrollTo } }
  const { result, rerender } = renderHook(
    (props) =>
      useResultWindow({
        list,
        totals: runningTotals(props.counts),
        current: props.current,
        rowHeight: ROW,
        height: 200,
      }),
    { initialProps: { counts, current } },
  )
  const tellOffset = () =>
    act(() =>
      result.current.handlers.onScroll({
        nativeEvent: { contentOffset: { y: offset } },
      }),
    )
  const layOut = () => {
    tellOffset()
    laidOut = result.current.contentHeight
    act(() => result.current.handlers.onContentSizeChange(390, laidOut))
    tellOffset()
  }
  layOut()
  return {
    result,
    update: (props) => {
      rerender(props)
      layOut()
    },
    scrollBy: (pixels) => {
      scrollTo({ y: offset + pixels })
      layOut()
    },
    yOf: ({ page, onPage }) =>
      result.current.rows.find(
        (row) => row.page === page && row.onPage === onPage,
      )?.top - offset,
  }
}

test('rows hold still while hits arrive above them', () => {
  const counts = Int32Array.of(UNREAD, UNREAD, 3, 40)
  const current = { page: 3, onPage: 0 }
  const list = openList(counts, current)
  expect(list.yOf(current)).toBe(ROW)
  counts[0] = 700
  list.update({ counts, current })
  expect(list.yOf(current)).toBe(ROW)

  list.scrollBy(120)
  counts[1] = 20_000
  list.update({ counts, current })
  expect(list.yOf(current)).toBe(ROW - 120)
})

test('a million hits mount a screen of rows, and each can be reached', () => {
  const counts = new Int32Array(100_000).fill(10)
  const list = openList(counts, { page: 0, onPage: 0 })
  for (let step = 0; step < 10; step++) list.scrollBy(4000 * ROW)
  expect(list.yOf({ page: 4000, onPage: 0 })).toBe(0)

  const last = { page: 99_999, onPage: 9 }
  list.update({ counts, current: last })
  expect(list.yOf(last)).toBe(150)
  list.scrollBy(-10 * ROW)
  expect(list.yOf({ page: 99_998, onPage: 9 })).toBe(150)
  expect(list.result.current.rows.length).toBeLessThan(14)
  expect(list.result.current.contentHeight).toBeLessThan(2 ** 20)
})
