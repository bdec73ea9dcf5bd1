// The native half of expo/fetch, on Node's `http`. Data is pushed with no
// back-pressure. A body that fails before streaming starts counts as complete
// on Android, and on iOS is never heard of again.
import { Buffer } from 'node:buffer'
import { EventEmitter } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import { URL } from 'node:url'
import { createGunzip } from 'node:zlib'

import { network } from './expo-network'

/** Set it to have a reply end before JavaScript has seen its headers. */
export const nativeFetch = { isAheadOfScript: false }

class NativeResponse extends EventEmitter {
  native = { state: 'started', queued: [], head: null, url: '' }

  get _rawHeaders() {
    return Object.entries(this.native.head.headers)
  }
  get status() {
    return this.native.head.statusCode
  }
  get url() {
    return this.native.url
  }

  async startStreaming() {
    const queued = new Uint8Array(Buffer.concat(this.native.queued.splice(0)))
    if (this.native.state === 'failed') return null
    if (this.native.state === 'completed') return queued
    this.native.state = 'streaming'
    this.emit('didReceiveResponseData', queued)
    return null
  }
  cancelStreaming() {
    this.native.state = 'cancelled'
  }
}

const isIos = process.env.EXPO_OS === 'ios'

const pump = (response, head) => {
  const { native } = response
  const isPacked = head.headers['content-encoding'] === 'gzip'
  const body = isPacked ? head.pipe(createGunzip()) : head
  body.on('data', (bytes) => {
    if (native.state === 'started') native.queued.push(bytes)
    if (native.state === 'streaming')
      response.emit('didReceiveResponseData', new Uint8Array(bytes))
  })
  body.on('close', () => {
    if (native.state === 'streaming')
      response.emit(head.complete ? 'didComplete' : 'didFailWithError', 'Cut')
    native.state = isIos && !head.complete ? 'failed' : 'completed'
    response.emit('readyForJSFinalization')
  })
}

class NativeRequest {
  constructor(response) {
    this.response = response
  }

  start(url, { method, headers, redirect, credentials }, body) {
    return new Promise((resolve, reject) => {
      if (redirect !== 'manual' || credentials !== 'omit')
        throw new Error('This stand-in has neither redirects nor cookies')
      if (!network.isConnected) throw new Error('Network is unreachable')
      const options = { method, headers: Object.fromEntries(headers) }
      const client = url.startsWith('https:') ? https : http
      this.call = client.request(url, options, (head) => {
        Object.assign(this.response.native, { head, url: new URL(url).href })
        head.on('end', () => (this.call = null))
        pump(this.response, head)
        if (nativeFetch.isAheadOfScript) head.on('close', resolve)
        else resolve()
      })
      this.call.on('error', ({ message }) => reject(new Error(message)))
      this.call.end(body ? Buffer.from(body) : undefined)
    })
  }
  cancel() {
    this.call?.destroy()
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse }
