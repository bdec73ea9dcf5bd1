import pLimit from 'p-limit'

import type { Transfer } from '@/@types/files'
import type { ImportProblem } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { startImportJob } from '@/controllers/stores/imports.store'
import { refuse } from '@/utils/common/outcome.helpers'

// Files share one disk, so they take turns and the first is readable sooner.
const queue = pLimit(1)

/** Lists a file as arriving, copies it in its turn, and tells whether it arrived. */
export const queueImport = (
  name: string,
  totalBytes: number | null,
  bringIn: (transfer: Transfer) => Promise<Outcome<unknown, ImportProblem>>,
): Promise<boolean> => {
  const { transfer, settle } = startImportJob(name, totalBytes)
  const cancelled = new Promise<boolean>((resolve) =>
    transfer.signal.addEventListener('abort', () => resolve(false)),
  )
  const arrive = async (): Promise<boolean> => {
    const outcome = await bringIn(transfer).catch(() => refuse('copyFailed'))
    settle(outcome)
    return outcome.ok
  }
  // A native copy cannot be stopped. Once cancelled, it holds up nothing.
  return queue(() => Promise.race([arrive(), cancelled]))
}
