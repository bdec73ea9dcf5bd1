import type { Destination } from '@/@types/navigation'
import type { Handle } from '@/services/pdfium/handle.service'
import { createNamedDestinations } from '@/services/pdfium/navigation/named-destinations.service'
import type { PageGeometry } from '@/services/pdfium/pages/page-geometry.service'
import {
  type Pointer,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'
import { transformPlace } from '@/utils/pdfium/page-transform.helpers'

/** Follows what an outline entry or a link points at. */
export interface Destinations {
  /** Has no page slots, so that PDFium's page indexes are the true ones. */
  handle: Handle
  /** Null for a broken destination, and for one in another file. */
  follow: (
    owner: Pointer,
    action: Pointer,
    search: () => Pointer,
  ) => Destination | null
  close: () => void
}

const GO_TO = 1
const VIEW = { xyz: 1, fitH: 3, fitV: 4, fitR: 5, fitBH: 7, fitBV: 8 }
const SCRATCH_WORDS = 6
/** In points. Writers round a page's edge, and many give its foot for no place at all. */
const EDGE = 1

/** The left and top edges that a destination asks for, in user space. */
const edgesOf = (
  runtime: Runtime,
  destination: Pointer,
): Omit<Destination, 'page'> =>
  withScratch(runtime, SCRATCH_WORDS * 4, (at) => {
    const float = (word: number): number =>
      runtime.pdfium.HEAPF32[at / 4 + word]
    const isSet = (word: number): boolean =>
      runtime.pdfium.HEAPU32[at / 4 + word] !== 0
    const words = [at, at + 4, at + 8, at + 12, at + 16, at + 20] as const
    if (runtime.FPDFDest_GetLocationInPage(destination, ...words))
      return { x: isSet(0) ? float(3) : null, y: isSet(1) ? float(4) : null }

    // PDFium gives 0 for an edge that the file leaves open.
    switch (runtime.FPDFDest_GetView(destination, at + 16, at)) {
      // The call above refuses one that is cut short.
      case VIEW.xyz:
        return { x: float(0) || null, y: float(1) || null }
      case VIEW.fitH:
      case VIEW.fitBH:
        return { x: null, y: float(0) || null }
      case VIEW.fitV:
      case VIEW.fitBV:
        return { x: float(0) || null, y: null }
      case VIEW.fitR:
        return { x: float(0), y: Math.max(float(1), float(3)) || null }
      default:
        return { x: null, y: null }
    }
  })

/** A coordinate past the page says nothing about it, and is left open. */
const onPage = (value: number | null, side: number): number | null =>
  value !== null && value < side - EDGE ? value : null

export const createDestinations = (
  runtime: Runtime,
  handle: Handle,
  geometry: PageGeometry,
): Destinations => {
  const named = createNamedDestinations(runtime, handle.document)

  const placeOf = (destination: Pointer): Destination | null => {
    const page = runtime.FPDFDest_GetDestPageIndex(handle.document, destination)
    if (page < 0 || page >= handle.pageCount) return null
    const edges = edgesOf(runtime, destination)
    const transform =
      (edges.x !== null || edges.y !== null) &&
      geometry.transformAt(handle, page)
    if (!transform) return { page, x: null, y: null }
    const { x, y } = transformPlace(transform, edges)
    const { width, height } = geometry.measure(handle, page)
    return { page, x: onPage(x, width), y: onPage(y, height) }
  }

  return {
    handle,
    follow: (owner, action, search) => {
      if (action && runtime.FPDFAction_GetType(action) > GO_TO) return null
      const destination = named.find(owner, action, search)
      return destination ? placeOf(destination) : null
    },
    close: () => {
      named.close()
      handle.close()
    },
  }
}
