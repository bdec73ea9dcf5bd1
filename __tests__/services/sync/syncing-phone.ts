// Import this first: a phone with its network, engine, keychain and background tasks.
import '@/__tests__/stand-ins/phone-globals'
import '@/__tests__/stand-ins/sync-modules'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
