import type { InkEdit, InkSheet, Stroke } from '@/@types/ink'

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
  { removed, added }: { removed: Pick<Stroke, 'id'>[]; added: Stroke[] },
): Stroke[] => {
  const gone = new Set([...removed, ...added].map(({ id }) => id))
  return [
    ...strokes.filter(({ id }) => !gone.has(id)),
    ...added.filter((stroke) => liesOn(stroke, sheet)),
  ].sort((one, other) => one.createdAt - other.createdAt)
}
