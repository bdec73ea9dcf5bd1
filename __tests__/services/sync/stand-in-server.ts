// A server with Pump.pdf, synced once before each test. Mock webdav-client.service to use it.
import { standInClient } from '@/__tests__/stand-ins/webdav-client'
import { createWebDavClient } from '@/services/sync/webdav-client.service'

import { addServer, edition, sync } from './sync-fixtures'

export const URL = 'http://127.0.0.1'
export const midway = jest.fn()
export const files = new Map()
let lastEtag = 0

export const put = (href, bytes, stamp) =>
  files.set(href, {
    href,
    bytes,
    size: bytes.length,
    etag: String(++lastEtag),
    lastModified: 0,
    ...stamp,
  })

beforeEach(async () => {
  files.clear()
  midway.mockReset()
  createWebDavClient.mockImplementation(() =>
    standInClient([...files.values()], midway),
  )
  put('/Pump.pdf', edition('first'))
  await addServer({ url: URL })
  await sync()
  midway.mockClear()
})
