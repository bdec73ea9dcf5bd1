import type { FileSource, StoredPath, Transfer } from '@/@types/files'
import type { DocumentFile, ImportProblem } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { START_BYTES } from '@/constants/pdf-limits'
import { fileStore } from '@/services/files/file-store.service'
import {
  discardOrphanFile,
  markKept,
} from '@/services/library/orphan-files.service'
import { reservePath } from '@/services/library/unfinished-imports.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { isWholePdf } from '@/utils/files/pdf-ending.helpers'
import { hasPdfHeader } from '@/utils/files/pdf-file.helpers'

type Received = Outcome<DocumentFile, Exclude<ImportProblem, 'damaged'>>

interface Receiving {
  /** From `reservePath`. Without it, one is reserved under `name`. */
  path?: StoredPath | Promise<StoredPath>
  name?: string
  isCopy?: boolean
}

const refusalFor = (error: unknown): Received =>
  refuse(fileStore.ranOutOfRoom(error) ? 'diskFull' : 'copyFailed')

/** A source for bytes that arrive as a stream. It holds one chunk at a time. */
export const chunkSource =
  (chunks: AsyncIterable<Uint8Array>): FileSource =>
  async (path, { signal, onProgress, onStart }) => {
    const writer = await fileStore.openWriter(path)
    let written = 0
    try {
      for await (const chunk of chunks) {
        if (signal.aborted) break
        // A copy, since the next chunk may come in the same buffer.
        if (written === 0)
          onStart?.(new Uint8Array(chunk.subarray(0, START_BYTES)))
        await writer.write(chunk)
        written += chunk.length
        onProgress(written)
      }
      await writer.close()
      return written
    } catch (error) {
      await writer.abandon()
      throw error
    }
  }

const fill = async (
  fileUri: StoredPath,
  source: FileSource,
  transfer: Transfer,
  isCopy: boolean,
): Promise<Received> => {
  try {
    transfer.onProgress(0)
    let start: Uint8Array = new Uint8Array()
    const sizeBytes = await source(fileUri, {
      ...transfer,
      onStart: (bytes) => (start = bytes),
    })
    if (transfer.signal.aborted) return refuse('cancelled')
    transfer.onProgress(sizeBytes)
    if (start.length < Math.min(sizeBytes, START_BYTES))
      start = await fileStore.readAt(fileUri, 0, START_BYTES)
    const readAt = async (
      offset: number,
      length: number,
    ): Promise<Uint8Array> =>
      Math.min(offset + length, sizeBytes) <= start.length
        ? start.subarray(offset, offset + length)
        : fileStore.readAt(fileUri, offset, length)
    if (!hasPdfHeader(start)) return refuse('notPdf')
    if (!isCopy && !(await isWholePdf(readAt, sizeBytes)))
      return refuse('incomplete')
    return succeed({ fileUri, sizeBytes, pageCount: null, isProtected: false })
  } catch (error) {
    if (transfer.signal.aborted) return refuse('cancelled')
    return refusalFor(error)
  }
}

/**
 * Brings a whole PDF to a fresh path, without the engine. A refusal leaves
 * nothing behind. A received file is an orphan until it is recorded. A copy of a
 * document is taken as it is, so that its marks can be duplicated with it.
 */
export const receiveFile = async (
  source: FileSource,
  transfer: Transfer,
  { path, name, isCopy = false }: Receiving = {},
): Promise<Received> => {
  try {
    path = await (path ?? reservePath(name))
  } catch (error) {
    return refusalFor(error)
  }
  if (transfer.signal.aborted) {
    await markKept(path)
    return refuse('cancelled')
  }
  const received = await fill(path, source, transfer, isCopy)
  if (!received.ok) await discardOrphanFile(path)
  return received
}
