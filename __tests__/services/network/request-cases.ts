import { Buffer } from 'node:buffer'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { gzipSync } from 'node:zlib'

import { readText, sendRequest } from '@/services/network/request.service'

import { serve } from './loopback'

const credentials = { username: 'jörg', password: 'pä:ß密码' }
const BASIC = `Basic ${Buffer.from('jörg:pä:ß密码').toString('base64')}`

const textOf = async (request) => {
  const reply = await sendRequest(request)
  return reply.ok ? readText(reply.value) : reply
}

/** A reply that has sent one byte, with the server's end of it. */
const openStream = async (request = {}, headers = {}) => {
  let response
  const url = await serve((_, started) => {
    response = started.writeHead(200, headers)
    response.write('a')
  })
  const { value: reply } = await sendRequest({ url, ...request })
  return { reply, response }
}

/** What holds on every transport. Returns a way to let seconds pass. */
export const requestCases = ({ setOnline }) => {
  let tick
  const pass = (seconds) => Array.from({ length: seconds }, () => tick())
  beforeEach(() => {
    setOnline(true)
    jest.spyOn(globalThis, 'setInterval').mockImplementation((run, every) => {
      if (every === 1000) tick = run
    })
  })
  afterEach(() => setInterval.mockRestore())

  test('sends any method, with its headers, body and password', async () => {
    const url = await serve((request, response) => {
      const { depth, authorization } = request.headers
      response.writeHead(207, { ETag: '"7"' })
      response.write(
        `${request.method} ${request.url} ${depth} ${authorization} `,
      )
      request.pipe(response)
    })
    const { value: reply } = await sendRequest({
      url: `${url}/a%20%23b/?c=%2B`,
      method: 'PROPFIND',
      headers: { Depth: '1', 'Content-Type': 'application/xml' },
      body: '<é/>',
      credentials,
    })
    expect([reply.status, reply.header('etag')]).toEqual([207, '"7"'])
    expect((await readText(reply)).value).toBe(
      `PROPFIND /a%20%23b/?c=%2B 1 ${BASIC} <é/>`,
    )
  })

  test('a password follows a redirect only within its origin', async () => {
    const answer = ({ url, headers }, response) => {
      const to = { '/near': '/end', '/far': `${other}/end` }[url]
      if (to) response.writeHead(302, { Location: to })
      response.end(headers.authorization ?? 'none')
    }
    const [home, other] = [await serve(answer), await serve(answer)]
    const near = await textOf({ url: `${home}/near`, credentials })
    expect(near.value).toBe(BASIC)
    const far = await sendRequest({ url: `${home}/far`, credentials })
    expect(far.value.url).toBe(`${other}/end`)
    expect((await readText(far.value)).value).toBe('none')
  })

  test('30 silent seconds stall a request that has no reply', async () => {
    const url = await serve(() => pass(30))
    expect((await sendRequest({ url })).problem).toBe('stalled')
  })

  test('a body stalls only once it stops moving', async () => {
    const { reply, response } = await openStream()
    const chunks = reply.chunks[Symbol.asyncIterator]()
    await chunks.next()
    pass(100)
    for (let step = 0; step < 5; step += 1) {
      const next = chunks.next()
      await new Promise((resolve) => setTimeout(resolve))
      pass(29)
      response.write('b')
      expect([...(await next).value]).toEqual([98])
    }
    const last = chunks.next().catch(reply.problem)
    await new Promise((resolve) => setTimeout(resolve))
    pass(30)
    expect(await last).toBe('stalled')
  })

  test('a cancel after the headers drops the connection', async () => {
    const controller = new AbortController()
    const { reply, response } = await openStream({ signal: controller.signal })
    const [text, closed] = [readText(reply), once(response, 'close')]
    controller.abort()
    expect((await text).problem).toBe('cancelled')
    await closed
  })

  test.each([{}, { 'Content-Length': 9 }])(
    'a body that is cut off fails, with headers %j',
    async (headers) => {
      const { reply, response } = await openStream({}, headers)
      response.destroy()
      await new Promise((resolve) => setTimeout(resolve, 20))
      expect((await readText(reply)).problem).toBe('cutOff')
    },
  )

  test('a body stops at its limit, whether or not it states its length', async () => {
    const stated = await openStream({ maxBytes: 4 }, { 'Content-Length': 5 })
    expect((await readText(stated.reply)).problem).toBe('tooLong')
    const unstated = await openStream({ maxBytes: 4 })
    unstated.response.write('bcde')
    expect((await readText(unstated.reply)).problem).toBe('tooLong')
    const exact = await openStream({ maxBytes: 4 })
    exact.response.end('bcd')
    expect((await readText(exact.reply)).value).toBe('abcd')
  })

  test('a body that grew in compression is whole', async () => {
    const text = randomBytes(8).toString('hex')
    const url = await serve((_, response) =>
      response.setHeader('Content-Encoding', 'gzip').end(gzipSync(text)),
    )
    expect((await textOf({ url })).value).toBe(text)
  })

  test('tells no connection from a server that does not answer', async () => {
    const url = await serve((request) => request.destroy())
    expect((await sendRequest({ url })).problem).toBe('unreachable')
    setOnline(false)
    expect((await sendRequest({ url })).problem).toBe('offline')
  })

  return pass
}
