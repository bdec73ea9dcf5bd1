import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { fileStore } from '@/services/files/file-store.service'
import { addDocument } from '@/services/library/add-document.service'
import {
  markOrphan,
  sweepOrphanFiles,
} from '@/services/library/orphan-files.service'
import {
  chunkSource,
  receiveFile,
} from '@/services/library/receive-file.service'

import {
  documents,
  emptyTheLibrary,
  pdfBytes,
  storedBytes,
  storedFiles,
  sweepAtNextStart,
} from './library-fixtures'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const PDF = pdfBytes(7)
const DETAILS = { title: 'Manual', source: 'link' }

let controller
let transfer

async function* inHalves(bytes, between = () => {}) {
  yield bytes.subarray(0, bytes.length >> 1)
  between()
  yield bytes.subarray(bytes.length >> 1)
}

const add = (...stream) =>
  addDocument(chunkSource(inHalves(...stream)), DETAILS, transfer)
const receive = () => receiveFile(chunkSource(inHalves(PDF)), transfer)

beforeEach(() => {
  emptyTheLibrary()
  controller = new AbortController()
  transfer = { signal: controller.signal, onProgress: jest.fn() }
})
afterEach(() => expect(disk.openHandles).toBe(0))

test('a stream becomes a document with its bytes and page count', async () => {
  const { value } = await add(PDF)
  expect(value).toMatchObject({
    ...DETAILS,
    pageCount: 7,
    sizeBytes: PDF.length,
  })
  expect(documents()).toEqual([value])
  expect(storedBytes(value.fileUri).equals(PDF)).toBe(true)
  expect(transfer.onProgress).toHaveBeenCalledWith(PDF.length >> 1)
})

test('receiving a file asks nothing of the engine', async () => {
  engineHost.requests.length = 0
  expect((await receive()).value).toMatchObject({ pageCount: null })
  expect(engineHost.requests).toEqual([])
})

test.each([
  ['an empty file', 'notPdf', Buffer.alloc(0), () => {}],
  ['a web page', 'notPdf', Buffer.from('<html></html>'), () => {}],
  ['a file cut short', 'incomplete', PDF.subarray(0, 60), () => {}],
  ['a cancel', 'cancelled', PDF, () => controller.abort()],
  ['a disk that fills', 'diskFull', PDF, () => (disk.freeBytes = 10)],
  [
    'a source that fails',
    'copyFailed',
    PDF,
    () => {
      throw new Error('Connection lost')
    },
  ],
])('%s is refused as %s and leaves nothing', async (_, problem, ...stream) => {
  expect(await add(...stream)).toEqual({ ok: false, problem })
  expect(documents()).toEqual([])
  expect(storedFiles()).toEqual([])
})

test('a cancel while the engine checks the file adds nothing', async () => {
  const { share } = engineHost
  const spy = jest.spyOn(engineHost, 'share').mockImplementation((path) => {
    controller.abort()
    return share(path)
  })
  expect(await add(PDF)).toEqual({ ok: false, problem: 'cancelled' })
  expect(storedFiles()).toEqual([])
  spy.mockRestore()
})

describe('the sweep', () => {
  test('spares a file on its way in, and removes it once its launch has ended', async () => {
    const { value } = await receive()
    await sweepOrphanFiles()
    expect(storedFiles()).toEqual([value.fileUri])
    await sweepAtNextStart()
    expect(storedFiles()).toEqual([])
  })

  test('spares a document whose launch was killed just after recording it', async () => {
    const { value } = await add(PDF)
    markOrphan(value.fileUri)
    await sweepAtNextStart()
    expect(storedFiles()).toEqual([value.fileUri])
  })

  test('spares a file that the index has lost', async () => {
    await fileStore.writeAll('library/unlisted.pdf', PDF)
    await sweepAtNextStart()
    expect(storedFiles()).toEqual(['library/unlisted.pdf'])
  })
})
