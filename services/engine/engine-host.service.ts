import type { EngineHost } from '@/@types/engine'
import {
  type EnginePage,
  openEnginePage,
} from '@/services/engine/phone/engine-page.service'
import {
  shareDocument,
  unshareDocument,
} from '@/services/engine/phone/shared-documents.service'

const watchers = new Set<(isUp: boolean) => void>()
let isUp = false
let page: EnginePage | undefined

const announce = (canRun: boolean): void =>
  watchers.forEach((watcher) => watcher(canRun))

const dismissAll = (): void => [false, isUp].forEach(announce)

/**
 * iOS takes a suspended app's sockets, and both systems end a hidden WebView
 * first when memory is short. So each stay in the foreground has its own.
 */
export const setEngineAwake = (awake: boolean): void => {
  if (awake === isUp) return
  isUp = awake
  announce(awake)
  if (!awake) page?.close('the app left the foreground')
}

export const engineHost: EngineHost = {
  // Two, so that a slow page starves nothing.
  workerLimit: 2,
  spareWorkers: 1,
  startWorker: (onReply) => {
    if (!page || page.isClosed()) page = openEnginePage(dismissAll)
    return page.startWorker(onReply)
  },
  share: shareDocument,
  unshare: unshareDocument,
  watch: (watcher) => {
    watchers.add(watcher)
    watcher(isUp)
  },
}
