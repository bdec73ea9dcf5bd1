import {
  createThreadHost,
  pageNumberIn,
} from '@/__tests__/stand-ins/engine-host'
import { PRIORITY, STUCK_AFTER_MS } from '@/constants/engine'
import { longDocument, ODD_PAGE } from '@/scripts/documents/long-documents'
import { createScheduler } from '@/services/engine/scheduler.service'

const NAMES = [
  'manual-3000',
  'mixed-sizes',
  'long-page',
  'slow-page',
  'bad-page',
]
const paths = { 'not-a-pdf': __filename }
const now = () => PRIORITY.visiblePage
let host, engine

const thumbnail = (path, page, getPriority = now) =>
  engine.call({ path }, 'thumbnail', { page, pixelCount: 100_000 }, getPriority)
const countPages = (path) => engine.call({ path }, 'pageCount', null, now)
const drawSlowPage = (getPriority) =>
  engine.call(
    { path: 'slow-page' },
    'picture',
    { page: ODD_PAGE - 1, pixels: { width: 3000, height: 3882 } },
    getPriority,
  )
const requestsFor = (name) => host.requests.filter((one) => one.name === name)
const drawnPages = () => requestsFor('thumbnail').map(({ input }) => input.page)
const until = async (isMet) => {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 5))
}
const start = (workerLimit) => {
  host = createThreadHost({
    workerLimit,
    pathOnDisk: (name) => paths[name] ?? `/nowhere/${name}`,
  })
  engine = createScheduler(host)
}

beforeAll(async () => {
  for (const name of NAMES) paths[name] = await longDocument(name)
  jest.spyOn(console, 'warn').mockImplementation(() => {})
}, 120_000)
afterEach(() => {
  host.setUp(false)
  jest.useRealTimers()
})

describe('with one worker', () => {
  beforeEach(() => start(1))

  test('work runs by its urgency of the moment, and unwanted work never runs', async () => {
    const priorities = [
      PRIORITY.thumbnail,
      PRIORITY.neighbourPage,
      PRIORITY.visiblePage,
      PRIORITY.background,
    ]
    const calls = priorities.map((_, page) =>
      thumbnail('manual-3000', page, () => priorities[page]),
    )
    await until(() => host.workers.size > 0)
    priorities[1] = null
    priorities[3] = PRIORITY.opening

    const outcomes = await Promise.all(calls)
    expect(drawnPages()).toEqual([3, 2, 0])
    expect(outcomes[1].problem).toBe('dropped')
    expect(await pageNumberIn(outcomes[3].value.jpeg)).toBe(4)
  })

  test('a file that is missing, damaged or has a bad page costs no worker', async () => {
    expect((await countPages('gone')).problem).toBe('fileMissing')
    const [worker] = host.workers
    expect((await countPages('not-a-pdf')).problem).toBe('damaged')
    expect((await thumbnail('bad-page', ODD_PAGE - 1)).value).toBeNull()
    const next = await thumbnail('bad-page', ODD_PAGE)
    expect(await pageNumberIn(next.value.jpeg)).toBe(ODD_PAGE + 1)
    expect(host.workers.has(worker)).toBe(true)
  })

  test('only the three latest files stay open and shared', async () => {
    for (const name of NAMES) await countPages(name)
    await engine.close('bad-page')
    expect([...host.shared]).toEqual(['long-page', 'slow-page'])
    expect([...host.workers][0].openSources).toHaveLength(2)
  })

  test('a new worker finishes the call of one that died', async () => {
    await countPages('manual-3000')
    const [worker] = host.workers
    worker.thread.terminate()
    const drawn = await thumbnail('manual-3000', 2499)
    expect(await pageNumberIn(drawn.value.jpeg)).toBe(2500)
    expect(host.workers.has(worker)).toBe(false)
  })

  test('a silent worker is replaced', async () => {
    await countPages('manual-3000')
    const [worker] = host.workers
    worker.thread.removeAllListeners('message')
    jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] })
    const drawn = thumbnail('manual-3000', 6)
    await jest.advanceTimersByTimeAsync(STUCK_AFTER_MS)
    expect(await pageNumberIn((await drawn).value.jpeg)).toBe(7)
  })

  test('an engine that cannot start is not blamed on the file, and can recover', async () => {
    const { startWorker } = host
    host.startWorker = (onReply) => {
      setTimeout(() => onReply({ kind: 'failed', reason: 'no memory' }))
      return { kill: () => {} }
    }
    expect((await countPages('manual-3000')).problem).toBe('engineFailed')
    host.startWorker = startWorker
    expect((await countPages('manual-3000')).value).toBe(3000)
  })

  test('calls outlast any number of pauses', async () => {
    const counted = countPages('manual-3000')
    for (let pause = 0; pause < 4; pause++) {
      await until(() => host.workers.size > 0)
      host.setUp(false)
      expect(host.workers.size).toBe(0)
      host.setUp(true)
    }
    expect((await counted).value).toBe(3000)
  })
})

describe('with two workers', () => {
  beforeEach(() => start(2))

  test('a slow page starves no other, and stops once it is not wanted', async () => {
    let priority = PRIORITY.visiblePage
    const ended = jest.fn()
    const slow = [1, 2, 3].map(() =>
      drawSlowPage(() => priority).finally(ended),
    )
    await until(() => requestsFor('picture').length === 2)

    const other = await thumbnail('slow-page', 9, () => PRIORITY.thumbnail)
    expect(await pageNumberIn(other.value.jpeg)).toBe(10)
    expect(ended).not.toHaveBeenCalled()

    priority = null
    for (const outcome of await Promise.all(slow))
      expect(outcome.problem).toBe('dropped')
  })

  test('a spare gets ready beside a heavy page, and serves the next page while that one draws', async () => {
    const file = { path: 'slow-page' }
    const ended = jest.fn()
    const holders = () =>
      [...host.workers].filter(({ openSources }) => openSources.length > 0)
    while (holders().length < 2)
      await Promise.all([0, 1].map((page) => thumbnail('slow-page', page)))
    const slow = [1, 2, 3].map(() => drawSlowPage(now).finally(ended))
    await until(() => holders().length === 3)
    const ready = holders()

    await engine.call(file, 'measure', { first: 29, count: 1 }, now)
    const next = await thumbnail('slow-page', 29)
    expect(await pageNumberIn(next.value.jpeg)).toBe(30)
    expect(holders()).toEqual(ready)
    expect(requestsFor('picture')).toHaveLength(2)
    expect(ended).not.toHaveBeenCalled()

    await engine.close('slow-page')
    await Promise.all(slow)
  })

  test('closing a file ends its calls and frees it in every worker', async () => {
    const calls = [drawSlowPage(now), thumbnail('slow-page', 0)]
    await calls[1]
    await engine.close('slow-page')
    expect((await calls[0]).problem).toBe('dropped')
    expect([...host.workers].flatMap((one) => one.openSources)).toEqual([])
    expect(host.shared.size).toBe(0)
  })
})
