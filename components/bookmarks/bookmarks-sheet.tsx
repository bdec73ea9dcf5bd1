import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenDocument } from '@/@types/open-document'
import { BookmarkRow } from '@/components/bookmarks/bookmark-row'
import { NewBookmarkForm } from '@/components/bookmarks/new-bookmark-form'
import { NameDialog } from '@/components/ui/name-dialog'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { Sheet } from '@/components/ui/sheet'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useBookmarks } from '@/hooks/bookmarks/use-bookmarks'
import { useCurrentSection } from '@/hooks/contents/use-current-section'
import { useCachedCall } from '@/hooks/documents/use-cached-call'
import { usePageLabels } from '@/hooks/labels/use-page-labels'
import {
  addBookmark,
  type Bookmark,
  deleteBookmark,
  LONGEST_BOOKMARK_NAME,
  positionOf,
  renameBookmark,
} from '@/services/bookmarks/bookmarks.service'
import { outlines } from '@/services/contents/outline.service'
import { fromCurrentPage } from '@/utils/viewport/scene-moves.helpers'

interface BookmarksSheetProps {
  document: OpenDocument
  control: ViewportControl
  onClose: () => void
}

export const BookmarksSheet = ({
  document,
  control,
  onClose,
}: BookmarksSheetProps): ReactElement => {
  const { t } = useTranslation()
  const documentId = document.record.id
  const { value: bookmarks, reload, follow } = useBookmarks(documentId)
  const [renaming, setRenaming] = useState<Bookmark | null>(null)
  const [deleting, setDeleting] = useState<Bookmark | null>(null)
  const { numberOf } = usePageLabels(document)
  const { value: outline } = useCachedCall(
    outlines,
    document.file,
    PRIORITY.thumbnail,
  )
  const [section = -1, notePlace] = useCurrentSection(control, outline)

  return (
    <Sheet
      title={t('reader.panels.bookmarks')}
      onOpened={notePlace}
      onClose={onClose}>
      <NewBookmarkForm
        suggestion={outline?.[section]?.title}
        onAdd={(name) =>
          follow(
            addBookmark(documentId, name, fromCurrentPage(control.scene())),
          )
        }
      />
      {bookmarks ? (
        <BottomSheetFlatList<Bookmark>
          data={bookmarks}
          keyboardShouldPersistTaps='handled'
          renderItem={({ item }) => (
            <BookmarkRow
              bookmark={item}
              pageNumber={numberOf(item.page)}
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
