import type { SyncProblem, SyncRun, SyncTally } from '@/@types/sync'
import { type Kept, saveKept } from '@/services/sync/keep-file.service'
import { putRun } from '@/services/sync/sync-records.service'
import { createGrouping, type Grouping } from '@/utils/common/grouping.helpers'

/** Takes null for a file that failed, which only the counts tell of. */
interface RunLedger extends Grouping<Kept | null> {
  /** Why a group could not be saved, which ends the run. */
  problem: () => SyncProblem | null
}

/**
 * Saves what a run has kept in one transaction with its counts, so that a killed
 * run is logged with them. A file is added to `tally` once it is saved.
 */
export const createRunLedger = (
  tally: SyncTally,
  runSoFar: () => SyncRun,
): RunLedger => {
  let problem: SyncProblem | null = null
  const grouping = createGrouping<Kept | null>(async (group) => {
    const kept = group.filter((one) => one !== null)
    const counts = { downloaded: tally.downloaded, skipped: tally.skipped }
    for (const { countsAs } of kept) counts[countsAs] += 1
    const saved = await saveKept(kept, putRun({ ...runSoFar(), ...counts }))
    if (saved.ok) Object.assign(tally, counts)
    else problem = saved.problem
  })
  return { ...grouping, problem: () => problem }
}
