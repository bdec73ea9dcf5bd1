import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { longDocument } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { documentCache } from '@/services/cache/document-cache.service'
import { outlines } from '@/services/contents/outline.service'
import { openDocument } from '@/services/documents/open-document.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

test('an outline is extracted once, and again if its stored copy is damaged', async () => {
  const record = storeDocument(await longDocument('bad-page'))
  const entry = {
    file: record.fileUri,
    shelf: 'outline3',
    name: 'entries.json',
  }
  const extractions = () =>
    engineHost.requests.filter(({ name }) => name === 'outline')
  const readAfresh = async () => {
    const { value: document } = await openDocument(record, { page: 0 })
    const { value } = await outlines.read(document.file, () => 0)
    document.release()
    return value
  }

  // Where 0.1.0 kept outlines, some with dead or misplaced entries.
  await documentCache.writeText({ ...entry, shelf: 'outline' }, '[]')
  const outline = await readAfresh()
  expect(outline.length).toBeGreaterThan(1)
  while (!documentCache.has(entry)) await new Promise(setImmediate)
  expect(await readAfresh()).toEqual(outline)
  expect(extractions()).toHaveLength(1)

  await documentCache.writeText(entry, '[{"title":')
  expect(await readAfresh()).toEqual(outline)
  expect(extractions()).toHaveLength(2)
})
