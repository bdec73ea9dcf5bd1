import { searchLayout } from '@/utils/search/search-layout.helpers'

test.each([
  ['upright', 390, 844, 136, 34, 5],
  ['upright with the keyboard', 390, 844, 136, 370, 2],
  ['small, with the keyboard', 375, 667, 109, 260, 1],
  ['sideways', 844, 390, 45, 21, 2],
  ['sideways with the keyboard', 844, 390, 45, 230, 0],
  ['a tablet', 820, 1180, 69, 20, 6],
])(
  '%s, a line of the page stays in view',
  (_, width, height, paneTop, bottom, rows) => {
    const room = { window: { width, height }, fontScale: 1, paneTop, bottom }
    const { listHeight, rowHeight, coveredHeight } = searchLayout(room)
    expect(Math.floor(listHeight / rowHeight)).toBe(rows)
    expect(height - paneTop - coveredHeight).toBeGreaterThanOrEqual(
      rows > 0 ? 130 : 44,
    )
  },
)
