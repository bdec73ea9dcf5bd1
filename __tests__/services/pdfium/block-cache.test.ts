import fc from 'fast-check'

import { cacheBlocks } from '@/services/pdfium/block-cache.service'

import { sourceOf } from './support'

const SHAPE = { blockBytes: 16, blocksKept: 32, longestRun: 8 }
const fileOf = (size) =>
  Uint8Array.from({ length: size }, (_, at) => (at * 31 + (at >> 8)) % 251)
const upTo = (max) => fc.integer({ min: 1, max })

test("any reads give the file's bytes, and none passes its end", () => {
  const shapes = fc.record({
    blockBytes: upTo(40),
    blocksKept: upTo(12),
    longestRun: upTo(12),
  })
  const reads = fc.array(fc.tuple(fc.nat(), fc.nat(200)), {
    maxLength: 40,
    size: 'max',
  })
  fc.assert(
    fc.property(upTo(1500), shapes, reads, (size, shape, wanted) => {
      const file = fileOf(size)
      const read = (offset, into) =>
        into.set(new Uint8Array(file.buffer, offset, into.length))
      const cached = cacheBlocks({ size, read, close: () => {} }, shape)
      return wanted.every(([anywhere, length]) => {
        const expected = file.subarray(anywhere % size).subarray(0, length)
        const into = new Uint8Array(expected.length)
        cached.read(anywhere % size, into)
        return Buffer.compare(into, expected) === 0
      })
    }),
    { seed: 1, numRuns: 300 },
  )
})

const readEvery = (step, size) => {
  const source = sourceOf(fileOf(size))
  const cached = cacheBlocks(source, SHAPE)
  for (let at = 0; at < size; at += step) cached.read(at, new Uint8Array(4))
  return { source, cached }
}

test('reading onwards fetches each byte once, in long runs', () => {
  const { source } = readEvery(4, 12_800)
  expect(source.bytes).toBe(12_800)
  expect(source.reads).toBeLessThan(105)
})

test('leaping fetches one block at a time', () => {
  expect(readEvery(320, 12_800).source).toMatchObject({ reads: 40, bytes: 640 })
})

test('recent blocks are kept and old ones dropped', () => {
  const { source, cached } = readEvery(4, 12_800)
  const before = source.reads
  cached.read(12_500, new Uint8Array(4))
  expect(source.reads).toBe(before)
  cached.read(0, new Uint8Array(4))
  expect(source.reads).toBe(before + 1)
})

test('a failed read is not remembered', () => {
  const source = Object.assign(sourceOf(fileOf(100)), { isBroken: true })
  const cached = cacheBlocks(source, SHAPE)
  const into = new Uint8Array(4)
  expect(() => cached.read(0, into)).toThrow('The read failed')
  source.isBroken = false
  cached.read(0, into)
  expect(into).toEqual(fileOf(4))
})
