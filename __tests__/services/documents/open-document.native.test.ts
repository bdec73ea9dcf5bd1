import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { renderHook, waitFor } from '@testing-library/react-native'

import { engineHost, pageNumberIn } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { longDocument, requireInNode } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { PRIORITY } from '@/constants/engine'
import { findDocument, useDocument } from '@/controllers/stores/documents.store'
import { useOpenDocument } from '@/hooks/reader/use-open-document'
import { documentCache } from '@/services/cache/document-cache.service'
import { findLastPlace } from '@/services/cache/last-place.service'
import {
  forgetFile,
  inspectFile,
} from '@/services/documents/inspect-file.service'
import {
  openDocument,
  openKnownDocument,
} from '@/services/documents/open-document.service'
import { findPageMeasurer } from '@/services/documents/open-files.service'
import { checkPageCount } from '@/services/documents/page-count.service'
import { fileStore } from '@/services/files/file-store.service'
import { findThumbnail } from '@/services/page/thumbnail.service'
import { drawTile } from '@/services/page/tile.service'
import { surfaceTiles } from '@/utils/page/tiles.helpers'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const { mixedShapeOf } = requireInNode('tsx/cjs/api').require(
  require.resolve('@/scripts/documents/long-documents'),
  __filename,
)
const PROTECTED = '../shared/pdfs/libreoffice-writer-password.pdf'
const now = () => PRIORITY.visiblePage
const until = async (isMet) => {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 10))
}
const shownSize = (page) => {
  const { width, height } = mixedShapeOf(page + 1)
  return { width, height }
}
const hasSizes = ({ fileUri }, first) =>
  documentCache.has({ file: fileUri, shelf: 'sizes', name: String(first) })

/** Reads at one page, measures another, and closes once their sizes are stored. */
const readOnce = async (name, page, other = page) => {
  const record = storeDocument(await longDocument(name))
  const { value: document } = await openDocument(record, { page })
  document.setCurrentPage(page)
  await findThumbnail(document.file, page, now)
  await document.locate(other, now)
  await until(() => document.measureOf(page + 32))
  await until(() => document.measureOf(Math.max(0, page - 32)))
  document.release()
  for (const seen of [page, other])
    await until(() => hasSizes(record, seen - (seen % 1024)))
  return findDocument(record.id)
}

beforeEach(async () => {
  engineHost.setUp(true)
  engineHost.requests.length = 0
  await documentCache.clear()
})

test('opening measures a few pages, and then only those around the reader', async () => {
  const record = storeDocument(await longDocument('mixed-sizes'))
  expect(openKnownDocument(record, 2000)).toBeNull()
  const { value: document } = await openDocument(record, { page: 2000 })
  const batches = () =>
    engineHost.requests
      .filter(({ name }) => name === 'measure')
      .map(({ input }) => input)

  expect(batches()).toEqual([{ first: 2000, count: 8, trustsCounts: false }])
  expect(findDocument(record.id).pageCount).toBe(3000)
  expect(document.sizeOf(2000)).toEqual(shownSize(2000))
  expect(document.sizeOf(3)).toBe(document.sizeOf(2000))

  const changed = jest.fn()
  document.onSizesChanged(changed)
  document.setCurrentPage(2000)
  await until(() => [1968, 1990, 2032].every(document.measureOf))
  expect(batches().map(({ first }) => first)).toEqual([2000, 1984, 2016, 1952])
  expect(changed).toHaveBeenCalled()
  const pages = Array.from({ length: 96 }, (_, index) => 1952 + index)
  expect(pages.map(document.sizeOf)).toEqual(pages.map(shownSize))
  document.release()
})

test('a page tree is checked once, and its counts are followed from then on', async () => {
  const record = storeDocument(await longDocument('manual-3000'))
  await checkPageCount(record, now)
  engineHost.requests.length = 0
  await checkPageCount(record, now)
  const opened = await openDocument(findDocument(record.id), { page: 2000 })
  opened.value.release()
  expect(engineHost.requests.map(({ input }) => input)).toEqual([
    { first: 2000, count: 8, trustsCounts: true },
  ])
})

test.each([36, 44])(
  'a stored count of %i is corrected while the document is open',
  async (pageCount) => {
    const path = join(disk.root, 'tmp', `${pageCount}.pdf`)
    const text = readFileSync(await longDocument('bad-page'), 'latin1')
    writeFileSync(
      path,
      text.replace('Count 40/K', `Count ${pageCount}/K`),
      'latin1',
    )
    const { id } = storeDocument(path, { pageCount })
    const { result, unmount } = renderHook(() =>
      useOpenDocument(useDocument(id), 30),
    )
    await waitFor(
      () => expect(result.current.outcome.value.pageCount).toBe(40),
      {
        timeout: 20_000,
      },
    )
    const document = result.current.outcome.value
    const thumbnail = await findThumbnail(document.file, 39, now)
    expect(await pageNumberIn(thumbnail.value.uri)).toBe(40)
    expect(findDocument(id).pageCount).toBe(40)
    unmount()
    expect(findPageMeasurer(document.file.path)).toBeUndefined()
  },
  30_000,
)

