import { createStore } from 'zustand/vanilla'

import type { EngineReply, EngineWorker } from '@/@types/engine'
import type { PageOrder, PageReport } from '@/@types/engine-page'
import { startEngineServer } from '@/services/engine/phone/engine-server.service'

/** Shorter than a worker's own limit, so that a retry gets a new page. */
const LOADING_LIMIT_MS = 20_000

/** What the hidden WebView loads, and where its events go. */
export interface PageLink {
  url: string
  /** `post` sends a message back to the page. */
  receive: (json: string, post: (json: string) => void) => void
  fail: (reason: string) => void
}

/** Null while no WebView is wanted. */
export const pageLinkStore = createStore<PageLink | null>(() => null)

/** One server and one WebView, which start and end together. */
export interface EnginePage {
  isClosed: () => boolean
  startWorker: (onReply: (reply: EngineReply) => void) => EngineWorker
  /** Workers that are still running are told that they failed. */
  close: (reason: string) => void
}

/** `dismissAll` has the scheduler kill every worker, at no cost to any call. */
export const openEnginePage = (dismissAll: () => void): EnginePage => {
  const listeners = new Map<number, (reply: EngineReply) => void>()
  const starting = new Set<number>()
  let lastWorker = 0
  let isClosed = false
  let postToPage: ((json: string) => void) | undefined

  const order = (message: PageOrder): void =>
    postToPage?.(JSON.stringify(message))

  const close = (reason: string): void => {
    if (isClosed) return
    isClosed = true
    postToPage = undefined
    clearTimeout(loadingTimer)
    pageLinkStore.setState(null, true)
    void server.then((started) => started?.stop())
    // Each worker that fails to start costs every call an attempt, and one
    // lost page should cost only one.
    const workers = [...listeners.keys()]
    const started = workers.filter((worker) => !starting.has(worker))
    for (const worker of started.length > 0 ? started : workers.slice(0, 1))
      listeners.get(worker)?.({ kind: 'failed', reason })
    if (listeners.size > 0) dismissAll()
  }

  const receive: PageLink['receive'] = (json, post) => {
    if (isClosed) return
    const report = JSON.parse(json) as PageReport
    if (report.kind === 'broken') return close(report.reason)
    if (report.kind === 'loaded') {
      clearTimeout(loadingTimer)
      postToPage = post
      return starting.forEach((worker) => order({ kind: 'start', worker }))
    }
    if (report.reply.kind === 'ready') starting.delete(report.worker)
    listeners.get(report.worker)?.(report.reply)
  }

  const loadingTimer = setTimeout(
    () => close('the page did not load'),
    LOADING_LIMIT_MS,
  )
  const lose = (error: unknown): void => close(String(error))
  const server = startEngineServer(lose).catch(lose)
  void server.then((started) => {
    if (started && !isClosed)
      pageLinkStore.setState({ url: started.url, receive, fail: close }, true)
  })

  const kill = (worker: number): void => {
    listeners.delete(worker)
    order({ kind: 'kill', worker })
    // A worker that never started is the only sign of a page that hangs.
    if (starting.delete(worker) && listeners.size === 0)
      close('no worker started')
  }

  return {
    close,
    isClosed: () => isClosed,
    startWorker: (onReply) => {
      const worker = ++lastWorker
      listeners.set(worker, onReply)
      starting.add(worker)
      order({ kind: 'start', worker })
      return {
        post: (request) => order({ kind: 'post', worker, request }),
        kill: () => kill(worker),
      }
    },
  }
}
