import '@/__tests__/stand-ins/phone-globals'

import { Platform } from 'react-native'

import { nativeFetch } from '@/__tests__/stand-ins/expo-fetch'
import { changeNetwork } from '@/__tests__/stand-ins/expo-network'
import { readText, sendRequest } from '@/services/network/request.service'

import { serve } from './loopback'
import { requestCases } from './request-cases'

describe("with expo/fetch and React Native's polyfills", () => {
  const pass = requestCases({
    setOnline: (isConnected) => changeNetwork({ isConnected }),
  })

  const cutAfterHeaders = async (signal?) => {
    const url = await serve((_, response) =>
      response
        .writeHead(200, { 'Content-Length': 9 })
        .write('a', () => response.destroy()),
    )
    nativeFetch.isAheadOfScript = true
    const { value: reply } = await sendRequest({ url, signal })
    nativeFetch.isAheadOfScript = false
    const text = readText(reply)
    await new Promise((resolve) => setTimeout(resolve))
    return { text }
  }
  const isSilent = Platform.OS === 'ios'

  test('a connection cut just after the headers ends within the limit', async () => {
    const { text } = await cutAfterHeaders()
    pass(30)
    expect((await text).problem).toBe(isSilent ? 'stalled' : 'cutOff')
  })

  test('such a connection can be cancelled', async () => {
    const controller = new AbortController()
    const { text } = await cutAfterHeaders(controller.signal)
    controller.abort()
    expect((await text).problem).toBe(isSilent ? 'cancelled' : 'cutOff')
  })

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
