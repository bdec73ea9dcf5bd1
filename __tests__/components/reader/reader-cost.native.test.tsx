// What a phone pays for, counted: renders, native views and engine calls.
import { screen, within } from '@testing-library/react-native'
import { Image } from 'expo-image'

import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { nextFrame, touchDown } from '@/__tests__/stand-ins/finger'
import { pdfViews } from '@/__tests__/stand-ins/pdf-view'
import { shelve } from '@/__tests__/stand-ins/shelf'
import { saveDocument } from '@/controllers/stores/documents.store'
import { recallThumbnail } from '@/services/page/thumbnail.service'
import {
  rememberTabPosition,
  tabPosition,
} from '@/services/reader/positions.service'
import { openTab } from '@/services/reader/reading.service'

import {
  mountedPages,
  openReader,
  pageStates,
  react,
  runFor,
  runUntil,
  untilSharp,
} from './phone-reader'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const MIDDLE = { x: 200, y: 600 }
/** A fitted page is 495 high with its gap, so a view of 750 shows three at most. */
const LARGEST_WINDOW = 5

const calls = (name) =>
  engineHost.requests
    .filter((one) => one.name === name)
    .map(({ input }) => input)

const untilPreviewed = () =>
  runUntil(
    () => screen.UNSAFE_queryAllByType(Image).length >= mountedPages().length,
  )

/** The two pages beyond the window, which a settled view previews too. */
const untilPreviewedAhead = ({ fileUri }) =>
  runUntil(() =>
    [0, 1].every((step) =>
      recallThumbnail(fileUri, mountedPages().at(-1) + step),
    ),
  )

const openAt = async (name, pageNumber, beforePages) => {
  const record = await shelve(name)
  saveDocument(record)
  const top = { offsetX: 0, offsetY: 0, zoom: 1, fit: 'width' }
  rememberTabPosition(openTab(record.id), { ...top, page: pageNumber - 1 })
  engineHost.requests.length = 0
  pdfViews.reset()
  await openReader(record, beforePages)
  return record
}

const readAt = async (name, pageNumber) => {
  const record = await openAt(name, pageNumber)
  await runUntil(() => mountedPages().length > 3)
  await untilSharp()
  await untilPreviewed()
  return record
}

const drag = async (finger, step, frames, afterEach = () => {}) => {
  for (let frame = 0; frame < frames; frame += 1) {
    await finger.move(step)
    afterEach()
  }
}

beforeEach(() => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
})
afterEach(() => expect(pdfViews.reopens).toBe(0))

test('mounts a native view for the visible pages and one each side', async () => {
  await readAt('manual-3000', 2500)
  expect(mountedPages()).toEqual([2499, 2500, 2501, 2502])
  expect(pdfViews.pages()).toEqual(mountedPages())
  expect(pdfViews.mounts).toEqual([2500, 2501, 2499, 2502])
})

test.each([
  ['onwards', -1],
  ['backwards', 1],
])('reading %s with pauses mounts each page once', async (_, way) => {
  await readAt('manual-3000', 100)
  const [start] = mountedPages()
  pdfViews.reset()
  for (let turn = 0; turn < 20; turn += 1) {
    const finger = touchDown('viewport-drag', MIDDLE)
    await drag(finger, { y: 13 * way }, 10)
    await runFor(700)
    finger.lift()
    await runFor(700)
  }
  const passed = Math.abs(mountedPages()[0] - start)
  expect(passed).toBeGreaterThanOrEqual(5)
  expect(pdfViews.mounts.length).toBeLessThanOrEqual(1.2 * passed)
})

test('a scroll frame that keeps the window renders nothing', async () => {
  const record = await readAt('manual-3000', 100)
  const finger = touchDown('viewport-drag', MIDDLE)
  // Reading on hides the bars, which brings the end of page 99 into view.
  await drag(finger, { y: -3 }, 60)
  await untilSharp()
  while (screen.UNSAFE_queryAllByType(Image).length < mountedPages().length)
    await new Promise(setImmediate)
  const before = { ...react, ...tabPosition(openTab(record.id)) }
  await drag(finger, { y: -1 }, 50)
  expect(tabPosition(openTab(record.id)).offsetY).toBeGreaterThan(
    before.offsetY + 40,
  )
  expect(react.commits).toBe(before.commits)
})

test('reading onwards mounts each page once, in a bounded window', async () => {
  await readAt('manual-3000', 100)
  await drag(touchDown('viewport-drag', MIDDLE), { y: -16 }, 400, () =>
    expect(mountedPages()).toEqual(expect.arrayContaining(pdfViews.pages())),
  )
  expect(pdfViews.mounts).toContain(114)
  expect(pdfViews.mounts).toEqual([...new Set(pdfViews.mounts)])
  expect(pdfViews.most).toBeLessThanOrEqual(LARGEST_WINDOW)
  expect(pdfViews.cutShort).toBe(0)
})

