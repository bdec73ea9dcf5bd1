import type { DocumentPickerAsset } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import type { Transfer } from '@/@types/files'
import type { PickedFiles } from '@/@types/library'
import { phoneFile } from '@/services/files/phone-file.service'

const POLL_MS = 150

/**
 * Android lends a content:// URI, which is streamed on a native thread.
 * expo-file-system cannot do it: its handle lets the garbage collector close
 * the descriptor, and its `copy` reads nothing from a provider that uses a pipe.
 */
const copyFromProvider = async (
  { uri, size }: DocumentPickerAsset,
  target: File,
  { onProgress }: Transfer,
): Promise<void> => {
  if (size && size > Paths.availableDiskSpace)
    throw new Error('No space left for this file')
  const poll = setInterval(() => onProgress(target.size ?? 0), POLL_MS)
  try {
    await BlobUtil.fs.cp(uri, target.uri)
  } finally {
    clearInterval(poll)
  }
  // A provider that loses its connection may simply end the stream.
  if (size && target.size < size) throw new Error('The file ended early')
}

// The picker of iOS has already copied the file to the app's inbox. Moving that
// copy takes no time and no more room.
const isOwnCopy = Platform.OS === 'ios'

export const pickedFiles: PickedFiles = {
  sourceOf: (asset) => async (path, transfer) => {
    const target = phoneFile(path)
    target.parentDirectory.create({ intermediates: true, idempotent: true })
    if (isOwnCopy) await new File(asset.uri).move(target)
    else await copyFromProvider(asset, target, transfer)
    return target.size
  },
  release: ({ uri }) => {
    if (!isOwnCopy) return
    const copy = new File(uri)
    if (copy.exists) copy.delete()
  },
}
