import { create } from 'zustand'

import type { RemotePlace } from '@/@types/pdf/navigation'

/** By document, where a link from another file wants it to go once it is open. */
export const useLinkedPlaces = create<Record<string, RemotePlace | undefined>>(
  () => ({}),
)

export const setLinkedPlace = (documentId: string, place?: RemotePlace): void =>
  useLinkedPlaces.setState({ [documentId]: place }, true)
