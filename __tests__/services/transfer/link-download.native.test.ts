import '@/__tests__/stand-ins/phone-globals'

import { Buffer } from 'node:buffer'
import { once } from 'node:events'
import { Readable } from 'node:stream'

import {
  documents,
  emptyTheLibrary,
  pdfBytes,
  storedBytes,
  storedFiles,
} from '@/__tests__/services/library/library-fixtures'
import { serve } from '@/__tests__/services/network/loopback'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { fileStore } from '@/services/files/file-store.service'
import { downloadLink } from '@/services/transfer/link-download.service'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const PDF = pdfBytes(4)

let controller
const download = async (answer, onProgress = () => {}) =>
  downloadLink(`${await serve(answer)}/get`, 'manuals', () => ({
    signal: controller.signal,
    onProgress,
  }))

/** Answers with a body that never ends, and tells when it was dropped. */
const endless = (start) => {
  const filler = Buffer.alloc(2 ** 20)
  const answer = (_, response) => {
    answer.dropped = once(response, 'close')
    response.write(start)
    new Readable({
      read() {
        this.push(filler)
      },
    }).pipe(response)
  }
  return answer
}

beforeEach(() => {
  emptyTheLibrary()
  controller = new AbortController()
})
afterEach(() => {
  expect(storedFiles()).toEqual(documents().map(({ fileUri }) => fileUri))
  expect(disk.openHandles).toBe(0)
})

test('a PDF under any content type, with a late header, joins its folder', async () => {
  const bytes = Buffer.concat([Buffer.alloc(1000, ' '), PDF])
  const { value } = await download(({ url }, response) => {
    if (url === '/get')
      return response.writeHead(307, { Location: '/Pump%20%C3%A9.pdf' }).end()
    response.setHeader('Content-Type', 'text/plain')
    response.write(bytes.subarray(0, 1002))
    setTimeout(() => response.end(bytes.subarray(1002)), 10)
  })
  expect(value).toMatchObject({
    title: 'Pump é',
    source: 'link',
    folderId: 'manuals',
    pageCount: 4,
  })
  expect(storedBytes(value.fileUri).equals(bytes)).toBe(true)
})

test.each([
  ['notPdf', 200, { 'Content-Type': 'application/pdf' }, '<html>'],
  ['notPdf', 200, {}, ''],
  ['damaged', 200, {}, '%PDF-1.7\nnonsense\n%%EOF'],
  ['incomplete', 200, {}, PDF.subarray(0, -40)],
  ['notFound', 404, {}, PDF],
  ['needsSignIn', 401, {}, ''],
  ['serverFailed', 503, {}, ''],
  ['tooLong', 200, { 'Content-Length': 2e9 + 1 }, PDF],
  ['cutOff', 200, { 'Content-Length': 2e9, Connection: 'close' }, PDF],
])(
  'adds nothing and reports %s for %i %j',
  async (problem, status, headers, body) => {
    const outcome = await download((_, response) =>
      response.writeHead(status, headers).end(body),
    )
    expect(outcome.problem).toBe(problem)
    expect(documents()).toEqual([])
  },
)

/** The same PDF with an incremental update that gives it a title. */
const withTitle = (title) => {
  const text = PDF.toString('latin1')
  const hex = Buffer.from(`\ufeff${title}`, 'utf16le').swap16().toString('hex')
  const info = `900 0 obj<</Title<${hex}>>>endobj\n`
  const entry = `${String(PDF.length).padStart(10, '0')} 00000 n `
  const trailer = `${text.match(/\/Root \d+ 0 R/)[0]}/Prev ${text.match(/startxref\s(\d+)/)[1]}`
  const update = `${info}xref\n900 1\n${entry}\ntrailer<</Size 901/Info 900 0 R${trailer}>>\nstartxref\n${PDF.length + info.length}\n%%EOF\n`
  return Buffer.from(text + update, 'latin1')
}

test.each([
  ['/download.php?id=7', null, ' Pump\n説明書 ', 'Pump 説明書'],
  ['/files/7/download', null, 'Pump', 'Pump'],
  ['/1706.03762', null, 'Pump', 'Pump'],
  ['/7', 'download.pdf', 'Pump', 'Pump'],
  ['/7', 'Fan', 'Pump', 'Fan'],
  ['/Fan.pdf', null, 'Pump', 'Fan'],
  ['/fan', null, ' ', 'fan'],
])('%s, named %j and titled %j, becomes %j', async (path, name, own, title) => {
  const origin = await serve((_, response) =>
    response
      .writeHead(
        200,
        name ? { 'Content-Disposition': `inline; filename=${name}` } : {},
      )
      .end(withTitle(own)),
  )
  await downloadLink(origin + path, null, () => UNWATCHED)
  expect(documents()).toMatchObject([{ title, pageCount: 4 }])
})

test('drops a long body that is no PDF at its start', async () => {
  const answer = endless('<html>')
  expect((await download(answer)).problem).toBe('notPdf')
  await answer.dropped
})

test('stops at 2 GB where no length is stated', async () => {
  const discard = async () => {}
  jest
    .spyOn(fileStore, 'openWriter')
    .mockResolvedValueOnce({ write: discard, close: discard, abandon: discard })
  let written = 0
  const answer = endless(PDF)
  const outcome = await download(answer, (bytes) => (written = bytes))
  expect(outcome.problem).toBe('tooLong')
  expect(written).toBeGreaterThan(1.99e9)
  expect(written).toBeLessThanOrEqual(2e9)
  await answer.dropped
})

test.each([
  ['cancelled', () => controller.abort()],
  ['diskFull', () => (disk.freeBytes = 0)],
])('ends midway as %s', async (problem, interrupt) => {
  const answer = endless(PDF)
  const outcome = await download(answer, (bytes) => bytes > 1e6 && interrupt())
  expect(outcome.problem).toBe(problem)
  await answer.dropped
})
