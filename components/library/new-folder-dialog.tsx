import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { NameDialog } from '@/components/ui/name-dialog'
import { LONGEST_TITLE } from '@/constants/library'
import { createFolder } from '@/controllers/stores/folders.store'
import { showErrorToast } from '@/services/ui/toast.service'

interface NewFolderDialogProps {
  parentId: string | null
  /** Gets the new folder's id, unless the dialog was cancelled. */
  onClose: (madeId?: string) => void
}

export const NewFolderDialog = ({
  parentId,
  onClose,
}: NewFolderDialogProps): ReactElement => {
  const { t } = useTranslation()
  const make = (name: string): boolean => {
    try {
      onClose(createFolder(name, parentId).id)
      return true
    } catch {
      showErrorToast(t('common.notSaved'))
      return false
    }
  }
  return (
    <NameDialog
      title={t('library.newFolder')}
      longest={LONGEST_TITLE}
      onSubmit={make}
      onCancel={() => onClose()}
    />
  )
}
