import { create } from 'zustand'

import type { Mark, OpenMark } from '@/@types/markup'
import {
  eraseMark,
  readPageMarks,
  writeMark,
} from '@/services/markup/marks.service'

const NONE: Mark[] = []

/** The marks of the pages that some pane shows. SQLite has the rest. */
const useShownMarks = create<Record<string, Mark[] | undefined>>(() => ({}))
const holders = new Map<string, number>()

const keyOf = (documentId: string, page: number): string =>
  `${documentId} ${page}`

export const marksOn = (documentId: string, page: number): Mark[] =>
  useShownMarks.getState()[keyOf(documentId, page)] ?? NONE

export const useMarksOn = (documentId: string, page: number): Mark[] =>
  useShownMarks(() => marksOn(documentId, page))

const show = (key: string, marks: Mark[]): void => {
  if (holders.has(key))
    useShownMarks.setState({ [key]: marks.length > 0 ? marks : NONE })
}

/** Loads a page's marks and keeps them current. Returns the way to stop. */
export const holdMarks = (
  documentId: string,
  page: number,
  onFailed: () => void,
): (() => void) => {
  const key = keyOf(documentId, page)
  holders.set(key, (holders.get(key) ?? 0) + 1)
  readPageMarks(documentId, page).then((marks) => show(key, marks), onFailed)
  return () => {
    const left = (holders.get(key) ?? 1) - 1
    if (left > 0) return void holders.set(key, left)
    holders.delete(key)
    useShownMarks.setState(({ [key]: _, ...others }) => others, true)
  }
}

/** Pages show a change only once it is stored. */
const showOnceStored = (
  change: Promise<void>,
  { id, documentId, pageIndex }: Mark,
  replacement: Mark[],
): Promise<boolean> =>
  change.then(
    () => {
      const others = marksOn(documentId, pageIndex).filter(
        (other) => other.id !== id,
      )
      show(keyOf(documentId, pageIndex), [...others, ...replacement])
      return true
    },
    () => false,
  )

/** Resolves to whether it was stored. So does `deleteMark`. */
export const saveMark = (mark: Mark): Promise<boolean> =>
  showOnceStored(writeMark(mark), mark, [mark])

export const deleteMark = (mark: Mark): Promise<boolean> =>
  showOnceStored(eraseMark(mark), mark, [])

/** Kept outside the panes, since turning a tablet can close one in mid-sentence. */
export const useOpenMark = create<{ open: OpenMark | null }>(() => ({
  open: null,
}))

export const openMark = (open: OpenMark): void =>
  useOpenMark.setState((state) => ({ open: state.open ?? open }))

export const closeMark = (): void => useOpenMark.setState({ open: null })
