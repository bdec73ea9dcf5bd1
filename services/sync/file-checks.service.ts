import { Buffer } from 'buffer'
import { Platform } from 'react-native'

import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { engineHost } from '@/services/engine/engine-host.service'
import { fileStore } from '@/services/files/file-store.service'
import { checkFile } from '@/services/library/add-document.service'
import { refuse } from '@/utils/common/outcome.helpers'

const PIECE_BYTES = 2 ** 20

const readPiece = async (
  { fileUri }: DocumentFile,
  offset: number,
): Promise<Buffer> => {
  const bytes = await fileStore.readAt(fileUri, offset, PIECE_BYTES)
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
}

/** A browser would let a hundred spent pieces pile up before it collects them. */
const freePiece = ({ buffer }: Buffer): void => {
  if (Platform.OS === 'web') (buffer as ArrayBuffer).transfer(0)
}

/** Holds one piece of each file at a time. */
export const haveSameBytes = async (
  a: DocumentFile,
  b: DocumentFile,
): Promise<boolean> => {
  if (a.sizeBytes !== b.sizeBytes) return false
  for (let offset = 0; offset < a.sizeBytes; offset += PIECE_BYTES) {
    // A phone's reads are synchronous, so touches need a turn in between.
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve))
    const pieces = await Promise.all(
      [a, b].map((file) => readPiece(file, offset)),
    )
    const areSame = pieces[0].equals(pieces[1])
    pieces.forEach(freePiece)
    if (!areSame) return false
  }
  return true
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
