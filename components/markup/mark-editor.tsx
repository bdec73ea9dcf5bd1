import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import type { OpenMark } from '@/@types/markup'
import { MarkStylePicker } from '@/components/markup/mark-style-picker'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { TextField } from '@/components/ui/text-field'
import { LONGEST_NOTE } from '@/constants/markup'
import { closeMark, useOpenMark } from '@/controllers/stores/marks.store'
import { deleteMark, saveMark } from '@/services/markup/marks.service'

type Question = 'discard' | 'delete'

const MarkForm = ({ mark, quote, isNew }: OpenMark): ReactElement => {
  const { t } = useTranslation()
  const [styled, setStyled] = useState(mark)
  const [typed, setTyped] = useState(mark.noteText ?? '')
  const [question, setQuestion] = useState<Question | null>(null)
  const [hasFailed, setFailed] = useState(false)

  const noteText = typed.trim() || null
  // The field has no limit of its own, which would cut a pasted text unseen.
  const size = { length: [...typed.trim()].length, longest: LONGEST_NOTE }
  const isTooLong = size.length > LONGEST_NOTE

  const ask = (asked: Question): void => {
    Keyboard.dismiss()
    setQuestion(asked)
  }
  const finish = (isStored: boolean): void => {
    if (isStored) return closeMark()
    setQuestion(null)
    setFailed(true)
  }
  const save = (): void => {
    if (!isTooLong) void saveMark({ ...styled, noteText }).then(finish)
  }
  const remove = (): void => void deleteMark(mark).then(finish)

  return (
    <>
      <QuestionDialog
        typing
        title={t(isNew ? 'markup.addNote' : 'markup.editMark')}
        confirmLabel={t('common.save')}
        onConfirm={save}
        onCancel={() =>
          noteText && noteText !== mark.noteText ? ask('discard') : closeMark()
        }>
        <View
          className='border-l-4 pl-3'
          style={{ borderColor: styled.colorHex }}>
          <Label kind='caption' tone='muted' numberOfLines={2}>
            {quote}
          </Label>
        </View>
        <View>
          <TextField
            multiline
            autoFocus={isNew}
            testID='note-input'
            label={t('markup.noteField')}
            style={{ height: 104 }}
            value={typed}
            problem={
              isTooLong
                ? t('markup.noteTooLong', size)
                : hasFailed
                  ? t('common.notSaved')
                  : undefined
            }
            onChangeText={setTyped}
          />
          <Label kind='caption' tone='muted' className='self-end px-1 pt-1'>
            {t('markup.noteLength', size)}
          </Label>
          <MarkStylePicker mark={styled} onChange={setStyled}>
            {!isNew && (
              <IconButton
                icon='trash-can-outline'
                label={t('common.delete')}
                className='ml-auto'
                onPress={() =>
                  noteText || mark.noteText ? ask('delete') : remove()
                }
              />
            )}
          </MarkStylePicker>
        </View>
      </QuestionDialog>
      {question && (
        <QuestionDialog
          destructive
          title={t(
            question === 'delete'
              ? 'markup.deleteTitle'
              : 'common.discardTitle',
          )}
          confirmLabel={t(`common.${question}`)}
          onConfirm={question === 'delete' ? remove : closeMark}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  )
}

/** Edits the mark that any pane has opened. The reader mounts it once. */
export const MarkEditor = (): ReactElement | null => {
  const { open } = useOpenMark()
  useEffect(() => closeMark, [])
  return open && <MarkForm key={open.mark.id} {...open} />
}
