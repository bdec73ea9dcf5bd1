import { LRUCache } from 'lru-cache'

import type { Matrix, Size } from '@/@types/geometry'
import type {
  Destination,
  LinkAction,
  RemotePlace,
} from '@/@types/pdf/navigation'
import { NAMED_ACTIONS } from '@/constants/links'
import type { Handle } from '@/services/pdfium/handle.service'
import { createNamedDestinations } from '@/services/pdfium/navigation/named-destinations.service'
import type { PageGeometry } from '@/services/pdfium/pages/page-geometry.service'
import {
  type Pointer,
  readString,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'
import { hasPdfEnding } from '@/utils/files/pdf-file.helpers'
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
  /** For what `follow` finds no destination in. Undefined unless the reader can do it. */
  actionOf: (action: Pointer) => LinkAction | undefined
  /** Finds a place that another file names in this one. */
  resolve: (place: RemotePlace) => Destination | null
  close: () => void
}

const ACTION = { goTo: 1, goToRemote: 2, launch: 4 }
const VIEW = { xyz: 1, fitH: 3, fitV: 4, fitR: 5, fitBH: 7, fitBV: 8 }
const SCRATCH_WORDS = 6
/** In points. Writers round a page's edge, and many give its foot for no place at all. */
const EDGE = 1
const PAGES_KEPT = 1024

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

  const read = (destination: Pointer): Destination => ({
    page: runtime.FPDFDest_GetDestPageIndex(handle.document, destination),
    ...edgesOf(runtime, destination),
  })

  /** Many entries and links lead to one page. */
  const pages = new LRUCache<number, Size & { transform: Matrix | null }>({
    max: PAGES_KEPT,
    memoMethod: (page) => ({
      transform: geometry.transformAt(handle, page),
      ...geometry.measure(handle, page),
    }),
  })

  const inPagePoints = ({
    page,
    ...edges
  }: Destination): Destination | null => {
    if (page < 0 || page >= handle.pageCount) return null
    const frame = edges.x === null && edges.y === null ? null : pages.memo(page)
    if (!frame?.transform) return { page, x: null, y: null }
    const { x, y } = transformPlace(frame.transform, edges)
    return { page, x: onPage(x, frame.width), y: onPage(y, frame.height) }
  }

  const placeOf = (destination: Pointer): Destination | null =>
    destination ? inPagePoints(read(destination)) : null

  const remotePlaceOf = (action: Pointer): RemotePlace | null => {
    // PDFium would look the name up in this file.
    const name = named.nameIn(action, 'D')
    if (name) return name
    const destination = runtime.FPDFAction_GetDest(handle.document, action)
    const place = destination ? read(destination) : null
    return place && place.page >= 0 ? place : null
  }

  const actionOf = (action: Pointer): LinkAction | undefined => {
    if (!action) return undefined
    if (named.nameIn(action, 'S') === 'Named') {
      const name = named.nameIn(action, 'N')
      const known = NAMED_ACTIONS.find((one) => one === name)
      return known && { named: known }
    }
    const type = runtime.FPDFAction_GetType(action)
    const file = readString(runtime, 'utf8', (into, size) =>
      runtime.FPDFAction_GetFilePath(action, into, size),
    ).trim()
    if (type === ACTION.goToRemote && file)
      return { file, place: remotePlaceOf(action) }
    return type === ACTION.launch && hasPdfEnding(file)
      ? { file, place: null }
      : undefined
  }

  return {
    handle,
    actionOf,
    resolve: (place) =>
      typeof place === 'string'
        ? placeOf(named.findByName(place))
        : inPagePoints(place),
    follow: (owner, action, search) => {
      if (action && runtime.FPDFAction_GetType(action) > ACTION.goTo)
        return null
      return placeOf(named.find(owner, action, search))
    },
    close: () => {
      named.close()
      handle.close()
    },
  }
}
