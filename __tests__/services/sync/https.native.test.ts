import './syncing-phone'

import https from 'node:https'

import { makeCertificate } from '@/e2e/support/certificate'
import { startWebDav } from '@/e2e/support/webdav-server'
import { i18next } from '@/i18n'
import { testConnection } from '@/services/sync/servers.service'
import { downloadLink } from '@/services/transfer/link-download.service'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

import {
  addServer,
  counts,
  edition,
  library,
  server,
  sync,
} from './sync-fixtures'

let tls
let dav
let site

const trust = () => (https.globalAgent.options.ca = tls.cert)
const download = () =>
  downloadLink(
    `127.0.0.1:${site.address().port}/Fan.pdf`,
    null,
    () => UNWATCHED,
  )

beforeEach(async () => {
  tls = makeCertificate()
  dav = await startWebDav(tls)
  dav.put('/Pump.pdf', edition('first'))
  site = https.createServer(tls, (_, reply) => reply.end(edition('second')))
  await new Promise((resolve) => site.listen(0, '127.0.0.1', resolve))
  await addServer({ url: dav.url })
})
afterEach(() => {
  delete https.globalAgent.options.ca
  dav.close()
  site.close().closeAllConnections()
})

test('with a trusted certificate, sync and links bring their files', async () => {
  trust()
  expect(await sync()).toMatchObject(counts(1, 0))
  await download()
  expect(library()).toEqual(['Fan: second', 'Pump: first'])
})

test('a self-signed certificate is named as the cause, and gets no password', async () => {
  const draft = { ...server(), password: '' }
  for (const outcome of [
    await testConnection(draft, server()),
    await sync(),
    await download(),
  ])
    expect(outcome.problem).toBe('untrusted')
  for (const key of ['sync.problem.untrusted', 'transfer.link.hint.untrusted'])
    expect(i18next.t(key)).toMatch(/certificate.*self-signed/)
  expect(dav.requests).toEqual([])
  expect(library()).toEqual([])
})
