import fc from 'fast-check'

import { edited } from '@/utils/ink/ink-edit.helpers'
import {
  nextStep,
  withEdit,
  withoutSheet,
} from '@/utils/ink/ink-history.helpers'

const ALL = [0, 1, 2]
const sheets = ALL.map((pageIndex) => ({ ownerId: 'manual', pageIndex }))

/** The real history and pages, beside a model: a plain map that refuses a stale edit. */
const session = () => {
  let history = { undo: [], redo: [] }
  let ink = ALL.map(() => [])
  const model = new Map()
  let made = 0
  const apply = (edit) => {
    for (const stroke of edit.removed) {
      if (model.get(stroke.id) !== stroke) throw new Error('It is not there')
      model.delete(stroke.id)
    }
    for (const stroke of edit.added) {
      if (model.has(stroke.id)) throw new Error('It is there already')
      model.set(stroke.id, stroke)
    }
    ink = ink.map((strokes, page) => edited(sheets[page], strokes, edit))
  }
  const edit = (removed, added) => {
    if (removed.length + added.length === 0) return false
    history = withEdit(history, { removed, added })
    apply({ removed, added })
    return true
  }
  const step = (way, pages) => {
    const inView = pages.map((page) => sheets[page])
    const next = nextStep(history, way, inView)
    if (!next) return false
    history = next.history
    apply(next.edit)
    return true
  }
  const fresh = (like) => ({ ...like, id: `${++made}`, createdAt: made })
  const change =
    (make) =>
    (page, every = 1, to?) => {
      const chosen = ink[page].filter((_, index) => index % every === 0)
      return edit(
        chosen,
        chosen.flatMap((stroke) => make(stroke, to)),
      )
    }
  return {
    step,
    model: () => new Set(model.values()),
    shown: () => new Set(ink.flat()),
    counts: () => ink.map((strokes) => strokes.length),
    draw: (page, times = 1) => {
      for (let time = 0; time < times; time++) edit([], [fresh(sheets[page])])
    },
    line: (page) => edit([], [fresh(sheets[page])]),
    move: change((stroke, to) => ({ ...stroke, ...sheets[to] })),
    recolor: change((stroke) => ({ ...stroke, colorHex: `${++made}` })),
    cut: change((stroke) => [fresh(stroke), fresh(stroke)]),
    erase: change(() => []),
    forget: (page) => (history = withoutSheet(history, sheets[page])),
    exhaust: (way, ...pages) => {
      while (step(way, pages));
    },
  }
}

const page = fc.constantFrom(...ALL)
const anyEdit = fc.tuple(
  fc.constantFrom('line', 'move', 'move', 'recolor', 'cut', 'erase'),
  page,
  fc.integer({ min: 1, max: 3 }),
  page,
)
const check = (view, run) => {
  const anyStep = fc.tuple(fc.constantFrom('undo', 'undo', 'redo'), view)
  const actions = fc.array(fc.oneof(anyEdit, anyStep), {
    maxLength: 60,
    size: 'max',
  })
  fc.assert(fc.property(actions, run), { seed: 11, numRuns: 300 })
}
const BACK = { undo: 'redo', redo: 'undo' }

test('on any pages in view, a step fits the ink, and the other way takes it back', () => {
  check(fc.subarray(ALL, { minLength: 1, maxLength: 2 }), (actions) => {
    const ink = session()
    for (const [name, ...values] of actions) {
      const before = ink.model()
      if (!BACK[name]) ink[name](...values)
      else if (ink.step(name, values[0])) {
        ink.step(BACK[name], values[0])
        expect(ink.model()).toEqual(before)
        ink.step(name, values[0])
      }
    }
    expect(ink.shown()).toEqual(ink.model())
    for (const each of ALL) ink.exhaust('undo', each)
    expect(ink.counts()).toEqual([0, 0, 0])
  })
})

test('with every page in view, undo and redo walk a stack of snapshots', () => {
  check(fc.constant(ALL), (actions) => {
    const ink = session()
    const snapshots = { undo: [], redo: [] }
    for (const [name, ...values] of actions) {
      const before = ink.model()
      if (!BACK[name]) {
        if (!ink[name](...values)) continue
        snapshots.undo.push(before)
        snapshots.redo = []
      } else if (snapshots[name].length > 0) {
        ink.step(name, ALL)
        expect(ink.shown()).toEqual(snapshots[name].pop())
        snapshots[BACK[name]].push(before)
      }
    }
  })
})

test('undoing a move takes back what was done to the stroke on the other page', () => {
  const { draw, move, cut, step, counts } = session()
  draw(0)
  move(0, 1, 1)
  cut(1)
  draw(1)
  step('undo', [0])
  expect(counts()).toEqual([1, 1, 0])
  step('redo', [0])
  expect(counts()).toEqual([0, 3, 0])
})

test('redo does not bring back a stroke that was deleted on another page', () => {
  const { draw, move, recolor, erase, step, exhaust, counts } = session()
  draw(0)
  move(0, 1, 1)
  recolor(1)
  step('undo', [1])
  step('undo', [1])
  erase(0)
  exhaust('redo', ...ALL)
  expect(counts()).toEqual([0, 0, 0])
})

test('no step moves ink onto a deleted page', () => {
  const { draw, move, forget, exhaust, counts } = session()
  draw(0)
  move(0, 1, 1)
  forget(0)
  exhaust('undo', 1)
  expect(counts()).toEqual([0, 1, 0])
})

test('each page has 100 steps of its own, and only the page in view takes them', () => {
  const { draw, exhaust, counts } = session()
  draw(0, 103)
  draw(1, 100)
  exhaust('undo', 0)
  expect(counts()).toEqual([3, 100, 0])
  exhaust('undo', 1)
  exhaust('redo', 0)
  expect(counts()).toEqual([103, 0, 0])
})

test("a new stroke ends its own page's redo, and no other's", () => {
  const { draw, exhaust, counts } = session()
  for (const page of [0, 1]) {
    draw(page, 5)
    exhaust('undo', page)
  }
  draw(0, 1)
  for (const page of [0, 1]) exhaust('redo', page)
  expect(counts()).toEqual([1, 5, 0])
})
