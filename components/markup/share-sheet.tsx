import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  ActivityIndicator,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import type { IconName } from '@/@types/ui'
import { ExportProgress } from '@/components/markup/export-progress'
import { NotesPreview } from '@/components/markup/notes-preview'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'
import { useMarkedPdf } from '@/hooks/markup/use-marked-pdf'
import { usePalette } from '@/hooks/ui/use-palette'
import { useSharing } from '@/hooks/ui/use-sharing'
import { shareStoredFile } from '@/services/files/share.service'
import { fileNameFor } from '@/utils/files/file-name.helpers'

const CHOICES_HEIGHT = 388

interface ChoiceProps {
  icon: IconName
  label: string
  hint: string
  busy?: boolean
  testID?: string
  onPress: () => void
}

const Choice = ({
  icon,
  label,
  hint,
  busy,
  testID,
  onPress,
}: ChoiceProps): ReactElement => {
  const { accent } = usePalette()
  return (
    <Pressable
      testID={testID}
      role='button'
      aria-busy={busy}
      disabled={busy}
      className='min-h-[72px] flex-row items-center gap-4 border-t border-line px-4 py-2 active:bg-sunken'
      onPress={onPress}>
      <Icon name={icon} size={26} tone='accent' />
      <View className='flex-1'>
        <Label kind='strong'>{label}</Label>
        <Label kind='caption' tone='muted'>
          {hint}
        </Label>
      </View>
      {busy && <ActivityIndicator aria-hidden color={accent} />}
    </Pressable>
  )
}

interface ShareSheetProps {
  document: OpenDocument
  onClose: () => void
}

/** Offers a document's file, with or without the user's marks, and its notes. */
export const ShareSheet = ({
  document,
  onClose,
}: ShareSheetProps): ReactElement => {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const [showsNotes, setShowsNotes] = useState(false)
  const { fileUri, title } = document.record
  const original = useSharing(() =>
    shareStoredFile(fileUri, fileNameFor(title, 'pdf'), 'application/pdf'),
  )
  const marked = useMarkedPdf(document)

  return showsNotes ? (
    <Sheet key='notes' title={t('markup.notes')} onClose={onClose}>
      <NotesPreview document={document} />
    </Sheet>
  ) : (
    <Sheet
      title={t('common.share')}
      height={CHOICES_HEIGHT * Math.max(fontScale, 1)}
      onClose={onClose}>
      {marked.percent !== null ? (
        <ExportProgress percent={marked.percent} onCancel={marked.cancel} />
      ) : (
        <BottomSheetScrollView>
          <Choice
            testID='share-marked-pdf'
            icon='file-edit-outline'
            label={t('markup.export.all')}
            hint={t('markup.export.allHint')}
            onPress={() => marked.share('all')}
          />
          <Choice
            testID='share-marked-pages'
            icon='file-document-multiple-outline'
            label={t('markup.export.marked')}
            hint={t('markup.export.markedHint')}
            onPress={() => marked.share('marked')}
          />
          <Choice
            icon='file-outline'
            label={t('markup.original')}
            hint={t('markup.originalHint')}
            busy={original.isBusy}
            onPress={original.share}
          />
          <Choice
            icon='language-markdown-outline'
            label={t('markup.notes')}
            hint={t('markup.notesHint')}
            onPress={() => setShowsNotes(true)}
          />
        </BottomSheetScrollView>
      )}
    </Sheet>
  )
}
