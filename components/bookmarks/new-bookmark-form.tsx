import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { SheetInput } from '@/components/ui/sheet-input'
import { useNameForm } from '@/hooks/ui/use-name-form'
import { LONGEST_BOOKMARK_NAME } from '@/services/bookmarks/bookmarks.service'

interface NewBookmarkFormProps {
  /** Fills the field until a bookmark has been added. */
  suggestion?: string
  /** Returns whether the bookmark was stored. */
  onAdd: (name: string) => Promise<boolean>
}

export const NewBookmarkForm = ({
  suggestion = '',
  onAdd,
}: NewBookmarkFormProps): ReactElement => {
  const { t } = useTranslation()
  const [hasAdded, setAdded] = useState(false)
  const offered = [...suggestion].slice(0, LONGEST_BOOKMARK_NAME).join('')
  const form = useNameForm({
    initial: hasAdded ? '' : offered,
    longest: LONGEST_BOOKMARK_NAME,
    onSubmit: async (name) => {
      const stored = await onAdd(name)
      if (stored) setAdded(true)
      return stored
    },
  })

  return (
    <>
      <View className='flex-row items-center gap-2 px-4 pb-2'>
        <SheetInput
          selectTextOnFocus
          testID='bookmark-name'
          label={t('reader.bookmarks.name')}
          returnKeyType='done'
          value={form.value}
          onChangeText={form.change}
          onSubmitEditing={form.submit}
          style={{ flex: 1 }}
        />
        <IconButton
          filled
          icon='plus'
          label={t('reader.bookmarks.add')}
          disabled={hasAdded && form.value === ''}
          onPress={form.submit}
        />
      </View>
      {form.problem !== undefined && (
        <Label role='alert' kind='caption' tone='danger' className='px-8'>
          {form.problem}
        </Label>
      )}
    </>
  )
}
