import fc from 'fast-check'

import { PAPERS } from '@/constants/notebook'
import { PILL_ROW } from '@/constants/viewport'
import { positionShowing } from '@/utils/notebook/whiteboard.helpers'
import { pointInView } from '@/utils/viewport/scene.helpers'
import { sceneAt } from '@/utils/viewport/scene-moves.helpers'

const BOARD = { endless: true, pageCount: 1, sizeOf: () => PAPERS.infinite }
const far = fc.integer({ min: -1e6, max: 1e6 })
const line = fc.record({
  widthMm: fc.constant(0.5),
  points: fc.array(fc.record({ x: far, y: far }), {
    minLength: 1,
    maxLength: 3,
  }),
})
const views = fc.constantFrom(
  { width: 390, height: 755 },
  { width: 844, height: 345 },
)

test('all ink comes to lie between the toolbar and the page bar', () =>
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), views, (lines, view) => {
      const room = { view, headroom: 112 }
      const position = positionShowing(lines, PAPERS.infinite, room)
      const scene = sceneAt(BOARD, position, view, room)
      for (const point of lines.flatMap(({ points }) => points)) {
        const { x, y } = pointInView(scene, 0, point)
        expect(Math.abs(x - view.width / 2)).toBeLessThan(view.width / 2)
        expect(y).toBeGreaterThan(room.headroom)
        expect(y).toBeLessThan(view.height - PILL_ROW)
      }
    }),
    { seed: 7 },
  ))
