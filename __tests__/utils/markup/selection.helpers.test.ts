import fc from 'fast-check'

import {
  hasPublicFiles,
  PUBLIC_FILES,
  rawPdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from '@/__tests__/services/pdfium/support'
import { centreOf, distanceTo } from '@/utils/common/rect.helpers'
import { markAt, menuPlace, underlineOf } from '@/utils/markup/mark.helpers'
import {
  glyphNear,
  glyphRange,
  handlePlace,
  quadsOf,
} from '@/utils/markup/selection.helpers'
import { glyphBox, inkedIn } from '@/utils/text/text-boxes.helpers'
import { withLines } from '@/utils/text/text-lines.helpers'

const testPublic = testWith('the public test files', hasPublicFiles)

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const textOf = (file) =>
  withLines(valueOf(valueOf(engine.open(sourceOf(file))).glyphs({ page: 0 })))

const publicText = (name) =>
  textOf(PUBLIC_FILES.find(({ file }) => file === name).path)

const typeset = (contents, rotate = 0) => {
  const font = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>'
  const entries = `/Rotate ${rotate}/CropBox[5 20 200 190]/Resources<</Font<</F${font}>>>>`
  return textOf(
    rawPdf({
      pages: [{ entries, contents: `BT /F 10 Tf 14 TL ${contents} ET` }],
    }),
  )
}

const selectionOf = (text, words) => {
  const start = text.text.indexOf(words)
  return { page: 0, text, start, end: start + words.length }
}

test.each([
  [0, { x: 0, y: 1 }, { x: -1, y: 1 }, { x: 1, y: 1 }],
  [90, { x: -1, y: 0 }, { x: -1, y: -1 }, { x: -1, y: 1 }],
  [180, { x: 0, y: -1 }, { x: 1, y: -1 }, { x: -1, y: -1 }],
  [270, { x: 1, y: 0 }, { x: 1, y: 1 }, { x: 1, y: -1 }],
])(
  'text turned by %i° keeps its order, underline and handles',
  (rotate, foot, start, end) => {
    const text = typeset("30 150 Td (one two) Tj (three) ' (four) '", rotate)
    expect(text.text).toBe('one two\nthree\nfour\n')
    const selection = selectionOf(text, 'two\nthree')
    const quads = quadsOf(selection)
    const sides = quads.map((quad) => {
      const [middle, line] = [quad, underlineOf(quad)].map(centreOf)
      return {
        x: Math.sign(line.x - middle.x),
        y: Math.sign(line.y - middle.y),
      }
    })
    expect(sides).toEqual([foot, foot])
    expect(handlePlace(selection, 'start').away).toEqual(start)
    expect(handlePlace(selection, 'end').away).toEqual(end)
    expect(distanceTo(quads[1], handlePlace(selection, 'end'))).toBeCloseTo(0)
  },
)

test('a finger past the end of a short line stays on it, and in its column', () => {
  const text = typeset(
    "10 150 Td (the left column is wide) Tj (end.) ' (and then it goes on too) ' " +
      "115 28 Td (right) Tj (column) ' (here) '",
  )
  const { y } = centreOf(text.lines[1])
  expect(text.text[glyphNear(text, { x: 100, y })]).toBe('.')
  expect(text.text[glyphNear(text, { x: 118, y })]).toBe('c')
})

testPublic.each([
  'tracemonkey.pdf',
  'issue11656.pdf',
  'ArabicCIDTrueType.pdf',
  'vertical.pdf',
  'copy_paste_ligatures.pdf',
])(
  'in %s, a selection covers the characters touched and those between',
  (name) => {
    const text = publicText(name)
    const inked = inkedIn(text, { start: 0, end: text.text.length })
    const middleOf = (index) => centreOf(glyphBox(text, index))
    const touched = (index) =>
      glyphRange(text, glyphNear(text, middleOf(index)))
    fc.assert(
      fc.property(fc.nat(inked.length - 1), fc.nat(300), (first, more) => {
        const wanted = inked.slice(first, first + more + 1)
        const { start } = touched(wanted[0])
        const { end } = touched(wanted.at(-1))
        const quads = quadsOf({ page: 0, text, start, end })
        const isMissed = (index) =>
          index < start ||
          index >= end ||
          quads.every((quad) => distanceTo(quad, middleOf(index)) > 0)
        expect(wanted.filter(isMissed)).toEqual([])
        // A ligature at each end adds up to two letters.
        expect(end - start).toBeLessThanOrEqual(wanted.at(-1) - wanted[0] + 5)
      }),
      { seed: 5 },
    )
  },
)

testPublic('Hebrew and vertical Japanese start on the right', () => {
  const word = selectionOf(publicText('issue11656.pdf'), 'עולם')
  const [start, end] = ['start', 'end'].map((edge) => handlePlace(word, edge))
  expect(start.x - end.x).toBeCloseTo(quadsOf(word)[0].width)
  expect(start.away).toEqual({ x: 1, y: 1 })
  expect(publicText('vertical.pdf').text).toBe('あいうえお\n日本語\n')
})

test('a tap finds a short mark inside a long one', () => {
  const [long, short] = [100, 20].map((width) => ({
    textStart: 0,
    textEnd: width,
    quads: [{ x: 0, y: 0, width, height: 10 }],
  }))
  const tapped = [10, 25, 105, 120].map((x) =>
    markAt([long, short], { x, y: 5 }, 8),
  )
  expect(tapped).toEqual([short, long, long, undefined])
})

test('the menu stays in the view, wherever the selection is', () => {
  const [menu, view] = [
    { width: 300, height: 46 },
    { width: 360, height: 600 },
  ]
  const corner = fc.integer({ min: -900, max: 600 })
  const boxes = fc.record({
    x: corner,
    y: corner,
    width: fc.nat(2000),
    height: fc.nat(2000),
  })
  fc.assert(
    fc.property(boxes, (text) => {
      fc.pre(text.y + text.height >= 0)
      const { x, y } = menuPlace(text, menu, view)
      const margins = [
        x,
        y,
        view.width - x - menu.width,
        view.height - y - menu.height,
      ]
      expect(Math.min(...margins)).toBeGreaterThan(0)
    }),
    { seed: 5 },
  )
})
