import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import type { OutlineEntry } from '@/@types/pdf/navigation'
import {
  type OutlineListProps,
  ROW_HEIGHT,
} from '@/components/contents/outline-list'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'

const LINE_HEIGHT = 20
const INDENT = 14
const DEEPEST_INDENT = 6
const EDGE = 16

interface OutlineRowProps extends Pick<
  OutlineListProps,
  'numberOf' | 'onOpen'
> {
  entry: OutlineEntry
  index: number
  current: boolean
  /** Among a filter's matches, the title that the entry lies under. */
  parent?: string
  /** In the tree, for an entry with others under it. */
  expanded?: boolean
  /** Only the tree has it. */
  onToggle?: (index: number) => void
}

export const OutlineRow = memo(function OutlineRow({
  entry: { title, depth, destination, action },
  index,
  current,
  parent,
  expanded,
  numberOf,
  onToggle,
  onOpen,
}: OutlineRowProps): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const change = expanded ? 'collapse' : 'expand'
  const hasTwoLines = 2 * LINE_HEIGHT * fontScale <= ROW_HEIGHT
  return (
    <View
      className={`flex-row items-center ${current ? 'bg-tint' : 'bg-raised'} ${expanded || !onToggle ? 'border-b border-line' : ''}`}
      style={{
        height: ROW_HEIGHT,
        paddingLeft: onToggle ? Math.min(depth, DEEPEST_INDENT) * INDENT : EDGE,
      }}>
      {onToggle && (
        <View className='w-11'>
          {expanded !== undefined && (
            <IconButton
              icon={expanded ? 'chevron-down' : 'chevron-right'}
              label={t(`reader.contents.${change}`, { title })}
              aria-expanded={expanded}
              onPress={() => onToggle(index)}
            />
          )}
        </View>
      )}
      <Pressable
        testID='outline-item'
        role='button'
        aria-current={current}
        accessibilityState={{ selected: current }}
        className='flex-1 flex-row items-center gap-3 self-stretch pr-4 active:opacity-50'
        onPress={() =>
          (destination || action || !onToggle ? onOpen : onToggle)(index)
        }>
        <View className='flex-1'>
          <Label
            kind={depth === 0 ? 'strong' : 'body'}
            tone={current ? 'accent' : 'content'}
            numberOfLines={hasTwoLines && !parent ? 2 : 1}
            style={{ lineHeight: LINE_HEIGHT }}>
            {title}
          </Label>
          {hasTwoLines && Boolean(parent) && (
            <Label kind='caption' tone='muted' numberOfLines={1}>
              {parent}
            </Label>
          )}
        </View>
        {action && 'file' in action && (
          <Icon name='file-export-outline' size={18} />
        )}
        {destination && (
          <Label
            kind='caption'
            tone='muted'
            numberOfLines={1}
            className='max-w-[40%]'>
            {numberOf(destination.page)}
          </Label>
        )}
      </Pressable>
    </View>
  )
})
