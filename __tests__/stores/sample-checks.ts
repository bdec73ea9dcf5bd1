// What every release's store holds. A later release may change how this reads it, but no value.
import { filesIn, sharp } from '@/__tests__/services/notebook/notebook-fixtures'
import { standInClient } from '@/__tests__/stand-ins/webdav-client'
import { allDocuments } from '@/controllers/stores/documents.store'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { useLibraryView } from '@/controllers/stores/library-view.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'
import { usePreferences } from '@/controllers/stores/settings.store'
import { useTools } from '@/controllers/stores/tools.store'
import { listBookmarks } from '@/services/bookmarks/bookmarks.service'
import { openDocument } from '@/services/documents/open-document.service'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { fileStore } from '@/services/files/file-store.service'
import { readStrokes } from '@/services/ink/strokes.service'
import { recoverLibrary } from '@/services/library/recover-library.service'
import { readPageMarks } from '@/services/markup/marks.service'
import { readPages } from '@/services/notebook/notebook-pages.service'
import { tabPosition } from '@/services/reader/positions.service'
import { select } from '@/services/storage/database.service'
import { syncIfDue } from '@/services/sync/next-sync.service'
import { readRuns, readServers } from '@/services/sync/sync-records.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'
import { trailTo } from '@/utils/library/folder-tree.helpers'
import { inkSheetOf } from '@/utils/notebook/notebook-page.helpers'

const DAY_MS = 24 * 3_600_000

const from = (source) => allDocuments().find((one) => one.source === source)
const notebooks = () => Object.values(useNotebooksStore.getState())
const pathTo = (folderId) =>
  trailTo(useFoldersStore.getState(), folderId)
    .map(({ name }) => name)
    .join('/')

export const checkSample = () => {
  // The recovery comes first, so that every test also shows what it spares.
  beforeAll(() => recoverLibrary())

  test('documents open from their folders', async () => {
    const manual = from('import')
    expect(allDocuments()).toHaveLength(2)
    expect(manual).toMatchObject({
      title: 'Pump “P-7” 取扱説明書',
      pageCount: 3,
    })
    expect(pathTo(manual.folderId)).toBe('Work/Насосы')
    const { value: document } = await openDocument(manual, { page: 1 })
    expect(document.sizeOf(1)).toEqual({ width: 842, height: 595 })
    const glyphs = await readGlyphs(document, 1, () => 0)
    expect(glyphs.value.text).toContain('Tighten each bolt')
    document.release()

    const synced = from('webdav')
    expect(synced).toMatchObject({ title: 'Valve', pageCount: 2 })
    expect(await fileStore.readAll(synced.fileUri)).toHaveLength(
      synced.sizeBytes,
    )
  })

  test('tabs, the position and the bookmark are where they were', async () => {
    const reader = useReaderStore.getState()
    expect(reader).toMatchObject({
      resume: true,
      tabs: [{ itemId: from('import').id, pinned: true }, { pinned: false }],
    })
    expect(activeTabOf(reader).itemId).toBe(notebooks()[0].id)
    expect(tabPosition(reader.tabs[0])).toEqual({
      page: 1,
      offsetX: -12.5,
      offsetY: 140,
      zoom: 2,
      fit: null,
    })
    expect(await listBookmarks(from('import').id)).toMatchObject([
      { name: 'Wiring 🔧', page: 2, offsetY: 33.25, zoom: 0.625, fit: 'width' },
    ])
  })

  test('ink and marks are whole, also the stroke that had not reached the database', async () => {
    const { id: ownerId } = from('import')
    const points = [
      { x: 10.5, y: 20, pressure: 0.25 },
      { x: 90, y: 42.75, pressure: 1 },
    ]
    expect(await readStrokes({ ownerId, pageIndex: 1 })).toMatchObject([
      { tool: 'pen', colorHex: '#12ab34', widthMm: 0.7, points },
    ])
    expect(await readStrokes({ ownerId, pageIndex: 2 })).toMatchObject([
      { tool: 'highlighter', colorHex: '#facc15', widthMm: 5, points },
    ])
    expect(await readPageMarks(ownerId, 1)).toMatchObject([
      {
        kind: 'note',
        quads: [{ x: 72, y: 88, width: 48, height: 16, foot: 'bottom' }],
        textStart: 0,
        textEnd: 7,
        quotedText: 'Tighten',
        noteText: "12 N·m,\nand don't overdo it",
        colorHex: '#facc15',
      },
    ])
  })

  test('the notebook has its pages in order, with their photo and ink', async () => {
    expect(notebooks()).toMatchObject([
      {
        title: 'Physik für Anfänger',
        coverId: 'blue',
        kind: 'notebook',
        paperSize: 'letter',
        pageCount: 2,
      },
    ])
    const [{ id, folderId }] = notebooks()
    expect(pathTo(folderId)).toBe('Work')
    const [photo, cornell] = await readPages(id)
    const picture = sharp(Buffer.from(await fileStore.readAll(photo.imageUri)))
    expect(await picture.metadata()).toMatchObject({ width: 30, height: 40 })
    expect(cornell).toMatchObject({
      template: 'cornell',
      width: 612,
      height: 792,
    })
    expect(await readStrokes(inkSheetOf(cornell))).toMatchObject([
      { colorHex: '#0000ff', widthMm: 3 },
    ])
  })

  test('the server keeps its log, and syncs on schedule with its password and no new download', async () => {
    const [server] = await readServers()
    expect(pathTo(server.localFolderId)).toBe('Work')
    const { sizeBytes: size } = from('webdav')
    createWebDavClient.mockReturnValue(
      standInClient([
        {
          href: '/dav/Manuals/Valve.pdf',
          etag: 'first',
          lastModified: 1e12,
          size,
        },
      ]),
    )
    const clock = jest.spyOn(Date, 'now')
    for (const days of [0.5, 1.5]) {
      clock.mockReturnValue(server.lastRunAt + days * DAY_MS)
      await syncIfDue()
    }
    clock.mockRestore()
    expect(createWebDavClient.mock.lastCall[0]).toMatchObject({
      url: expect.stringContaining('https://files.example/dav'),
      username: 'reader',
      password: 'pässwörd 密码',
    })
    expect(await readRuns()).toMatchObject([
      { downloaded: 0, skipped: 1, failed: 0 },
      { downloaded: 1, failures: [{ path: 'Broken.pdf', problem: 'notPdf' }] },
    ])
  })

  test('settings and tools are kept', () => {
    expect(usePreferences.getState()).toMatchObject({
      language: 'de',
      edgeTap: false,
      stylusOnly: true,
      usageData: true,
      swatches: ['#12ab34'],
    })
    expect(useTools.getState()).toMatchObject({
      nibs: { 'pen-2': { colorHex: '#12ab34', widthMm: 0.7 } },
      eraserMode: 'area',
    })
    expect(useLibraryView.getState()).toMatchObject({
      layout: 'list',
      sort: 'name',
    })
  })

  test('a half-done import and a half-deleted notebook leave nothing', async () => {
    expect(filesIn('Documents')).toHaveLength(3)
    expect(await select('SELECT id FROM notebookPages')).toHaveLength(2)
  })
}
