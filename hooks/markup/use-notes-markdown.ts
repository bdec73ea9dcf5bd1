import { useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { type Loaded, useLoaded } from '@/hooks/ui/use-loaded'
import { labelRanges } from '@/services/labels/page-labels.service'
import { readNotes } from '@/services/markup/notes.service'
import { printedLabel, withLabel } from '@/utils/labels/page-labels.helpers'
import { markdownBlocks } from '@/utils/markup/markdown.helpers'

/** The blocks of a document's export. Without marks there are none. */
export const useNotesMarkdown = (document: OpenDocument): Loaded<string[]> => {
  const { t } = useTranslation()
  const priority = useRef<number | null>(null)
  useEffect(() => {
    priority.current = PRIORITY.thumbnail
    return () => {
      priority.current = null
    }
  }, [])

  return useLoaded(
    useCallback(async () => {
      const notes = await readNotes(document, () => priority.current)
      if (!notes.ok) return null
      if (notes.value.length === 0) return []
      const ranges = await labelRanges.read(
        document.file,
        () => priority.current,
      )
      if (!ranges.ok) return null
      return markdownBlocks(document.record.title, notes.value, (page) =>
        withLabel(
          t('markup.pageHeading', { page: page + 1 }),
          printedLabel(ranges.value, page),
        ),
      )
    }, [document, t]),
  )
}
