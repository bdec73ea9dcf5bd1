import { useEffectEvent, useLayoutEffect, useState } from 'react'

import type { DocumentRecord } from '@/@types/library'
import type { OpenDocument, OpenProblem } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import {
  openDocument,
  openKnownDocument,
} from '@/services/documents/open-document.service'
import { succeed } from '@/utils/outcome.helpers'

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

  return {
    ...attempt,
    outcome,
    tryAgain: (password) => {
      setOutcome(null)
      setAttempt({ password })
    },
  }
}
