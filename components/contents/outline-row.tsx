import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import type { Destination, OutlineEntry } from '@/@types/navigation'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'

export const ROW_HEIGHT = 48
const LINE_HEIGHT = 20
const INDENT = 14
const DEEPEST_INDENT = 6

interface OutlineRowProps {
  entry: OutlineEntry
  index: number
  current: boolean
  /** Null for an entry with nothing under it. */
  expanded: boolean | null
  onToggle: (index: number) => void
  onOpen: (destination: Destination) => void
}

export const OutlineRow = memo(function OutlineRow({
  entry: { title, depth, destination },
  index,
  current,
  expanded,
  onToggle,
  onOpen,
}: OutlineRowProps): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const action = expanded ? 'collapse' : 'expand'
  return (
    <View
      className={`flex-row items-center ${current ? 'bg-tint' : 'bg-raised'}`}
      style={{
        height: ROW_HEIGHT,
        paddingLeft: Math.min(depth, DEEPEST_INDENT) * INDENT,
      }}>
      <View className='w-11'>
        {expanded !== null && (
          <IconButton
            icon={expanded ? 'chevron-down' : 'chevron-right'}
            label={t(`reader.contents.${action}`, { title })}
            aria-expanded={expanded}
            onPress={() => onToggle(index)}
          />
        )}
      </View>
      <Pressable
        testID='outline-item'
        role='button'
        aria-current={current}
        accessibilityState={{ selected: current }}
        className='flex-1 flex-row items-center gap-3 self-stretch pr-4 active:opacity-50'
        onPress={() => (destination ? onOpen(destination) : onToggle(index))}>
        <Label
          kind={depth === 0 ? 'strong' : 'body'}
          tone={current ? 'accent' : 'content'}
          numberOfLines={2 * LINE_HEIGHT * fontScale <= ROW_HEIGHT ? 2 : 1}
          style={{ lineHeight: LINE_HEIGHT }}
          className='flex-1'>
          {title}
        </Label>
        {destination && (
          <Label kind='caption' tone='muted'>
            {destination.page + 1}
          </Label>
        )}
      </Pressable>
    </View>
  )
})
