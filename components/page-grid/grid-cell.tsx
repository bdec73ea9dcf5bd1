import { memo, type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import { InkThumbnail } from '@/components/ink/ink-thumbnail'
import { CellPaper } from '@/components/page-grid/cell-paper'
import { Label } from '@/components/ui/label'
import { PRIORITY } from '@/constants/engine'
import type { PageLabels } from '@/hooks/labels/use-page-labels'
import { useThumbnail } from '@/hooks/page/use-thumbnail'
import { usePageShape } from '@/hooks/page-grid/use-page-shape'
import type { PageFlag } from '@/services/page-grid/page-flags.service'
import type { GridLayout } from '@/utils/page-grid/grid-layout.helpers'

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
      <CellPaper
        room={room}
        shape={shape}
        uri={uri}
        flags={flags}
        isCurrent={isCurrent}
        hasProblem={problem !== undefined}
        onShown={noteShown}>
        {uri && flags?.includes('ink') && (
          <InkThumbnail
            sheet={{ ownerId: document.record.id, pageIndex: page }}
            size={document.sizeOf(page)}
          />
        )}
      </CellPaper>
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
