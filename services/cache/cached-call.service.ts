import type {
  CallOutput,
  CallProblem,
  EngineFile,
  GetPriority,
} from '@/@types/engine'
import type { Outcome } from '@/@types/outcome'
import { documentCache } from '@/services/cache/document-cache.service'
import { engine } from '@/services/engine/engine.service'
import { succeed } from '@/utils/common/outcome.helpers'
import { createSharedWork } from '@/utils/engine/shared-work.helpers'

/** An engine call that is made once for a file. A protected file's answer stays in memory. */
export interface CachedCall<Value> {
  /** What is in memory. */
  peek: (file: EngineFile) => Value | undefined
  read: (
    file: EngineFile,
    getPriority: GetPriority,
  ) => Promise<Outcome<Value, CallProblem>>
}

/** Rename the shelf with any change to extraction, so that stored answers are made again. */
export const createCachedCall = <Name extends 'outline' | 'labelRanges'>(
  name: Name,
  shelf: string,
): CachedCall<CallOutput<Name>> => {
  type Reading = Outcome<CallOutput<Name>, CallProblem>
  const answers = new WeakMap<EngineFile, CallOutput<Name>>()
  const join = createSharedWork<Reading>()

  const restoreOrExtract = async (
    file: EngineFile,
    getPriority: GetPriority,
  ): Promise<Reading> => {
    const entry = { file: file.path, shelf, name: 'entries.json' }
    const stored = await documentCache
      .readText(entry)
      .then((json) => (json ? (JSON.parse(json) as CallOutput<Name>) : null))
      .catch(() => null)
    if (stored) return succeed(stored)

    const read = await engine.call(file, name, null, getPriority)
    if (read.ok && file.password === undefined)
      void documentCache.writeText(entry, JSON.stringify(read.value))
    return read
  }

  return {
    peek: (file) => answers.get(file),
    read: async (file, getPriority) => {
      const known = answers.get(file)
      if (known) return succeed(known)
      const read = await join(file.path, getPriority, (joint) =>
        restoreOrExtract(file, joint),
      )
      if (read.ok) answers.set(file, read.value)
      return read
    },
  }
}
