import type { JournalEntry, Stroke } from '@/@types/ink'
import { recordTable } from '@/services/storage/key-value.service'

// SQLite answers late. Each edit waits here meanwhile, where a kill spares it.
// It has one key, a rising number, so that it is whole or absent.
const edits = recordTable<JournalEntry>('ink-edit')
/** 0.1.0's journal, which held only new strokes. */
const newStrokes = recordTable<Stroke>('new-stroke')

let lastKey = 0

export interface WaitingEdit extends JournalEntry {
  /** Takes it out of the journal. */
  strikeOut: () => void
}

/** What the last run left unsaved, the oldest first. Call it before `journalEdit`. */
export const readJournal = (): WaitingEdit[] => {
  // An object lists whole numbers in rising order.
  const entries = Object.entries(edits.all())
  lastKey = Number(entries.at(-1)?.[0] ?? 0)
  return [
    ...Object.entries(newStrokes.all()).map(([key, stroke]) => ({
      removedIds: [],
      added: [stroke],
      strikeOut: () => newStrokes.remove(key),
    })),
    ...entries.map(([key, entry]) => ({
      ...entry,
      strikeOut: () => edits.remove(key),
    })),
  ]
}

export const journalEdit = (entry: JournalEntry): WaitingEdit => {
  const key = `${++lastKey}`
  try {
    edits.put(key, entry)
  } catch {
    // A full journal is no failure while SQLite takes the edit.
  }
  return { ...entry, strikeOut: () => edits.remove(key) }
}
