import fc from 'fast-check'

import { FIT_MARGIN, MAX_ZOOM, PAGE_GAP } from '@/constants/viewport'
import { layoutAround } from '@/utils/viewport/page-layout.helpers'
import {
  areaInView,
  currentPage,
  headingOf,
  pagesAhead,
  visibleRange,
  windowRange,
} from '@/utils/viewport/page-window.helpers'
import {
  pageBox,
  pointOnPage,
  pointUnder,
} from '@/utils/viewport/scene.helpers'
import {
  allowedZoom,
  lifted,
  OPENING_POSITION,
  sceneAt,
  scrolled,
  topOfPage,
  withLayout,
  zoomed,
} from '@/utils/viewport/scene-moves.helpers'

fc.configureGlobal({ seed: 2415, numRuns: 300 })

const between = (min, max) => fc.integer({ min, max })
const size = (min, max) =>
  fc.record({ width: between(min, max), height: between(min, max) })
const pageSizes = fc.array(size(200, 2000), { minLength: 1, maxLength: 7 })
const columnOf = (sizes, pageCount = 100_000) => ({
  pageCount,
  sizeOf: (page) => sizes[page % sizes.length],
  onSizesChanged: () => () => {},
})

/** Somewhere in the middle of 100,000 pages of mixed sizes. */
const anywhere = fc
  .record({
    sizes: pageSizes,
    view: size(320, 1400),
    page: between(200, 99_800),
    offsetX: between(-500, 500),
    offsetY: between(0, 200),
    percent: between(30, 800),
    fit: fc.constantFrom(null, null, 'width', 'page', 'text'),
  })
  .map(({ sizes, view, percent, fit, ...at }) => {
    const column = columnOf(sizes)
    const text = {
      pageWidth: sizes[0].width,
      share: 0.7,
      centres: [0.45, 0.55],
    }
    const position = {
      ...at,
      zoom: percent / 100,
      fit: fit === 'text' ? text : fit,
    }
    return { column, scene: sceneAt(column, position, view) }
  })

const check = (...parts) => fc.assert(fc.property(...parts))

test('the visible pages are those whose boxes meet the view', () => {
  check(anywhere, ({ scene }) => {
    const { first, last } = visibleRange(scene)
    for (let page = first - 2; page <= last + 2; page++) {
      const { y, height } = pageBox(scene, page)
      const overlap = Math.min(y + height, scene.view.height) - Math.max(y, 0)
      if (Math.abs(overlap) < 1e-6) continue
      expect(overlap > 0).toBe(page >= first && page <= last)
    }
  })
})

test('scrolling moves every page by exactly the pixels asked', () => {
  check(anywhere, between(-1500, 1500), ({ scene }, y) => {
    const after = scrolled(scene, { x: 0, y })
    const { page, offsetY } = after.position
    expect(pageBox(scene, page).y - pageBox(after, page).y).toBeCloseTo(y, 6)
    expect(offsetY).toBeGreaterThan(-1e-6)
  })
})

test('a pinch keeps the point under the fingers', () => {
  const share = between(10, 90).map((percent) => percent / 100)
  check(share, share, between(200, 800), (across, down, percent) => {
    const column = columnOf([{ width: 612, height: 792 }])
    const view = { width: 820, height: 1180 }
    const start = topOfPage(OPENING_POSITION, 70_000)
    const scene = sceneAt(column, start, view)
    const from = { x: view.width * across, y: view.height * down }
    const to = { x: from.x, y: from.y + 40 }
    const held = pointUnder(scene, from)
    const scale = { zoom: percent / 100, fit: null }
    const now = pointOnPage(zoomed(scene, scale, from, to), held.page, to)
    expect(now.x).toBeCloseTo(held.x, 6)
    expect(now.y).toBeCloseTo(held.y, 6)
  })
})

test('zoom stops at 800% and can always be 100%', () => {
  check(anywhere, ({ scene }) => {
    expect(allowedZoom(scene, 50)).toBe(MAX_ZOOM)
    expect(allowedZoom(scene, 1)).toBe(1)
    expect(allowedZoom(scene, 0)).toBeGreaterThan(0)
  })
})

test('the page being read stays still when other sizes arrive', () => {
  check(anywhere, pageSizes, ({ column, scene }, sizes) => {
    const page = currentPage(scene)
    const measured = {
      ...column,
      sizeOf: (each) => (each === page ? column : columnOf(sizes)).sizeOf(each),
    }
    const after = pageBox(withLayout(scene, layoutAround(measured, page)), page)
    expect(after.x).toBeCloseTo(pageBox(scene, page).x, 6)
    expect(after.y).toBeCloseTo(pageBox(scene, page).y, 6)
  })
})

test('hiding and showing the top bar moves no page on the screen', () => {
  check(anywhere, between(1, 4), between(-1e4, 1e4), (place, pageCount, y) => {
    const { position, view } = place.scene
    const start = sceneAt({ ...place.column, pageCount }, position, view)
    const shown = scrolled(start, { x: 0, y })
    const hidden = scrolled(lifted(start, 89), { x: 0, y })
    for (const [before, lift] of [
      [shown, 89],
      [hidden, 0],
    ]) {
      const [was, is] = [pageBox(before, 0), pageBox(lifted(before, lift), 0)]
      expect(is.y - lift).toBeCloseTo(was.y - before.lift, 4)
      expect(is.x).toBeCloseTo(was.x, 4)
      expect(is.zoom).toBeCloseTo(was.zoom, 9)
    }
  })
})

