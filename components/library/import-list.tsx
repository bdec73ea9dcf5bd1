import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { ImportRow } from '@/components/library/import-row'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import {
  dismissImportJobs,
  isAnyUnderWay,
  useImportsStore,
} from '@/controllers/stores/imports.store'

const Divider = (): ReactElement => <View className='mx-4 h-px bg-line' />

const Summary = ({ count }: { count: number }): ReactElement => {
  const { t } = useTranslation()
  const isUnderWay = useImportsStore(isAnyUnderWay)
  return (
    <View className='w-full max-w-2xl flex-row items-center self-center pl-4 pr-1'>
      <Label kind='strong' className='flex-1'>
        {t('library.arrival.files', { count })}
      </Label>
      <ActionButton
        kind='plain'
        label={t(`library.arrival.${isUnderWay ? 'cancelAll' : 'dismissAll'}`)}
        onPress={dismissImportJobs}
      />
    </View>
  )
}

/** Docks under the grid, so that no cover moves or is hidden when it appears. */
export const ImportList = (): ReactElement | null => {
  const ids = useImportsStore(useShallow(({ jobs }) => Object.keys(jobs)))
  if (ids.length === 0) return null
  return (
    <View className='max-h-[40%] border-t border-line bg-raised'>
      {ids.length > 1 && <Summary count={ids.length} />}
      <FlatList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <ImportRow id={item} />}
        ItemSeparatorComponent={Divider}
        initialNumToRender={6}
        windowSize={1.5}
        contentContainerClassName='w-full max-w-2xl self-center'
      />
    </View>
  )
}
