import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import type { DocumentRecord, LibraryItem } from '@/@types/library'
import { NotebookCover } from '@/components/notebook/notebook-cover'
import { PageThumbnail } from '@/components/page/page-thumbnail'
import { Icon } from '@/components/ui/icon'
import { COVER_ROOM } from '@/constants/library'
import { useHasSettled } from '@/hooks/library/use-at-rest'

const percent = (share: number): `${number}%` =>
  `${100 * Math.min(1, Math.max(0.3, share))}%`

interface FirstPageProps {
  record: DocumentRecord
  isSmall: boolean
}

const FirstPage = ({ record, isSmall }: FirstPageProps): ReactElement => {
  const hasSettled = useHasSettled(record.createdAt)
  const [shape, setShape] = useState(COVER_ROOM)
  return (
    <View
      className='items-center justify-center overflow-hidden rounded border border-line bg-sunken'
      style={{
        width: percent(shape / COVER_ROOM),
        height: percent(COVER_ROOM / shape),
      }}>
      {record.isProtected && (
        <Icon name='lock-outline' size={isSmall ? 22 : 36} />
      )}
      {hasSettled && (
        <PageThumbnail
          record={record}
          page={0}
          onLoad={({ source }) => setShape(source.width / source.height)}
        />
      )}
    </View>
  )
}

interface ItemCoverProps {
  item: LibraryItem
  /** For the list. In the grid, a cover fills its cell's width and stands on its title. */
  isSmall: boolean
  badges: ReactElement | false
}

export const ItemCover = ({
  item,
  isSmall,
  badges,
}: ItemCoverProps): ReactElement => (
  <View
    className={isSmall ? 'w-11 justify-center' : 'justify-end'}
    style={{ aspectRatio: COVER_ROOM }}>
    {item.kind === 'document' && (
      <FirstPage record={item.record} isSmall={isSmall} />
    )}
    {item.kind === 'notebook' && (
      <View className='flex-1 overflow-hidden rounded'>
        <NotebookCover record={item.record} />
      </View>
    )}
    {item.kind === 'folder' && (
      <View className='flex-1 items-center justify-center rounded bg-tint'>
        <Icon name='folder' tone='accent' size={isSmall ? 28 : 72} />
      </View>
    )}
    {badges && (
      <View className='absolute inset-x-1 bottom-1 gap-1'>{badges}</View>
    )}
  </View>
)

/** Holds a cover's place in a fling. */
export const BlankCover = ({ isSmall }: { isSmall: boolean }): ReactElement => (
  <View
    className={`rounded bg-sunken ${isSmall ? 'w-11' : ''}`}
    style={{ aspectRatio: COVER_ROOM }}
  />
)
