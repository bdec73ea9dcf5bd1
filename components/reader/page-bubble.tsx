import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { PageSource } from '@/@types/open-document'
import { Label } from '@/components/ui/label'
import { useSectionTitle } from '@/hooks/contents/use-section-title'
import { usePageLabels } from '@/hooks/labels/use-page-labels'

/** On a lower screen the words stand beside the thumbnail. */
const STACKED_HEIGHT = 520

interface PageBubbleProps extends PropsWithChildren {
  document?: PageSource
  page: number
  /** "page n / N". */
  place: string
  /** The track is too short to reach every page at full speed. */
  isCoarse: boolean
}

/** Says where a slider drag is. Its child is the page's thumbnail. */
export const PageBubble = ({
  document,
  page,
  place,
  isCoarse,
  children,
}: PageBubbleProps): ReactElement => {
  const { t } = useTranslation()
  const isStacked = useWindowDimensions().height >= STACKED_HEIGHT
  const label = usePageLabels(document).labelOf(page)
  const section = useSectionTitle(document)(page)
  return (
    <View className='pointer-events-none absolute inset-x-0 bottom-14 items-center'>
      <View
        testID='slider-bubble'
        className={`items-center gap-1 rounded-2xl border border-line bg-raised p-3 shadow-float ${isStacked ? '' : 'flex-row'}`}>
        <View className='rounded bg-desk p-1'>
          <View className='h-40 w-32'>{children}</View>
        </View>
        <View className='w-52 items-center'>
          {section !== undefined && (
            <Label kind='strong' numberOfLines={1} className='max-w-full'>
              {section}
            </Label>
          )}
          <Label kind={section ? 'body' : 'strong'}>{place}</Label>
          {label !== undefined && (
            <Label kind='caption' numberOfLines={1} className='max-w-full'>
              {t('reader.labels.printedPage', { label })}
            </Label>
          )}
          {isCoarse && (
            <Label kind='caption' tone='muted' className='text-center'>
              {t('reader.finerHint')}
            </Label>
          )}
        </View>
      </View>
    </View>
  )
}
