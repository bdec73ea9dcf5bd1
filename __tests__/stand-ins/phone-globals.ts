// Import this first to reach the network as a phone does: through the real
// expo/fetch, among React Native's polyfills instead of Node's own classes.
jest.mock('expo-network', () => require('./expo-network'))
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () =>
  require('./expo-fetch'),
)

const fromReactNative = (name) =>
  require(require.resolve(name, { paths: [require.resolve('react-native')] }))

const { Headers, Request, Response } = fromReactNative('whatwg-fetch')
const { AbortController, AbortSignal } = fromReactNative(
  'abort-controller/dist/abort-controller',
)
Object.assign(globalThis, {
  Headers,
  Request,
  Response,
  AbortController,
  AbortSignal,
})
require('expo/virtual/streams')
