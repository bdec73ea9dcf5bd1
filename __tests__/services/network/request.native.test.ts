import '@/__tests__/stand-ins/phone-globals'

import { changeNetwork } from '@/__tests__/stand-ins/expo-network'
import { sendRequest } from '@/services/network/request.service'

import { serve } from './loopback'
import { requestCases } from './request-cases'

describe("with expo/fetch and React Native's polyfills", () => {
  requestCases({ setOnline: (isConnected) => changeNetwork({ isConnected }) })

  test('the polyfills are in place', () => {
    expect(new Response('text').body).toBeUndefined()
    expect(new AbortController().signal.throwIfAborted).toBeUndefined()
  })

  test('a host with letters beyond ASCII answers from its own origin', async () => {
    const served = await serve((_, response) => response.end())
    const url = served.replace('127.0.0.1', '１２７.０.０.１')
    const { value: reply } = await sendRequest({ url })
    reply.close()
    expect(new URL(reply.url).origin).toBe(new URL(url).origin)
  })

  test.each(['/again', 'file:///library/own.pdf'])(
    'refuses to be redirected to %s',
    async (Location) => {
      const url = await serve((_, response) =>
        response.writeHead(302, { Location }).end(),
      )
      expect((await sendRequest({ url })).problem).toBe('badRedirect')
    },
  )
})
