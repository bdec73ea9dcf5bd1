import {
  createContext,
  startTransition,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react'

/** Milliseconds after which a slow or bad page holds nothing back. */
const PATIENCE = 400

export interface FirstPaint {
  painted: boolean
  report: () => void
}

/** The whole reader's first paint, which its bars wait for. */
export const ReaderPaint = createContext<FirstPaint>({
  painted: true,
  report: () => {},
})

/**
 * Turns true just after the first page is reported, so that other work can wait
 * for that. A pane's report counts for the reader too.
 */
export const useFirstPaint = (awaitsPage = true): FirstPaint => {
  const reportToReader = use(ReaderPaint).report
  const [painted, setPainted] = useState(!awaitsPage)
  const report = useCallback(() => {
    reportToReader()
    if (!painted)
      requestAnimationFrame(() => startTransition(() => setPainted(true)))
  }, [painted, reportToReader])
  useEffect(() => {
    if (painted) return
    const timer = setTimeout(report, PATIENCE)
    return () => clearTimeout(timer)
  }, [painted, report])
  return useMemo(() => ({ painted, report }), [painted, report])
}
