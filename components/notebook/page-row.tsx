import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import type { NotebookPage } from '@/@types/notebook'
import { PageMiniature } from '@/components/notebook/page-miniature'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'

const ROOM = { width: 60, height: 76 }

/** Below this width the buttons stand two by two, which leaves the labels their room. */
const ONE_LINE_FROM = 380
const TWO_BY_TWO = { width: 88 }

const BUTTONS = [
  ['moveUp', 'arrow-up'],
  ['moveDown', 'arrow-down'],
  ['moveTo', 'format-list-numbered'],
  ['deletePage', 'trash-can-outline'],
] as const

export type PageAction = 'open' | (typeof BUTTONS)[number][0]

interface PageRowProps {
  page: NotebookPage
  index: number
  isLast: boolean
  height: number
  onAction: (action: PageAction, index: number) => void
}

export const PageRow = memo(function PageRow({
  page,
  index,
  isLast,
  height,
  onAction,
}: PageRowProps): ReactElement {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const number = { page: index + 1 }
  const name = t('notebook.page', number)
  const kind = t(
    page.imageUri ? 'notebook.photo' : `notebook.templates.${page.template}`,
  )
  const isOnly = index === 0 && isLast
  const disabled = {
    moveUp: index === 0,
    moveDown: isLast,
    moveTo: isOnly,
    deletePage: isOnly,
  }
  return (
    <View
      testID='notebook-page-item'
      className='flex-row items-center border-b border-line pr-1'
      style={{ height }}>
      <Pressable
        role='button'
        aria-label={`${name}, ${kind}`}
        className='h-full flex-1 flex-row items-center gap-2 pl-3 active:bg-sunken'
        onPress={() => onAction('open', index)}>
        <PageMiniature page={page} room={ROOM} />
        <View className='flex-1'>
          <Label kind='strong' numberOfLines={2}>
            {name}
          </Label>
          <Label kind='caption' tone='muted' numberOfLines={2}>
            {kind}
          </Label>
        </View>
      </Pressable>
      <View
        className='flex-row flex-wrap'
        style={width < ONE_LINE_FROM * fontScale && TWO_BY_TWO}>
        {BUTTONS.map(([action, icon]) => (
          <IconButton
            key={action}
            icon={icon}
            label={t(`notebook.${action}`, number)}
            disabled={disabled[action]}
            onPress={() => onAction(action, index)}
          />
        ))}
      </View>
    </View>
  )
})
