import { useFocusEffect } from 'expo-router'
import { useCallback, useRef, useState } from 'react'

import type { Activity, LibraryItem } from '@/@types/library'
import { findActivity } from '@/services/library/activity.service'
import { lastPageOf } from '@/services/reader/positions.service'
import { withActivity } from '@/utils/library/library-items.helpers'

type AddActivity = (item: LibraryItem) => LibraryItem

const createActivityReader = (): AddActivity => {
  const known = new Map<string, [Activity, lastPage: number | undefined]>()
  return (item) => {
    const { id } = item
    const read = known.get(id) ?? [findActivity(id) ?? {}, lastPageOf(id)]
    known.set(id, read)
    return withActivity(item, ...read)
  }
}

/** Only the reader changes an item's activity, so it is read once for each visit here. */
export const useActivity = (): AddActivity => {
  const [addActivity, setAddActivity] = useState(createActivityReader)
  const hasBeenLeft = useRef(false)
  useFocusEffect(
    useCallback(() => {
      if (hasBeenLeft.current) setAddActivity(createActivityReader)
      return () => {
        hasBeenLeft.current = true
      }
    }, []),
  )
  return addActivity
}
