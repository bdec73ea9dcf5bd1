import type { InkEdit, InkSheet } from '@/@types/ink'
import { findDocument } from '@/controllers/stores/documents.store'
import {
  showStrokes,
  strokesOn,
  useInkStore,
} from '@/controllers/stores/ink.store'
import { i18next } from '@/i18n'
import {
  flushStrokes,
  readStrokes,
  saveEdit,
} from '@/services/ink/strokes.service'
import { noteAnnotated } from '@/services/library/activity.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { createRefCounter } from '@/utils/common/ref-counter.helpers'
import { edited, sheetKey, touches } from '@/utils/ink/ink-edit.helpers'
import { withoutSheet } from '@/utils/ink/ink-history.helpers'

const held = createRefCounter<{ sheet: InkSheet }>()

/** Keeps a sheet's strokes in the store. Returns the way to let go. */
export const holdSheet = (sheet: InkSheet): (() => void) => {
  const key = sheetKey(sheet)
  const { release } = held.acquire(key, () => {
    const hold = { sheet }
    readStrokes(sheet).then(
      (strokes) => held.get(key) === hold && showStrokes(sheet, strokes),
      () => showErrorToast(i18next.t('ink.notLoaded')),
    )
    return hold
  })
  return () => {
    if (release()) showStrokes(sheet, [])
  }
}

const report = async (saving: Promise<boolean>): Promise<boolean> => {
  const saved = await saving
  useInkStore.setState({ saveFailed: !saved })
  if (!saved) showErrorToast(i18next.t('common.notSaved'))
  return saved
}

/** Shows an edit at once, and says whether it was saved. */
export const changeInk = (edit: InkEdit): Promise<boolean> => {
  const saving = saveEdit(edit)
  for (const { sheet } of held.values()) {
    if (touches(edit, sheet))
      showStrokes(sheet, edited(sheet, strokesOn(sheet), edit))
  }
  // A notebook's strokes belong to its pages, and its record has its date.
  const owners = [...edit.removed, ...edit.added].map(({ ownerId }) => ownerId)
  for (const id of new Set(owners)) if (findDocument(id)) noteAnnotated(id)
  return report(saving)
}

export const saveInkAgain = (): void => void report(flushStrokes())

/** Keeps Undo and Redo from moving ink onto a page that has been deleted. */
export const forgetSheet = (sheet: InkSheet): void =>
  useInkStore.setState(({ history }) => ({
    history: withoutSheet(history, sheet),
  }))
