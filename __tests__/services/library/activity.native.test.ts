import { saveDocument } from '@/controllers/stores/documents.store'
import {
  addBookmark,
  deleteBookmark,
  listBookmarks,
  renameBookmark,
} from '@/services/bookmarks/bookmarks.service'
import { changeInk } from '@/services/ink/shown-ink.service'
import { findActivity } from '@/services/library/activity.service'
import { deleteMark, saveMark } from '@/services/markup/marks.service'
import { forgetReading, openTab } from '@/services/reader/reading.service'

const PLACE = { page: 0, offsetX: 0, offsetY: 0, zoom: 1, fit: null }
const SHARED = { id: 'one', pageIndex: 0, colorHex: '#000000', createdAt: 1 }
const STROKE = {
  ...SHARED,
  ownerId: 'pump',
  tool: 'pen',
  widthMm: 1,
  points: [],
}
const MARK = {
  ...SHARED,
  documentId: 'pump',
  kind: 'highlight',
  quads: [],
  textStart: 0,
  textEnd: 1,
}

const bookmarkId = async () => (await listBookmarks('pump'))[0].id

beforeAll(() => saveDocument({ id: 'pump', title: 'Pump' }))
afterEach(() => jest.restoreAllMocks())

test('every change to ink, marks and bookmarks dates its document', async () => {
  const changes = [
    () => changeInk({ removed: [], added: [STROKE] }),
    () => changeInk({ removed: [STROKE], added: [] }),
    () => saveMark(MARK),
    () => deleteMark(MARK),
    () => addBookmark('pump', 'Start', PLACE),
    async () => renameBookmark(await bookmarkId(), 'Seals'),
    async () => deleteBookmark(await bookmarkId()),
  ]
  for (const [time, change] of changes.entries()) {
    jest.spyOn(Date, 'now').mockReturnValue(time)
    await change()
    expect(findActivity('pump')).toEqual({ annotatedAt: time })
  }
})

test("an item's opening is noted until it is deleted", () => {
  jest.spyOn(Date, 'now').mockReturnValue(77)
  openTab('pump')
  expect(findActivity('pump')).toMatchObject({ openedAt: 77 })
  forgetReading('pump')
  expect(findActivity('pump')).toBeUndefined()
})
