import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { readNotes } from '@/services/markup/notes.service'
import { markdownBlocks } from '@/utils/markdown.helpers'

interface NotesMarkdown {
  blocks: string[] | 'loading' | 'none' | 'failed'
  tryAgain: () => void
}

export const useNotesMarkdown = (document: OpenDocument): NotesMarkdown => {
  const { t } = useTranslation()
  const [blocks, setBlocks] = useState<NotesMarkdown['blocks']>('loading')
  const isLoading = blocks === 'loading'

  useEffect(() => {
    if (!isLoading) return
    let isWanted = true
    const headingOf = (page: number): string =>
      t('markup.pageHeading', { page: page + 1 })
    void readNotes(document, () => (isWanted ? PRIORITY.thumbnail : null)).then(
      (notes) => {
        if (!isWanted) return
        if (!notes.ok) return setBlocks('failed')
        if (notes.value.length === 0) return setBlocks('none')
        setBlocks(markdownBlocks(document.record.title, notes.value, headingOf))
      },
    )
    return () => {
      isWanted = false
    }
  }, [document, isLoading, t])

  return { blocks, tryAgain: () => setBlocks('loading') }
}
