import { create } from 'zustand'

import type { Mark, OpenMark } from '@/@types/markup'
import { createRefCounter } from '@/utils/common/ref-counter.helpers'

const NONE: Mark[] = []

/** The marks of the pages that some pane shows. SQLite has the rest. */
const useShownMarks = create<Record<string, Mark[] | undefined>>(() => ({}))
const shownPages = createRefCounter<true>()

const keyOf = (documentId: string, page: number): string =>
  `${documentId} ${page}`

export const marksOn = (documentId: string, page: number): Mark[] =>
  useShownMarks.getState()[keyOf(documentId, page)] ?? NONE

export const useMarksOn = (documentId: string, page: number): Mark[] =>
  useShownMarks(() => marksOn(documentId, page))

/** Does nothing for a page that no pane shows. */
export const showMarks = (
  documentId: string,
  page: number,
  marks: Mark[],
): void => {
  const key = keyOf(documentId, page)
  if (shownPages.get(key))
    useShownMarks.setState({ [key]: marks.length > 0 ? marks : NONE })
}

/** Keeps a page's marks in memory. Returns the way to stop. */
export const keepMarks = (documentId: string, page: number): (() => void) => {
  const key = keyOf(documentId, page)
  const { release } = shownPages.acquire(key, () => true)
  return () => {
    if (!release()) return
    useShownMarks.setState(({ [key]: _, ...others }) => others, true)
  }
}

/** Kept outside the panes, since turning a tablet can close one in mid-sentence. */
export const useOpenMark = create<{ open: OpenMark | null }>(() => ({
  open: null,
}))

export const openMark = (open: OpenMark): void =>
  useOpenMark.setState((state) => ({ open: state.open ?? open }))

export const closeMark = (): void => useOpenMark.setState({ open: null })
