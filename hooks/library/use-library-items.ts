import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { StoreApi } from 'zustand'

import type { Folders, LibraryItem } from '@/@types/library'
import { useDocumentsStore } from '@/controllers/stores/documents.store'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { useLibraryView } from '@/controllers/stores/library-view.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { useActivity } from '@/hooks/library/use-activity'
import { recoverLibrary } from '@/services/library/recover-library.service'
import { placeOf } from '@/utils/library/folder-tree.helpers'
import {
  listItems,
  searchTitles,
  sortItems,
} from '@/utils/library/library-items.helpers'

interface LibraryItems {
  folders: Folders
  /** The open folder, or the top once that is gone. */
  folderId: string | null
  all: LibraryItem[]
  /** In order: the open folder's items, or what a search finds in all folders. */
  shown: LibraryItem[]
  /** The search found near misses only. */
  areSimilar: boolean
}

/** A covered Library stands still, so that it costs the reader or a sync nothing. */
const useWhileFocused = <State>(store: StoreApi<State>): State => {
  const [state, setState] = useState(store.getState)
  useFocusEffect(
    useCallback(() => {
      setState(store.getState())
      return store.subscribe((changed) => setState(changed))
    }, [store]),
  )
  return state
}

export const useLibraryItems = (
  openedId: string | null,
  query: string,
): LibraryItems => {
  const { language } = useTranslation().i18n
  const sort = useLibraryView((view) => view.sort)
  const folders = useWhileFocused(useFoldersStore)
  const documents = useWhileFocused(useDocumentsStore)
  const notebooks = useWhileFocused(useNotebooksStore)
  const addActivity = useActivity()
  useEffect(() => void recoverLibrary(), [])

  const folderId = placeOf(folders, openedId)
  const all = useMemo(
    () =>
      listItems(
        folders,
        Object.values(documents),
        Object.values(notebooks),
      ).map(addActivity),
    [folders, documents, notebooks, addActivity],
  )
  const listing = useMemo(() => {
    const { items, areSimilar } = query
      ? searchTitles(all, query)
      : {
          items: all.filter((item) => item.folderId === folderId),
          areSimilar: false,
        }
    return { shown: sortItems(items, sort, language), areSimilar }
  }, [all, folderId, query, sort, language])
  return { folders, folderId, all, ...listing }
}
