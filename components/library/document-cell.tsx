import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { DocumentCover } from '@/components/library/document-cover'
import { Label } from '@/components/ui/label'
import { useDocumentsStore } from '@/controllers/stores/documents.store'
import { formatDay } from '@/utils/date.helpers'

interface DocumentCellProps {
  id: string
  onOpen: (id: string) => void
}

/** Room for four lines. Equal rows never shift as the list measures them. */
const TEXT_HEIGHT = 82

const Cell = ({ id, onOpen }: DocumentCellProps): ReactElement | null => {
  const { t, i18n } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const record = useDocumentsStore((documents) => documents[id])
  if (!record) return null

  const { title, pageCount, isProtected, modifiedAt } = record
  const kind = t(isProtected ? 'library.protected' : 'library.pagesUnknown')
  const pages = pageCount && t('library.pages', { count: pageCount })
  const day = formatDay(modifiedAt, i18n.language)
  return (
    <Pressable
      role='button'
      aria-label={[title, isProtected && kind, pages, day]
        .filter(Boolean)
        .join(', ')}
      testID='library-item'
      className='gap-2 rounded-lg p-2 active:bg-sunken'
      onPress={() => onOpen(id)}>
      <DocumentCover record={record} />
      <View style={{ minHeight: TEXT_HEIGHT * fontScale }}>
        <Label kind='strong' numberOfLines={2} className='mb-0.5 leading-5'>
          {title}
        </Label>
        <Label kind='caption' tone='muted' numberOfLines={1}>
          {pages || kind}
        </Label>
        <Label kind='caption' tone='muted' numberOfLines={1}>
          {day}
        </Label>
      </View>
    </Pressable>
  )
}

export const DocumentCell = memo(Cell)
