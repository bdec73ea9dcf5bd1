import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import type { PageSliderProps } from '@/components/reader/page-slider'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { usePageLabels } from '@/hooks/labels/use-page-labels'

const DIGIT_WIDTH = 7.2
const LABEL_HEIGHT = 18

interface PageIndicatorProps extends Pick<
  PageSliderProps,
  'control' | 'document'
> {
  onPress: () => void
}

/** "page n / N". The printed label lies under it, so that it takes no room from the slider. */
export const PageIndicator = ({
  control,
  document,
  onPress,
}: PageIndicatorProps): ReactElement => {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const page = useStore(control.viewState, (viewState) => viewState.currentPage)
  const label = usePageLabels(document).labelOf(page)
  const total = control.column.pageCount
  // Room for the digits to come keeps the track still under a dragging finger.
  const spare = (`${total}`.length - `${page + 1}`.length) * DIGIT_WIDTH
  return (
    <View>
      <Pressable
        testID='page-indicator'
        role='button'
        accessibilityHint={t('reader.goToPage')}
        className='min-h-11 justify-center pl-4 pr-1 active:opacity-50'
        style={{ paddingBottom: label ? LABEL_HEIGHT * fontScale : 0 }}
        onPress={onPress}>
        <Label kind='control' style={{ marginRight: spare }}>
          {t('reader.pageOf', { page: page + 1, total })}
        </Label>
      </Pressable>
      {label !== undefined && (
        <View
          pointerEvents='none'
          className='absolute bottom-1 left-4 right-1 flex-row items-center gap-1'>
          <Icon name='book-open-outline' size={14} />
          <Label
            testID='page-label'
            kind='caption'
            tone='muted'
            aria-label={t('reader.labels.printedPage', { label })}
            numberOfLines={1}
            style={{ lineHeight: LABEL_HEIGHT }}
            className='shrink'>
            {label}
          </Label>
        </View>
      )}
    </View>
  )
}
