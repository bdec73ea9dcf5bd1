// Import this first: a phone with every native module.
import '@/__tests__/services/sync/syncing-phone'
import '@/__tests__/stand-ins/app-state'
import '@/__tests__/stand-ins/engine-host'
import 'expo-router/testing-library'

jest.mock('@shopify/react-native-skia', () =>
  require('@/__tests__/stand-ins/skia').skiaPackage(),
)
jest.mock('expo-camera', () => require('@/__tests__/stand-ins/camera'))
jest.mock('expo-document-picker', () =>
  require('@/__tests__/stand-ins/document-picker'),
)
jest.mock('expo-image-manipulator', () =>
  require('@/__tests__/stand-ins/image-manipulator'),
)
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}))
// The router's testing library swaps Reanimated for a mock that moves nothing.
jest.dontMock('react-native-reanimated')

// Node has these, and Hermes does not.
delete Array.prototype.toSorted
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  delete Intl[name]
