import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import { useNotesMarkdown } from '@/hooks/markup/use-notes-markdown'
import { useSharing } from '@/hooks/ui/use-sharing'
import { shareBytes } from '@/services/files/share.service'
import { fileNameFor } from '@/utils/files/file-name.helpers'

const renderBlock = ({ item }: { item: string }): ReactElement => (
  <Label
    testID='markdown-block'
    kind={/^#+ /.test(item) ? 'strong' : 'body'}
    tone={item.startsWith('>') ? 'muted' : 'content'}
    className='px-4 py-1.5'>
    {item}
  </Label>
)

const Markdown = ({
  title,
  blocks,
}: {
  title: string
  blocks: string[]
}): ReactElement => {
  const { t } = useTranslation()
  const { isBusy, share } = useSharing(() =>
    shareBytes(
      new TextEncoder().encode(`${blocks.join('\n\n')}\n`),
      fileNameFor(title, 'md'),
      'text/markdown',
    ),
  )
  return (
    <>
      <View className='flex-1 border-y border-line bg-sunken'>
        <BottomSheetFlatList
          data={blocks}
          renderItem={renderBlock}
          initialNumToRender={24}
          windowSize={7}
          contentContainerStyle={{ paddingVertical: 8 }}
        />
      </View>
      <ActionButton
        icon='share-variant-outline'
        label={t('markup.shareNotes')}
        busy={isBusy}
        className='mx-4 my-3'
        onPress={share}
      />
    </>
  )
}

/** A document's notes as the Markdown that will be shared. */
export const NotesPreview = ({
  document,
}: {
  document: OpenDocument
}): ReactElement => {
  const { t } = useTranslation()
  const { value: blocks, reload } = useNotesMarkdown(document)
  if (!blocks) return <NotLoaded failed={blocks === null} onRetry={reload} />
  if (blocks.length === 0) {
    return (
      <StateMessage
        icon='marker'
        title={t('markup.noNotesTitle')}
        hint={t('markup.noNotesHint')}
      />
    )
  }
  return <Markdown title={document.record.title} blocks={blocks} />
}
