import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { MenuButton } from '@/components/library/menu-button'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { LONGEST_TITLE } from '@/constants/library'
import {
  useLibraryView,
  viewLibrary,
} from '@/controllers/stores/library-view.store'
import { usePalette } from '@/hooks/ui/use-palette'

const SORTS = [
  { id: 'name', icon: 'sort-alphabetical-variant' },
  { id: 'date', icon: 'calendar-outline' },
  { id: 'opened', icon: 'history' },
] as const

const LAYOUT_GLYPHS = {
  grid: 'view-grid-outline',
  list: 'format-list-bulleted',
} as const

interface LibraryToolsProps {
  typed: string
  onType: (text: string) => void
  className: string
}

/** The title search, the sort and the switch between grid and list. */
export const LibraryTools = ({
  typed,
  onType,
  className,
}: LibraryToolsProps): ReactElement => {
  const { t } = useTranslation()
  const palette = usePalette()
  const { layout, sort } = useLibraryView()
  const otherLayout = layout === 'grid' ? 'list' : 'grid'
  return (
    <View className={`flex-row items-center gap-1 ${className}`}>
      <View className='flex-1 justify-center'>
        <TextInput
          role='searchbox'
          aria-label={t('library.search')}
          placeholder={t('library.search')}
          placeholderTextColor={palette.muted}
          testID='library-search'
          autoCapitalize='none'
          autoCorrect={false}
          enterKeyHint='search'
          maxLength={LONGEST_TITLE}
          value={typed}
          onChangeText={onType}
          className={`min-h-11 rounded-full bg-sunken pl-10 font-body text-[16px] text-content ${typed ? 'pr-11' : 'pr-3'}`}
          style={{ outlineColor: palette.accent }}
        />
        <View pointerEvents='none' className='absolute left-3'>
          <Icon name='magnify' />
        </View>
        {typed !== '' && (
          <IconButton
            icon='close'
            label={t('library.clearSearch')}
            className='absolute right-0'
            onPress={() => onType('')}
          />
        )}
      </View>
      <MenuButton
        name='sort'
        icon='swap-vertical'
        label={t('library.sort')}
        choices={SORTS.map(({ id, icon }) => ({
          id,
          icon,
          label: t(`library.sortBy.${id}`),
          checked: id === sort,
          run: () => viewLibrary({ sort: id }),
        }))}
      />
      <IconButton
        icon={LAYOUT_GLYPHS[otherLayout]}
        label={t(`library.showAs.${otherLayout}`)}
        testID='library-layout'
        onPress={() => viewLibrary({ layout: otherLayout })}
      />
    </View>
  )
}
