import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MenuButton } from '@/components/library/menu-button'
import { NewFolderDialog } from '@/components/library/new-folder-dialog'
import type { Choice } from '@/components/ui/choice-row'
import { useAddActions } from '@/hooks/library/use-add-actions'

interface AddMenuProps {
  folderId: string | null
  onAdd: () => void
}

export const AddMenu = ({ folderId, onAdd }: AddMenuProps): ReactElement => {
  const { t } = useTranslation()
  const [isNaming, setNaming] = useState(false)
  const choices: Choice[] = [
    ...useAddActions(folderId),
    {
      id: 'folder',
      icon: 'folder-plus-outline',
      label: t('library.newFolder'),
      run: () => setNaming(true),
    },
  ]
  return (
    <>
      <MenuButton
        filled
        name='add'
        icon='plus'
        label={t('library.add')}
        choices={choices.map((choice) => ({
          ...choice,
          run: () => {
            onAdd()
            choice.run()
          },
        }))}
      />
      {isNaming && (
        <NewFolderDialog parentId={folderId} onClose={() => setNaming(false)} />
      )}
    </>
  )
}
