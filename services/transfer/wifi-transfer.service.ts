import { addNetworkStateListener, getIpAddressAsync } from 'expo-network'
import pLimit from 'p-limit'
import { AppState } from 'react-native'

import type { HttpServer } from '@/@types/http'
import type { TransferAddress, UploadTarget } from '@/@types/transfer'
import { startHttpServer } from '@/services/http/http-server.service'
import { createAccessCode } from '@/services/transfer/access-code.service'
import { uploadHandler } from '@/services/transfer/upload-handler.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

/** What expo-network answers on a device that is on no Wi-Fi. */
const NO_ADDRESS = '0.0.0.0'
const DENIED = /EPERM|EACCES|not permitted|permission denied/i

export interface WifiTransfer {
  retry: () => void
  close: () => void
}

/**
 * Keeps an upload server on the device's Wi-Fi address, and on no other, while
 * the app is in front. It comes back with the same code and, if it is free, the
 * same port, so a page that is open on the computer goes on working.
 */
export const openWifiTransfer = (
  target: UploadTarget,
  onAddress: (address: TransferAddress) => void,
): WifiTransfer => {
  const access = createAccessCode()
  const handle = uploadHandler(access, target)
  let running: (HttpServer & { host: string }) | undefined
  let lastPort = 0
  let isClosed = false
  const queue = pLimit(1)

  const isWanted = (): boolean =>
    !isClosed && AppState.currentState !== 'background'

  const stop = (): void => {
    running?.stop()
    running = undefined
  }

  const fail = (error: unknown): void => {
    stop()
    onAddress(refuse(DENIED.test(String(error)) ? 'denied' : 'notStarted'))
  }

  const start = async (): Promise<void> => {
    const host = await getIpAddressAsync()
    if (!isWanted() || running?.host === host) return
    stop()
    if (host === NO_ADDRESS) return onAddress(refuse('noNetwork'))

    const listen = (port: number): Promise<HttpServer> =>
      startHttpServer({ host, port, handle, onLost: fail })
    running = { host, ...(await listen(lastPort).catch(() => listen(0))) }
    lastPort = running.port
    if (!isWanted()) return stop()
    onAddress(succeed(`http://${host}:${lastPort}/${access.code}/`))
  }

  const refresh = (): void => {
    if (isWanted()) queue(start).catch(fail)
    else stop()
  }

  const subscriptions = [
    AppState.addEventListener('change', refresh),
    addNetworkStateListener(refresh),
  ]
  refresh()

  return {
    retry: refresh,
    close: () => {
      isClosed = true
      subscriptions.forEach((subscription) => subscription.remove())
      stop()
    },
  }
}
