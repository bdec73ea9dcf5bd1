import fs from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'

import { shareAsync } from 'expo-sharing'

import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { fileStore } from '@/services/files/file-store.service'
import { shareBytes, shareStoredFile } from '@/services/files/share.service'
import { fileNameFor } from '@/utils/files/file-name.helpers'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const BYTES = new Uint8Array([1, 2, 3])
const STORED = 'library/a.pdf'
const PDF = 'application/pdf'

const copies = () => fileStore.list('cache/')

beforeEach(async () => {
  resetDisk()
  await fileStore.writeAll(STORED, BYTES)
})
afterEach(() => jest.useRealTimers())

test.each([
  ['Pump #1 100% 🔧', 'Pump #1 100% 🔧.pdf'],
  ['../../a/"b"', '_.._a__b_.pdf'],
  ['%2e%2e%2fx', '%2e%2e%2fx.pdf'],
])('%s reaches the share sheet as %s', async (title, name) => {
  await shareStoredFile(STORED, fileNameFor(title, 'pdf'), PDF)
  const [uri, { mimeType }] = shareAsync.mock.lastCall
  expect([basename(fileURLToPath(uri)), mimeType]).toEqual([name, PDF])
  expect([...fs.readFileSync(fileURLToPath(uri))]).toEqual([...BYTES])
  expect(await fileStore.readAll(STORED)).toEqual(BYTES)
})

test('a copy stays while another app may read it, and goes with a later share', async () => {
  jest.useFakeTimers()
  const counts = []
  for (const minutes of [0, 1, 60]) {
    jest.advanceTimersByTime(minutes * 60_000)
    await shareBytes(BYTES, 'Notes.md', 'text/markdown')
    counts.push((await copies()).length)
  }
  expect(counts).toEqual([1, 2, 1])
})

test.each([
  ['diskFull', () => (disk.freeBytes = 1)],
  ['shareFailed', () => shareAsync.mockRejectedValueOnce(new Error('Busy'))],
])('%s is named, and leaves no copy', async (problem, arrange) => {
  arrange()
  expect(await shareStoredFile(STORED, 'a.pdf', PDF)).toEqual({
    ok: false,
    problem,
  })
  expect(await copies()).toEqual([])
})
