import fc from 'fast-check'

import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { held } from '@/__tests__/stand-ins/image-manipulator'
import {
  amendNotebook,
  findNotebook,
  removeNotebook,
  useNotebooksStore,
} from '@/controllers/stores/notebooks.store'
import { fileStore } from '@/services/files/file-store.service'
import { readStrokes } from '@/services/ink/strokes.service'
import {
  markUnsettled,
  sweepNotebooks,
} from '@/services/notebook/notebook-cleanup.service'
import {
  deletePage,
  insertPages,
  movePage,
  readPages,
  templatePage,
} from '@/services/notebook/notebook-pages.service'
import {
  createNotebook,
  deleteNotebook,
  duplicateNotebook,
  recordNotebook,
} from '@/services/notebook/notebooks.service'
import { addPhotoPages } from '@/services/notebook/photo-pages.service'
import { startQuickNote } from '@/services/notebook/quick-note.service'
import { select } from '@/services/storage/database.service'
import { inkSheetOf } from '@/utils/notebook/notebook-page.helpers'

import {
  DETAILS,
  drawLine,
  filesIn,
  picked,
  picture,
  sharp,
} from './notebook-fixtures'

jest.mock('expo-image-manipulator', () =>
  require('@/__tests__/stand-ins/image-manipulator'),
)

const notebooks = () => Object.values(useNotebooksStore.getState())
const photo = (name) => picked(name, picture(400, 300).jpeg())
const expectNothingStored = async () => {
  expect(notebooks()).toEqual([])
  expect(
    await select('SELECT id FROM notebookPages UNION SELECT id FROM strokes'),
  ).toHaveLength(0)
  expect(filesIn('.')).toHaveLength(0)
}

afterEach(async () => {
  for (const { id } of notebooks()) await deleteNotebook(id)
  await expectNothingStored()
  expect(held.size).toBe(0)
  resetDisk()
})

test('edits that do not wait for each other leave the order of a plain list', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('add', 'move', 'delete'),
          fc.nat(9),
          fc.nat(9),
        ),
        { minLength: 12 },
      ),
      async (edits) => {
        const id = await createNotebook(DETAILS, 'lined')
        const order = (await readPages(id)).map((page) => page.id)
        const running = []
        for (const [edit, pick, place] of edits) {
          if (edit === 'add' || order.length === 1) {
            const pages = ['grid', 'swot'].map((name) =>
              templatePage(name, 'a4'),
            )
            order.splice(place, 0, ...pages.map((page) => page.id))
            running.push(insertPages(id, pages, place))
            continue
          }
          const [pageId] = order.splice(pick % order.length, 1)
          if (edit === 'delete') await deletePage(id, pageId)
          else {
            order.splice(place, 0, pageId)
            running.push(movePage(id, pageId, place))
          }
        }
        await Promise.all(running)
        const rows = await select(
          'SELECT id, place FROM notebookPages WHERE notebookId = ? ORDER BY place',
          id,
        )
        expect(rows).toEqual(order.map((id, place) => ({ id, place })))
        expect(findNotebook(id).pageCount).toBe(order.length)
      },
    ),
    { seed: 7, numRuns: 25 },
  ))

test('photos come in upright and bounded, and an unreadable one is left out', async () => {
  const sideways = picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg()
  const { value } = await addPhotoPages(DETAILS, [
    await picked('a.jpg', sideways),
    await picked('b.jpg', null),
    await picked('c.PNG', picture(200, 100, '#0000').png()),
  ])
  expect(value.unreadable).toBe(1)
  const pages = await readPages(value.notebookId)
  expect(pages.map(({ height }) => Math.round(height))).toEqual([816, 306])
  const stored = await Promise.all(
    pages.map(async ({ imageUri }) =>
      sharp(Buffer.from(await fileStore.readAll(imageUri))).metadata(),
    ),
  )
  expect(stored).toMatchObject([
    { format: 'jpeg', width: 1936, height: 2581 },
    { format: 'png', width: 200, height: 100, hasAlpha: true },
  ])
  expect(filesIn('Caches')).toHaveLength(0)
})

test('a long screenshot becomes several pages at its full width', async () => {
  const { value } = await addPhotoPages(DETAILS, [
    await picked('chat.png', picture(1080, 12_000).png()),
  ])
  expect(value.unreadable).toBe(0)
  const pages = await readPages(value.notebookId)
  expect(pages.map(({ width }) => width)).toEqual(Array(8).fill(612))
  const last = Buffer.from(await fileStore.readAll(pages[7].imageUri))
  expect(await sharp(last).metadata()).toMatchObject({
    width: 1080,
    height: 1575,
  })
})

test('quick notes differ in title and cover, and an empty one serves again', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000)
  const first = await startQuickNote(null)
  clock.mockReturnValue(1_800_000_600_000)
  const [{ title: oldTitle }] = notebooks()
  expect(await startQuickNote(null)).toBe(first)
  expect(notebooks()[0].title).not.toBe(oldTitle)

  await drawLine((await readPages(first))[0], 50, 60)
  clock.mockReturnValue(1_800_000_601_000)
  const second = await startQuickNote(null)
  expect(await startQuickNote(null)).toBe(second)
  const [one, other] = notebooks()
  expect(other.title).toBe(`${one.title} (2)`)
  expect(other.coverId).not.toBe(one.coverId)

  amendNotebook(second, { title: 'For the meeting' })
  expect(await startQuickNote(null)).not.toBe(second)
  clock.mockRestore()
})

test('a full disk or a cancel leaves nothing behind', async () => {
  const uris = async () => [await photo('a.jpg'), await photo('b.jpg')]
  disk.freeBytes = 1500
  expect((await addPhotoPages(DETAILS, await uris())).problem).toBe('notSaved')
  await expectNothingStored()

  resetDisk()
  const cancel = new AbortController()
  const outcome = await addPhotoPages(DETAILS, await uris(), {
    signal: cancel.signal,
    onProgress: (done) => done === 1 && cancel.abort(),
  })
  expect(outcome.problem).toBe('cancelled')
  await expectNothingStored()
})

test('a duplicate keeps its ink and photos when the original goes, and a page takes its own along', async () => {
  const id = await createNotebook(DETAILS, 'cornell')
  await addPhotoPages(id, [await photo('a.jpg')])
  await drawLine((await readPages(id))[1], 50, 60)
  await duplicateNotebook(id, { title: 'Copy', folderId: null })
  await deleteNotebook(id)

  const [copy] = notebooks()
  expect(copy).toMatchObject({ title: 'Copy', pageCount: 2 })
  const [cornell, scan] = await readPages(copy.id)
  expect(await readStrokes(inkSheetOf(cornell))).toHaveLength(0)
  expect(await readStrokes(inkSheetOf(scan))).toHaveLength(1)
  expect(await fileStore.readAll(scan.imageUri)).not.toBeNull()

  await deletePage(copy.id, scan.id)
  expect(await readStrokes(inkSheetOf(scan))).toHaveLength(0)
  expect(filesIn('Documents')).toHaveLength(0)
})

test('the next launch finishes a deletion that was cut off', async () => {
  const page = templatePage('blank', 'a4')
  await recordNotebook('cut-off', DETAILS, [page])
  await drawLine(page, 0, 0)
  await fileStore.writeAll('library/notebooks/cut-off/a.jpg', new Uint8Array(9))
  removeNotebook('cut-off')
  await markUnsettled('cut-off')

  await sweepNotebooks()
  await expectNothingStored()
})
