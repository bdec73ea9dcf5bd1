import './syncing-phone'

import {
  documents,
  storedBytes,
  sweepAtNextStart,
} from '@/__tests__/services/library/library-fixtures'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { standInClient } from '@/__tests__/stand-ins/webdav-client'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { fileStore } from '@/services/files/file-store.service'
import { admitWaitingFiles } from '@/services/sync/keep-file.service'
import { syncIfDue } from '@/services/sync/next-sync.service'
import { loadServers } from '@/services/sync/sync.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'

import {
  addServer,
  annotate,
  counts,
  edition,
  library,
  minutesLater,
  server,
  startAfresh,
  sync,
  titled,
} from './sync-fixtures'

jest.mock('@/services/sync/webdav-client.service', () => ({
  createWebDavClient: jest.fn(),
}))
jest.mock('react-native-mmkv', () => {
  const store = jest.requireActual('react-native-mmkv').createMMKV()
  return { createMMKV: () => store }
})

const mmkv = require('react-native-mmkv').createMMKV()

let stepsLeft = Infinity

/** From its death on, a killed app changes nothing: it cannot even clear up. */
const step = () => {
  if (--stepsLeft < 0) throw new Error('Killed')
}

const countSteps = (owner, ...names) => {
  for (const name of names) {
    const act = owner[name].bind(owner)
    owner[name] = (...args) => {
      step()
      return act(...args)
    }
  }
}
countSteps(mmkv, 'set', 'remove')
countSteps(sqlite.database, 'prepare')
countSteps(fileStore, 'openWriter', 'remove')

const offer = (label, ...hrefs) => {
  const bytes = edition(label)
  const files = hrefs.map((href) => ({
    href,
    bytes,
    etag: label,
    lastModified: 0,
    size: bytes.length,
  }))
  createWebDavClient.mockReturnValue(standInClient(files, step))
  return files
}

test.each([
  ['second', 'foreground'],
  ['third', 'foreground'],
  ['third', 'background'],
])(
  'killed at each step in turn, a run loses nothing, and the next brings the %s edition once (%s)',
  async (last, place) => {
    const hrefs = ['/Marked.pdf', '/Plain.pdf', '/Sub/New.pdf']
    let steps = 0
    for (let wasKilled = true; wasKilled; steps++) {
      await startAfresh()
      await addServer({ url: 'http://127.0.0.1' })
      offer('first', '/Marked.pdf', '/Plain.pdf', '/Gone.pdf')
      await sync()
      const marked = titled('Marked')
      const ids = documents().map(({ id }) => id)
      await annotate(marked)

      offer('second', ...hrefs)
      stepsLeft = steps
      engineHost.setUp(place === 'foreground')
      await sync().catch(() => {})
      engineHost.setUp(true)
      await admitWaitingFiles().catch(() => {})
      wasKilled = stepsLeft < 0
      stepsLeft = Infinity
      await sweepAtNextStart()
      expect(documents().map(({ id }) => id)).toEqual(
        expect.arrayContaining(ids),
      )
      for (const line of library()) expect(line).toMatch(/: (first|second)$/)
      expect(storedBytes(marked.fileUri).equals(edition('first'))).toBe(true)

      offer(last, ...hrefs)
      await sync()
      expect(library()).toEqual([
        'Gone: first',
        `Marked (updated): ${last}`,
        'Marked: first',
        `Plain: ${last}`,
        `Sub/New: ${last}`,
      ])
      expect(titled('Marked')).toEqual({ ...marked, isAnnotatedCopy: true })
      expect(titled('Gone').isGoneFromServer).toBe(true)
      expect(await sync()).toMatchObject(counts(0, 3))
    }
    expect(steps).toBeGreaterThan(30)
  },
  600_000,
)

test('killed at every third step, a run that saves files in groups adds each once', async () => {
  const names = [...'ABCDEFGHIJKLMNOPQRSTU']
  const hrefs = names.map((name) => `/${name}.pdf`)
  let steps = 0
  for (let wasKilled = true; wasKilled; steps += 3) {
    await startAfresh()
    await addServer({ url: 'http://127.0.0.1' })
    offer('first', ...hrefs)
    stepsLeft = steps
    await sync().catch(() => {})
    wasKilled = stepsLeft < 0
    stepsLeft = Infinity
    await sweepAtNextStart()
    const listed = library().length
    expect(await sync()).toMatchObject(counts(names.length - listed, listed))
    expect(library()).toEqual(names.map((name) => `${name}: first`))
  }
  expect(steps).toBeGreaterThan(60)
}, 600_000)

test('a killed run is logged with its counts and retried at once, and a second one later', async () => {
  const killAtDownload = async (label, number) => {
    const files = offer(label, '/A.pdf', '/B.pdf')
    createWebDavClient.mockReturnValue(
      standInClient(files, () => --number === 0 && (stepsLeft = 0)),
    )
    await sync().catch(() => {})
    stepsLeft = Infinity
    await loadServers()
    offer(label, '/A.pdf', '/B.pdf')
  }
  await addServer({ url: 'http://127.0.0.1', schedule: 'monthly' })
  offer('first', '/A.pdf', '/B.pdf')
  await sync()

  await killAtDownload('second', 2)
  expect(server()).toMatchObject({ status: 'error', lastError: 'interrupted' })
  expect(useSyncStore.getState().runs).toMatchObject([
    { downloaded: 1, problem: 'interrupted' },
    counts(2, 0),
  ])
  expect(await syncIfDue()).toBe(true)

  await killAtDownload('third', 1)
  await killAtDownload('third', 1)
  expect(await syncIfDue()).toBe(false)
  expect(await minutesLater(16, syncIfDue)).toBe(true)
})
