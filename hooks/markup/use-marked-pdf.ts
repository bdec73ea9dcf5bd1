import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ExportProblem, PageChoice } from '@/@types/marked-pdf'
import type { OpenDocument } from '@/@types/open-document'
import { shareMarkedPdf } from '@/services/export/share-marked-pdf.service'
import { showErrorToast } from '@/services/ui/toast.service'

interface MarkedPdf {
  /** Null unless a file is being made. */
  percent: number | null
  share: (choice: PageChoice) => void
  cancel: () => void
}

/** Makes and shares one PDF with the user's marks at a time. Unmounting cancels it. */
export const useMarkedPdf = (document: OpenDocument): MarkedPdf => {
  const { t } = useTranslation()
  const [percent, setPercent] = useState<number | null>(null)
  const running = useRef<AbortController | null>(null)
  useEffect(() => () => running.current?.abort(), [])

  const end = (): void => {
    running.current?.abort()
    running.current = null
    setPercent(null)
  }

  const explain = (problem: Exclude<ExportProblem, 'cancelled'>): string =>
    problem === 'diskFull' || problem === 'shareFailed'
      ? t(`library.problem.${problem}`)
      : t(`markup.export.problems.${problem}`)

  const share = async (choice: PageChoice): Promise<void> => {
    if (running.current) return
    const { signal } = (running.current = new AbortController())
    const onProgress = (done: number): void => {
      if (!signal.aborted) setPercent(Math.floor(done * 100))
    }
    onProgress(0)
    const outcome = await shareMarkedPdf(document, choice, {
      signal,
      onProgress,
    })
    if (signal.aborted) return
    end()
    if (!outcome.ok && outcome.problem !== 'cancelled')
      showErrorToast(explain(outcome.problem))
  }

  return { percent, share, cancel: end }
}
