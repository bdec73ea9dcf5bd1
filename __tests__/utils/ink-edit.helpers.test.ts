import { afterStep, edited, nextStep, withEdit } from '@/utils/ink-edit.helpers'

const sheets = [0, 1].map((pageIndex) => ({ ownerId: 'manual', pageIndex }))

const session = () => {
  let history = { undo: [], redo: [] }
  let ink = [[], []]
  let made = 0
  const apply = (edit) => {
    ink = ink.map((strokes, page) => edited(sheets[page], strokes, edit))
  }
  return {
    counts: () => ink.map((strokes) => strokes.length),
    draw: (page, times) => {
      for (let time = 0; time < times; time++) {
        const stroke = { ...sheets[page], id: `${++made}`, createdAt: made }
        const edit = { removed: [], added: [stroke] }
        history = withEdit(history, edit)
        apply(edit)
      }
    },
    exhaust: (way, page) => {
      for (let step; (step = nextStep(history, way, [sheets[page]]));) {
        history = afterStep(history, way, step)
        apply(step)
      }
    },
  }
}

test('each page has 100 steps of its own, and only the page in view takes them', () => {
  const { draw, exhaust, counts } = session()
  draw(0, 103)
  draw(1, 100)
  exhaust('undo', 0)
  expect(counts()).toEqual([3, 100])
  exhaust('undo', 1)
  exhaust('redo', 0)
  expect(counts()).toEqual([103, 0])
})

test("a new stroke ends its own page's redo, and no other's", () => {
  const { draw, exhaust, counts } = session()
  for (const page of [0, 1]) {
    draw(page, 5)
    exhaust('undo', page)
  }
  draw(0, 1)
  for (const page of [0, 1]) exhaust('redo', page)
  expect(counts()).toEqual([1, 5])
})
