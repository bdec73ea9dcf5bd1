import fs from 'node:fs'
import { basename } from 'node:path'

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { Platform } from 'react-native'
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
import { Notices } from '@/components/ui/notices'
import {
  amendDocument,
  useDocumentsStore,
} from '@/controllers/stores/documents.store'
import * as dates from '@/utils/date.helpers'

jest.mock('expo-document-picker', () =>
  require('@/__tests__/stand-ins/document-picker'),
)
jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({
  useRouter: () => null,
  useIsFocused: () => true,
  useFocusEffect: () => {},
}))
// The native measurements that FlashList's own Jest set-up replaces, at a phone's sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 187, height: 330 }),
}))

const PDF = pdfBytes()
const onAndroid = Platform.OS === 'android' ? describe : describe.skip

const showLibrary = async () => {
  render(
    <PaperProvider>
      <LibraryRoute />
      <Notices />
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
    fireEvent.scroll(screen.getByTestId('library-grid'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 100_000 },
        contentSize: { width: 390, height: 330_000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    })
    await see('Manual 606')
    await waitForCovers()

    // Item 606 is at that offset. After a jump, the list also looks further ahead.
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
