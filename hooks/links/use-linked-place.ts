import { useEffect } from 'react'

import type { OpenDocument } from '@/@types/open-document'
import {
  setLinkedPlace,
  useLinkedPlaces,
} from '@/controllers/stores/links/linked-place.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { findLinkedPlace } from '@/services/links/linked-document.service'
import { positionFor } from '@/utils/links/links.helpers'

/** Goes to the place for which a link in another file has opened this document. */
export const useLinkedPlace = (
  document: OpenDocument,
  control: ViewportControl,
): void => {
  useEffect(() => {
    const { id } = document.record
    let isMounted = true
    const arrive = async (): Promise<void> => {
      const place = useLinkedPlaces.getState()[id]
      if (place === undefined) return
      setLinkedPlace(id, undefined)
      const found = await findLinkedPlace(document, place)
      if (found && isMounted)
        control.jumpTo(positionFor(found, control.scene(), document))
    }
    void arrive()
    const stop = useLinkedPlaces.subscribe(arrive)
    return () => {
      isMounted = false
      stop()
    }
  }, [document, control])
}
