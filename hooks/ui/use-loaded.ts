import { useEffect, useReducer, useState } from 'react'

export interface Loaded<Value> {
  /** Undefined until the first load ends, and null after one that failed. */
  value: Value | null | undefined
  reload: () => void
}

/** Runs a stable `load`, and ignores an answer that is no longer wanted. */
export const useLoaded = <Value>(
  load: () => Promise<Value | null>,
): Loaded<Value> => {
  const [value, setValue] = useState<Value | null>()
  const [attempt, reload] = useReducer((count: number) => count + 1, 0)
  useEffect(() => {
    let wanted = true
    void load()
      .catch(() => null)
      .then((loaded) => wanted && setValue(loaded))
    return () => {
      wanted = false
    }
  }, [load, attempt])
  return { value, reload }
}
