import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BookmarkRow } from '@/components/bookmarks/bookmark-row'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { NameDialog } from '@/components/ui/name-dialog'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { Sheet } from '@/components/ui/sheet'
import { SheetInput } from '@/components/ui/sheet-input'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useBookmarks } from '@/hooks/bookmarks/use-bookmarks'
import { useNameForm } from '@/hooks/ui/use-name-form'
import {
  addBookmark,
  type Bookmark,
  deleteBookmark,
  LONGEST_BOOKMARK_NAME,
  positionOf,
  renameBookmark,
} from '@/services/bookmarks/bookmarks.service'
import { fromCurrentPage } from '@/utils/viewport/scene-moves.helpers'

interface BookmarksSheetProps {
  documentId: string
  control: ViewportControl
  onClose: () => void
}

export const BookmarksSheet = ({
  documentId,
  control,
  onClose,
}: BookmarksSheetProps): ReactElement => {
  const { t } = useTranslation()
  const { value: bookmarks, reload, follow } = useBookmarks(documentId)
  const [renaming, setRenaming] = useState<Bookmark | null>(null)
  const [deleting, setDeleting] = useState<Bookmark | null>(null)
  const form = useNameForm({
    longest: LONGEST_BOOKMARK_NAME,
    onSubmit: (name) =>
      follow(addBookmark(documentId, name, fromCurrentPage(control.scene()))),
  })

  return (
    <Sheet title={t('reader.panels.bookmarks')} onClose={onClose}>
      <View className='flex-row items-center gap-2 px-4 pb-2'>
        <SheetInput
          testID='bookmark-name'
          label={t('reader.bookmarks.name')}
          returnKeyType='done'
          value={form.value}
          onChangeText={form.change}
          onSubmitEditing={form.submit}
          style={{ flex: 1 }}
        />
        <IconButton
          filled
          icon='plus'
          label={t('reader.bookmarks.add')}
          onPress={form.submit}
        />
      </View>
      {form.problem !== undefined && (
        <Label role='alert' kind='caption' tone='danger' className='px-8'>
          {form.problem}
        </Label>
      )}
      {bookmarks ? (
        <BottomSheetFlatList<Bookmark>
          data={bookmarks}
          keyboardShouldPersistTaps='handled'
          renderItem={({ item }) => (
            <BookmarkRow
              bookmark={item}
              onOpen={() => {
                control.jumpTo(positionOf(item))
                onClose()
              }}
              onRename={() => setRenaming(item)}
              onDelete={() => setDeleting(item)}
            />
          )}
          ListEmptyComponent={
            <StateMessage
              icon='bookmark-outline'
              title={t('reader.bookmarks.emptyTitle')}
              hint={t('reader.bookmarks.emptyHint')}
            />
          }
        />
      ) : (
        <NotLoaded failed={bookmarks === null} onRetry={reload} />
      )}
      {renaming && (
        <NameDialog
          title={t('common.rename')}
          initial={renaming.name}
          longest={LONGEST_BOOKMARK_NAME}
          onCancel={() => setRenaming(null)}
          onSubmit={async (name) => {
            const saved = await follow(renameBookmark(renaming.id, name))
            if (saved) setRenaming(null)
            return saved
          }}
        />
      )}
      {deleting && (
        <QuestionDialog
          destructive
          title={t('reader.bookmarks.deleteQuestion', { name: deleting.name })}
          confirmLabel={t('common.delete')}
          onCancel={() => setDeleting(null)}
          onConfirm={() => {
            setDeleting(null)
            void follow(deleteBookmark(deleting.id))
          }}
        />
      )}
    </Sheet>
  )
}
