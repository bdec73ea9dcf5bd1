import { memo, type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import type { IconName } from '@/@types/ui'
import { InkThumbnail } from '@/components/ink/ink-thumbnail'
import { PagePreview } from '@/components/page/page-preview'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { PRIORITY } from '@/constants/engine'
import type { PageLabels } from '@/hooks/labels/use-page-labels'
import { useThumbnail } from '@/hooks/page/use-thumbnail'
import { usePageShape } from '@/hooks/page-grid/use-page-shape'
import type { PageFlag } from '@/services/page-grid/page-flags.service'
import { type GridLayout, paperIn } from '@/utils/page-grid/grid-layout.helpers'

const FLAG_ICONS: Record<PageFlag, IconName> = {
  bookmark: 'bookmark',
  mark: 'marker',
  ink: 'draw',
}

interface GridCellProps {
  document: OpenDocument
  layout: GridLayout
  labels: PageLabels
  page: number
  flags?: PageFlag[]
  isCurrent: boolean
  /** False while the cell only flies past. */
  wantsPicture: boolean
  onOpen: (page: number) => void
}

/** It stays mounted while the grid scrolls, and is given one page after another. */
export const GridCell = memo(function GridCell({
  document,
  layout: { cell, room },
  labels,
  page,
  flags,
  isCurrent,
  wantsPicture,
  onOpen,
}: GridCellProps): ReactElement {
  const { t } = useTranslation()
  const { uri, problem } = useThumbnail({
    path: wantsPicture ? document.file.path : null,
    password: document.file.password,
    page,
    // The fraction has the cells drawn in reading order.
    priority: PRIORITY.thumbnail + page / document.pageCount,
  })
  const shape = usePageShape(document, page, uri !== undefined)
  const [shownUri, setShownUri] = useState<string>()
  const noteShown = useCallback(() => setShownUri(uri), [uri])
  const names = flags?.map((flag) => t(`reader.grid.flags.${flag}`)) ?? []

  return (
    <Pressable
      testID={`thumbnail-${page + 1}`}
      dataSet={{ state: uri && uri === shownUri ? 'drawn' : 'empty' }}
      role='button'
      aria-label={[labels.nameOf(page), ...names].join(', ')}
      // Browsers read the first of these and phones the second.
      aria-current={isCurrent && 'page'}
      accessibilityState={{ selected: isCurrent }}
      // A browser ends a drag when the element under the finger is unmounted.
      pointerEvents='box-only'
      className={`select-none items-center rounded-lg pt-1.5 active:opacity-60 ${isCurrent ? 'bg-tint' : ''}`}
      style={cell}
      onPress={() => onOpen(page)}>
      <View className='items-center justify-end' style={room}>
        <View
          className={`items-center justify-center bg-white ${isCurrent ? 'border-2 border-accent' : 'border border-line'}`}
          style={paperIn(room, shape)}>
          {uri && <PagePreview key={page} uri={uri} onShown={noteShown} />}
          {uri && flags?.includes('ink') && (
            <InkThumbnail
              sheet={{ ownerId: document.record.id, pageIndex: page }}
              size={document.sizeOf(page)}
            />
          )}
          {problem && <Icon name='file-alert-outline' tone='outline' />}
          {flags && (
            <View className='absolute -right-1 -top-1 flex-row gap-0.5 rounded-full bg-accent p-1'>
              {flags.map((flag) => (
                <Icon
                  key={flag}
                  name={FLAG_ICONS[flag]}
                  size={14}
                  tone='inverse'
                />
              ))}
            </View>
          )}
        </View>
      </View>
      <Label
        kind={isCurrent ? 'control' : 'caption'}
        tone={isCurrent ? 'accent' : 'muted'}
        numberOfLines={1}
        className='mt-0.5'>
        {labels.numberOf(page)}
      </Label>
    </Pressable>
  )
})
