import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { engineHost } from '@/services/engine/engine-host.service'
import { fileStore } from '@/services/files/file-store.service'
import { checkFile } from '@/services/library/add-document.service'
import { refuse } from '@/utils/common/outcome.helpers'

export const haveSameBytes = async (
  a: DocumentFile,
  b: DocumentFile,
): Promise<boolean> =>
  a.sizeBytes === b.sizeBytes &&
  fileStore.haveSameBytes(a.fileUri, b.fileUri, a.sizeBytes)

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
