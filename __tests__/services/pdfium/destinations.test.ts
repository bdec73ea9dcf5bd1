import fc from 'fast-check'

import { utf16Hex } from '@/scripts/documents/pdf-writer'

import {
  rawPdf,
  rewrittenByQpdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

/** Three pages, with an outline entry and a link on the first page for each target. */
const fileWith = (targets, { tree = '', entries = '', linked = targets }) => {
  const onPages = (text) =>
    text.replace(/page(\d)/g, (_, n) => `${targets.length + 5 + n * 3} 0 R`)
  const links = linked.map((to) => `<</Subtype/Link/Rect[0 0 9 9]${to}>>`)
  return rawPdf({
    pages: [
      { entries: onPages(`/Annots[${links.join('')}]`) },
      { entries },
      {},
    ],
    catalog: onPages(`/Outlines 1 0 R/Names<</Dests<<${tree}>>>>`),
    objects: [
      '<</First 2 0 R>>',
      ...targets.map((to, n) =>
        onPages(
          `<</Title(T)${to}${n + 1 < targets.length ? `/Next ${n + 3} 0 R` : ''}>>`,
        ),
      ),
    ],
  })
}

const expectPlaces = (bytes, places, password?) => {
  const document = valueOf(engine.open(sourceOf(bytes), password))
  const links = valueOf(document.links({ page: 0 }))
  expect(links.map(({ target }) => target)).toEqual(places.filter(Boolean))
  expect(document.outline().map((entry) => entry.destination)).toEqual(places)
  document.close()
}

test.each([
  ['/XYZ 30 150', '', 30, 50],
  ['/XYZ null 150', '', null, 50],
  ['/XYZ 30', '', 30, null],
  ['/XYZ', '', null, null],
  ['/XYZ 30 150', '/Rotate 90', 150, 30],
  ['/FitH -32768', '', null, null],
  ['/XYZ 30 -5 0', '', 30, null],
  ['/XYZ 0 0 0', '', 0, null],
  ['/XYZ 30 5 0', '', 30, 195],
  ['/XYZ 9000 150 0', '', null, 50],
  ['/FitR 10 -90 30 -40', '', 10, null],
  ['/XYZ 30 40 0', '/CropBox[0 50 200 200]', 30, null],
  ['/XYZ 30 9000 0', '/Rotate 180', 170, null],
  ['/XYZ 30 20 0', '/UserUnit 2', 60, 360],
])('%s on a page with "%s" leads to %s, %s', (view, entries, x, y) => {
  expectPlaces(fileWith([`/Dest[page1${view}]`], { entries }), [
    { page: 1, x, y },
  ])
})

const keyOf = (name) =>
  /^\w+$/.test(name) ? `(${name})` : `<FEFF${utf16Hex(name)}>`
const leaf = (names, all) =>
  `/Names[${names.map((name) => `${keyOf(name)}[page${all.indexOf(name) % 3}/Fit]`).join('')}]`
const placesOf = (names) =>
  names.map((_, n) => ({ page: n % 3, x: null, y: null }))

test('names are found in any order and under any limits, and unknown ones are not', () => {
  const ALL = ['a', 'B', 'b10', 'b9', 'z', 'Übung', 'вал', '検査']
  const targets = [...ALL, 'lost'].map((name, n) =>
    n % 2 ? `/Dest${keyOf(name)}` : `/A<</S/GoTo/D${keyOf(name)}>>`,
  )
  const order = fc.shuffledSubarray(ALL, { minLength: ALL.length })
  fc.assert(
    fc.property(order, fc.nat(7), (names, cut) => {
      const kids = [names.slice(0, cut), names.slice(cut)].map(
        (part) => `<</Limits[(a)(b)]${leaf(part, ALL)}>>`,
      )
      const tree = cut ? `/Kids[${kids.join('')}]` : leaf(names, ALL)
      expectPlaces(fileWith(targets, { tree }), [...placesOf(ALL), null])
    }),
    { seed: 11, numRuns: 30 },
  )
})

testWith('qpdf')('names out of order are found in an encrypted file', () => {
  const names = ['z', 'm', 'a']
  const plain = fileWith(
    names.map((name) => `/Dest(${name})`),
    { tree: leaf(names, names) },
  )
  const options = '--object-streams=generate --encrypt open owner 256 --'
  expectPlaces(rewrittenByQpdf(plain, options), placesOf(names), 'open')
})

test('a long flat list gives each outline entry its own place', () => {
  const names = Array.from({ length: 10_000 }, (_, n) => `n${10_000 + n}`)
  const list = names.map((name, n) => `(${name})[page${n % 3}/Fit]`)
  const bytes = fileWith(
    names.map((name) => `/Dest(${name})`),
    { tree: `/Names[${list.join('')}]`, linked: [] },
  )
  const outline = valueOf(engine.open(sourceOf(bytes))).outline()
  expect(outline.map((entry) => entry.destination)).toEqual(placesOf(names))
})
