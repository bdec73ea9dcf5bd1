import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { LibraryItem } from '@/@types/library'
import type { IconName } from '@/@types/ui'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'

interface Badge {
  icon: IconName
  text: string
}

const DOCUMENT_BADGES = [
  { flag: 'isAnnotatedCopy', icon: 'draw', words: 'annotatedCopy' },
  {
    flag: 'isGoneFromServer',
    icon: 'cloud-off-outline',
    words: 'goneFromServer',
  },
] as const

/** What sync has to say about an item. */
export const badgesOf = (item: LibraryItem, t: TFunction): Badge[] =>
  DOCUMENT_BADGES.filter(
    ({ flag }) => item.kind === 'document' && item.record[flag],
  ).map(({ icon, words }) => ({ icon, text: t(`library.${words}`) }))

interface ItemBadgesProps {
  badges: Badge[]
  isRow: boolean
}

export const ItemBadges = ({
  badges,
  isRow,
}: ItemBadgesProps): ReactElement => (
  <View className={isRow ? 'flex-row gap-1' : 'items-start gap-1'}>
    {badges.map(({ icon, text }) => (
      <View
        key={icon}
        className='max-w-full shrink flex-row items-center gap-1 rounded bg-content px-1.5'>
        <Icon name={icon} size={14} tone='inverse' />
        <Label
          kind='caption'
          tone='inverse'
          numberOfLines={isRow ? 1 : undefined}
          className='shrink py-0.5 text-xs'>
          {text}
        </Label>
      </View>
    ))}
  </View>
)
