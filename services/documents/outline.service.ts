import type { CallProblem, EngineFile, Urgency } from '@/@types/engine'
import type { OutlineEntry } from '@/@types/navigation'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { engine } from '@/services/engine/engine.service'
import { succeed } from '@/utils/outcome.helpers'
import { createSharedWork } from '@/utils/shared-work.helpers'

type Reading = Outcome<OutlineEntry[], CallProblem>

const outlines = new WeakMap<EngineFile, OutlineEntry[]>()
const join = createSharedWork<Reading>()

/** Empty where the document has none. */
export const readOutline = async (
  { file }: OpenDocument,
  urgency: Urgency,
): Promise<Reading> => {
  const known = outlines.get(file)
  if (known) return succeed(known)
  const read = await join(file.path, urgency, (joint) =>
    engine.call(file, 'outline', null, joint),
  )
  if (read.ok) outlines.set(file, read.value)
  return read
}
