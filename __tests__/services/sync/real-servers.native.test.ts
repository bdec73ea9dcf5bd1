import './syncing-phone'

import { setTimeout as sleep } from 'node:timers/promises'

import { REAL_SERVERS, startRealServer } from './real-servers'
import {
  addServer,
  annotate,
  counts,
  edition,
  editServer,
  library,
  server,
  sync,
  titled,
} from './sync-fixtures'

const NAMES = [
  'with space.pdf',
  'hash #1.pdf',
  'why?.pdf',
  '100% done.pdf',
  'literal%20name.pdf',
  'R&D.pdf',
  'C++ a+b.pdf',
  'Café über.pdf',
  're\u0301sume\u0301.pdf',
  '日本語 手册.pdf',
  '007.pdf',
  'UPPER.PDF',
  "it's (v2); a=b.pdf",
  'x.pdf/inner.pdf',
  'Sub #%/Deeper/inner.pdf',
]
const FOLDER = 'My Manuals/50% C#'

describe.each(REAL_SERVERS)('%s', (name) => {
  let real
  const put = (path, ...rest) => real.put(`${FOLDER}/${path}`, ...rest)

  beforeAll(async () => {
    real = await startRealServer(name)
    for (const path of NAMES) put(path, edition('first'))
    put('notes.txt', 'Text')
    put('._with space.pdf', 'Metadata')
  })
  afterAll(() => real?.stop())

  test('is mirrored, and then gives only its changes', async () => {
    await addServer({
      url: `  ${real.url}//My Manuals/ `,
      remotePath: ' /50% C#// ',
    })
    expect(await sync()).toMatchObject(counts(NAMES.length, 0))
    expect(library()).toEqual(
      NAMES.map((path) => `${path.normalize().slice(0, -4)}: first`).sort(),
    )
    expect(await sync()).toMatchObject(counts(0, NAMES.length))

    await annotate(titled('R&D'))
    const now = new Date()
    put('R&D.pdf', edition('second'), now)
    put('007.pdf', edition('second'), now)
    real.remove(`${FOLDER}/UPPER.PDF`)
    expect(await sync()).toMatchObject(counts(2, NAMES.length - 3))
    expect(library()).toEqual(
      expect.arrayContaining([
        '007: second',
        'R&D: first',
        'R&D (updated): second',
        'UPPER: first',
      ]),
    )
    expect(titled('UPPER').isGoneFromServer).toBe(true)

    // Apache's etags turn strong meanwhile. Fetching this file again would fail.
    put('007.pdf', Buffer.alloc(edition('second').length), now)
    await sleep(1100)
    expect(await sync()).toMatchObject(counts(0, NAMES.length - 1))
  })

  test('tells a missing folder from a wrong password', async () => {
    await addServer({ url: real.url, remotePath: 'Elsewhere' })
    expect((await sync()).problem).toBe('notFound')
    await editServer({ password: 'wrong' })
    expect((await sync()).problem).toBe('signInRefused')
    expect(server().isPaused).toBe(true)
  })
})
