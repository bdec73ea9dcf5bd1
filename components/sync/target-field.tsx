import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'

import { FolderPicker } from '@/components/library/folder-picker'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { useFolderPath } from '@/hooks/library/use-folder-path'

interface TargetFieldProps {
  folderId: string | null
  onChange: (folderId: string | null) => void
}

export const TargetField = ({
  folderId,
  onChange,
}: TargetFieldProps): ReactElement => {
  const { t } = useTranslation()
  const [isPicking, setPicking] = useState(false)
  const path = useFolderPath(folderId)
  const isMissing = useFoldersStore(
    (folders) => folderId !== null && !folders[folderId],
  )
  const title = t('sync.form.localFolder')
  const value = isMissing ? t('sync.form.localFolderMissing') : path
  return (
    <View className='gap-2'>
      <Label kind='control' tone='muted' className='px-1'>
        {title}
      </Label>
      <Pressable
        role='button'
        aria-label={`${title}, ${value}`}
        testID='server-local-folder'
        className='min-h-14 flex-row items-center gap-3 rounded-xl border border-outline px-4 py-2 active:bg-sunken'
        onPress={() => {
          Keyboard.dismiss()
          setPicking(true)
        }}>
        <Icon name='folder-outline' />
        <Label
          tone={isMissing ? 'danger' : 'content'}
          numberOfLines={2}
          className='flex-1'>
          {value}
        </Label>
        <Icon name='chevron-right' />
      </Pressable>
      {isPicking && (
        <FolderPicker
          title={title}
          confirmLabel={t('sync.form.useFolder')}
          startId={folderId}
          onPick={(picked) => {
            setPicking(false)
            onChange(picked)
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  )
}
