import axios, { type AxiosRequestConfig } from 'axios'

import type {
  FetchedResponse,
  OutgoingRequest,
  Transport,
} from '@/@types/network'
import { transport } from '@/services/network/transport.service'
import { webAddress } from '@/utils/network/address.helpers'

const REDIRECT_LIMIT = 20
const REDIRECT_STATUSES = [301, 302, 303, 307, 308]

type AdapterOptions = Parameters<Transport['fetch']>[1] & {
  lastingSignal: AbortSignal
}

/**
 * React Native's Request and Response cannot stream, so axios is given neither.
 * It then takes its result from `stream()`, and lets go of its own signal at the
 * headers, which is why ours travels beside it.
 */
const env = {
  Request: null,
  Response: null,
  fetch: async (url: string, options: AdapterOptions) => {
    const { method, headers, body, lastingSignal: signal } = options
    const reply = await transport.fetch(url, { method, headers, body, signal })
    return { status: reply.status, stream: () => reply }
  },
} as unknown as AxiosRequestConfig['env']

const askOnce = async (
  { url, method, headers, body, credentials }: OutgoingRequest,
  lastingSignal: AbortSignal,
): Promise<FetchedResponse> => {
  const { data } = await axios.request<FetchedResponse>({
    adapter: 'fetch',
    env,
    url,
    method,
    headers,
    data: body,
    auth: credentials,
    fetchOptions: { lastingSignal },
    responseType: 'stream',
    validateStatus: null,
  })
  return data
}

/** Follows redirects to the final response, or to null if they lead to none. */
export const exchange = async (
  first: OutgoingRequest,
  signal: AbortSignal,
): Promise<FetchedResponse | null> => {
  let request = first
  for (let hop = 0; hop <= REDIRECT_LIMIT; hop += 1) {
    const response = await askOnce(request, signal)
    const location = response.headers.get('location')
    if (!location || !REDIRECT_STATUSES.includes(response.status))
      return response

    // expo/fetch would also read a file: address, from the app's own folders.
    const next = webAddress(location, request.url)
    if (!next) return null
    const isSameOrigin = next.origin === new URL(request.url).origin
    request = {
      ...request,
      ...(response.status === 303 && { method: 'GET', body: undefined }),
      url: next.href,
      credentials: isSameOrigin ? request.credentials : undefined,
    }
  }
  return null
}
