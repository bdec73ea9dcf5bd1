import { Dimensions } from 'react-native'

import type { Tab } from '@/@types/pane'
import { PRIORITY } from '@/constants/engine'
import { findDocument } from '@/controllers/stores/documents.store'
import { openKnownDocument } from '@/services/documents/open-document.service'
import { countPages } from '@/services/documents/page-count.service'
import { tabPosition } from '@/services/reader/positions.service'
import { OPENING_POSITION, sceneAt } from '@/utils/viewport/scene-moves.helpers'

const HELD_FOR_MS = 2000

/** Sets the engine to work on a tapped document while React still builds the reader. */
export const prefetchTab = (tab: Tab): void => {
  const record = findDocument(tab.itemId)
  if (!record || record.isProtected) return
  const left = tabPosition(tab)
  const document = openKnownDocument(record, left?.page ?? 0)
  if (!document)
    return void countPages(record, undefined, () => PRIORITY.opening)

  const view = Dimensions.get('window')
  const { position } = sceneAt(document, left ?? OPENING_POSITION, view)
  const { page, zoom, offsetY } = position
  document.prefetch(page, zoom, offsetY * zoom + view.height)
  setTimeout(document.release, HELD_FOR_MS)
}
