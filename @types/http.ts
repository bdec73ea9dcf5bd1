import type { Buffer } from 'buffer'

import type { Base64 } from '@/@types/files'

/** The part of a react-native-tcp-socket socket that the server uses. */
export interface NetSocket {
  remoteAddress?: string
  on(event: 'data', listener: (chunk: Buffer | string) => void): unknown
  on(event: 'end' | 'close' | 'error' | 'timeout', run: () => void): unknown
  write(text: string, as: 'base64', done: (error?: unknown) => void): unknown
  setEncoding(encoding: 'base64'): unknown
  setTimeout(milliseconds: number): unknown
  pause(): unknown
  resume(): unknown
  destroy(): unknown
}

/** Gives the next piece of a stream, or null at its end. */
export type ReadChunk = () => Promise<Uint8Array | null>

export interface HttpRequest {
  /** The IP address that it came from. */
  sender: string
  method: string
  /** The path and query as they were sent, not decoded. */
  target: string
  /** By name in lower case. */
  headers: Map<string, string>
  bodyLength: number
  /** The sender waits while this is not called. Rejects if the body is cut short. */
  readBody: () => Promise<Base64 | null>
  /** Closes the connection, with no response. */
  drop: () => void
}

export interface StreamedBody {
  length: number
  read: ReadChunk
}

export interface HttpResponse {
  status: number
  headers?: Record<string, string>
  body?: string | StreamedBody
}

export type HttpHandler = (
  request: HttpRequest,
) => HttpResponse | Promise<HttpResponse>

export interface HttpServer {
  port: number
  /** Stops listening and drops every connection. */
  stop: () => void
}
