// Makes this release's store through the app's own services. docs/storage.md has the command.
import '@/__tests__/services/sync/syncing-phone'

import { randomUUID } from 'node:crypto'

import { waitFor } from '@testing-library/react-native'

import { PATIENTLY } from '@/__tests__/services/library/library-fixtures'
import {
  DETAILS,
  drawLine,
  picked,
  picture,
} from '@/__tests__/services/notebook/notebook-fixtures'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { standInClient } from '@/__tests__/stand-ins/webdav-client'
import app from '@/app.json'
import { createFolder } from '@/controllers/stores/folders.store'
import { recordJump } from '@/controllers/stores/history.store'
import { viewLibrary } from '@/controllers/stores/library-view.store'
import { setResume } from '@/controllers/stores/reader.store'
import { updatePreferences } from '@/controllers/stores/settings.store'
import {
  changePenStyle,
  pickEraserMode,
} from '@/controllers/stores/tools.store'
import { addBookmark } from '@/services/bookmarks/bookmarks.service'
import { documentCache } from '@/services/cache/document-cache.service'
import { findLastPlace } from '@/services/cache/last-place.service'
import { openDocument } from '@/services/documents/open-document.service'
import { fileStore } from '@/services/files/file-store.service'
import { saveEdit } from '@/services/ink/strokes.service'
import { addDocument } from '@/services/library/add-document.service'
import { writeMark } from '@/services/markup/marks.service'
import { movePage, readPages } from '@/services/notebook/notebook-pages.service'
import {
  createNotebook,
  deleteNotebook,
} from '@/services/notebook/notebooks.service'
import { addPhotoPages } from '@/services/notebook/photo-pages.service'
import { findThumbnail } from '@/services/page/thumbnail.service'
import { rememberTabPosition } from '@/services/reader/positions.service'
import { openTab, togglePin } from '@/services/reader/reading.service'
import { saveServer } from '@/services/sync/servers.service'
import { syncServer } from '@/services/sync/sync.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

import { saveStore } from './store-files'

jest.mock('react-native-mmkv', () => require('./store-files').mmkvPackage)
jest.mock('@/services/sync/webdav-client.service')
jest.mock('expo-image-manipulator', () =>
  require('@/__tests__/stand-ins/image-manipulator'),
)

const MANUAL = smallDocument({
  pageCount: 3,
  lines: { 2: ['Tighten each bolt'] },
  shapes: { 2: { width: 842, height: 595 } },
})

const sourceOf = (bytes) => async (path) => {
  await fileStore.writeAll(path, new Uint8Array(bytes))
  return bytes.length
}

const draw = (ownerId, pageIndex, look) => {
  const points = [
    { x: 10.5, y: 20, pressure: 0.25 },
    { x: 90, y: 42.75, pressure: 1 },
  ]
  const stroke = { id: randomUUID(), createdAt: Date.now(), points, ...look }
  return saveEdit({ removed: [], added: [{ ...stroke, ownerId, pageIndex }] })
}

const readManual = async (folderId) => {
  const details = { title: 'Pump “P-7” 取扱説明書', source: 'import', folderId }
  const { value: record } = await addDocument(
    sourceOf(MANUAL),
    details,
    UNWATCHED,
  )
  const { id, fileUri: file } = record
  const { value: document } = await openDocument(record, { page: 1 })
  document.setCurrentPage(1)
  await findThumbnail(document.file, 1, () => 0)
  await waitFor(
    () =>
      expect(documentCache.has({ file, shelf: 'sizes', name: '0' })).toBe(true),
    PATIENTLY,
  )
  document.release()
  await waitFor(() => expect(findLastPlace(file)).toBeDefined(), PATIENTLY)

  const tab = openTab(id)
  togglePin(tab)
  rememberTabPosition(tab, {
    page: 1,
    offsetX: -12.5,
    offsetY: 140,
    zoom: 2,
    fit: null,
  })
  recordJump(tab.id, {
    page: 2,
    offsetX: 0,
    offsetY: 12,
    zoom: 0.9,
    fit: { pageWidth: 612, share: 0.7, centres: [0.45, 0.55] },
  })
  await addBookmark(id, 'Wiring 🔧', {
    page: 2,
    offsetX: 0,
    offsetY: 33.25,
    zoom: 0.625,
    fit: 'width',
  })
  await draw(id, 1, { tool: 'pen', colorHex: '#12ab34', widthMm: 0.7 })
  await writeMark({
    id: randomUUID(),
    documentId: id,
    pageIndex: 1,
    kind: 'note',
    quads: [{ x: 72, y: 88, width: 48, height: 16, foot: 'bottom' }],
    textStart: 0,
    textEnd: 7,
    quotedText: 'Tighten',
    noteText: "12 N·m,\nand don't overdo it",
    colorHex: '#facc15',
    createdAt: Date.now(),
  })
  return id
}

const takeNotes = async (folderId) => {
  const id = await createNotebook({ ...DETAILS, folderId }, 'cornell')
  await addPhotoPages(id, [await picked('photo.jpg', picture(30, 40).jpeg())])
  const [cornell, photo] = await readPages(id)
  await movePage(id, photo.id, 0)
  await drawLine(cornell, 100, 200)
  openTab(id)
}

const syncOnce = async (localFolderId) => {
  const served = (name, bytes) => ({
    href: `/dav/Manuals/${name}`,
    etag: 'first',
    lastModified: 1e12,
    size: bytes.length,
    bytes,
  })
  createWebDavClient.mockReturnValue(
    standInClient([
      served('Valve.pdf', new Uint8Array(smallDocument({ pageCount: 2 }))),
      served('Broken.pdf', new TextEncoder().encode('<html>')),
    ]),
  )
  const { value: server } = await saveServer({
    url: 'https://files.example/dav',
    username: 'reader',
    password: 'pässwörd 密码',
    remotePath: 'Manuals',
    localFolderId,
    schedule: 'daily',
  })
  expect(await syncServer(server)).toMatchObject({ downloaded: 1, failed: 1 })
}

/** An import, a notebook's deletion and a stroke, each as a killed app leaves it. */
const stopHalfway = async (documentId) => {
  await new Promise((stopped) => {
    const stalling = async (path) => {
      await sourceOf(MANUAL.subarray(0, 100))(path)
      await new Promise(() => stopped())
    }
    void addDocument(stalling, { title: 'Half', source: 'link' }, UNWATCHED)
  })
  const unwanted = await createNotebook(DETAILS, 'kanban')
  await new Promise((stopped) => {
    jest
      .spyOn(fileStore, 'remove')
      .mockImplementationOnce(() => new Promise(() => stopped()))
    void deleteNotebook(unwanted)
  })
  sqlite.database.pragma('query_only = ON')
  await draw(documentId, 2, {
    tool: 'highlighter',
    colorHex: '#facc15',
    widthMm: 5,
  })
}

test(`makes the store of ${app.expo.version}`, async () => {
  const work = createFolder('Work', null).id
  const documentId = await readManual(createFolder('Насосы', work).id)
  await takeNotes(work)
  await syncOnce(work)
  setResume(true)
  viewLibrary({ layout: 'list', sort: 'name' })
  changePenStyle('pen-2', { colorHex: '#12ab34', widthMm: 0.7 })
  pickEraserMode('area')
  updatePreferences({
    language: 'de',
    edgeTap: false,
    stylusOnly: true,
    usageData: true,
    swatches: ['#12ab34'],
  })
  await stopHalfway(documentId)
  saveStore(app.expo.version)
})
