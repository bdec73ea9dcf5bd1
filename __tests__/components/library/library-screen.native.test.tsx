import fs from 'node:fs'
import { basename } from 'node:path'

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import {
  documents,
  emptyTheLibrary,
  PATIENTLY,
  pdfBytes,
  storedBytes,
  storedFiles,
} from '@/__tests__/services/library/library-fixtures'
import {
  getDocumentAsync,
  INBOX,
  willPick,
} from '@/__tests__/stand-ins/document-picker'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { shelve } from '@/__tests__/stand-ins/shelf'
import LibraryRoute from '@/app/(tabs)/index'
import { Toasts } from '@/components/ui/toasts'
import {
  amendDocument,
  saveDocument,
  useDocumentsStore,
} from '@/controllers/stores/documents.store'
import { createFolder } from '@/controllers/stores/folders.store'
import { recordTable } from '@/services/storage/key-value.service'
import * as dates from '@/utils/common/date.helpers'

jest.mock('expo-document-picker', () =>
  require('@/__tests__/stand-ins/document-picker'),
)
jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({
  useRouter: () => null,
  useIsFocused: () => true,
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}))

const PDF = pdfBytes()
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 }
const onAndroid = Platform.OS === 'android' ? describe : () => {}

const showLibrary = async () => {
  Dimensions.set({ window: PHONE, screen: PHONE })
  render(
    <PaperProvider>
      <LibraryRoute />
      <Toasts />
    </PaperProvider>,
  )
  await act(async () => {})
}

const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })))
const see = (text) => screen.findByText(text, {}, PATIENTLY)

const pickInEmptyLibrary = async (...files) => {
  willPick(...files)
  await showLibrary()
  await press('Import')
}

beforeEach(emptyTheLibrary)

test('the "+" menu imports several files, names the bad one, and keeps one copy of each', async () => {
  willPick(
    { name: 'Re\u0301sume\u0301 #1 100%.PDF', bytes: PDF },
    { name: 'notes.pdf', bytes: Buffer.from('Not a PDF') },
    { name: 'Leaflet.pdf', bytes: pdfBytes(1) },
  )
  await showLibrary()
  expect(screen.getByText('No documents yet')).toBeOnTheScreen()
  await press('Add')
  fireEvent.press(screen.getByTestId('add-import'))

  await see('1 page')
  for (const text of [
    'R\u00e9sum\u00e9 #1 100%',
    '3 pages',
    'Cannot open this file',
    'notes.pdf',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen()
  expect(storedFiles()).toHaveLength(2)
  expect(storedBytes(documents()[0].fileUri).equals(PDF)).toBe(true)
  expect(fs.readdirSync(INBOX)).toEqual([])
})

test('a file past the limit is refused without a copy', async () => {
  await pickInEmptyLibrary({ name: 'huge.pdf', bytes: PDF, size: 5e9 })
  await see('This file is too large')
  expect(storedFiles()).toEqual([])
  expect(fs.readdirSync(INBOX)).toEqual([])
})

test('a picker that fails says so', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('No activity found'))
  await showLibrary()
  await press('Import')
  expect(await see(/could not be chosen/)).toBeOnTheScreen()
})

test('a document shows at the top when its folder is gone, with a badge when its server dropped it', async () => {
  const record = await shelve('mixed-sizes')
  saveDocument({ ...record, folderId: 'gone', isGoneFromServer: true })
  await showLibrary()
  expect(screen.getByText('Removed from server')).toBeOnTheScreen()
  expect(screen.getByTestId('library-item')).toHaveAccessibleName(
    /^mixed-sizes.*Removed from server$/,
  )
})

test('an annotated copy has a badge, its twin shows its ending, and a read one its share', async () => {
  const record = { ...(await shelve('mixed-sizes')), pageCount: 10 }
  const title = 'Centrifugal pump maintenance manual'
  saveDocument({ ...record, title, isAnnotatedCopy: true })
  saveDocument({ ...record, id: 'twin', title: `${title} (updated Jan 2)` })
  const place = { page: 3, offsetX: 0, offsetY: 0, zoom: 1, fitWidth: 612 }
  recordTable('position').put(record.id, place)
  await showLibrary()
  expect(
    screen.getByLabelText(/manual, .*40% read.*Annotated copy$/),
  ).toHaveTextContent(/Annotated copy40%/)
  expect(screen.getByText(/updated Jan 2\)$/)).toHaveProp(
    'ellipsizeMode',
    'head',
  )
})