test('a stored position comes back exactly', () => {
  check(anywhere, ({ column, scene }) => {
    const stored = JSON.parse(JSON.stringify(scene.position))
    expect(sceneAt(column, stored, scene.view).position).toEqual(stored)
  })
})

test('a fitted view fits pages of every size, at the same place, in any pane', () => {
  check(pageSizes, size(320, 1400), (sizes, view) => {
    const column = columnOf(sizes)
    const at = { ...OPENING_POSITION, page: 420, offsetY: 120 }
    const scene = sceneAt(column, at, view)
    for (let page = 417; page < 424; page++) {
      expect(pageBox(scene, page).x).toBeCloseTo(FIT_MARGIN)
      expect(pageBox(scene, page).width).toBeCloseTo(
        view.width - 2 * FIT_MARGIN,
      )
    }
    expect(scene.position).toMatchObject({ page: 420, offsetY: 120 })
  })
})

test('every page can be jumped to, the last too', () => {
  check(anywhere, between(1, 9), fc.nat(), (place, pageCount, pick) => {
    const column = { ...place.column, pageCount }
    const { position, view } = place.scene
    const page = pick % pageCount
    const scene = sceneAt(column, topOfPage(position, page), view)
    expect(currentPage(scene)).toBe(page)
    const gap = page === 0 ? PAGE_GAP * scene.position.zoom : 0
    expect(pageBox(scene, page).y).toBeCloseTo(gap)
  })
})

test('scrolling never leaves the document', () => {
  check(pageSizes, size(320, 1400), between(-1e6, 1e6), (sizes, view, y) => {
    const column = columnOf(sizes, 5)
    const start = sceneAt(column, OPENING_POSITION, view)
    const scene = scrolled(start, { x: y, y })
    const box = pageBox(scene, currentPage(scene))
    expect(box.y).toBeLessThan(view.height)
    expect(box.y + box.height).toBeGreaterThan(0)
  })
})

test('a large page is asked for what shows of it, and little more', () => {
  check(anywhere, ({ column, scene }) => {
    const page = currentPage(scene)
    const { width, height } = column.sizeOf(page)
    const area = areaInView(scene, page) ?? { x: 0, y: 0, width, height }
    const { view } = scene
    const from = pointOnPage(scene, page, { x: 0, y: 0 })
    const to = pointOnPage(scene, page, { x: view.width, y: view.height })
    expect(area.x).toBeLessThanOrEqual(Math.max(from.x, 0))
    expect(area.y).toBeLessThanOrEqual(Math.max(from.y, 0))
    expect(area.x + area.width + 1e-6).toBeGreaterThan(Math.min(to.x, width))
    expect(area.y + area.height + 1e-6).toBeGreaterThan(Math.min(to.y, height))
    const side = Math.max(view.width, view.height) + 641
    expect(
      area.width * area.height * pageBox(scene, page).zoom ** 2,
    ).toBeLessThan(side ** 2)
  })
})

test('the window is the visible pages and two neighbours in all', () => {
  const seen = { first: 10, last: 11 }
  expect(windowRange(seen, 100)).toEqual({ first: 9, last: 12 })
  const few = fc.nat(4)
  check(few, few, few, (first, more, after) => {
    const last = first + more
    const count = last + 1 + after
    const range = windowRange({ first, last }, count)
    expect(range.first).toBeGreaterThanOrEqual(0)
    expect(range.first).toBeLessThanOrEqual(first)
    expect(range.last).toBeGreaterThanOrEqual(last)
    expect(range.last - range.first + 1).toBe(Math.min(more + 3, count))
  })
})

test('showing a page asks for no more sizes in a longer document', () => {
  const asked = (pageCount) => {
    const sizeOf = jest.fn(() => ({ width: 612, height: 792 }))
    const column = { pageCount, sizeOf }
    const at = topOfPage(OPENING_POSITION, 2500)
    sceneAt(column, at, { width: 390, height: 844 })
    return sizeOf.mock.calls.length
  }
  expect(asked(100_000)).toBe(asked(3000))
})

test('the pages ahead are the next to enter the window, and only in a scroll', () => {
  const seen = { first: 10, last: 11 }
  const after = (first, last) =>
    pagesAhead({ first, last }, headingOf(seen, { first, last }), 100)
  expect(after(10, 12)).toEqual([14, 15])
  expect(after(9, 10)).toEqual([7, 6])
  expect(after(50, 51)).toEqual([])
  expect(after(9, 12)).toEqual([])
  check(fc.nat(20), fc.nat(4), fc.constantFrom(-1, 1), (first, more, way) => {
    const now = { first, last: first + more }
    const before = { first: first - way, last: now.last - way }
    const mounted = windowRange(now, 25)
    for (const page of pagesAhead(now, headingOf(before, now), 25)) {
      expect(way > 0 ? page > mounted.last : page < mounted.first).toBe(true)
      expect(page >= 0 && page < 25).toBe(true)
    }
  })
})
