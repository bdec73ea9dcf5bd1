import { memo, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'

import type { Size } from '@/@types/geometry'
import type { IconName } from '@/@types/ui'
import { CellPicture } from '@/components/page-grid/cell-picture'
import { Icon } from '@/components/ui/icon'
import type { PageFlag } from '@/services/page-grid/page-flags.service'
import { paperIn } from '@/utils/page-grid/grid-layout.helpers'

const FLAG_ICONS: Record<PageFlag, IconName> = {
  bookmark: 'bookmark',
  mark: 'marker',
  ink: 'draw',
}

type CellPaperProps = PropsWithChildren<{
  room: Size
  shape: number
  uri?: string
  flags?: PageFlag[]
  isCurrent: boolean
  hasProblem: boolean
  onShown: () => void
}>

/** It is not told its page, so the blank paper of a fling never renders again. */
export const CellPaper = memo(function CellPaper({
  room,
  shape,
  uri,
  flags,
  isCurrent,
  hasProblem,
  onShown,
  children,
}: CellPaperProps): ReactElement {
  const paper = paperIn(room, shape)
  return (
    <View className='items-center justify-center' style={room}>
      <View
        className={`items-center justify-center bg-white ${isCurrent ? 'border-2 border-accent' : 'border border-line'}`}
        style={{ ...paper, boxSizing: 'content-box' }}>
        <CellPicture uri={uri} {...paper} onShown={onShown} />
        {children}
        {hasProblem && <Icon name='file-alert-outline' tone='outline' />}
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
  )
})