test('a long press leads to Delete, which asks first', async () => {
  await pickInEmptyLibrary({ name: 'Manual.pdf', bytes: PDF })
  fireEvent(await see('Manual'), 'longPress')
  fireEvent.press(await see('Delete'))
  await see('Delete “Manual”?')
  expect(storedFiles()).toHaveLength(1)
  await press('Delete')
  await see('No documents yet')
  await waitFor(() => expect(storedFiles()).toEqual([]), PATIENTLY)
})

onAndroid('the back button', () => {
  test('ends a search, then goes up a folder at a time', async () => {
    createFolder('Inner', createFolder('Outer', null).id)
    await showLibrary()
    await press(/^Outer/)
    await press(/^Inner/)
    fireEvent.changeText(screen.getByTestId('library-search'), 'xylophone')
    await see('No matching titles')

    for (const name of ['Inner', 'Outer', 'Library']) {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'))
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
      expect(screen.queryByText('No matching titles')).toBeNull()
    }
  })
})

onAndroid('from a content provider', () => {
  test('a slow file shows its progress, and holds up nothing once cancelled', async () => {
    let goOn
    async function* chunks() {
      yield PDF.subarray(0, PDF.length >> 1)
      await new Promise((resolve) => (goOn = resolve))
      yield PDF.subarray(PDF.length >> 1)
    }
    await pickInEmptyLibrary(
      { name: 'slow.pdf', bytes: PDF, chunks },
      { name: 'next.pdf', bytes: PDF, size: null },
    )
    await see('50%')
    expect(screen.getByText('Waiting')).toBeOnTheScreen()

    await press('Cancel slow.pdf')
    await see('next')
    goOn()
    await waitFor(() => expect(storedFiles()).toHaveLength(1), PATIENTLY)
    expect(documents()).toMatchObject([
      { title: 'next', sizeBytes: PDF.length },
    ])
  })

  test('a stream that ends early is not blamed on the file', async () => {
    const chunks = () => [PDF.subarray(0, -100)]
    await pickInEmptyLibrary({ name: 'cloud.pdf', bytes: PDF, chunks })
    await see('The file could not be copied')
    expect(storedFiles()).toEqual([])
  })

  test.each([PDF.length, null])(
    'a full disk is named, with the size given as %s',
    async (size) => {
      disk.freeBytes = 100
      await pickInEmptyLibrary({ name: 'big.pdf', bytes: PDF, size })
      await see('Not enough storage')
      expect(storedFiles()).toEqual([])
    },
  )
})

describe('with 2,000 documents', () => {
  let records

  const coversMade = () =>
    engineHost.requests
      .filter(({ name }) => name === 'thumbnail')
      .map(({ source }) =>
        records.findIndex(({ id }) => id === basename(source, '.pdf')),
      )
      .filter((index) => index >= 0)

  const shown = () =>
    screen
      .getAllByText(/^Manual \d+$/)
      .map(({ props }) => Number(props.children.split(' ')[1]))

  const waitForCovers = () =>
    waitFor(
      () => expect(coversMade()).toEqual(expect.arrayContaining(shown())),
      PATIENTLY,
    )

  beforeEach(async () => {
    records = []
    for (let n = 0; n < 2000; n++)
      records.push({
        ...(await shelve('mixed-sizes')),
        title: `Manual ${n}`,
        modifiedAt: 1e12 - n,
      })
    useDocumentsStore.setState(
      Object.fromEntries(records.map((one) => [one.id, one])),
    )
    await showLibrary()
    await waitForCovers()
  })

  test('no thumbnail is made for an item that never came near the screen', async () => {
    const grid = screen.getByTestId('library-grid')
    fireEvent(grid, 'contentSizeChange', 390, 328_000)
    fireEvent.scroll(grid, {
      nativeEvent: {
        contentOffset: { x: 0, y: 99_400 },
        contentSize: { width: 390, height: 328_000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    })
    await see('Manual 606')
    await waitForCovers()

    // Item 606 is at that offset.
    expect(coversMade()).toContain(606)
    expect(coversMade().filter((n) => n > 20 && n < 590)).toEqual([])
    expect(coversMade().length).toBeLessThan(60)
  })

  test('a change to one record redraws only its cell', async () => {
    const cellDrawn = jest.spyOn(dates, 'formatDay')
    act(() => amendDocument(records[1].id, { title: 'Renamed' }))
    expect(screen.getByText('Renamed')).toBeOnTheScreen()
    expect(cellDrawn.mock.calls).toEqual([[records[1].modifiedAt, 'en']])
  })
})
