import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import type { Bookmark } from '@/services/bookmarks/bookmarks.service'

interface BookmarkRowProps {
  bookmark: Bookmark
  /** With the page's label. */
  pageNumber: string
  onOpen: () => void
  onRename: () => void
  onDelete: () => void
}

export const BookmarkRow = ({
  bookmark: { name, zoom },
  pageNumber,
  onOpen,
  onRename,
  onDelete,
}: BookmarkRowProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center border-b border-line pr-2'>
      <Pressable
        testID='bookmark-item'
        role='button'
        className='flex-1 px-4 py-2 active:bg-sunken'
        onPress={onOpen}>
        <Label numberOfLines={2}>{name}</Label>
        <Label kind='caption' tone='muted'>
          {t('reader.bookmarks.place', {
            page: pageNumber,
            percent: Math.round(zoom * 100),
          })}
        </Label>
      </Pressable>
      <IconButton
        icon='pencil-outline'
        label={t('reader.bookmarks.rename', { name })}
        onPress={onRename}
      />
      <IconButton
        icon='trash-can-outline'
        label={t('reader.bookmarks.delete', { name })}
        onPress={onDelete}
      />
    </View>
  )
}
