import { saveDocument } from '@/controllers/stores/documents.store'
import { documentCache } from '@/services/cache/document-cache.service'
import { fileStore } from '@/services/files/file-store.service'
import {
  measureStorage,
  watchStorage,
} from '@/services/settings/storage-use.service'
import { byteSize } from '@/utils/common/byte-size.helpers'

test('counts documents, photos and the cache, of which only the cache is cleared', async () => {
  const { notes } = await measureStorage()
  expect(notes).toBeGreaterThan(0)
  saveDocument({ id: 'a', sizeBytes: 3e9 })
  saveDocument({ id: 'b', sizeBytes: 2e9 })
  await fileStore.writeAll('library/notebooks/n/1.jpg', new Uint8Array(700))
  const entry = { file: 'library/a.pdf', shelf: 'text', name: '0' }
  await documentCache.write(entry, new Uint8Array(50))

  const kept = { documents: 5e9, notes: notes + 700 }
  expect(await measureStorage()).toEqual({ ...kept, cache: 50 })
  await documentCache.clear()
  expect(await measureStorage()).toEqual({ ...kept, cache: 0 })
  expect(await fileStore.list('cache/')).toEqual([])
})

test('a size takes the next unit before it would read 1,000', () => {
  expect(
    [999_499, 999_500, 999_949_999, 999_950_000].map(
      (bytes) => byteSize(bytes).unit,
    ),
  ).toEqual(['kilobytes', 'megabytes', 'megabytes', 'gigabytes'])
})

test('a watcher hears once of many new documents, and of none after it stops', () => {
  jest.useFakeTimers()
  const onChange = jest.fn()
  const stop = watchStorage(onChange)
  for (const id of 'cde') saveDocument({ id, sizeBytes: 1 })
  jest.advanceTimersByTime(5000)
  saveDocument({ id: 'f', sizeBytes: 1 })
  stop()
  jest.advanceTimersByTime(5000)
  expect(onChange).toHaveBeenCalledTimes(1)
  jest.useRealTimers()
})
