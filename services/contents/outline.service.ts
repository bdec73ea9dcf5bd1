import type { CallProblem, EngineFile, GetPriority } from '@/@types/engine'
import type { OutlineEntry } from '@/@types/navigation'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { documentCache } from '@/services/cache/document-cache.service'
import { engine } from '@/services/engine/engine.service'
import { succeed } from '@/utils/common/outcome.helpers'
import { createSharedWork } from '@/utils/engine/shared-work.helpers'

type Reading = Outcome<OutlineEntry[], CallProblem>

/** Raise its number with any change to extraction, so that stored outlines are made again. */
const SHELF = 'outline2'

const outlines = new WeakMap<EngineFile, OutlineEntry[]>()
const join = createSharedWork<Reading>()

const restoreOrExtract = async (
  file: EngineFile,
  getPriority: GetPriority,
): Promise<Reading> => {
  const entry = { file: file.path, shelf: SHELF, name: 'entries.json' }
  const stored = await documentCache
    .readText(entry)
    .then((json) => json && (JSON.parse(json) as OutlineEntry[]))
    .catch(() => null)
  if (stored) return succeed(stored)

  const read = await engine.call(file, 'outline', null, getPriority)
  if (read.ok && file.password === undefined)
    void documentCache.writeText(entry, JSON.stringify(read.value))
  return read
}

/** Empty where the document has none. A protected file's stays in memory. */
export const readOutline = async (
  { file }: OpenDocument,
  getPriority: GetPriority,
): Promise<Reading> => {
  const known = outlines.get(file)
  if (known) return succeed(known)
  const read = await join(file.path, getPriority, (joint) =>
    restoreOrExtract(file, joint),
  )
  if (read.ok) outlines.set(file, read.value)
  return read
}
