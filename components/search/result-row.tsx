import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import type { SearchHit } from '@/@types/pdf/page-text'
import { Label } from '@/components/ui/label'
import type { SectionTitle } from '@/hooks/contents/use-section-title'
import { useExcerpt } from '@/hooks/search/use-excerpt'

const LINE = { lineHeight: 20 }

interface ResultRowProps extends SearchHit {
  document: OpenDocument
  pattern: RegExp
  pageName: string
  sectionTitle: SectionTitle
  top: number
  height: number
  current: boolean
  onOpen: (hit: SearchHit) => void
}

export const ResultRow = memo(function ResultRow({
  document,
  pattern,
  page,
  onPage,
  pageName,
  sectionTitle,
  top,
  height,
  current,
  onOpen,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation()
  const excerpt = useExcerpt(document, pattern, { page, onPage })
  return (
    <Pressable
      testID='search-result'
      dataSet={{ state: excerpt ? 'ready' : 'empty' }}
      role='button'
      aria-current={current}
      accessibilityState={{ selected: current }}
      className={`absolute inset-x-0 justify-center border-b border-line px-5 active:bg-sunken ${current ? 'bg-tint' : ''}`}
      style={{ top, height }}
      onPress={() => onOpen({ page, onPage })}>
      <View className='flex-row gap-3'>
        <Label
          kind='control'
          tone={current ? 'accent' : 'content'}
          numberOfLines={1}
          style={LINE}>
          {pageName}
        </Label>
        <Label
          kind='caption'
          tone='muted'
          numberOfLines={1}
          style={LINE}
          className='flex-1 text-right'>
          {excerpt && sectionTitle(page, excerpt.y)}
        </Label>
      </View>
      <Label kind='caption' tone='muted' numberOfLines={1} style={LINE}>
        {excerpt ? (
          <>
            {excerpt.before}
            <Label kind='control' tone='accent' style={LINE}>
              {excerpt.hit}
            </Label>
            {excerpt.after}
          </>
        ) : excerpt === null ? (
          t('common.notLoaded')
        ) : (
          '…'
        )}
      </Label>
    </Pressable>
  )
})
