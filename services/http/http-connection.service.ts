import type { HttpHandler, HttpRequest, HttpResponse } from '@/@types/http'
import { readRequest } from '@/services/http/http-request.service'
import { writeResponse } from '@/services/http/http-response.service'
import type { SocketChannel } from '@/services/http/socket-channel.service'

const REFUSAL_STATUS = { malformed: 400, noLength: 411, headTooLong: 431 }

const answer = async (
  handle: HttpHandler,
  request: HttpRequest,
): Promise<HttpResponse> => {
  try {
    return await handle(request)
  } catch {
    return { status: 500 }
  }
}

/** Tells whether another request may follow. */
const serveRequest = async (
  channel: SocketChannel,
  handle: HttpHandler,
): Promise<boolean> => {
  const exchange = await readRequest(channel)
  if (!exchange.ok) {
    if (exchange.problem !== 'ended')
      await writeResponse(channel, { status: REFUSAL_STATUS[exchange.problem] })
    return false
  }
  const { request, isReusable } = exchange.value
  const response = await answer(handle, request)
  const keepAlive = isReusable()
  const headOnly = request.method === 'HEAD'
  await writeResponse(channel, response, { keepAlive, headOnly })
  return keepAlive
}

/** Answers a connection's requests in turn, then closes it. Never rejects. */
export const serveConnection = async (
  channel: SocketChannel,
  handle: HttpHandler,
): Promise<void> => {
  let isOpen = true
  // Once a response has begun, closing is the only way to report its failure.
  while (isOpen) isOpen = await serveRequest(channel, handle).catch(() => false)
  channel.close()
}
