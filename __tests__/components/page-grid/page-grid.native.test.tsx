import {
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native'
import { Image } from 'expo-image'
import { PaperProvider } from 'react-native-paper'

import {
  mountedPages,
  runFor,
  runUntil,
  untilSharp,
} from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { touchDown } from '@/__tests__/stand-ins/finger'
import { shelve } from '@/__tests__/stand-ins/shelf'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { saveDocument } from '@/controllers/stores/documents.store'
import { addBookmark } from '@/services/bookmarks/bookmarks.service'
import { saveEdit } from '@/services/ink/strokes.service'
import { rememberTabPosition } from '@/services/reader/positions.service'
import { openTab } from '@/services/reader/reading.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const TOP = { offsetX: 0, offsetY: 0, zoom: 1, fit: 'width' }

const cellNodes = () => screen.queryAllByTestId(/^thumbnail-\d+$/)
const cells = () =>
  cellNodes()
    .map(({ props }) => Number(props.testID.split('-')[1]))
    .sort((one, other) => one - other)
const pictures = () =>
  within(screen.getByTestId('pages-grid')).UNSAFE_queryAllByType(Image)
const untilDrawn = () => runUntil(() => pictures().length === cells().length)

const layOut = (width, height) =>
  fireEvent(screen.getByTestId('pages-room'), 'layout', {
    nativeEvent: { layout: { width, height } },
  })

const openGrid = async (prepare = async (_id) => {}) => {
  const record = await shelve('manual-3000')
  saveDocument(record)
  await prepare(record.id)
  const tab = openTab(record.id)
  rememberTabPosition(tab, { ...TOP, page: 1499 })
  render(<ReaderScreen tab={tab} onBack={() => {}} />, {
    wrapper: PaperProvider,
  })
  await untilSharp()
  await runUntil(() => screen.queryByTestId('reader-pages'))
  fireEvent.press(screen.getByTestId('reader-pages'))
  await runUntil(() => screen.queryByTestId('pages-room'))
  layOut(382, 680)
  await untilDrawn()
}

beforeEach(() => {
  // The engine's threads answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
})

test('a fling draws none of the pages that fly past, and stopping it opens none', async () => {
  await openGrid()
  expect(cells()).toContain(1500)
  const mounted = cells().length
  fireEvent(pictures()[0], 'load')
  expect(cellNodes()[0].props.dataSet.state).toBe('drawn')

  engineHost.requests.length = 0
  const finger = touchDown('grid-drag', { x: 100, y: 600 })
  for (let frame = 0; frame < 20; frame += 1) await finger.move({ y: -150 })
  finger.lift()
  const [liftedAt] = cells()
  await runFor(200)
  expect(cells()[0]).toBeGreaterThan(liftedAt + 10)
  expect(cells()).toHaveLength(mounted)
  const drawn = engineHost.requests.filter(({ name }) => name === 'thumbnail')
  expect(drawn.length).toBeLessThanOrEqual(6)

  touchDown('grid-drag', { x: 100, y: 300 }).lift()
  await runFor(32)
  fireEvent.press(cellNodes()[0])
  await runFor(200)
  await untilDrawn()

  const wanted = cells()[10]
  layOut(664, 330)
  await runUntil(() => cells().length !== mounted)
  fireEvent.press(screen.getByTestId(`thumbnail-${wanted}`))
  await runUntil(() => mountedPages().includes(wanted))
  expect(cells()).toEqual([])
})

test('the scroller reaches the last page, and a screen reader can step back', async () => {
  await openGrid()
  const finger = touchDown('scroller-drag', { x: 20, y: 340 })
  await finger.move({ y: 400 })
  finger.lift()
  await runUntil(() => cells().includes(3000))
  for (let step = 0; step < 2; step += 1)
    fireEvent(screen.getByTestId('pages-scroller'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    })
  await runUntil(() => !cells().includes(3000))
  expect(cells()).toContain(2975)
})

test('the filter leaves the pages with bookmarks or ink', async () => {
  await openGrid(async (id) => {
    await addBookmark(id, 'Wiring', { ...TOP, page: 2799 })
    await addBookmark(id, 'Fuses', { ...TOP, page: 6 })
    await addBookmark('another document', 'Index', { ...TOP, page: 9 })
    const stroke = {
      id: 'stroke',
      ownerId: id,
      pageIndex: 6,
      createdAt: 0,
      tool: 'pen',
      colorHex: '#0000ff',
      widthMm: 1,
      points: [{ x: 50, y: 50, pressure: 0.5 }],
    }
    await saveEdit({ removed: [], added: [stroke] })
  })
  fireEvent.press(screen.getByTestId('pages-filter'))
  await runUntil(() => cells().length === 0)
  layOut(382, 680)
  await runUntil(() => cells().length > 0)
  expect(cells()).toEqual([7, 2800])
  expect(
    screen.getByLabelText(/^Page 7.*, bookmark, handwriting$/),
  ).toBeTruthy()
  expect(screen.queryByTestId('pages-scroller')).toBeNull()
})
