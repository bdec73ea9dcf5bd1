import { Buffer } from 'buffer'

import type { DocumentFile } from '@/@types/library'
import { engineHost } from '@/services/engine/engine-host.service'
import { fileStore } from '@/services/files/file-store.service'
import { checkFile } from '@/services/library/add-document.service'
import { succeed } from '@/utils/outcome.helpers'

const PIECE_BYTES = 2 ** 20
/** Some programs pad a file after its end mark. */
const END_MARK_SPAN = 16 * 2 ** 10

const readPiece = async (
  { fileUri }: DocumentFile,
  offset: number,
): Promise<Buffer> => {
  const bytes = await fileStore.readAt(fileUri, offset, PIECE_BYTES)
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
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
    const piece = await readPiece(a, offset)
    if (!piece.equals(await readPiece(b, offset))) return false
  }
  return true
}

/** A file that is still being uploaded to the server has none, and PDFium may open it all the same. */
export const hasEndMark = async (file: DocumentFile): Promise<boolean> => {
  const end = await readPiece(file, Math.max(0, file.sizeBytes - END_MARK_SPAN))
  return end.includes('%%EOF')
}

let isEngineUp = false
const awaitingEngine = new Set<() => void>()

engineHost.watch((isUp) => {
  isEngineUp = isUp
  if (!isUp) awaitingEngine.forEach((pass) => pass())
})

/**
 * Has the engine open a file, unless it is down or goes down, as in the
 * background. The file then passes with its pages unknown.
 */
export const inspectIfAble: typeof checkFile = (file) =>
  new Promise((resolve, reject) => {
    const pass = (): void => resolve(succeed(file))
    if (!isEngineUp) return pass()
    awaitingEngine.add(pass)
    void checkFile(file)
      .then(resolve, reject)
      .finally(() => awaitingEngine.delete(pass))
  })
