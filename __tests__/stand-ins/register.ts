// Every native module that the iOS and Android projects replace.
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
)
jest.mock('expo-crypto', () => require('node:crypto'))
// MMKV keeps its values in memory under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-sqlite', () => require('./expo-sqlite'))
jest.mock('react-native-blob-util', () => require('./blob-util'))
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  require('./expo-file-system'),
)
afterAll(require('./expo-file-system').removeDisk)
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () =>
  require('./pdf-view'),
)
jest.mock('react-native-webview', () => require('./web-view'))
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet'))
// Both systems hand back a file's address as it is.
jest.mock('../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: async (uri) => uri,
}))
require('react-native').NativeModules.TcpSockets =
  require('./tcp-socket').TcpSockets
afterEach(() =>
  expect(require('./tcp-socket').tcp.crashes.splice(0)).toEqual([]),
)

require('react-native-reanimated').setUpTests()
// Loaded any sooner, it would open MMKV before a test can replace that.
beforeAll(() => void require('@/i18n'))
