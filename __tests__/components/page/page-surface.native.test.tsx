import { act, render, screen } from '@testing-library/react-native'
import { PixelRatio } from 'react-native'

import { OPENING_MS, pdfViews } from '@/__tests__/stand-ins/pdf-view'
import { PageSurface } from '@/components/page/page-surface'
import { needsPatch } from '@/utils/page/tiles.helpers'

const LETTER = { width: 612, height: 792 }
const document = { record: { fileUri: 'library/a b.pdf' }, password: 'secret' }
const DRAWN = { nativeEvent: { message: 'loadComplete|1|612|792|[]' } }
const onPainted = jest.fn()

const surface = (view = {}) => (
  <PageSurface
    document={document}
    page={41}
    size={LETTER}
    zoom={0.5}
    visible
    previewOnly={false}
    area={null}
    onPainted={onPainted}
    {...view}
  />
)

const pass = (time) => act(() => jest.advanceTimersByTimeAsync(time))
const finishDrawing = () => pass(OPENING_MS)

/** The style that places each native view, from the bottom up. */
const placements = () =>
  [screen.toJSON()].flat().map(({ props }) => props.style)

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2)
  pdfViews.reset()
})

test('shows one page of the file, laid out at its zoom and scaled into the box', async () => {
  render(surface())
  expect(onPainted).toHaveBeenLastCalledWith(null)
  await finishDrawing()
  expect(onPainted).toHaveBeenLastCalledWith(0.5)
  expect(pdfViews.mounted[0].props).toMatchObject({
    path: expect.stringMatching(/^\/.*\/library\/a b\.pdf$/),
    page: 42,
    password: 'secret',
  })
  expect(placements()).toMatchObject([
    { width: 306, height: 396, transform: [{ scaleX: 2 }, { scaleY: 2 }] },
  ])
})

test('mounts nothing while only previews are drawn, and keeps what it has', async () => {
  render(surface({ previewOnly: true }))
  await finishDrawing()
  expect(pdfViews.mounts).toEqual([])
  screen.update(surface())
  await finishDrawing()
  screen.update(surface({ previewOnly: true, zoom: 1 }))
  await finishDrawing()
  expect(pdfViews).toMatchObject({ mounts: [42], reopens: 0 })
  expect(pdfViews.pages()).toEqual([42])
})

test('a new zoom is drawn beneath the old view, which then retires', async () => {
  render(surface())
  await finishDrawing()
  screen.update(surface({ zoom: 1 }))
  await pass(OPENING_MS - 1)
  expect(placements()).toMatchObject([{ width: 612 }, { width: 306 }])
  expect(onPainted).toHaveBeenLastCalledWith(0.5)
  await pass(1)
  expect(placements()).toMatchObject([{ width: 612 }])
  expect(onPainted).toHaveBeenLastCalledWith(1)
})

test('quick zooms cut no view short, and end on the last', async () => {
  render(surface())
  for (const zoom of [0.6, 0.7, 0.8, 1.5]) {
    await pass(OPENING_MS / 5)
    screen.update(surface({ zoom }))
  }
  await finishDrawing()
  await finishDrawing()
  expect(placements()).toMatchObject([{ width: 918 }])
  expect(pdfViews).toMatchObject({ mounts: [42, 42], cutShort: 0, reopens: 0 })
})

test('zooms beyond the largest view share one', async () => {
  render(surface({ zoom: 4 }))
  await finishDrawing()
  screen.update(surface({ zoom: 8 }))
  expect(onPainted).toHaveBeenLastCalledWith(8)
  expect(pdfViews.mounts).toHaveLength(1)
})

test('a page is sharp when its view says so, however long that takes', async () => {
  render(surface())
  await pass(0)
  jest.clearAllTimers()
  await pass(60_000)
  expect(onPainted).toHaveBeenLastCalledWith(null)
  act(() => pdfViews.mounted[0].props.onChange(DRAWN))
  expect(onPainted).toHaveBeenLastCalledWith(0.5)
})

test('an old view that draws again does not uncover the new one early', async () => {
  render(surface())
  await finishDrawing()
  screen.update(surface({ zoom: 1 }))
  act(() => pdfViews.mounted[0].props.onChange(DRAWN))
  expect(placements()).toHaveLength(2)
  expect(onPainted).toHaveBeenLastCalledWith(0.5)
})

test('a long page fits one texture, and the patch covers the rest', () => {
  const size = { width: 400, height: 8000 }
  render(surface({ size, zoom: 0.4 }))
  expect(placements()).toMatchObject([{ height: 4096 / 2 }])
  expect(needsPatch(size, 0.4 * 2)).toBe(true)
})

test('a view made for a wrongly guessed shape is never shown stretched', async () => {
  render(surface())
  await pass(1)
  screen.update(surface({ size: { width: 792, height: 612 } }))
  await finishDrawing()
  expect(onPainted).toHaveBeenLastCalledWith(null)
  expect(placements()).toMatchObject([
    { width: 396, opacity: 1 },
    { width: 306, opacity: 0 },
  ])
})
