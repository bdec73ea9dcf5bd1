import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react'

import type { DocumentRecord } from '@/@types/library'
import type { OpenDocument, OpenProblem } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { PRIORITY } from '@/constants/engine'
import {
  openDocument,
  openKnownDocument,
} from '@/services/documents/open-document.service'
import { checkPageCount } from '@/services/documents/page-count.service'
import { succeed } from '@/utils/common/outcome.helpers'

/** Long enough for the first pages to have the engine to themselves. */
const CHECK_AFTER_MS = 300

type Opened = Outcome<OpenDocument, OpenProblem>

interface Attempt {
  password?: string
}

interface Opening extends Attempt {
  /** Null while the document is opening. */
  outcome: Opened | null
  tryAgain: (password?: string) => void
}

/** Holds one version of a file open while mounted. The password stays in memory. */
export const useOpenDocument = (
  record: DocumentRecord,
  firstPage: number,
  knownPassword?: string,
): Opening => {
  const [attempt, setAttempt] = useState<Attempt>({ password: knownPassword })
  const [outcome, setOutcome] = useState<Opened | null>(null)

  // A known document opens before the first paint, with no spinner between.
  const open = useEffectEvent((settle: (opened: Opened) => void) => {
    const known = openKnownDocument(record, firstPage)
    if (known) settle(succeed(known))
    else void openDocument(record, { ...attempt, page: firstPage }).then(settle)
  })

  useLayoutEffect(() => {
    let wanted = true
    let held: OpenDocument | undefined
    open((opened) => {
      held = opened.ok ? opened.value : undefined
      if (wanted) setOutcome(opened)
      else held?.release()
    })
    return () => {
      wanted = false
      held?.release()
    }
  }, [attempt])

  const document = outcome?.ok ? outcome.value : null
  useEffect(() => {
    if (!document || document.password !== undefined) return
    let priority: number | null = PRIORITY.background
    const timer = setTimeout(
      () => void checkPageCount(document.record, () => priority),
      CHECK_AFTER_MS,
    )
    return () => {
      priority = null
      clearTimeout(timer)
    }
  }, [document])

  // The document opens again once its record's count has been corrected.
  const [seenCount, setSeenCount] = useState(record.pageCount)
  if (seenCount !== record.pageCount) {
    setSeenCount(record.pageCount)
    if (seenCount !== null) {
      setOutcome(null)
      setAttempt({ ...attempt })
    }
  }

  return {
    ...attempt,
    outcome,
    tryAgain: (password) => {
      setOutcome(null)
      setAttempt({ password })
    },
  }
}
