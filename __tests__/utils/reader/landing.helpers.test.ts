import fc from 'fast-check'

import { positionFor } from '@/utils/links/links.helpers'
import { currentPage } from '@/utils/viewport/page-window.helpers'
import { pointInView } from '@/utils/viewport/scene.helpers'
import { OPENING_POSITION, sceneAt } from '@/utils/viewport/scene-moves.helpers'

const column = {
  pageCount: 50,
  sizeOf: (page) =>
    page % 3 ? { width: 612, height: 792 } : { width: 1200, height: 700 },
}
const side = fc.integer({ min: 280, max: 1200 })
const scales = fc.oneof(
  fc.record({ fit: fc.constantFrom('width', 'page') }),
  fc.record({ fit: fc.constant(null), zoom: fc.constantFrom(0.5, 1, 4) }),
)

test('a jump shows its place, on the page that the bar names', () => {
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      scales,
      fc.record({ page: fc.nat(40), x: fc.constant(null), y: fc.nat(699) }),
      (view, scale, destination) => {
        const before = sceneAt(column, { ...OPENING_POSITION, ...scale }, view)
        const place = positionFor(destination, before, column)
        const after = sceneAt(column, place, view)
        expect(currentPage(after)).toBe(destination.page)
        const { y } = pointInView(after, destination.page, destination)
        expect(y).toBeGreaterThanOrEqual(0)
        expect(y).toBeLessThan(view.height * 0.55)
      },
    ),
    { seed: 40 },
  )
})
