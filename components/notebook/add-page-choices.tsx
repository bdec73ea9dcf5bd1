import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useRouter } from 'expo-router'
import { type ReactElement, useTransition } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { NotebookRecord, Template } from '@/@types/notebook'
import { TemplateTiles } from '@/components/notebook/template-tiles'
import { ActionButton } from '@/components/ui/action-button'
import { Waiting } from '@/components/ui/state-message'
import {
  insertPages,
  templatePage,
} from '@/services/notebook/notebook-pages.service'
import {
  pickPhotos,
  takePhotosIn,
} from '@/services/notebook/take-photos.service'
import { showErrorToast } from '@/services/ui/toast.service'

const CONTENT = { gap: 12, padding: 16, paddingTop: 4 }

interface AddPageChoicesProps {
  record: NotebookRecord
  onAdded: () => void
}

/** The ways to add pages at a notebook's end. */
export const AddPageChoices = ({
  record: { id, paperSize },
  onAdded,
}: AddPageChoicesProps): ReactElement => {
  const { t } = useTranslation()
  const router = useRouter()
  const [adding, whileAdding] = useTransition()

  const addTemplate = (template: Template): void =>
    whileAdding(() =>
      insertPages(id, [templatePage(template, paperSize)]).then(onAdded, () =>
        showErrorToast(t('common.notSaved')),
      ),
    )
  const addPhotos = async (): Promise<void> => {
    const uris = await pickPhotos()
    if (uris.length > 0 && (await takePhotosIn(id, uris))) onAdded()
  }

  if (adding) return <Waiting />
  return (
    <BottomSheetScrollView contentContainerStyle={CONTENT}>
      <View className='flex-row gap-3'>
        <ActionButton
          kind='secondary'
          icon='camera-outline'
          label={t('notebook.scan')}
          className='flex-1'
          onPress={() =>
            router.navigate({ pathname: '/scan', params: { notebookId: id } })
          }
        />
        <ActionButton
          kind='secondary'
          icon='image-outline'
          label={t('notebook.photo')}
          className='flex-1'
          onPress={() => whileAdding(addPhotos)}
        />
      </View>
      <View className='flex-row flex-wrap'>
        <TemplateTiles paperSize={paperSize} onChoose={addTemplate} />
      </View>
    </BottomSheetScrollView>
  )
}
