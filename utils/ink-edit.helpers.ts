import type { InkEdit, InkSheet, Stroke } from '@/@types/ink'
import { UNDO_STEPS } from '@/constants/ink'

export const sheetKey = ({ ownerId, pageIndex }: InkSheet): string =>
  `${ownerId}/${pageIndex}`

const liesOn = (stroke: Stroke, sheet: InkSheet): boolean =>
  stroke.pageIndex === sheet.pageIndex && stroke.ownerId === sheet.ownerId

export const touches = (edit: InkEdit, sheet: InkSheet): boolean =>
  [edit.removed, edit.added].some((strokes) =>
    strokes.some((stroke) => liesOn(stroke, sheet)),
  )

/** A sheet's strokes after an edit, the oldest first. */
export const edited = (
  sheet: InkSheet,
  strokes: Stroke[],
  { removed, added }: InkEdit,
): Stroke[] => {
  const gone = new Set([...removed, ...added].map(({ id }) => id))
  return [
    ...strokes.filter(({ id }) => !gone.has(id)),
    ...added.filter((stroke) => liesOn(stroke, sheet)),
  ].sort((one, other) => one.createdAt - other.createdAt)
}

export type UndoWay = 'undo' | 'redo'

/** The edits that each way would make, the next one last. */
export type InkHistory = Record<UndoWay, InkEdit[]>

const reversed = ({ removed, added }: InkEdit): InkEdit => ({
  removed: added,
  added: removed,
})

/** An edit counts against the page on which it began. */
export const withEdit = (history: InkHistory, edit: InkEdit): InkHistory => {
  const sheet = edit.removed[0] ?? edit.added[0]
  const undo = [...history.undo, reversed(edit)]
  const own = undo.filter((step) => touches(step, sheet))
  const expired = own.slice(0, -UNDO_STEPS.forPage)
  return {
    undo: undo
      .filter((step) => !expired.includes(step))
      .slice(-UNDO_STEPS.inAll),
    redo: history.redo.filter((step) => !touches(step, sheet)),
  }
}

/** Only the pages in view take part, so that nothing changes out of sight. */
export const nextStep = (
  history: InkHistory,
  way: UndoWay,
  inView: InkSheet[],
): InkEdit | undefined =>
  history[way].findLast((step) => inView.some((sheet) => touches(step, sheet)))

export const afterStep = (
  history: InkHistory,
  way: UndoWay,
  step: InkEdit,
): InkHistory => {
  const back = way === 'undo' ? 'redo' : 'undo'
  return {
    ...history,
    [way]: history[way].filter((each) => each !== step),
    [back]: [...history[back], reversed(step)],
  }
}
