import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { createDocumentCache } from '@/services/cache/document-cache.service'
import { fileStore } from '@/services/files/file-store.service'

const LIMIT = 1000
const entry = (file, shelf = 'sizes', name = '0') => ({
  file: `library/${file}.pdf`,
  shelf,
  name,
})
const bytes = (length) => new Uint8Array(length).fill(7)
const bytesOnDisk = async () =>
  (await fileStore.list('cache/')).reduce(
    (sum, file) => sum + file.sizeBytes,
    0,
  )
let cache

beforeEach(async () => {
  resetDisk()
  cache = createDocumentCache(LIMIT)
  await cache.clear()
})

test('the shelf that was used longest ago goes first, even within one document', async () => {
  for (const shelf of ['a', 'b', 'c'])
    await cache.write(entry('manual', shelf), bytes(300))
  await cache.read(entry('manual', 'a'))
  await cache.write(entry('manual', 'd'), bytes(300))

  expect(
    [...'abcd'].filter((shelf) => cache.has(entry('manual', shelf))),
  ).toEqual([...'acd'])
  expect(cache.sizeBytes()).toBe(900)
  expect(await bytesOnDisk()).toBe(900)
})

test('entries and their total outlast a restart', async () => {
  await cache.write(entry('manual'), bytes(100))
  await cache.write(entry('manual'), bytes(200))
  await cache.write(entry('manual', 'sizes', '1'), bytes(50))
  const restarted = createDocumentCache(LIMIT)
  expect([...(await restarted.read(entry('manual')))]).toEqual([...bytes(200)])
  expect(await restarted.read(entry('manual-v2'))).toBeNull()
  expect(restarted.sizeBytes()).toBe(250)
})

test('dropping a file takes its unfinished writes too, and spares the others', async () => {
  cache.write(entry('a'), bytes(100))
  cache.write(entry('a.pdf'), bytes(30))
  await cache.drop(entry('a').file)
  expect(cache.sizeBytes()).toBe(30)
  expect(await bytesOnDisk()).toBe(30)
})

test('a full disk leaves no part of an entry', async () => {
  disk.freeBytes = 40
  await cache.write(entry('manual'), bytes(100))
  expect(cache.has(entry('manual'))).toBe(false)
  expect(await bytesOnDisk()).toBe(0)
})

test('a clearing that fails says so, and still counts what is left', async () => {
  await cache.write(entry('manual'), bytes(100))
  jest.spyOn(fileStore, 'remove').mockRejectedValueOnce(new Error('Locked'))
  await expect(cache.clear()).rejects.toThrow('Locked')
  expect([cache.sizeBytes(), await bytesOnDisk()]).toEqual([100, 100])
  await cache.clear()
  expect([cache.sizeBytes(), await bytesOnDisk()]).toEqual([0, 0])
})
