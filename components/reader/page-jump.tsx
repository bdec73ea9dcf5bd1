import { type ReactElement, startTransition } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, type TextInputProps, View } from 'react-native'
import useLatestCallback from 'use-latest-callback'

import { PageChoices } from '@/components/reader/page-choices'
import type { PageSliderProps } from '@/components/reader/page-slider'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Pill } from '@/components/ui/pill'
import { useSharedToolbarHeight } from '@/hooks/ink/use-toolbar-place'
import { useTypedPage } from '@/hooks/labels/use-typed-page'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { usePalette } from '@/hooks/ui/use-palette'

const DIGITS: TextInputProps = { inputMode: 'numeric' }
/** iOS opens on the digits with the letters a key away. Others show their usual keyboard. */
const DIGITS_AND_LETTERS: TextInputProps = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
}

interface PageJumpProps extends Omit<PageSliderProps, 'renderThumbnail'> {
  onClose: () => void
}

/** Takes a page's number or label at the top of the pane, where no keyboard covers it. */
export const PageJump = ({
  control,
  document,
  onPrefetch,
  onClose,
}: PageJumpProps): ReactElement => {
  const { t } = useTranslation()
  const palette = usePalette()
  const toolbarHeight = useSharedToolbarHeight()
  const jump = useLatestCallback((page: number) => {
    control.goToPage(page)
    startTransition(onClose)
  })
  const field = useTypedPage(control, document, jump, onPrefetch)
  useBackButton(onClose)

  const total = control.column.pageCount
  const [hint, refusal] = field.hasLabels
    ? (['reader.labels.range', 'reader.labels.noSuchPage'] as const)
    : (['reader.pageRange', 'reader.noSuchPage'] as const)
  return (
    <View
      pointerEvents='box-none'
      className='absolute inset-x-2 top-3 items-center gap-2'
      style={{ marginTop: toolbarHeight }}>
      <Pill className='w-[352px] max-w-full p-1'>
        <IconButton icon='close' label={t('common.cancel')} onPress={onClose} />
        <TextInput
          autoFocus
          testID='page-input'
          dataSet={{ state: field.isLoading ? 'loading' : 'ready' }}
          aria-label={t('reader.goToPage')}
          placeholder={t(hint, { total })}
          placeholderTextColor={palette.outline}
          {...(field.needsLetters ? DIGITS_AND_LETTERS : DIGITS)}
          returnKeyType='go'
          submitBehavior='submit'
          blurOnSubmit={false}
          value={field.text}
          onChangeText={field.change}
          onSubmitEditing={field.submit}
          className='min-h-11 min-w-0 flex-1 px-2 font-body text-[16px] text-content web:outline-none'
        />
        <IconButton
          filled
          icon='arrow-right'
          label={t('reader.go')}
          onPress={field.submit}
        />
      </Pill>
      {field.choices.length > 1 && (
        <PageChoices choices={field.choices} onChoose={jump} />
      )}
      {field.isRefused && (
        <Pill className='max-w-full px-4 py-2'>
          <Label role='alert' kind='caption' tone='danger' className='shrink'>
            {t(refusal, { total })}
          </Label>
        </Pill>
      )}
    </View>
  )
}
