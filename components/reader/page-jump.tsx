import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Pill } from '@/components/ui/pill'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { usePalette } from '@/hooks/ui/use-palette'
import { typedPage } from '@/utils/reader/page-slider.helpers'

interface PageJumpProps {
  pageCount: number
  onJump: (page: number) => void
  onClose: () => void
  /** Hears of each valid number as it is typed. */
  onTyped?: (page: number) => void
}

/** Takes a page number at the top of the pane, where no keyboard covers it. */
export const PageJump = ({
  pageCount,
  onJump,
  onClose,
  onTyped,
}: PageJumpProps): ReactElement => {
  const { t } = useTranslation()
  const palette = usePalette()
  const [text, setText] = useState('')
  const [refused, setRefused] = useState(false)
  useBackButton(onClose)

  const change = (typed: string): void => {
    const page = typedPage(typed, pageCount)
    if (page !== null) onTyped?.(page)
    setText(typed)
  }

  const submit = (): void => {
    const page = typedPage(text, pageCount)
    setRefused(page === null)
    if (page === null) return
    onJump(page)
    onClose()
  }

  return (
    <View className='absolute top-3 w-80 max-w-full gap-2 self-center'>
      <Pill className='p-1'>
        <IconButton icon='close' label={t('common.cancel')} onPress={onClose} />
        <TextInput
          autoFocus
          testID='page-input'
          aria-label={t('reader.goToPage')}
          placeholder={t('reader.pageRange', { total: pageCount })}
          placeholderTextColor={palette.outline}
          inputMode='numeric'
          returnKeyType='go'
          submitBehavior='submit'
          blurOnSubmit={false}
          value={text}
          onChangeText={change}
          onSubmitEditing={submit}
          className='min-h-11 min-w-0 flex-1 px-2 font-body text-[16px] text-content web:outline-none'
        />
        <IconButton
          filled
          icon='arrow-right'
          label={t('reader.go')}
          onPress={submit}
        />
      </Pill>
      {refused && (
        <Pill className='self-center px-4 py-2'>
          <Label role='alert' kind='caption' tone='danger' className='shrink'>
            {t('reader.noSuchPage', { total: pageCount })}
          </Label>
        </Pill>
      )}
    </View>
  )
}
