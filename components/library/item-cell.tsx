import type { TFunction } from 'i18next'
import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { shallow } from 'zustand/shallow'

import type { LibraryItem } from '@/@types/library'
import { badgesOf, ItemBadges } from '@/components/library/item-badges'
import { BlankCover, ItemCover } from '@/components/library/item-cover'
import { ReadShare } from '@/components/library/read-share'
import { ItemTitle } from '@/components/title/item-title'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { useHasSlowed } from '@/hooks/library/use-at-rest'
import type { ListShape } from '@/hooks/library/use-list-shape'
import { formatDay } from '@/utils/common/date.helpers'

export interface CellOptions extends Omit<ListShape, 'rowHeight'> {
  /** Search results say where they are, in place of their date. */
  namesFolder: boolean
  onOpen: (item: LibraryItem) => void
  onChoose: (item: LibraryItem) => void
}

interface ItemCellProps extends CellOptions {
  item: LibraryItem
  t: TFunction
  language: string
}

/** What the cover shows, for those who cannot see it. */
const kindOf = (item: LibraryItem, t: TFunction): string =>
  item.kind === 'document'
    ? t(item.record.isProtected ? 'library.protected' : 'library.pagesUnknown')
    : t(`library.${item.kind}`)

const extentOf = (item: LibraryItem, t: TFunction): string | null => {
  if (item.kind === 'folder')
    return t('library.items', { count: item.itemCount })
  const { pageCount } = item.record
  return pageCount ? t('library.pages', { count: pageCount }) : null
}

interface Description {
  /** The lines under the title. */
  facts: string[]
  spoken: (string | null)[]
}

const describe = (
  { item, t, language, layout, namesFolder }: ItemCellProps,
  folder: string | undefined,
): Description => {
  const kind = kindOf(item, t)
  const extent = extentOf(item, t)
  const origin = namesFolder
    ? t('library.inFolder', { folder: folder ?? t('common.tabs.library') })
    : formatDay(item.modifiedAt, language)
  const { readShare: share } = item
  const read = share ? t('library.read', { share }) : null
  const facts =
    layout === 'list'
      ? [
          [
            extent ?? kind,
            share && t('library.arrival.share', { share }),
            origin,
          ]
            .filter(Boolean)
            .join(' · '),
        ]
      : [extent ?? kind, origin]
  return { facts, spoken: [kind, extent, read, origin] }
}

const UNDESCRIBED: Description = { facts: [], spoken: [] }

/** In a fling it has only its title, so that a row of them fits in a frame. */
const Cell = (props: ItemCellProps): ReactElement => {
  const { item, t, layout, columns, textHeight, factLines, onOpen, onChoose } =
    props
  const folder = useFoldersStore((all) => all[item.folderId ?? '']?.name)
  const hasSlowed = useHasSlowed()
  const { title, readShare: share } = item
  const isRow = layout === 'list'
  const { facts, spoken } = hasSlowed ? describe(props, folder) : UNDESCRIBED
  // A row's title is centred with its facts, so their line is kept free.
  const rowText = `flex-1 justify-center ${hasSlowed ? '' : 'pb-5'}`
  const badges = badgesOf(item, t)
  const badge = badges.length > 0 && (
    <ItemBadges badges={badges} isRow={isRow} />
  )
  const onCover = !isRow && (badge || share !== undefined) && (
    <>
      {badge}
      {share !== undefined && <ReadShare share={share} />}
    </>
  )
  return (
    <View style={{ width: `${100 / columns}%` }}>
      <Pressable
        role='button'
        aria-label={[title, ...spoken, ...badges.map(({ text }) => text)]
          .filter(Boolean)
          .join(', ')}
        testID='library-item'
        className={
          isRow
            ? 'flex-1 select-none flex-row items-center gap-3 border-b border-line pl-4 pr-14 active:bg-sunken'
            : 'flex-1 select-none justify-end gap-2 rounded-lg p-2 active:bg-sunken'
        }
        onPress={() => onOpen(item)}
        onLongPress={() => onChoose(item)}>
        {hasSlowed ? (
          <ItemCover item={item} isSmall={isRow} badges={onCover} />
        ) : (
          <BlankCover isSmall={isRow} />
        )}
        <View
          className={isRow ? rowText : 'pr-6'}
          style={{ height: textHeight }}>
          <ItemTitle
            title={title}
            kind='strong'
            lines={isRow && badge ? 1 : 2}
            className='leading-5'
          />
          {facts.map((line, index) => (
            <Label
              key={index}
              kind='caption'
              tone='muted'
              numberOfLines={factLines}>
              {line}
            </Label>
          ))}
          {isRow && badge}
        </View>
      </Pressable>
      {hasSlowed && (
        <View
          pointerEvents='box-none'
          className={
            isRow
              ? 'absolute bottom-2 right-2 justify-center'
              : 'absolute -right-1 bottom-4'
          }
          style={{ height: textHeight }}>
          <IconButton
            icon='dots-vertical'
            label={t('library.actionsFor', { title })}
            testID='library-item-actions'
            onPress={() => onChoose(item)}
          />
        </View>
      )}
    </View>
  )
}

// Items are listed afresh after every change, so they are compared by their fields.
export const ItemCell = memo(
  Cell,
  ({ item: before, ...old }, { item: after, ...options }) =>
    shallow(before, after) && shallow(old, options),
)
