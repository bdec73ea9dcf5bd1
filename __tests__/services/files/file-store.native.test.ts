import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { fileStore } from '@/services/files/file-store.service'
import { phoneFile } from '@/services/files/phone-file.service'

const bytes = (...values) => Uint8Array.from(values)

beforeEach(resetDisk)
afterEach(() => expect(disk.openHandles).toBe(0))

test("keeps the user's files out of the folder that the system may clear", () => {
  expect(phoneFile('library/a.pdf').uri).toContain('/Documents/library/a.pdf')
  expect(phoneFile('cache/a.jpg').uri).toContain('/Caches/cache/a.jpg')
})

test('joins chunks in a file below folders that did not exist', async () => {
  const writer = await fileStore.openWriter('library/a/b/c.bin')
  await writer.write(bytes(1, 2))
  await writer.write(bytes(3))
  await writer.close()

  expect(await fileStore.readAll('library/a/b/c.bin')).toEqual(bytes(1, 2, 3))
  expect(await fileStore.readAt('library/a/b/c.bin', 1, 2)).toEqual(bytes(2, 3))
})

test('leaves no tail of a longer file that it overwrites', async () => {
  await fileStore.writeAll('cache/a', bytes(1, 2, 3))
  await fileStore.writeAll('cache/a', bytes(9))
  expect(await fileStore.readAll('cache/a')).toEqual(bytes(9))
})

test('answers for missing files and folders without failing', async () => {
  expect(await fileStore.readAll('cache/none')).toBeNull()
  expect(await fileStore.readAt('cache/none', 0, 8)).toHaveLength(0)
  expect(await fileStore.addressOf('cache/none')).toBeNull()
  expect(await fileStore.list('cache/none')).toEqual([])
  await expect(fileStore.remove('cache/none')).resolves.toBeUndefined()
})

test('lists files at any depth, and removes a folder with its contents', async () => {
  await fileStore.writeAll('cache/x/deep/100% é#.jpg', bytes(1, 2))
  await fileStore.writeAll('cache/y', bytes(1))
  expect(await fileStore.list('cache/')).toMatchObject([
    { path: 'cache/x/deep/100% é#.jpg', sizeBytes: 2 },
    { path: 'cache/y', sizeBytes: 1 },
  ])

  await fileStore.remove('cache/x')
  expect(await fileStore.list('cache/')).toMatchObject([{ path: 'cache/y' }])
})

test('leaves nothing of a small file that does not fit', async () => {
  disk.freeBytes = 1
  await expect(fileStore.writeAll('cache/a', bytes(1, 2))).rejects.toThrow()
  expect(await fileStore.list('cache/')).toEqual([])
})
