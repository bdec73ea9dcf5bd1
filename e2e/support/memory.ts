import { readFile } from 'node:fs/promises'

import { type Page } from '@playwright/test'

import { devtools } from './devtools'

export const browserProcesses = async (page: Page) => {
  const session = await page.context().browser()!.newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')
  await session.detach()
  return processInfo
}

const proportionalKib = async (pid: number) => {
  // A process can end between the listing and the reading.
  const sizes = await readFile(`/proc/${pid}/smaps_rollup`, 'utf8').catch(
    () => '',
  )
  return Number(/^Pss:\s+(\d+)/m.exec(sizes)?.[1] ?? 0)
}

/** Proportional set size over all the browser's processes. Only Linux tells it; elsewhere it is 0. */
export const browserMemoryMib = async (page: Page) => {
  const sizes = await Promise.all(
    (await browserProcesses(page)).map(({ id }) => proportionalKib(id)),
  )
  return sizes.reduce((sum, size) => sum + size) / 1024
}

/** What the app still holds once garbage is collected and the browser has dropped its own caches. */
export const holdings = async (page: Page) => {
  const session = await devtools(page)
  await session.send('HeapProfiler.collectGarbage')
  await session.send('HeapProfiler.collectGarbage')
  await session.send('Memory.simulatePressureNotification', {
    level: 'critical',
  })
  const counters = await session.send('Memory.getDOMCounters')
  const { usedSize } = await session.send('Runtime.getHeapUsage')
  return {
    nodes: counters.nodes,
    listeners: counters.jsEventListeners,
    workers: page.workers().length,
    heapMib: usedSize / 2 ** 20,
    browserMib: await browserMemoryMib(page),
  }
}
