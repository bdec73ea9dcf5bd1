import { createThreadHost } from '@/__tests__/stand-ins/engine-host'
import { PRIORITY } from '@/constants/engine'
import { longDocument } from '@/scripts/documents/long-documents'
import { createScheduler } from '@/services/engine/scheduler.service'

test('extracting text spreads over a spare worker, which ends afterwards', async () => {
  const path = await longDocument('manual-3000')
  const host = Object.assign(createThreadHost({ pathOnDisk: () => path }), {
    spareWorkers: 1,
  })
  const engine = createScheduler(host)
  const holders = () =>
    [...host.workers].filter(({ openSources }) => openSources.length > 0)
  const extractUntilSpread = async (page) => {
    const run = { page, objectNumbers: Array(20).fill(0) }
    while (holders().length < 3)
      await engine.call({ path }, 'texts', run, () => PRIORITY.background)
  }

  try {
    await Promise.all([0, 20, 40, 60, 80].map(extractUntilSpread))
    expect(host.workers.size).toBe(3)
    while (host.workers.size === 3)
      await new Promise((resolve) => setTimeout(resolve, 20))
    expect(holders()).toHaveLength(2)
  } finally {
    host.setUp(false)
  }
})
