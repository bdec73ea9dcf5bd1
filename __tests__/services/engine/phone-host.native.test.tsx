// The app's own server, page and worker, with Chromium as the WebView.
import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'

import { render, waitFor } from '@testing-library/react-native'

import { ask, HOST } from '@/__tests__/services/http/raw-client'
import { moveAppTo } from '@/__tests__/stand-ins/app-state'
import { runWebViewsInChromium } from '@/__tests__/stand-ins/chromium-web-view'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { PAGE_COUNTS, requireInNode } from '@/__tests__/stand-ins/node-side'
import { shelve } from '@/__tests__/stand-ins/shelf'
import { failSocket, tcp, TcpSockets } from '@/__tests__/stand-ins/tcp-socket'
import { webViews } from '@/__tests__/stand-ins/web-view'
import { EngineHost } from '@/components/engine-host'
import { readPageMark } from '@/scripts/documents/page-mark'
import { engine } from '@/services/engine/engine.service'
import { engineHost } from '@/services/engine/engine-host.service'

runWebViewsInChromium()

const PATIENT = { timeout: 60_000 }
const call = (path, name, input = null) =>
  engine.call({ path }, name, input, () => 0)

/** The number printed in the pixels that the engine draws for a page, from 1. */
const drawnNumber = async (path, page) => {
  const drawn = await call(path, 'thumbnail', { page, pixelCount: 60_000 })
  expect(drawn).toMatchObject({ ok: true })
  const { data, info } = await requireInNode('sharp')(
    Buffer.from(drawn.value.jpeg, 'base64'),
  )
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return readPageMark((x, y) => data[y * info.width + x], info.width)
}

const webView = () => [...webViews.mounted][0]
const addressOf = ({ uri }) => {
  const [, port, root] = /:(\d+)(\/.*\/)/.exec(uri)
  return { port, root }
}

let manual
beforeAll(async () => {
  manual = (await shelve('manual-3000')).fileUri
})
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  render(<EngineHost />)
  await waitFor(() => expect(webView()).toBeDefined(), PATIENT)
  expect(await call(manual, 'pageCount')).toEqual({ ok: true, value: 3000 })
})

test('draws a far page of a 500 MB file from a small part of it', async () => {
  const { fileUri, sizeBytes } = await shelve('scan-500mb')
  const before = { ...tcp }
  expect(await call(fileUri, 'pageCount')).toMatchObject({
    value: PAGE_COUNTS['scan-500mb'],
  })
  expect(await drawnNumber(fileUri, 999)).toBe(1000)
  expect(tcp.bytesWritten - before.bytesWritten).toBeLessThan(sizeBytes / 25)
  expect(tcp.accepted - before.accepted).toBeLessThan(4)
  expect(disk.openHandles).toBe(0)
})

test('a missing file is told apart from a failed engine', async () => {
  expect(await call('library/gone.pdf', 'pageCount')).toEqual({
    ok: false,
    problem: 'fileMissing',
  })
})

test('listens on loopback alone, and serves nothing without the token', async () => {
  expect(tcp.listeners().map((one) => one.address().address)).toEqual([HOST])
  const { port, root } = addressOf(webView())
  const name = `documents/${engineHost.share(manual)}`
  const headers = { Range: 'bytes=0-3' }
  expect(await ask(port, root + name, { headers })).toMatchObject({
    status: 206,
    text: '%PDF',
    headers: { 'cache-control': 'no-store' },
  })
  for (const wrong of ['/', `/${randomUUID()}/`, `${root.slice(0, -2)}/`])
    for (const path of [wrong + name, `${wrong}page.html`])
      expect(await ask(port, path, { headers })).toMatchObject({
        status: 403,
        text: '',
      })
})

test('serves no path, and no document once it is closed', async () => {
  const { port, root } = addressOf(webView())
  const id = engineHost.share(manual)
  await engine.close(manual)
  for (const name of [
    `documents/${id}`,
    `documents/${manual}`,
    `documents/../${manual}`,
    `documents/${encodeURIComponent(`../Documents/${manual}`)}`,
    `${disk.root}/Documents/${manual}`,
    '../../package.json',
    'constructor',
  ])
    expect(await ask(port, root + name)).toMatchObject({ status: 404 })
})

test('refuses a range past the end of a file', async () => {
  const { port, root } = addressOf(webView())
  const path = `${root}documents/${engineHost.share(manual)}`
  const headers = { Range: `bytes=${2 ** 32}-` }
  expect(await ask(port, path, { headers })).toMatchObject({ status: 416 })
})

test('a call outlives the worker that was running it', async () => {
  const view = webView()
  const page = await view.opening
  await waitFor(() => expect(page.workers()).toHaveLength(2), PATIENT)
  const dying = page.workers()
  await page.evaluate(`{
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function () {
      Worker.prototype.postMessage = postMessage
      this.terminate()
      this.dispatchEvent(new ErrorEvent('error', { message: 'out of memory' }))
    }
  }; null`)
  expect(await drawnNumber(manual, 2499)).toBe(2500)
  expect(console.warn).toHaveBeenCalledWith(expect.stringMatching('of memory'))
  await waitFor(
    () =>
      expect(page.workers().filter((one) => dying.includes(one)).length).toBe(
        1,
      ),
    PATIENT,
  )
  expect(webView()).toBe(view)
})

test("a call outlives the WebView's process", async () => {
  const first = webView()
  const slow = (await shelve('slow-page')).fileUri
  const drawing = drawnNumber(slow, 2)
  void first.crash()
  expect(await drawing).toBe(3)
  await waitFor(() => expect(webView()).not.toBe(first), PATIENT)
  expect(await drawnNumber(manual, 41)).toBe(42)
  expect(tcp.listeners()).toHaveLength(1)
})

test('a call outlives a server that fails while the workers are starting', async () => {
  await moveAppTo('background')
  jest
    .spyOn(TcpSockets, 'listen')
    .mockImplementationOnce((id) => setTimeout(() => failSocket(id)))
  const drawing = drawnNumber(manual, 6)
  await moveAppTo('active')
  expect(await drawing).toBe(7)
})

test('a server that never starts fails the call, and not the file', async () => {
  await moveAppTo('background')
  jest
    .spyOn(TcpSockets, 'listen')
    .mockImplementation((id) => setTimeout(() => failSocket(id)))
  await moveAppTo('active')
  expect(await call(manual, 'pageCount')).toMatchObject({
    problem: 'engineFailed',
  })
  TcpSockets.listen.mockRestore()
  expect(await drawnNumber(manual, 7)).toBe(8)
})

test('in the background nothing listens, and calls wait for a new server', async () => {
  const first = addressOf(webView())
  await moveAppTo('background')
  expect([tcp.open.size, webViews.mounted.size]).toEqual([0, 0])
  const drawing = drawnNumber(manual, 1233)
  await moveAppTo('active')
  expect(await drawing).toBe(1234)
  const { port } = addressOf(webView())
  expect((await ask(port, `${first.root}page.html`)).status).toBe(403)
})

test('a call outlives a server that dies without a word', async () => {
  const first = webView()
  for (const socket of tcp.open.values())
    (socket.destroy ?? socket.close).call(socket)
  expect(await drawnNumber(manual, 1776)).toBe(1777)
  expect(webView()).not.toBe(first)
})
