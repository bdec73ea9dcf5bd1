import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { QuestionDialog } from '@/components/ui/question-dialog'
import { TextField } from '@/components/ui/text-field'
import { typedPage } from '@/utils/reader/page-slider.helpers'

interface MovePageDialogProps {
  page: number
  total: number
  onMove: (place: number) => void
  onCancel: () => void
}

export const MovePageDialog = ({
  page,
  total,
  onMove,
  onCancel,
}: MovePageDialogProps): ReactElement => {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const [refused, setRefused] = useState(false)
  const submit = (): void => {
    const place = typedPage(text, total)
    if (place === null) setRefused(true)
    else onMove(place)
  }
  return (
    <QuestionDialog
      typing
      title={t('notebook.moveTo', { page: page + 1 })}
      confirmLabel={t('notebook.move')}
      onConfirm={submit}
      onCancel={onCancel}>
      <TextField
        autoFocus
        inputMode='numeric'
        label={t('notebook.newPlace')}
        value={text}
        problem={refused ? t('reader.noSuchPage', { total }) : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </QuestionDialog>
  )
}
