import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LibraryItem } from '@/@types/library'
import { FolderPicker } from '@/components/library/folder-picker'
import { type Choice, ChoiceRow } from '@/components/ui/choice-row'
import { NameDialog } from '@/components/ui/name-dialog'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { Sheet } from '@/components/ui/sheet'
import { LONGEST_TITLE } from '@/constants/library'
import { useItemActions } from '@/hooks/library/use-item-actions'

const HEADER_HEIGHT = 72
const CHOICE_HEIGHT = 48

interface ItemActionsProps {
  item: LibraryItem
  /** Everything at any depth below it. */
  contents: LibraryItem[]
  onClose: () => void
}

/** An item's menu, and then the question that the chosen action asks. */
export const ItemActions = ({
  item,
  contents,
  onClose,
}: ItemActionsProps): ReactElement => {
  const { t } = useTranslation()
  const [question, ask] = useState<'rename' | 'move' | 'delete'>()
  const actions = useItemActions(item, contents, onClose)
  const { kind, title } = item

  if (question === 'rename')
    return (
      <NameDialog
        title={t('common.rename')}
        initial={title}
        longest={LONGEST_TITLE}
        onSubmit={actions.rename}
        onCancel={onClose}
      />
    )
  if (question === 'move')
    return (
      <FolderPicker
        title={t('library.moveTitle', { title })}
        confirmLabel={t('library.moveHere')}
        startId={item.folderId}
        withoutId={item.id}
        onPick={actions.move}
        onClose={onClose}
      />
    )
  if (question === 'delete') {
    const count = contents.length
    const loss = kind === 'folder' && count === 0 ? 'emptyFolder' : kind
    return (
      <QuestionDialog
        destructive
        title={t('library.deleteTitle', { title })}
        message={t(`library.deleteHint.${loss}`, { count })}
        confirmLabel={t('common.delete')}
        onConfirm={actions.remove}
        onCancel={onClose}
      />
    )
  }

  const share: Choice = {
    id: 'item-share',
    icon: 'share-variant-outline',
    label: t('common.share'),
    busy: actions.isSharing,
    run: actions.share,
  }
  const choices: Choice[] = [
    {
      id: 'item-rename',
      icon: 'pencil-outline',
      label: t('common.rename'),
      run: () => ask('rename'),
    },
    {
      id: 'item-move',
      icon: 'folder-move-outline',
      label: t('library.move'),
      run: () => ask('move'),
    },
    {
      id: 'item-duplicate',
      icon: 'content-copy',
      label: t('library.duplicate'),
      run: actions.duplicate,
    },
    ...(kind === 'folder' ? [] : [share]),
    {
      id: 'item-delete',
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
      run: () => ask('delete'),
    },
  ]
  return (
    <Sheet
      title={title}
      height={HEADER_HEIGHT + choices.length * CHOICE_HEIGHT}
      onClose={onClose}>
      <BottomSheetScrollView role='menu'>
        {choices.map((choice) => (
          <ChoiceRow key={choice.id} {...choice} />
        ))}
      </BottomSheetScrollView>
    </Sheet>
  )
}
