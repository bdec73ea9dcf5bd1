import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { DocumentRecord } from '@/@types/library'
import { DocumentPane } from '@/components/reader/document-pane'
import { GlyphButton } from '@/components/ui/glyph-button'
import { Label } from '@/components/ui/label'

interface ReaderScreenProps {
  record: DocumentRecord
  onBack: () => void
}

export const ReaderScreen = ({
  record,
  onBack,
}: ReaderScreenProps): ReactElement => {
  const { t } = useTranslation()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      className='flex-1 bg-ground'
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className='h-12 flex-row items-center border-b border-line px-1'>
        <GlyphButton
          testID='reader-back'
          glyph='arrow-left'
          label={t('reader.backToLibrary')}
          onPress={onBack}
        />
        <Label
          kind='strong'
          role='heading'
          numberOfLines={1}
          className='flex-1 pr-3'>
          {record.title}
        </Label>
      </View>
      <DocumentPane key={record.fileUri} record={record} />
    </View>
  )
}
