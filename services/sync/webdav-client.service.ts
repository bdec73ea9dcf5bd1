import type {
  Credentials,
  NetworkProblem,
  OutgoingRequest,
  Reply,
} from '@/@types/network'
import type { Outcome } from '@/@types/outcome'
import type { SyncProblem, WebDavClient } from '@/@types/sync'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { SYNC_LIMITS } from '@/constants/sync'
import { readText, sendRequest } from '@/services/network/request.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { readMultistatus } from '@/utils/sync/multistatus.helpers'

const PROPFIND = {
  method: 'PROPFIND',
  headers: { Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' },
  body: '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/><getetag/><getlastmodified/><getcontentlength/></prop></propfind>',
  maxBytes: SYNC_LIMITS.listingBytes,
}

const fromNetwork = (
  problem: NetworkProblem,
  pastLimit: SyncProblem = 'tooLarge',
): SyncProblem => {
  if (problem === 'tooLong') return pastLimit
  return problem === 'badRedirect' ? 'redirected' : problem
}

const fromStatus = (status: number): SyncProblem | null => {
  if (status === 401) return 'signInRefused'
  if (status === 403) return 'forbidden'
  if (status === 404 || status === 410) return 'notFound'
  const isBusy = [408, 423, 429].includes(status)
  return isBusy || (status >= 500 && status !== 501) ? 'serverError' : null
}

/** Talks to the server at `account.url` until `signal` aborts. */
export const createWebDavClient = (
  account: Credentials & { url: string },
  signal?: AbortSignal,
): WebDavClient => {
  const { username, password } = account
  const { origin } = new URL(account.url)
  const isOwn = (url: string): boolean => new URL(url).origin === origin

  const ask = async (
    request: OutgoingRequest,
  ): Promise<Outcome<Reply, SyncProblem>> => {
    const credentials =
      username || password ? { username, password } : undefined
    const sent = await sendRequest({ ...request, credentials, signal })
    return sent.ok ? sent : refuse(fromNetwork(sent.problem))
  }

  return {
    list: async (folderUrl) => {
      const sent = await ask({ ...PROPFIND, url: folderUrl })
      if (!sent.ok) return sent
      const { status, url, close } = sent.value
      // The entries' addresses get the password, so they must be on this server.
      if (!isOwn(url) || status >= 300) {
        close()
        return refuse(
          isOwn(url) ? (fromStatus(status) ?? 'notWebDav') : 'redirected',
        )
      }
      const xml = await readText(sent.value)
      return xml.ok
        ? readMultistatus(xml.value, url)
        : refuse(fromNetwork(xml.problem, 'tooMany'))
    },

    download: async (fileUrl) => {
      const sent = await ask({ url: fileUrl, maxBytes: LARGEST_FILE_BYTES })
      if (!sent.ok) return sent
      const { status, url, chunks, problem, close } = sent.value
      if (status !== 200) {
        close()
        // Another host never saw the password, so it has not refused it.
        const isLockedOut = status === 401 && !isOwn(url)
        return refuse(
          isLockedOut ? 'redirected' : (fromStatus(status) ?? 'notPdf'),
        )
      }
      return succeed({
        chunks,
        close,
        problem: () => {
          const cause = problem()
          return cause && fromNetwork(cause)
        },
      })
    },
  }
}