test('a fast fling mounts no view, and previews only what passes and the next two', async () => {
  const record = await readAt('manual-3000', 100)
  const passed = new Set(mountedPages())
  const note = () => mountedPages().forEach((page) => passed.add(page))
  const finger = touchDown('viewport-drag', MIDDLE)
  await drag(finger, { y: -160 }, 3, note)
  pdfViews.reset()
  finger.lift()
  for (let frame = 0; frame < 250; frame += 1) {
    await nextFrame()
    note()
    if (frame === 20) expect(pdfViews.mounts).toEqual([])
  }
  await untilSharp()
  await untilPreviewed()
  expect(mountedPages()[0]).toBeGreaterThan(106)
  expect(pdfViews.pages()).toEqual(mountedPages())
  expect(pdfViews.most).toBeLessThanOrEqual(LARGEST_WINDOW)
  await untilPreviewedAhead(record)
  const last = mountedPages().at(-1)
  expect(
    calls('thumbnail')
      .map(({ page }) => page + 1)
      .filter(
        (page) => !passed.has(page) && page !== last + 1 && page !== last + 2,
      ),
  ).toEqual([])
})

test.each([
  ['onwards', -1],
  ['backwards', 1],
])('scrolling %s, a page mounts with its preview', async (_, way) => {
  const { fileUri } = await readAt('manual-3000', way > 0 ? 900 : 700)
  const finger = touchDown('viewport-drag', MIDDLE)
  const drawnAhead = () => {
    const next = mountedPages().at(way > 0 ? 0 : -1) - way
    return recallThumbnail(fileUri, next - 1) && next
  }
  await drag(finger, { y: 16 * way }, 40)
  await runUntil(drawnAhead)
  const next = drawnAhead()
  while (!mountedPages().includes(next)) await finger.move({ y: 16 * way })
  const page = within(screen.getByTestId(`page-${next}`))
  expect(page.UNSAFE_queryAllByType(Image)).toHaveLength(1)
})

test('the bars and the neighbours wait for the first sharp page', async () => {
  const record = await readAt('manual-3000', 40)
  screen.unmount()
  await openReader(record, () => {
    expect(mountedPages()).toEqual([40, 41])
    expect(screen.queryByTestId('reader-back')).toBeNull()
  })
  expect(pageStates()).toContain('sharp')
  expect(screen.getByTestId('reader-back')).toBeVisible()
})

test('a slider drag mounts no view until it ends', async () => {
  await readAt('manual-3000', 1)
  const passed = new Set([...mountedPages(), 5, 6])
  const note = () => mountedPages().forEach((page) => passed.add(page))
  pdfViews.reset()
  const finger = touchDown('slider-drag', { x: 11, y: 20 })
  await drag(finger, { x: 3 }, 40, () => {
    note()
    passed.add(screen.getByTestId('page-slider').props['aria-valuenow'])
  })
  await runFor(1000)
  expect(pdfViews.mounts).toEqual([])
  finger.lift()
  await runFor(100)
  await untilSharp()
  await untilPreviewed()
  note()
  expect(mountedPages()[0]).toBeGreaterThan(1900)
  expect([...pdfViews.mounts].sort()).toEqual(mountedPages())
  for (const step of [1, 2]) passed.add(mountedPages().at(-1) + step)
  expect(
    calls('thumbnail').filter(({ page }) => !passed.has(page + 1)),
  ).toEqual([])
})

test('opening 30,000 pages takes the same work as opening 3,000', async () => {
  const workToOpen = async (name) => {
    let measured
    const record = await openAt(name, 2500, () => {
      measured = calls('measure').reduce((sum, { count }) => sum + count, 0)
    })
    await runUntil(() => mountedPages().length > 3)
    await untilSharp()
    await untilPreviewed()
    await untilPreviewedAhead(record)
    screen.unmount()
    const thumbnails = new Set(calls('thumbnail').map(({ page }) => page)).size
    return { measured, thumbnails, views: pdfViews.mounts.length }
  }
  const short = await workToOpen('manual-3000')
  expect(short.measured).toBeLessThanOrEqual(16)
  expect(await workToOpen('manual-30000')).toEqual(short)
})

test('a known document opens and scrolls with the engine down', async () => {
  const record = await readAt('mixed-sizes', 2500)
  const pages = mountedPages()
  screen.unmount()
  engineHost.setUp(false)
  engineHost.requests.length = 0

  await openReader(record)
  await runFor(100)
  await untilSharp()
  expect(pdfViews.pages()).toEqual(pages)
  await drag(touchDown('viewport-drag', MIDDLE), { y: -16 }, 200)
  await untilSharp()
  expect(pdfViews.pages()[0]).toBeGreaterThan(pages.at(-1))
  expect(engineHost.requests).toEqual([])
})

test('the engine draws a page that the native view refuses', async () => {
  await openAt('manual-3000', 10, () => pdfViews.badPages.add(10))
  await runUntil(() => mountedPages().length > 3)
  const tiles = () =>
    screen.UNSAFE_queryAllByType(Image).filter(({ props }) => props.onDisplay)
  await runUntil(() => {
    tiles().forEach(({ props }) => props.onDisplay())
    return pageStates().every((state) => state === 'sharp')
  })
  expect(pdfViews.pages()).toEqual([9, 11, 12])
  expect(new Set(calls('picture').map(({ page }) => page + 1))).toEqual(
    new Set([10]),
  )
})
