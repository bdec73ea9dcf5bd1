import type { NotebookDetails, NotebookRecord } from '@/@types/notebook'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { i18next } from '@/i18n'

const LOOKS = {
  quickNote: { kind: 'quicknote', coverId: 'yellow' },
  scan: { kind: 'notebook', coverId: 'grey' },
  photos: { kind: 'notebook', coverId: 'green' },
} as const

type Origin = keyof typeof LOOKS

const titleAt = (origin: Origin, time: number): string =>
  i18next.t(`notebook.titles.${origin}`, {
    date: new Date(time).toLocaleString(i18next.language, {
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
  })

/** The user has not renamed it. */
export const hasDatedTitle = (
  origin: Origin,
  { title, createdAt }: NotebookRecord,
): boolean => title.replace(/ \(\d+\)$/, '') === titleAt(origin, createdAt)

/**
 * A notebook that starts without the form. It is named after the moment, and
 * numbered where one of the `others` has that name.
 */
export const datedNotebook = (
  origin: Origin,
  folderId: string | null,
  others = Object.values(useNotebooksStore.getState()),
): NotebookDetails => {
  const taken = new Set(others.map(({ title }) => title))
  const dated = titleAt(origin, Date.now())
  let title = dated
  for (let number = 2; taken.has(title); number++)
    title = `${dated} (${number})`
  return { ...LOOKS[origin], folderId, paperSize: 'a4', title }
}
