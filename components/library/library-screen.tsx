import { useIsFocused } from 'expo-router'
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react'
import { Keyboard, useWindowDimensions } from 'react-native'

import type { LibraryItem } from '@/@types/library'
import { AddMenu } from '@/components/library/add-menu'
import { EmptyLibrary } from '@/components/library/empty-library'
import { ImportList } from '@/components/library/import-list'
import { ItemActions } from '@/components/library/item-actions'
import { ItemList } from '@/components/library/item-list'
import { LibraryTools } from '@/components/library/library-tools'
import { SimilarHeading } from '@/components/library/similar-heading'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { useFolderName } from '@/hooks/library/use-folder-path'
import { useLibraryItems } from '@/hooks/library/use-library-items'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { useTapShield } from '@/hooks/ui/use-tap-shield'
import { itemsWithin } from '@/utils/library/library-items.helpers'

/** From this width on, the tools fit beside the title. */
const WIDE = 600

const OnBack = ({ run }: { run: () => void }): null => {
  useBackButton(run)
  return null
}

/** A screen that covers the Library keeps the back button for itself. */
const OnBackWhileFocused = ({
  run,
}: {
  run: () => void
}): ReactElement | null => (useIsFocused() ? <OnBack run={run} /> : null)

interface LibraryScreenProps {
  onRead: (id: string) => void
}

export const LibraryScreen = ({ onRead }: LibraryScreenProps): ReactElement => {
  const isWide = useWindowDimensions().width >= WIDE
  const [openedId, openFolder] = useState<string | null>(null)
  const [typed, setTyped] = useState('')
  const [chosenId, setChosenId] = useState<string | null>(null)
  // Typing never waits for the results, and clearing shows none that are stale.
  const deferred = useDeferredValue(typed.trim())
  const query = typed && deferred
  const { folders, folderId, all, shown, areSimilar } = useLibraryItems(
    openedId,
    query,
  )
  useTapShield(folderId)
  const chosen = all.find(({ id }) => id === chosenId)

  const open = useCallback(
    ({ id, kind }: LibraryItem) => {
      Keyboard.dismiss()
      if (kind !== 'folder') return onRead(id)
      setTyped('')
      openFolder(id)
    },
    [onRead],
  )
  const choose = useCallback(({ id }: LibraryItem) => {
    Keyboard.dismiss()
    setChosenId(id)
  }, [])
  const goBack = (): void => {
    if (typed) setTyped('')
    else if (folderId) openFolder(folders[folderId].parentId)
  }

  const tools = (all.length > 0 || typed !== '') && (
    <LibraryTools
      typed={typed}
      onType={setTyped}
      className={isWide ? 'ml-2 w-[360px]' : 'px-4 pb-2'}
    />
  )
  return (
    <ScreenFrame
      inTab
      title={useFolderName(folderId)}
      onBack={folderId ? goBack : undefined}
      actions={
        <>
          {isWide && tools}
          <AddMenu folderId={folderId} onAdd={() => setTyped('')} />
        </>
      }>
      {!isWide && tools}
      {areSimilar && <SimilarHeading />}
      <ItemList
        items={shown}
        folderId={folderId}
        query={query}
        onOpen={open}
        onChoose={choose}
      />
      {shown.length === 0 && (
        <EmptyLibrary folderId={folderId} isSearching={query !== ''} />
      )}
      <ImportList />
      {(folderId !== null || typed !== '') && (
        <OnBackWhileFocused run={goBack} />
      )}
      {chosen && (
        <ItemActions
          key={chosen.id}
          item={chosen}
          contents={itemsWithin(all, folders, chosen.id)}
          // A share can end after another item's menu has opened.
          onClose={() => setChosenId((id) => (id === chosen.id ? null : id))}
        />
      )}
    </ScreenFrame>
  )
}
