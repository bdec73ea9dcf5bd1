/** Other apps handing over files, as expo-linking and expo-sharing report it. */
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { Linking, Platform } from 'react-native'

import { providedFiles } from './blob-util'
import { disk } from './expo-file-system'

export const INBOX = join(disk.root, 'Documents/Inbox')

const listeners = new Set()
const descriptions = new Map()
const held = { address: null, shared: [] }

/** Call after the router's testing library has put in its own expo-linking. */
export const connectOtherApps = () => {
  Object.assign(require('expo-linking'), {
    getLinkingURL: () => held.address,
    clearInitialURL: () => (held.address = null),
    addEventListener: (_, listener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  })
  Linking.getInitialURL.mockImplementation(async () => held.address)
  const sharing = require('expo-sharing')
  sharing.getSharedPayloads.mockImplementation(() => held.shared)
  sharing.clearSharedPayloads.mockImplementation(() => (held.shared = []))
  if (Platform.OS === 'android')
    globalThis.expo.modules.IncomingFile = {
      describeAsync: async (uri) => descriptions.get(uri),
    }
}

const addressFor = ({ name, bytes }) => {
  if (Platform.OS === 'ios') {
    fs.mkdirSync(INBOX, { recursive: true })
    fs.writeFileSync(join(INBOX, name), bytes)
    return pathToFileURL(join(INBOX, name)).href
  }
  const uri = `content://app.mail.provider/attachments/${randomUUID()}?id=7`
  providedFiles.set(uri, () => [bytes])
  descriptions.set(uri, { name, size: String(bytes.length) })
  return uri
}

export const announce = (url) =>
  [...listeners].forEach((listener) => listener({ url }))

/** Before the app starts, this is the address that launches it. */
export const openWithApp = (file) => {
  held.address = addressFor(file)
  const { address } = held
  announce(address)
  return address
}

/** The share sheet of iOS opens each file. Android's sends one intent for all. */
export const shareWithApp = (...files) => {
  if (Platform.OS === 'ios') return files.forEach(openWithApp)
  held.shared = files.map((file) => ({ value: addressFor(file) }))
  announce('pdfreadernotebook://expo-sharing')
}
