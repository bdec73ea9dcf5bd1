import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { screen, within } from '@testing-library/react-native'
import { Image } from 'expo-image'

import {
  mountedPages,
  openReader,
  runUntil,
} from '@/__tests__/components/reader/phone-reader'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { forgetRecentThumbnails } from '@/services/page/thumbnail.service'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const folder = mkdtempSync(join(tmpdir(), 'damaged-'))
afterAll(() => rmSync(folder, { recursive: true }))

test('a page that has lost its content says so at each opening, and no other does', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  engineHost.setUp(true)
  const path = join(folder, 'damaged.pdf')
  const text = Buffer.from(smallDocument({ pageCount: 2 })).toString('latin1')
  const damaged = text.replace(/(?<=\/Contents )\d+/, (number) =>
    '0'.repeat(number.length),
  )
  writeFileSync(path, damaged, 'latin1')
  const record = storeDocument(path)

  for (let opening = 0; opening < 2; opening++) {
    await openReader(record)
    await runUntil(() => screen.UNSAFE_queryAllByType(Image).length === 2)
    const noted = mountedPages().filter((number) =>
      within(screen.getByTestId(`page-${number}`)).queryByText(/is damaged/),
    )
    expect(noted).toEqual([1])
    screen.unmount()
    forgetRecentThumbnails(record.fileUri)
  }
})
