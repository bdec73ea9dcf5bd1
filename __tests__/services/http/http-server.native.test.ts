import { Buffer } from 'node:buffer'
import { createHash } from 'node:crypto'
import http from 'node:http'
import net from 'node:net'

import { waitFor } from '@testing-library/react-native'
import { Buffer as PhoneBuffer } from 'buffer'
import fc from 'fast-check'

import { tcp } from '@/__tests__/stand-ins/tcp-socket'
import { HEAD_LIMIT } from '@/services/http/http-request.service'
import {
  CONNECTION_LIMIT,
  startHttpServer,
} from '@/services/http/http-server.service'

import { ask, converse, HOST } from './raw-client'

const MIB = 2 ** 20
const PATIENT = { timeout: 30_000 }
const rest = () => new Promise((resolve) => setTimeout(resolve, 200))
const digest = (bytes) => createHash('sha1').update(bytes).digest('hex')

const describeRequest = async ({ method, target, readBody }) => {
  const hash = createHash('sha1')
  for (let chunk; (chunk = await readBody());) hash.update(chunk, 'base64')
  return { status: 200, body: `<${method} ${target} ${hash.digest('hex')}>` }
}

let server
const serve = async (handle = describeRequest) => {
  server = await startHttpServer({ host: HOST, handle, onLost: () => {} })
  return server.port
}
afterEach(() => {
  server.stop()
  expect(tcp.open.size).toBe(0)
})

test('answers requests in order wherever their bytes are split', async () => {
  const port = await serve()
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array({ maxLength: 300 }), { minLength: 1 }),
      fc.array(fc.nat(), { maxLength: 6 }),
      async (bodies, places) => {
        const sent = Buffer.concat(
          bodies.flatMap((body, index) => [
            Buffer.from(
              `PUT /${index} HTTP/1.1\r\ncontent-LENGTH: ${body.length}\r\n\r\n`,
            ),
            body,
          ]),
        )
        const cuts = places.map((at) => at % sent.length).sort((a, b) => a - b)
        const pieces = [0, ...cuts].map((at, i) => sent.subarray(at, cuts[i]))
        expect((await converse(port, pieces)).match(/<.*?>/g)).toEqual(
          bodies.map((body, index) => `<PUT /${index} ${digest(body)}>`),
        )
      },
    ),
    { seed: 7, numRuns: 40 },
  )
})

test('keeps a connection for the next request', async () => {
  const port = await serve()
  const agent = new http.Agent({ keepAlive: true })
  const before = tcp.accepted
  for (const method of ['GET', 'HEAD', 'GET'])
    expect((await ask(port, '/', { agent, method })).status).toBe(200)
  expect(tcp.accepted - before).toBe(1)
})

test.each([
  ['a line that is not HTTP', 'hello\r\n\r\n', 400],
  ['a negative length', 'PUT / HTTP/1.1\r\nContent-Length: -1\r\n\r\n', 400],
  ['chunks', 'PUT / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n', 411],
  ['a long head', `GET /${'a'.repeat(HEAD_LIMIT)} HTTP/1.1\r\n\r\n`, 431],
])('refuses %s', async (_, sent, status) => {
  const handle = jest.fn()
  expect(await converse(await serve(handle), [sent])).toMatch(
    `HTTP/1.1 ${status} `,
  )
  expect(handle).not.toHaveBeenCalled()
})

test('holds a sender back while its body is not being read', async () => {
  let proceed
  const port = await serve(async (request) => {
    await new Promise((resolve) => (proceed = resolve))
    return describeRequest(request)
  })
  const body = Buffer.alloc(6 * MIB, 'a manual of odd length')
  const before = tcp.bytesRead
  const answer = ask(port, '/', { method: 'PUT', body })
  await waitFor(() => expect(proceed).toBeDefined(), PATIENT)
  await rest()
  expect(tcp.bytesRead - before).toBeLessThan(MIB)
  proceed()
  expect((await answer).text).toBe(`<PUT / ${digest(body)}>`)
})

