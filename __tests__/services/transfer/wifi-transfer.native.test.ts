import { Buffer } from 'node:buffer'
import { execFile } from 'node:child_process'
import fs from 'node:fs'
import net from 'node:net'
import { join } from 'node:path'

import { waitFor } from '@testing-library/react-native'
import fc from 'fast-check'

import { ask, converse, HOST } from '@/__tests__/services/http/raw-client'
import {
  documents,
  emptyTheLibrary,
  PATIENTLY,
  pdfBytes,
  storedBytes,
  storedFiles,
} from '@/__tests__/services/library/library-fixtures'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { requireInNode } from '@/__tests__/stand-ins/node-side'
import { tcp } from '@/__tests__/stand-ins/tcp-socket'
import { dismissImportJobs } from '@/controllers/stores/imports.store'
import { LAUNCH_OPTIONS } from '@/e2e/support/browser'
import { i18next } from '@/i18n'
import { createAccessCode } from '@/services/transfer/access-code.service'
import { openWifiTransfer } from '@/services/transfer/wifi-transfer.service'

jest.mock('expo-network', () => require('@/__tests__/stand-ins/expo-network'))
jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const PDF = pdfBytes()
const LONG_PDF = Buffer.concat([
  PDF,
  Buffer.alloc(9 * 2 ** 20, '\n'),
  PDF.subarray(-40),
])
const TARGET = { folderId: 'manuals', onUpload: () => {} }

let transfer
let url
const titles = () => documents().map(({ title }) => title)

const curl = (name, bytes, ...options) => {
  const path = join(disk.root, 'tmp', name)
  fs.writeFileSync(path, bytes)
  const call = ['-sv', '--noproxy', '*', ...options, '-T', path, url.href]
  return new Promise((resolve) =>
    execFile('curl', call, (_, said, log) => resolve({ said, log })),
  )
}

const put = (name, length) =>
  `PUT ${url.pathname}${name} HTTP/1.1\r\nContent-Length: ${length}\r\n\r\n`

beforeEach(async () => {
  emptyTheLibrary()
  const address = await new Promise((resolve) => {
    transfer = openWifiTransfer(TARGET, resolve)
  })
  url = new URL(address.value)
})
afterEach(() => {
  transfer.close()
  expect(tcp.open.size).toBe(0)
  expect(disk.openHandles).toBe(0)
  expect(storedFiles()).toHaveLength(documents().length)
})

test('curl uploads a PDF, and is held back on the way', async () => {
  tcp.pauses = 0
  const { said, log } = await curl('Pumpe #2 ä+%.PDF', LONG_PDF)
  expect(log).toContain('< HTTP/1.1 100 Continue')
  expect(said).toBe('Added to the Library\n')
  expect(documents()).toMatchObject([
    {
      title: 'Pumpe #2 ä+%',
      source: 'wifi',
      folderId: 'manuals',
      pageCount: 3,
    },
  ])
  expect(storedBytes(documents()[0].fileUri).equals(LONG_PDF)).toBe(true)
  expect(tcp.pauses).toBeGreaterThanOrEqual(4)
})

test('curl is told why a file is refused, before sending it if its name says so', async () => {
  const named = await curl('notes.txt', LONG_PDF)
  expect(named.said).toBe('Only PDF files are accepted.\n')
  expect(named.log).not.toContain('< HTTP/1.1 100')
  expect((await curl('text.pdf', 'words')).log).toContain('HTTP/1.1 415')
  expect((await curl('cut.pdf', '%PDF-1.7')).log).toContain('HTTP/1.1 422')
  expect((await curl('a.pdf', PDF, '-XPOST')).log).toContain('HTTP/1.1 400')
  expect(await converse(url.port, [put('a.pdf', 4e9 + 1)])).toMatch(' 413 ')
  disk.freeBytes = 10
  expect((await curl('a.pdf', PDF)).log).toContain('HTTP/1.1 507')
  expect(documents()).toEqual([])
})

