import type {
  FetchedResponse,
  NetworkProblem,
  OutgoingRequest,
  Reply,
} from '@/@types/network'
import type { Outcome } from '@/@types/outcome'
import { exchange } from '@/services/network/exchange.service'
import {
  type RequestWatch,
  watchRequest,
} from '@/services/network/request-watch.service'
import { transport } from '@/services/network/transport.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { blamesCertificate } from '@/utils/network/certificate.helpers'

/** Asked only after a failure: a local server can answer with no internet. */
const explainFailure = async (
  watch: RequestWatch,
  otherwise: NetworkProblem,
): Promise<NetworkProblem> =>
  watch.interruption() ??
  ((await transport.isOffline()) ? 'offline' : otherwise)

/** The length of a compressed body says nothing about what it unpacks to. */
const statedLength = ({ headers }: FetchedResponse): number | null => {
  const stated = headers.get('content-length') ?? ''
  const isUsable = /^\d+$/.test(stated) && !headers.has('content-encoding')
  return isUsable ? Number(stated) : null
}

const openReply = (
  response: FetchedResponse,
  watch: RequestWatch,
  maxBytes: number,
): Reply => {
  const length = statedLength(response)
  let problem: NetworkProblem | null = null

  // Reading starts at once, since a phone reports failures only from then on.
  const readNext = response.body && transport.readerOf(response.body)
  const firstRead = readNext?.()
  firstRead?.catch(() => undefined)

  const checkSize = (bytes: number): void => {
    if (bytes <= maxBytes) return
    problem = 'tooLong'
    throw new Error('The body is past its limit')
  }

  async function* readChunks(): AsyncGenerator<Uint8Array> {
    try {
      checkSize(length ?? 0)
      let received = 0
      for (let read = firstRead; read; read = readNext?.()) {
        const chunk = await watch.waitFor(read)
        if (!chunk) break
        received += chunk.length
        checkSize(received)
        if (chunk.length > 0) yield chunk
      }
      if (transport.hidesCuts && received < (length ?? 0))
        throw new Error('The body is shorter than its length')
    } catch (error) {
      problem ??= await explainFailure(watch, 'cutOff')
      throw error
    } finally {
      watch.end()
    }
  }

  return {
    status: response.status,
    url: response.url,
    header: (name) => response.headers.get(name),
    length,
    chunks: readChunks(),
    problem: () => problem,
    close: watch.end,
  }
}

/** Resolves at the reply's headers. The body then arrives as it is read. */
export const sendRequest = async (
  request: OutgoingRequest,
): Promise<Outcome<Reply, NetworkProblem>> => {
  const watch = watchRequest(request.signal)
  try {
    const response = await watch.waitFor(exchange(request, watch.signal))
    if (response)
      return succeed(openReply(response, watch, request.maxBytes ?? Infinity))
    watch.end()
    return refuse('badRedirect')
  } catch (error) {
    watch.end()
    if (blamesCertificate(String(error))) return refuse('untrusted')
    return refuse(await explainFailure(watch, 'unreachable'))
  }
}

/** A whole body as UTF-8. Give its request a `maxBytes`. */
export const readText = async (
  reply: Reply,
): Promise<Outcome<string, NetworkProblem>> => {
  const decoder = new TextDecoder()
  let text = ''
  try {
    for await (const chunk of reply.chunks)
      text += decoder.decode(chunk, { stream: true })
    return succeed(text + decoder.decode())
  } catch {
    return refuse(reply.problem() ?? 'cutOff')
  }
}
