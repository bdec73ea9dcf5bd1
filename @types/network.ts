import type { ReadChunk } from '@/@types/http'

export interface Credentials {
  username: string
  password: string
}

export interface OutgoingRequest {
  /** An absolute http or https address. */
  url: string
  /** GET where absent. */
  method?: string
  headers?: Record<string, string>
  body?: string
  /** Sent as Basic auth in UTF-8, and only to the origin of `url`. */
  credentials?: Credentials
  signal?: AbortSignal
  /** A longer body ends with `tooLong`, before its first byte if it says so. */
  maxBytes?: number
}

export type NetworkProblem =
  | 'cancelled'
  | 'offline'
  /** Nothing arrived for 30 seconds. */
  | 'stalled'
  /** No reply. In a browser, also a reply that the cross-origin rule hides. */
  | 'unreachable'
  /** The server's certificate was refused. A browser reports that as `unreachable`. */
  | 'untrusted'
  /** Redirects go round in a circle, or lead away from http and https. */
  | 'badRedirect'
  | 'cutOff'
  | 'tooLong'

/** A reply of any status. Either read its chunks or close it. */
export interface Reply {
  status: number
  /** The address that answered, after redirects. */
  url: string
  header: (name: string) => string | null
  /** The body's size, or null where the reply does not tell it. */
  length: number | null
  /**
   * To be read once. A chunk is good only until the next is asked for. It throws
   * on a failure, and closes the reply as it ends.
   */
  chunks: AsyncIterable<Uint8Array>
  /** Why `chunks` threw, or null if it did not. */
  problem: () => NetworkProblem | null
  /** Drops the connection. A second call does nothing. */
  close: () => void
}

export type FetchedResponse = Pick<
  Response,
  'status' | 'url' | 'headers' | 'body'
>

/** What differs between a phone's way to the network and a browser's. */
export interface Transport {
  /** Uses no cookies and no cache. It may or may not follow redirects. */
  fetch: (
    url: string,
    request: {
      method: string
      headers: Record<string, string>
      body?: string
      signal: AbortSignal
    },
  ) => Promise<FetchedResponse>
  readerOf: (body: ReadableStream<Uint8Array>) => ReadChunk
  /** Whether a body that was cut off can end as if it were whole. */
  hidesCuts: boolean
  isOffline: () => Promise<boolean>
}
