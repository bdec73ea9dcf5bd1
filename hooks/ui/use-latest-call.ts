import { useCallback, useLayoutEffect, useRef } from 'react'

/** One function for the component's life, which calls the newest `call`. */
export const useLatestCall = <Args extends unknown[], Answer>(
  call: (...args: Args) => Answer,
): ((...args: Args) => Answer) => {
  const latest = useRef(call)
  useLayoutEffect(() => {
    latest.current = call
  })
  return useCallback((...args) => latest.current(...args), [])
}
