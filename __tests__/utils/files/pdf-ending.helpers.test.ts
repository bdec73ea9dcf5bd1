import { readFileSync } from 'node:fs'

import fc from 'fast-check'

import {
  hasPublicFiles,
  PUBLIC_FILES,
  rewrittenByQpdf,
  testWith,
} from '@/__tests__/services/pdfium/support'
import { smallDocument } from '@/scripts/documents/small-document'
import { isWholePdf } from '@/utils/files/pdf-ending.helpers'

const join = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')))
const isWhole = (bytes) =>
  isWholePdf(
    async (offset, length) => bytes.subarray(offset, offset + length),
    bytes.length,
  )

const PLAIN = smallDocument({ pageCount: 3 })
const LAYOUTS = {
  plain: rewrittenByQpdf(PLAIN, '--object-streams=disable'),
  'object streams': rewrittenByQpdf(PLAIN, '--object-streams=generate'),
  linearized: rewrittenByQpdf(PLAIN, '--linearize --object-streams=disable'),
  'linearized object streams': rewrittenByQpdf(
    PLAIN,
    '--linearize --object-streams=generate',
  ),
  encrypted: rewrittenByQpdf(PLAIN, '--encrypt secret owner 256 --'),
}

const updateWith = (object) =>
  `90 0 obj\n${object}\nendobj\nxref\n90 1\n0000001234 00000 n \ntrailer\n<</Size 91/Prev 9>>\nstartxref\n4321\n%%EOF\n`

/** The lengths from `first` on at which a cut file passes, short of its last offset. */
const missedCuts = async (bytes, first = 0, padding = '') => {
  const missed = []
  for (let end = first; end < bytes.lastIndexOf('\n%%EOF'); end++)
    if (await isWhole(join(bytes.subarray(0, end), padding))) missed.push(end)
  return missed
}

describe.each(Object.entries(LAYOUTS))(
  'a file with the %s layout',
  (_, pdf) => {
    test('is incomplete wherever it is cut, also if zeros fill the rest', async () => {
      expect(await missedCuts(pdf)).toEqual([])
      expect(await missedCuts(pdf, 0, '\0'.repeat(99))).toEqual([])
    })

    test.each([
      ['nothing', ''],
      ['a megabyte of zeros', '\0'.repeat(2 ** 20)],
      ['a web page', `<html>${'<p>Thanks</p>\n'.repeat(3000)}</html>`],
      ['its size', '52107'],
      ['a form boundary', '\r\n------Boundary7MA4--\r\n'],
      ['two updates', updateWith('null').repeat(2)],
    ])('is whole with %s after it', async (_, trailing) => {
      expect(await isWhole(join(pdf, trailing))).toBe(true)
    })

    test('is incomplete wherever its update is cut, past the first number', async () => {
      const drawing = '<</Length 19>>stream\n%!PS\n%%EOF\nmore\nendstream'
      const updated = join(pdf, updateWith(drawing))
      expect(await missedCuts(updated, pdf.length + '90 '.length)).toEqual([])
    })
  },
)

testWith('../shared/pdfs', hasPublicFiles).each(PUBLIC_FILES)(
  '$file is whole, and its first half is not',
  async ({ path }) => {
    const bytes = readFileSync(path)
    expect(await isWhole(bytes)).toBe(true)
    expect(await isWhole(bytes.subarray(0, bytes.length >> 1))).toBe(false)
  },
)

test('any trailing bytes leave a file whole', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ maxLength: 9000, size: 'max' }),
      async (bytes) => expect(await isWhole(join(PLAIN, bytes))).toBe(true),
    ),
    { seed: 11 },
  ))

test('a careless ending passes', async () => {
  const text = PLAIN.toString('latin1')
  for (const ending of [
    'startxref\n9\n',
    'startxref\r9%EOF',
    'startxref\n0\n%%EOF',
    '%%EOF\n',
  ])
    expect(await isWhole(join(text.replace(/startxref[^]*$/, ending)))).toBe(
      true,
    )
})

test('a linearized file is held to its length, unless it has been rewritten', async () => {
  const pdf = rewrittenByQpdf(smallDocument({ pageCount: 40 }), '--linearize')
  const half = pdf.subarray(0, pdf.indexOf('endobj\n', pdf.length >> 1) + 7)
  expect(await isWhole(join(half, '%%EOF\n'))).toBe(false)
  expect(await isWhole(join(half, pdf.subarray(-900)))).toBe(false)
  expect(await isWhole(join(half, updateWith('null')))).toBe(true)
})

test('a file cut after an attached PDF is incomplete', async () => {
  expect(
    await isWhole(join('%PDF-1.7\n1 0 obj<<>>stream\n', PLAIN, '\nendstream')),
  ).toBe(false)
})

test('a long file is judged by a bounded part of its end', async () => {
  let read = 0
  const readAt = async (_, length) => ((read += length), new Uint8Array(length))
  expect(await isWholePdf(readAt, 4e9)).toBe(false)
  expect(read).toBeLessThan(9 * 2 ** 20)
})
