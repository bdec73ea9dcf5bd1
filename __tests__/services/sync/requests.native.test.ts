import './syncing-phone'

import { serve } from '@/__tests__/services/network/loopback'
import { changeNetwork } from '@/__tests__/stand-ins/expo-network'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { keychain } from '@/__tests__/stand-ins/sync-modules'
import { ACCOUNT, startWebDav } from '@/e2e/support/webdav-server'
import { removeServer } from '@/services/sync/servers.service'

import {
  addServer,
  counts,
  edition,
  editServer,
  flagged,
  library,
  server,
  sync,
} from './sync-fixtures'

let dav

const answer = (path, status, body, headers) =>
  dav.overrides.set(path, (response) =>
    response.writeHead(status, headers).end(body),
  )

beforeEach(async () => {
  changeNetwork({ isConnected: true })
  dav = await startWebDav()
  dav.put('/A.pdf', edition('first'))
  dav.put('/Sub/B.pdf', edition('first'))
  await addServer({ url: dav.url })
})
afterEach(() => dav.close())

test('a deletion is flagged until the file is back, and a failed listing flags nothing', async () => {
  await sync()
  answer('/Sub/', 500)
  dav.remove('/A.pdf')
  expect(await sync()).toMatchObject(counts(0, 0, 1))
  expect(flagged()).toEqual(['A'])
  dav.put('/A.pdf', edition('first'))
  await sync()
  for (const [status, body, problem] of [
    [200, '<html><p>Welcome</p></html>', 'notWebDav'],
    [207, '<multistatus><response><href>/</href></response>', 'notWebDav'],
    [207, Buffer.alloc(17 * 2 ** 20), 'tooMany'],
    [405, '', 'notWebDav'],
    [403, '', 'forbidden'],
    [503, '', 'serverError'],
  ]) {
    answer('/', status, body, { 'Content-Length': body.length })
    expect((await sync()).problem).toBe(problem)
  }
  expect(flagged()).toEqual([])
  expect(library()).toEqual(['A: first', 'Sub/B: first'])
})

test('a reply that is cut off or stalls fails that file only', async () => {
  await sync()
  const bytes = edition('second')
  const startReply = (then) =>
    dav.overrides.set('/A.pdf', (response) =>
      response
        .writeHead(200, { 'Content-Length': bytes.length })
        .write(bytes.subarray(0, 900), () => then(response)),
    )
  dav.put('/A.pdf', bytes)
  startReply((response) => response.destroy())
  expect((await sync()).failures).toEqual([
    { path: 'A.pdf', problem: 'cutOff' },
  ])

  // The seconds of this one request pass quickly.
  const tickers = jest.spyOn(globalThis, 'setInterval')
  startReply((response) => {
    const hurry = setInterval(
      tickers.mock.calls.findLast(([, ms]) => ms === 1000)[0],
      1,
    )
    response.on('close', () => clearInterval(hurry))
  })
  dav.put('/Sub/B.pdf', bytes)
  expect((await sync()).failures).toEqual([
    { path: 'A.pdf', problem: 'stalled' },
  ])
  tickers.mockRestore()
  expect(library()).toEqual(['A: first', 'Sub/B: second'])
})

describe('with many small files', () => {
  const paths = [...'CDEFGHIJ'].map((name) => `/${name}.pdf`)
  beforeEach(() => {
    dav.remove('/Sub/B.pdf')
    for (const path of paths) dav.put(path, edition('first'))
  })

  test('a few are fetched at once, and each only once', async () => {
    const held = []
    for (const path of paths.slice(0, 4))
      dav.overrides.set(path, (response) => {
        if (held.push(response) < 4) return
        expect(dav.downloads()).toHaveLength(5)
        for (const one of held) one.end(edition('first'))
      })
    expect(await sync()).toMatchObject(counts(9, 0))
    expect(dav.downloads()).toHaveLength(9)
    expect(library()).toHaveLength(9)
  })

  test('a run that ends early leaves none of those behind', async () => {
    dav.overrides.set('/C.pdf', (response) => {
      answer('/', 401)
      response.writeHead(401).end()
    })
    expect((await sync()).problem).toBe('signInRefused')
    expect(dav.downloads()).toHaveLength(5)
    expect(library()).toEqual(['A: first'])
  })
})

test('a folder that links back is left out, and a tree past the limit is refused', async () => {
  for (let depth = 1; depth < 30; depth++)
    dav.put(`/Sub/${'Loop/'.repeat(depth)}B.pdf`, edition('first'))
  expect((await sync()).failures).toEqual([
    { path: 'Sub/Loop/', problem: 'tooDeep' },
  ])
  expect(library()).toEqual(['A: first', 'Sub/B: first'])
  dav.put(`/${[...Array(30).keys()].join('/')}/C.pdf`, edition('first'))
  expect((await sync()).problem).toBe('tooDeep')
})

describe('the password', () => {
  test('follows a redirect only within the origin', async () => {
    const heard = []
    const other = await serve(({ headers }, response) => {
      heard.push(headers.authorization)
      response.end(edition('second'))
    })
    answer('/', 301, '', { Location: '/Sub/' })
    dav.put('/Sub/B.pdf', edition('second'))
    answer('/Sub/B.pdf', 302, '', { Location: `${other}/signed` })
    expect(await sync()).toMatchObject(counts(1, 0))
    answer('/', 301, '', { Location: other })
    expect((await sync()).problem).toBe('redirected')
    expect(heard).toEqual([undefined, undefined])

    await editServer({ url: other })
    await sync()
    expect(heard.at(-1)).toBe(`Basic ${btoa('reader:')}`)
  })

  test('is only in the secure store, even if pasted inside the address', async () => {
    const secret = encodeURIComponent(ACCOUNT.password)
    await removeServer(server())
    expect(keychain.size).toBe(0)
    await addServer({
      url: dav.url.replace('//', `//reader:${secret}@`),
      username: '',
      password: '',
    })
    await editServer({ schedule: 'daily' })
    expect(await sync()).toMatchObject(counts(2, 0))
    expect([...keychain.values()]).toEqual([
      { value: ACCOUNT.password, options: { keychainAccessible: 0 } },
    ])
    const stored = sqlite.database.serialize().toString()
    expect(stored).toContain(dav.url)
    for (const text of [ACCOUNT.password, secret])
      expect(stored).not.toContain(text)
  })
})