test('reads a long response no faster than it is taken', async () => {
  const piece = new Uint8Array(MIB)
  const read = jest.fn(async () => piece)
  const port = await serve(() => ({
    status: 200,
    body: { length: 1024 * MIB, read },
  }))
  const socket = net.connect(port, HOST).on('error', () => {})
  socket.write('GET / HTTP/1.1\r\n\r\n')
  await waitFor(() => expect(read).toHaveBeenCalled(), PATIENT)
  for (let seen = 0; seen !== read.mock.calls.length; await rest())
    seen = read.mock.calls.length
  expect(read.mock.calls.length).toBeLessThan(64)
  socket.destroy()
})

test('a body is not decoded in JavaScript, even across pauses', async () => {
  const port = await serve(async (request) => {
    await rest()
    return describeRequest(request)
  })
  const body = Buffer.alloc(6 * MIB, 'a manual of odd length')
  const pauses = tcp.pauses
  const decoders = [PhoneBuffer, Buffer].map((one) => jest.spyOn(one, 'from'))
  const { text } = await ask(port, '/', { method: 'PUT', body })
  const decoded = decoders
    .flatMap(({ mock }) => mock.calls)
    .reduce((sum, [text, as]) => sum + (as === 'base64' ? text.length : 0), 0)
  decoders.forEach((decoder) => decoder.mockRestore())
  expect(text).toBe(`<PUT / ${digest(body)}>`)
  expect(tcp.pauses).toBeGreaterThan(pauses)
  expect(decoded).toBeGreaterThan(0)
  expect(decoded).toBeLessThan(MIB / 10)
})

test('a body that is cut short is an error, not an end', async () => {
  const sent = 'PUT / HTTP/1.1\r\nContent-Length: 9\r\n\r\nshort'
  expect(await converse(await serve(), [sent])).toMatch('HTTP/1.1 500 ')
})

test('invites a body that waits, but only where it is wanted', async () => {
  const port = await serve((request) =>
    request.target === '/yes' ? describeRequest(request) : { status: 403 },
  )
  const head = (path) =>
    `PUT ${path} HTTP/1.1\r\nExpect: 100-continue\r\nContent-Length: 2\r\n\r\n`
  expect(await converse(port, [head('/yes'), 'a', 'b'])).toMatch(
    /^HTTP\/1.1 100 Continue\r\n\r\nHTTP\/1.1 200 /,
  )
  expect(await converse(port, [head('/no')])).toMatch(
    /^HTTP\/1.1 403 .*Connection: close/s,
  )
})

test('never sends a header that holds a line break', async () => {
  const port = await serve(() => ({
    status: 200,
    headers: { Name: 'a\r\nSet-Cookie: b' },
  }))
  expect(await converse(port, ['GET / HTTP/1.1\r\n\r\n'])).toBe('')
})

test('drops connections past the limit, and takes them again later', async () => {
  const port = await serve()
  const idle = Array.from({ length: CONNECTION_LIMIT }, () =>
    net.connect(port, HOST),
  )
  await waitFor(() => expect(tcp.open.size).toBe(idle.length + 1), PATIENT)
  await expect(ask(port, '/')).rejects.toMatchObject({ code: 'ECONNRESET' })
  idle.forEach((socket) => socket.destroy())
  await waitFor(() => expect(tcp.open.size).toBe(1), PATIENT)
  expect((await ask(port, '/')).status).toBe(200)
})

test('touches no socket once stopped, even to finish an answer', async () => {
  const port = await serve(() => {
    server.stop()
    return { status: 200 }
  })
  await expect(ask(port, '/')).rejects.toMatchObject({ code: 'ECONNRESET' })
  expect(tcp.crashes).toEqual([])
})

test('rejects where the port is taken', async () => {
  const port = await serve()
  await expect(startHttpServer({ host: HOST, port })).rejects.toThrow(
    'EADDRINUSE',
  )
})
