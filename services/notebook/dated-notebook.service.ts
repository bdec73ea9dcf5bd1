import type { NotebookDetails } from '@/@types/notebook'
import { i18next } from '@/i18n'

const LOOKS = {
  quickNote: { kind: 'quicknote', coverId: 'yellow' },
  scan: { kind: 'notebook', coverId: 'grey' },
  photos: { kind: 'notebook', coverId: 'green' },
} as const

/** A notebook that starts without the form, and is named after the moment. */
export const datedNotebook = (
  origin: keyof typeof LOOKS,
  folderId: string | null,
): NotebookDetails => ({
  ...LOOKS[origin],
  folderId,
  paperSize: 'a4',
  title: i18next.t(`notebook.titles.${origin}`, {
    date: new Date().toLocaleString(i18next.language, {
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
  }),
})
