import '@/__tests__/services/sync/syncing-phone'

import { checkSample } from './sample-checks'

jest.mock('react-native-mmkv', () =>
  require('./store-files').installStore('0.1.0'),
)
jest.mock('@/services/sync/webdav-client.service')

checkSample()