test('a far page is drawn unmeasured, unless its estimated size is wrong', async () => {
  const record = storeDocument(await longDocument('mixed-sizes'))
  const { value: document } = await openDocument(record, { page: 0 })
  await checkPageCount(findDocument(record.id), now)
  const draw = (page, size) =>
    drawTile(document, surfaceTiles(page, size, 1)[0], now)

  const drawn = await draw(2000, shownSize(2000))
  expect(await pageNumberIn(drawn.value)).toBe(2001)
  expect(document.measureOf(2000)).toBeFalsy()

  const refused = await draw(2500, { width: 300, height: 300 })
  expect(refused.problem).toBe('dropped')
  expect(document.sizeOf(2500)).toMatchObject(shownSize(2500))
  document.release()
})

test('a known document opens where it has been, with its thumbnail, while the engine is down', async () => {
  const record = await readOnce('mixed-sizes', 2499, 703)
  engineHost.setUp(false)

  const document = openKnownDocument(record, 2499)
  expect(document.sizeOf(2502)).toEqual(shownSize(2502))
  document.release()

  const { value: elsewhere } = await openDocument(record, { page: 703 })
  expect(elsewhere.sizeOf(703)).toEqual(shownSize(703))
  expect((await elsewhere.locate(703, now)).value.objectNumber).toBeGreaterThan(
    0,
  )
  const thumbnail = await findThumbnail(elsewhere.file, 2499, now)
  expect(thumbnail.value.uri).toMatch(/^file:/)
  expect(await pageNumberIn(thumbnail.value.uri)).toBe(2500)
  elsewhere.release()
})

test('sizes and thumbnails are made again after the system empties the cache', async () => {
  const record = await readOnce('mixed-sizes', 10)
  await fileStore.remove('cache/documents')
  const { value: document } = await openDocument(record, { page: 1501 })
  expect(document.sizeOf(1501)).toEqual(shownSize(1501))
  const thumbnail = await findThumbnail(document.file, 10, now)
  expect(await pageNumberIn(thumbnail.value.uri)).toBe(11)
  document.release()
})

test('two askers share one thumbnail, and one that nobody wants is not made', async () => {
  const file = {
    path: storeDocument(await longDocument('manual-3000')).fileUri,
  }
  const outcomes = await Promise.all([
    findThumbnail(file, 5, () => null),
    findThumbnail(file, 5, now),
    findThumbnail(file, 6, () => null),
  ])
  expect(outcomes.map(({ ok }) => ok)).toEqual([true, true, false])
  expect(
    engineHost.requests.filter(({ name }) => name === 'thumbnail'),
  ).toHaveLength(1)
})

test('holders share one page measurer, and 100 opens and closes leave nothing behind', async () => {
  const record = await readOnce('manual-3000', 40)
  engineHost.requests.length = 0
  jest.useFakeTimers()
  for (let round = 0; round < 100; round++) {
    const [left, right] = [1, 2].map(() => openKnownDocument(record, 40))
    left.setCurrentPage(40)
    left.release()
    left.release()
    expect(findPageMeasurer(record.fileUri).sizeOf).toBe(right.sizeOf)
    right.release()
  }
  expect(jest.getTimerCount()).toBe(0)
  jest.useRealTimers()
  expect(findPageMeasurer(record.fileUri)).toBeUndefined()
  expect(engineHost.requests).toEqual([])
})

test('forgetting a file frees it and drops all that was made from it', async () => {
  const record = await readOnce('manual-3000', 40)
  await forgetFile(record.fileUri)
  expect(engineHost.shared.has(record.fileUri)).toBe(false)
  expect(await fileStore.list('cache/')).toEqual([])
  expect(documentCache.sizeBytes()).toBe(0)
  expect(openKnownDocument(record, 40)).toBeNull()
})

test('inspection counts the pages of a PDF and refuses anything else', async () => {
  const manual = storeDocument(await longDocument('manual-3000'))
  expect((await inspectFile(manual.fileUri)).value).toEqual({
    pageCount: 3000,
    isProtected: false,
  })
  expect((await inspectFile(storeDocument(__filename).fileUri)).problem).toBe(
    'damaged',
  )
})

const withSharedFiles = existsSync(PROTECTED) ? test : test.skip

withSharedFiles(
  'a protected file leaves no trace, and locks again (needs ../shared/pdfs)',
  async () => {
    const { id, fileUri } = storeDocument(PROTECTED)
    const open = (password) =>
      openDocument(findDocument(id), { page: 0, password })
    expect((await open()).problem).toBe('needsPassword')
    expect(findDocument(id).isProtected).toBe(true)

    const { value: document } = await open('openpassword')
    expect((await open('wrong')).problem).toBe('needsPassword')
    expect(openKnownDocument(findDocument(id), 0)).toBeNull()
    document.setCurrentPage(0)
    expect((await findThumbnail(document.file, 0, now)).value.uri).toMatch(
      /^data:/,
    )
    document.release()

    await until(() => !engineHost.shared.has(fileUri))
    expect((await findThumbnail({ path: fileUri }, 0, now)).problem).toBe(
      'needsPassword',
    )
    expect(await fileStore.list('cache/')).toEqual([])
    expect(findLastPlace(fileUri)).toBeUndefined()
    expect(JSON.stringify(findDocument(id))).not.toContain('openpassword')
  },
)
