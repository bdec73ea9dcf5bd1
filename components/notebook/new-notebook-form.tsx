import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type { CoverId, PaperSize, Template } from '@/@types/notebook'
import { ChoiceTile } from '@/components/notebook/choice-tile'
import { NotebookCover } from '@/components/notebook/notebook-cover'
import { TemplateTiles } from '@/components/notebook/template-tiles'
import { ActionButton } from '@/components/ui/action-button'
import { ChoiceChips, ChoiceGroup } from '@/components/ui/choice-group'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { TextField } from '@/components/ui/text-field'
import { LONGEST_TITLE } from '@/constants/library'
import { COVERS, PAPERS } from '@/constants/notebook'
import { useNameForm } from '@/hooks/ui/use-name-form'
import { createNotebook } from '@/services/notebook/notebooks.service'
import { showErrorToast } from '@/services/ui/toast.service'

interface NewNotebookFormProps {
  folderId: string | null
  onCreated: (id: string) => void
  onBack: () => void
}

export const NewNotebookForm = ({
  folderId,
  onCreated,
  onBack,
}: NewNotebookFormProps): ReactElement => {
  const { t } = useTranslation()
  const [coverId, setCoverId] = useState<CoverId>('blue')
  const [template, setTemplate] = useState<Template>('lined')
  const [paperSize, setPaperSize] = useState<PaperSize>('a4')
  const [creating, setCreating] = useState(false)
  const initial = t('notebook.untitled')
  const name = useNameForm({
    initial,
    longest: LONGEST_TITLE,
    onSubmit: async (title) => {
      setCreating(true)
      const kind = paperSize === 'infinite' ? 'whiteboard' : 'notebook'
      try {
        const details = { title, folderId, coverId, paperSize, kind } as const
        onCreated(await createNotebook(details, template))
      } catch {
        showErrorToast(t('common.notSaved'))
        setCreating(false)
      }
      return false
    },
  })

  return (
    <ScreenFrame
      title={t('notebook.new')}
      onBack={onBack}
      actions={
        <ActionButton
          label={t('notebook.create')}
          busy={creating}
          onPress={name.submit}
        />
      }>
      <View className='w-full max-w-2xl self-center px-4 pb-2'>
        <TextField
          selectTextOnFocus
          label={t('notebook.title')}
          returnKeyType='done'
          value={name.value}
          problem={name.problem}
          onChangeText={name.change}
        />
      </View>
      <ScrollView
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        contentContainerClassName='w-full max-w-2xl gap-5 self-center px-4 pb-4 pt-2'>
        <ChoiceGroup title={t('notebook.cover')}>
          {(Object.keys(COVERS) as CoverId[]).map((cover) => (
            <ChoiceTile
              key={cover}
              label={t(`notebook.covers.${cover}`)}
              checked={cover === coverId}
              className='flex-1 sm:p-2'
              onPress={() => setCoverId(cover)}>
              <View
                className='w-full overflow-hidden rounded'
                style={{ aspectRatio: 10 / 13 }}>
                <NotebookCover record={{ coverId: cover }} />
              </View>
            </ChoiceTile>
          ))}
        </ChoiceGroup>
        <ChoiceChips
          title={t('notebook.paperSize')}
          choices={Object.keys(PAPERS) as PaperSize[]}
          chosen={paperSize}
          labelOf={(paper) => t(`notebook.papers.${paper}`)}
          onChoose={setPaperSize}
        />
        <ChoiceGroup title={t('notebook.template')}>
          <TemplateTiles
            paperSize={paperSize}
            chosen={template}
            onChoose={setTemplate}
          />
        </ChoiceGroup>
      </ScrollView>
      <LeaveGuard isOn={name.value !== initial && !creating} />
    </ScreenFrame>
  )
}
