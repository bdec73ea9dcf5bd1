import { create } from 'zustand'

import type { InkEdit, InkSheet, Stroke } from '@/@types/ink'
import { i18next } from '@/i18n'
import { readStrokes, saveEdit } from '@/services/ink/strokes.service'
import { tellProblem } from '@/services/notice.service'
import {
  edited,
  type InkHistory,
  sheetKey,
  touches,
} from '@/utils/ink-edit.helpers'

interface Ink {
  /** The strokes of the sheets that are shown somewhere, by `sheetKey`. */
  sheets: Record<string, Stroke[] | undefined>
  /** It outlasts a pane, which a new page, a split or another tab replaces. */
  history: InkHistory
  saveFailed: boolean
}

export const useInkStore = create<Ink>(() => ({
  sheets: {},
  history: { undo: [], redo: [] },
  saveFailed: false,
}))

const NONE: Stroke[] = []
const held = new Map<string, { sheet: InkSheet; holders: number }>()

export const strokesOn = (
  sheet: InkSheet,
  { sheets } = useInkStore.getState(),
): Stroke[] => sheets[sheetKey(sheet)] ?? NONE

// A sheet without ink changes no state, so that clean pages cost no render.
const show = (sheet: InkSheet, strokes: Stroke[]): void => {
  const key = sheetKey(sheet)
  const { [key]: before, ...rest } = useInkStore.getState().sheets
  if (strokes.length > 0) {
    useInkStore.setState({ sheets: { ...rest, [key]: strokes } })
  } else if (before) useInkStore.setState({ sheets: rest })
}

/** Keeps a sheet's strokes in the store. Returns the way to let go. */
export const holdSheet = (sheet: InkSheet): (() => void) => {
  const key = sheetKey(sheet)
  const hold = held.get(key) ?? { sheet, holders: 0 }
  held.set(key, hold)
  if (hold.holders++ === 0) {
    readStrokes(sheet).then(
      (strokes) => held.get(key) === hold && show(sheet, strokes),
      () => tellProblem(i18next.t('ink.notLoaded')),
    )
  }
  return () => {
    if (--hold.holders > 0) return
    held.delete(key)
    show(sheet, NONE)
  }
}

/** Shows an edit at once, and says whether it was saved. */
export const changeInk = async (edit: InkEdit): Promise<boolean> => {
  const saving = saveEdit(edit)
  for (const { sheet } of held.values()) {
    if (touches(edit, sheet)) show(sheet, edited(sheet, strokesOn(sheet), edit))
  }
  const saved = await saving
  useInkStore.setState({ saveFailed: !saved })
  if (!saved) tellProblem(i18next.t('common.notSaved'))
  return saved
}

export const saveInkAgain = (): void => {
  void changeInk({ removed: [], added: [] })
}
