import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { FolderRecord } from '@/@types/library'
import { NewFolderDialog } from '@/components/library/new-folder-dialog'
import { ItemTitle } from '@/components/title/item-title'
import { ActionButton } from '@/components/ui/action-button'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { useTapShield } from '@/hooks/ui/use-tap-shield'
import { nameOrder, placeOf } from '@/utils/library/folder-tree.helpers'

interface FolderPickerProps {
  title: string
  confirmLabel: string
  /** Where it opens. Null is the top of the Library. */
  startId: string | null
  /** A folder that is not offered, and so neither is anything inside it. */
  withoutId?: string
  onPick: (folderId: string | null) => void
  onClose: () => void
}

/** A sheet for walking to a folder, or making one. Open while it is mounted. */
export const FolderPicker = ({
  title,
  confirmLabel,
  startId,
  withoutId,
  onPick,
  onClose,
}: FolderPickerProps): ReactElement => {
  const { t, i18n } = useTranslation()
  const folders = useFoldersStore()
  const [wantedId, goTo] = useState(startId)
  const [isNaming, setNaming] = useState(false)
  const hereId = placeOf(folders, wantedId)
  useTapShield(hereId)
  const here = hereId ? folders[hereId] : null
  const inside = useMemo(() => {
    const compare = nameOrder(i18n.language)
    return Object.values(folders)
      .filter(({ id }) => id !== withoutId)
      .filter(({ parentId }) => placeOf(folders, parentId) === hereId)
      .sort((a, b) => compare(a.name, b.name))
  }, [folders, hereId, withoutId, i18n.language])

  const renderFolder = ({ item }: { item: FolderRecord }): ReactElement => (
    <Pressable
      role='button'
      aria-label={item.name}
      testID='folder-choice'
      className='min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-sunken'
      onPress={() => goTo(item.id)}>
      <Icon name='folder-outline' tone='accent' />
      <View className='flex-1'>
        <ItemTitle title={item.name} lines={2} />
      </View>
      <Icon name='chevron-right' />
    </Pressable>
  )
  return (
    <>
      <Sheet title={title} onClose={onClose}>
        <View className='flex-row items-center gap-1 border-b border-line pl-1 pr-2'>
          <IconButton
            icon='arrow-up'
            label={t('library.up')}
            disabled={!here}
            onPress={() => goTo(here?.parentId ?? null)}
          />
          <ItemTitle
            title={here?.name ?? t('common.tabs.library')}
            kind='strong'
            className='flex-1'
          />
          <IconButton
            icon='folder-plus-outline'
            label={t('library.newFolder')}
            onPress={() => setNaming(true)}
          />
        </View>
        <BottomSheetFlatList
          key={hereId}
          data={inside}
          renderItem={renderFolder}
          style={{ flex: 1 }}
          ListEmptyComponent={
            <Label tone='muted' className='p-6 text-center'>
              {t('library.noFolders')}
            </Label>
          }
        />
        <View className='border-t border-line px-4 py-3'>
          <ActionButton
            testID='folder-pick'
            label={confirmLabel}
            onPress={() => onPick(hereId)}
          />
        </View>
      </Sheet>
      {isNaming && (
        <NewFolderDialog
          parentId={hereId}
          onClose={(madeId) => {
            setNaming(false)
            if (madeId) goTo(madeId)
          }}
        />
      )}
    </>
  )
}
