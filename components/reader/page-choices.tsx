import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Label } from '@/components/ui/label'
import { Pill } from '@/components/ui/pill'
import type { PageChoice } from '@/utils/labels/page-choices.helpers'

interface PageChoicesProps {
  choices: PageChoice[]
  onChoose: (page: number) => void
}

/** The pages that one typed text could mean. The first is the one that Enter takes. */
export const PageChoices = ({
  choices,
  onChoose,
}: PageChoicesProps): ReactElement => {
  const { t } = useTranslation()
  const isRepeated = choices.filter(({ label }) => label !== null).length > 1
  const nameOf = ({ page, label }: PageChoice): string => {
    if (label === null) return t('reader.labels.filePage', { page: page + 1 })
    return isRepeated
      ? t('reader.labels.pageWithLabel', { page: page + 1, label })
      : t('reader.labels.printedPage', { label })
  }
  return (
    <View
      pointerEvents='box-none'
      className='flex-row flex-wrap justify-center gap-2'>
      {choices.map((choice, index) => (
        <Pill
          key={choice.page}
          className={`max-w-full ${index === 0 ? 'border-accent bg-tint' : ''}`}>
          <Pressable
            testID={`page-choice-${choice.label === null ? 'file' : 'printed'}`}
            role='button'
            className='min-h-11 shrink justify-center px-4 active:opacity-50'
            onPress={() => onChoose(choice.page)}>
            <Label kind='control' tone={index === 0 ? 'accent' : 'content'}>
              {nameOf(choice)}
            </Label>
          </Pressable>
        </Pill>
      ))}
    </View>
  )
}
