import type {
  InkEdit,
  InkHistory,
  InkSheet,
  Stroke,
  UndoWay,
} from '@/@types/ink'
import { UNDO_STEPS } from '@/constants/ink'
import { sheetKey, touches } from '@/utils/ink/ink-edit.helpers'

// Steps with no stroke in common can be taken in any order, which lets each page
// have its own. Steps that share a stroke always keep their order.

const strokesIn = ({ removed, added }: InkEdit): Stroke[] => [
  ...removed,
  ...added,
]

const touchesAny = (step: InkEdit, sheets: InkSheet[]): boolean =>
  sheets.some((sheet) => touches(step, sheet))

const reversed = ({ removed, added }: InkEdit): InkEdit => ({
  removed: added,
  added: removed,
})

/** The chosen steps, and each further on in the list that shares a stroke with one of them. */
const withLinked = (
  steps: InkEdit[],
  chosen: (step: InkEdit) => boolean,
): Set<InkEdit> => {
  const linked = new Set<InkEdit>()
  const ids = new Set<string>()
  for (const step of steps) {
    const strokes = strokesIn(step)
    if (!chosen(step) && !strokes.some(({ id }) => ids.has(id))) continue
    linked.add(step)
    for (const { id } of strokes) ids.add(id)
  }
  return linked
}

/** Drops steps, with those that could be taken only after them. */
const without = (
  steps: InkEdit[],
  unwanted: (step: InkEdit) => boolean,
): InkEdit[] => {
  const dropped = withLinked([...steps].reverse(), unwanted)
  return steps.filter((step) => !dropped.has(step))
}

/** One edit that does what these do in turn. */
const merged = (edits: InkEdit[]): InkEdit => {
  const removed: Stroke[] = []
  const added = new Map<string, Stroke>()
  for (const edit of edits) {
    for (const stroke of edit.removed)
      if (!added.delete(stroke.id)) removed.push(stroke)
    for (const stroke of edit.added) added.set(stroke.id, stroke)
  }
  return { removed, added: [...added.values()] }
}

/** An edit ends the redo of every page that it touches, and counts against each. */
export const withEdit = (history: InkHistory, edit: InkEdit): InkHistory => {
  const sheets = [
    ...new Map(strokesIn(edit).map((each) => [sheetKey(each), each])).values(),
  ]
  const undo = [...history.undo, reversed(edit)]
  const expired = new Set(
    sheets.flatMap((sheet) =>
      undo.filter((step) => touches(step, sheet)).slice(0, -UNDO_STEPS.forPage),
    ),
  )
  return {
    undo: without(undo, (step) => expired.has(step)).slice(-UNDO_STEPS.inAll),
    redo: without(history.redo, (step) => touchesAny(step, sheets)),
  }
}

export const withoutSheet = (
  { undo, redo }: InkHistory,
  sheet: InkSheet,
): InkHistory => ({
  undo: without(undo, (step) => touches(step, sheet)),
  redo: without(redo, (step) => touches(step, sheet)),
})

export const canStep = (
  history: InkHistory,
  way: UndoWay,
  inView: InkSheet[],
): boolean => history[way].some((step) => touchesAny(step, inView))

/**
 * The next step of the pages in view, and the history after it. What its strokes
 * have been through on other pages goes with it, as one step from then on.
 */
export const nextStep = (
  history: InkHistory,
  way: UndoWay,
  inView: InkSheet[],
): { edit: InkEdit; history: InkHistory } | null => {
  const next = history[way].findLast((step) => touchesAny(step, inView))
  if (!next) return null
  const taken = withLinked(history[way], (step) => step === next)
  const edit = merged([...taken].reverse())
  const back = way === 'undo' ? 'redo' : 'undo'
  return {
    edit,
    history: {
      ...history,
      [way]: history[way].filter((step) => !taken.has(step)),
      [back]: [...history[back], reversed(edit)],
    },
  }
}
