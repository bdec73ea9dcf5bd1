import '@/__tests__/services/sync/syncing-phone'

import {
  restoreHistory,
  useHistoryStore,
} from '@/controllers/stores/history.store'
import { useReaderStore } from '@/controllers/stores/reader.store'

import { checkSample } from './sample-checks'

jest.mock('react-native-mmkv', () =>
  require('./store-files').installStore('0.2.0'),
)
jest.mock('@/services/sync/webdav-client.service')

checkSample()

test('the history keeps its place, with the text fitted', () => {
  const [{ id }] = useReaderStore.getState().tabs
  restoreHistory(id)
  const fit = { pageWidth: 612, share: 0.7, centres: [0.45, 0.55] }
  expect(useHistoryStore.getState()[id]).toEqual({
    back: [{ page: 2, offsetX: 0, offsetY: 12, zoom: 0.9, fit }],
    forward: [],
  })
})
