import { useEffect, useState } from 'react'

import type { PageSource } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useCachedCall } from '@/hooks/documents/use-cached-call'
import { labelRanges } from '@/services/labels/page-labels.service'
import {
  type PageChoice,
  pageChoices,
} from '@/utils/labels/page-choices.helpers'
import { hasLetters } from '@/utils/labels/page-labels.helpers'

interface TypedPage {
  text: string
  choices: PageChoice[]
  /** The labels are still being read. */
  isLoading: boolean
  hasLabels: boolean
  needsLetters: boolean
  /** The text was submitted, and names no page. */
  isRefused: boolean
  change: (text: string) => void
  submit: () => void
}

/** A field that takes a page's number or label. A submitted text waits for the labels. */
export const useTypedPage = (
  control: ViewportControl,
  document: PageSource | undefined,
  onChosen: (page: number) => void,
  /** Hears where the text would lead, before anything is rendered for it. */
  onLikely?: (page: number) => void,
): TypedPage => {
  const [text, setText] = useState('')
  const [isSubmitted, setSubmitted] = useState(false)
  const { value: ranges } = useCachedCall(
    labelRanges,
    document?.file,
    PRIORITY.visiblePage,
  )
  const isLoading = document !== undefined && ranges === undefined
  const choicesFor = (typed: string): PageChoice[] =>
    isLoading
      ? []
      : pageChoices(typed, ranges ?? [], {
          pageCount: control.column.pageCount,
          current: control.viewState.getState().currentPage,
        })
  const choices = choicesFor(text)
  const page = choices.at(0)?.page

  useEffect(() => {
    if (isSubmitted && page !== undefined) onChosen(page)
  }, [isSubmitted, page, onChosen])

  return {
    text,
    choices,
    isLoading,
    hasLabels: Boolean(ranges?.length),
    needsLetters: hasLetters(ranges ?? []),
    isRefused: isSubmitted && !isLoading && page === undefined,
    change: (typed) => {
      const [likely] = choicesFor(typed)
      if (likely) onLikely?.(likely.page)
      setText(typed)
      setSubmitted(false)
    },
    submit: () => (page === undefined ? setSubmitted(true) : onChosen(page)),
  }
}
