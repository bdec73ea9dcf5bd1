import { useCallback, useEffect, useState } from 'react'

/** Milliseconds after which a slow or bad page holds nothing back. */
const PATIENCE = 400

/** Turns true just after the first page is reported, so that other work can wait for that. */
export const useFirstPaint = (): [painted: boolean, report: () => void] => {
  const [painted, setPainted] = useState(false)
  const report = useCallback(
    () => void requestAnimationFrame(() => setPainted(true)),
    [],
  )
  useEffect(() => {
    const timer = setTimeout(report, PATIENCE)
    return () => clearTimeout(timer)
  }, [report])
  return [painted, report]
}
