import { Buffer } from 'buffer'
import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js'

import type { Base64 } from '@/@types/files'
import type { HttpRequest } from '@/@types/http'
import type { Outcome } from '@/@types/outcome'
import type { SocketChannel } from '@/services/http/socket-channel.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { lengthOfBase64 } from '@/utils/http/base64.helpers'

/** The most bytes in a request's line and headers together. */
export const HEAD_LIMIT = 8192

const STOP_AFTER_HEAD = 2
const CONTINUE = 'HTTP/1.1 100 Continue\r\n\r\n'

type Head = Parameters<OnHeadersCompleteParser>[0]

type RequestProblem = 'ended' | 'malformed' | 'headTooLong' | 'noLength'

interface Exchange {
  request: HttpRequest
  /** Whether another request can follow on this connection. */
  isReusable: () => boolean
}

const readHead = async (
  channel: SocketChannel,
): Promise<Outcome<Head, RequestProblem>> => {
  const parser = new HTTPParser(HTTPParser.REQUEST)
  let head: Head | undefined
  parser[HTTPParser.kOnHeadersComplete] = (parsed) => {
    head = parsed
    return STOP_AFTER_HEAD
  }
  for (let room = HEAD_LIMIT; room > 0;) {
    const piece = await channel.read(room)
    if (!piece) return refuse('ended')
    const chunk = Buffer.from(piece, 'base64')
    const used = parser.execute(chunk)
    if (typeof used !== 'number') return refuse('malformed')
    if (head) {
      channel.putBack(chunk.slice(used))
      return succeed(head)
    }
    room -= used
  }
  return refuse('headTooLong')
}

/** Reads up to a request's body. A body must state its length: chunked ones are refused. */
export const readRequest = async (
  channel: SocketChannel,
): Promise<Outcome<Exchange, RequestProblem>> => {
  const outcome = await readHead(channel)
  if (!outcome.ok) return outcome
  const head = outcome.value
  const headers = new Map<string, string>()
  for (let index = 0; index < head.headers.length; index += 2)
    headers.set(head.headers[index].toLowerCase(), head.headers[index + 1])
  if (headers.has('transfer-encoding')) return refuse('noLength')

  const bodyLength = Number(headers.get('content-length') ?? 0)
  let remaining = bodyLength
  const awaitsContinue = headers.get('expect')?.toLowerCase() === '100-continue'

  const readBody = async (): Promise<Base64 | null> => {
    if (remaining === 0) return null
    if (awaitsContinue && remaining === bodyLength)
      await channel.write(new TextEncoder().encode(CONTINUE))
    const chunk = await channel.read(remaining)
    if (!chunk) throw new Error('The request ended before its body did')
    remaining -= lengthOfBase64(chunk)
    return chunk
  }

  return succeed({
    request: {
      sender: channel.peer,
      method: HTTPParser.methods[head.method],
      target: head.url,
      headers,
      bodyLength,
      readBody,
      drop: channel.close,
    },
    isReusable: () => head.shouldKeepAlive && remaining === 0,
  })
}
