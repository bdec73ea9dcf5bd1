import { useCallback } from 'react'

import type { OpenDocument } from '@/@types/open-document'
import type {
  Destination,
  LinkAction,
  NamedAction,
} from '@/@types/pdf/navigation'
import { stepHistory } from '@/controllers/stores/history.store'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { openLinkedDocument } from '@/services/links/linked-document.service'
import { positionFor } from '@/utils/links/links.helpers'
import { topOfPage } from '@/utils/viewport/scene-moves.helpers'

const perform = (
  { named }: NamedAction,
  control: ViewportControl,
  fromPage: number,
): void => {
  const { position, headroom } = control.scene()
  const lastPage = control.column.pageCount - 1
  switch (named) {
    case 'FirstPage':
      return control.goToPage(0)
    case 'LastPage':
      return control.goToPage(lastPage)
    // Like an edge tap, turning a page is no step in the history.
    case 'NextPage':
    case 'PrevPage': {
      const page = fromPage + (named === 'NextPage' ? 1 : -1)
      if (page < 0 || page > lastPage) return
      return control.goTo(topOfPage(position, page, headroom))
    }
    case 'GoBack':
    case 'GoForward': {
      const tab = activeTabOf(useReaderStore.getState())
      const way = named === 'GoBack' ? 'back' : 'forward'
      const there = tab && stepHistory(tab.id, way, position)
      if (there) control.goTo(there)
    }
  }
}

/** Does what a link or an outline entry asks for. A link gives its own page. */
export const useFollowLink = (
  document: OpenDocument,
  control: ViewportControl,
): ((target: Destination | LinkAction, fromPage?: number) => void) =>
  useCallback(
    (target, fromPage = control.viewState.getState().currentPage) => {
      if ('file' in target) openLinkedDocument(target, document.record)
      else if ('named' in target) perform(target, control, fromPage)
      else control.jumpTo(positionFor(target, control.scene(), document))
    },
    [document, control],
  )