test('Chromium uploads several files from the page, where all text stays text', async () => {
  const marked = '<img src=x onerror=alert(1)> "手册" &amp;'
  i18next.addResource('en', 'translation', 'transfer.page.title', marked)
  const browser =
    await requireInNode('@playwright/test').chromium.launch(LAUNCH_OPTIONS)
  try {
    const page = await browser.newPage()
    await page.goto(url.href.slice(0, -1).toUpperCase())
    expect(await page.getByRole('heading').innerText()).toBe(marked)
    const chooser = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: 'Choose PDFs' }).click()
    const files = {
      [`${marked}.pdf`]: PDF,
      'notes.txt': PDF,
      'text.pdf': Buffer.from('words'),
      'Long.pdf': LONG_PDF,
    }
    const paths = Object.entries(files).map(([name, bytes]) => {
      fs.writeFileSync(join(disk.root, 'tmp', name), bytes)
      return join(disk.root, 'tmp', name)
    })
    await (await chooser).setFiles(paths)
    await page.locator('li:nth-child(4) span').waitFor(PATIENTLY)
    expect([...(await page.locator('li').allInnerTexts())]).toEqual([
      `${marked}.pdf\nAdded to the Library`,
      'notes.txt\nOnly PDF files are accepted.',
      'text.pdf\nOnly PDF files are accepted.',
      'Long.pdf\nAdded to the Library',
    ])
    expect(titles()).toEqual([marked, 'Long'])
  } finally {
    await browser.close()
  }
})

test.each([
  ['the sender hangs up', (socket) => socket.end()],
  ['the connection breaks', (socket) => socket.resetAndDestroy()],
  ['it is cancelled on the device', dismissImportJobs],
  ['the screen is left', () => transfer.close()],
])('an upload leaves nothing if %s', async (_, interrupt) => {
  const socket = net.connect(url.port, HOST).on('error', () => {})
  const closed = new Promise((resolve) => socket.resume().on('close', resolve))
  socket.write(put('a.pdf', PDF.length + 1))
  socket.write(PDF)
  await waitFor(() => expect(storedFiles()).toHaveLength(1), PATIENTLY)
  interrupt(socket)
  await closed
  await waitFor(() => expect(storedFiles()).toEqual([]), PATIENTLY)
  expect(documents()).toEqual([])
})

test('no path reads a document or lists one', async () => {
  await curl('Secret.pdf', PDF)
  const [{ id, fileUri }] = documents()
  const part = fc.constantFrom(
    '..',
    '%2e%2e',
    'Secret.pdf',
    'library',
    id,
    fileUri,
  )
  await fc.assert(
    fc.asyncProperty(fc.array(part, { minLength: 1 }), async (parts) => {
      const { status, text } = await ask(
        url.port,
        url.pathname + parts.join('/'),
      )
      expect(status).toBe(404)
      expect(text).not.toMatch(/Secret|%PDF/)
    }),
    { seed: 63, numRuns: 40 },
  )
})

test('five wrong codes bar a sender for a minute, and no one else', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1e12)
  const statusOf = async (path, options) =>
    (await ask(url.port, path, options)).status
  for (let guess = 0; guess < 5; guess += 1) {
    expect(await statusOf('/favicon.ico')).toBe(404)
    expect(await statusOf(url.pathname)).toBe(200)
    expect(await statusOf('/000000/a.pdf', { method: 'PUT' })).toBe(404)
  }
  expect(await statusOf(url.pathname)).toBe(429)
  now.mockReturnValue(1e12 + 60_000)
  expect(await statusOf(url.pathname)).toBe(200)
  now.mockRestore()

  const { code, check } = createAccessCode()
  expect(url.pathname).not.toContain(code)
  for (let guess = 0; guess < 5; guess += 1) check('stranger', '000000')
  expect([check('stranger', code), check('owner', code)]).toEqual([
    'barred',
    'right',
  ])
})
