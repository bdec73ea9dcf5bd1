import { useEffect } from 'react'

import type { InkSheet } from '@/@types/ink'
import { holdSheet } from '@/services/ink/shown-ink.service'

/** Keeps a sheet's strokes in the ink store for the component's life. */
export const usePageStrokes = ({ ownerId, pageIndex }: InkSheet): void =>
  useEffect(() => holdSheet({ ownerId, pageIndex }), [ownerId, pageIndex])
