import '@/__tests__/app/whole-phone'

import fs from 'node:fs'

import { render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'

import { press, see, startApp } from '@/__tests__/app/phone-user'
import { runUntil } from '@/__tests__/components/reader/phone-reader'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import {
  announce,
  connectOtherApps,
  INBOX,
  openWithApp,
  shareWithApp,
} from '@/__tests__/stand-ins/other-apps'
import {
  allDocuments,
  findDocument,
} from '@/controllers/stores/documents.store'
import { useImportsStore } from '@/controllers/stores/imports.store'
import {
  activeTabOf,
  setResume,
  useReaderStore,
} from '@/controllers/stores/reader.store'
import { phoneFile } from '@/services/files/phone-file.service'

const pdf = (name, text = name) => ({
  name,
  bytes: smallDocument({ pageCount: 2, lines: { 1: [text] } }),
})
const titles = () => allDocuments().map(({ title }) => title)

const untilReading = (title) =>
  runUntil(() => {
    const tab = activeTabOf(useReaderStore.getState())
    return (
      findDocument(tab?.itemId)?.title === title &&
      screen.queryByTestId('reader-viewport') &&
      Object.keys(useImportsStore.getState().jobs).length === 0
    )
  }, `${title} is being read`)

/** With no location, the router asks the system for its first address. */
const relaunch = (whileClosed) => {
  screen.unmount()
  whileClosed()
  render(<ExpoRoot context={getMockContext('./app')} />)
}

test('a PDF from another app is imported once and opened, warm or cold', async () => {
  connectOtherApps()
  await startApp()
  await press('tab-settings')

  const pump = pdf('Pumpe #2 für 100%.pdf')
  const address = openWithApp(pump)
  announce(address)
  await untilReading('Pumpe #2 für 100%')

  shareWithApp(pdf('Valve.pdf'))
  await untilReading('Valve')

  // The same bytes under another name, and other bytes of the same name and size.
  openWithApp({ ...pump, name: 'Attachment.pdf' })
  await untilReading('Pumpe #2 für 100%')
  expect(titles()).toHaveLength(2)
  const { bytes } = pdf('Valve.pdf')
  const revised = Buffer.from(bytes).fill('5', 7, 8)
  expect(revised).not.toEqual(bytes)
  openWithApp({ name: 'Valve.pdf', bytes: revised })
  await untilReading('Valve')
  expect(titles()).toHaveLength(3)

  relaunch(() => {
    setResume(true)
    openWithApp(pdf('Cold.pdf'))
  })
  await untilReading('Cold')
  relaunch(() => shareWithApp(pdf('Sent.pdf')))
  await untilReading('Sent')

  shareWithApp(pdf('One.pdf'), pdf('Two.pdf'))
  await runUntil(() => titles().length === 7)
  await see('reader-viewport')
  await press('reader-back')
  await see('library-add')
  expect(screen.queryByTestId('reader-viewport')).toBeNull()

  // On iOS an import moves its file, which must never be one of the Library's.
  if (process.env.EXPO_OS === 'ios')
    announce(phoneFile(allDocuments()[0].fileUri).uri)
  await press('library-item')
  await see('reader-viewport')
  openWithApp({ name: 'Letter.pdf', bytes: Buffer.from('Dear reader') })
  await see(/is not a PDF/)
  expect(screen.queryByTestId('reader-viewport')).toBeNull()

  expect(titles()).toHaveLength(7)
  expect(fs.readdirSync(`${disk.root}/Documents/library`).sort()).toEqual(
    allDocuments()
      .map(({ fileUri }) => fileUri.slice('library/'.length))
      .sort(),
  )
  expect(fs.existsSync(INBOX) ? fs.readdirSync(INBOX) : []).toEqual([])
}, 240_000)
