/** react-native-blob-util, and the Android content providers that `cp` reads. */
import { createHash } from 'node:crypto'
import nodeFs from 'node:fs'

import { writeToDisk } from './expo-file-system'

/** For each content:// URI, a function that returns its chunks as an iterable. */
export const providedFiles = new Map()

const cp = async (uri, destination) => {
  const chunks = providedFiles.get(uri)()
  const descriptor = nodeFs.openSync(destination.replace('file://', ''), 'w')
  try {
    for await (const chunk of chunks) writeToDisk(descriptor, chunk)
  } finally {
    nodeFs.closeSync(descriptor)
  }
}

/** iOS takes no file:// address here. */
const hash = async (path, algorithm) =>
  createHash(algorithm).update(nodeFs.readFileSync(path)).digest('hex')

export default {
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {}, cp, hash },
}
