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
