import type { ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { ArrivalRow } from '@/components/library/arrival-row'
import { useArrivalsStore } from '@/controllers/stores/arrivals.store'

const Divider = (): ReactElement => <View className='mx-4 h-px bg-line' />

/** Docks under the grid, so that no cover moves or is hidden when it appears. */
export const ArrivalList = (): ReactElement | null => {
  const ids = useArrivalsStore(
    useShallow(({ arrivals }) => Object.keys(arrivals)),
  )
  if (ids.length === 0) return null
  return (
    <View className='max-h-[40%] border-t border-line bg-raised'>
      <FlatList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <ArrivalRow id={item} />}
        ItemSeparatorComponent={Divider}
        windowSize={3}
        contentContainerClassName='w-full max-w-2xl self-center'
      />
    </View>
  )
}
