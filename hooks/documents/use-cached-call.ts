import { useEffect, useReducer, useState } from 'react'

import type { EngineFile } from '@/@types/engine'
import { PRIORITY } from '@/constants/engine'
import type { Loaded } from '@/hooks/ui/use-loaded'
import type { CachedCall } from '@/services/cache/cached-call.service'

/** A file's answer, on the first render if it is in memory. Without a file nothing is read. */
export const useCachedCall = <Value>(
  call: CachedCall<Value>,
  file: EngineFile | undefined,
  priority: number,
): Loaded<Value> => {
  const [last, setLast] = useState<{ file: EngineFile; value: Value | null }>()
  const [attempt, reload] = useReducer((count: number) => count + 1, 0)
  const known = file && call.peek(file)
  useEffect(() => {
    if (!file || known) return
    let wanted = true
    // Dropping a slow call would end its worker, and the next drag would start it afresh.
    void call
      .read(file, () => (wanted ? priority : PRIORITY.background))
      .then((read) => {
        if (wanted) setLast({ file, value: read.ok ? read.value : null })
      })
    return () => {
      wanted = false
    }
  }, [call, file, known, priority, attempt])
  return {
    value: known ?? (last?.file === file ? last?.value : undefined),
    reload,
  }
}
