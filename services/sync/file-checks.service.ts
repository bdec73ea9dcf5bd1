import { Buffer } from 'buffer'

import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { engineHost } from '@/services/engine/engine-host.service'
import { checkFile } from '@/services/library/add-document.service'
import { readPieces } from '@/services/sync/compare/read-pieces.service'
import { refuse } from '@/utils/common/outcome.helpers'

const PIECE_BYTES = 2 ** 20

const asBuffer = (bytes: Uint8Array = new Uint8Array()): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)

/** Holds one piece of each file at a time. */
export const haveSameBytes = async (
  a: DocumentFile,
  b: DocumentFile,
): Promise<boolean> => {
  if (a.sizeBytes !== b.sizeBytes) return false
  const readers = [a, b].map(({ fileUri }) => readPieces(fileUri, PIECE_BYTES))
  try {
    for (let offset = 0; offset < a.sizeBytes; offset += PIECE_BYTES) {
      const [one, other] = await Promise.all(readers.map((from) => from.next()))
      if (!asBuffer(one.value).equals(asBuffer(other.value))) return false
    }
    return true
  } finally {
    await Promise.all(readers.map((reader) => reader.return(undefined)))
  }
}

type Checked = Outcome<DocumentFile, 'damaged' | 'tooLarge' | 'engineDown'>

let isUp = false
const awaitingEngine = new Set<() => void>()

engineHost.watch((canRun) => {
  isUp = canRun
  if (!canRun) awaitingEngine.forEach((giveUp) => giveUp())
})

export const isEngineUp = (): boolean => isUp

/** Has the engine open a file, unless it is down or goes down, as in the background. */
export const inspectIfAble = (
  file: DocumentFile,
  isOneOfMany: boolean,
): Promise<Checked> =>
  new Promise((resolve, reject) => {
    const giveUp = (): void => resolve(refuse('engineDown'))
    if (!isUp) return giveUp()
    awaitingEngine.add(giveUp)
    void checkFile(file, isOneOfMany)
      .then(resolve, reject)
      .finally(() => awaitingEngine.delete(giveUp))
  })
