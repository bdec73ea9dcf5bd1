import type { PageLink } from '@/@types/navigation'
import type { Matrix } from '@/@types/pdfium'
import type { Destinations } from '@/services/pdfium/navigation/destinations.service'
import {
  type Pointer,
  readFloats,
  readString,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'
import { transformBox } from '@/utils/pdfium/page-transform.helpers'

const URI_ACTION = 3

const listLinks = (runtime: Runtime, page: Pointer): Pointer[] =>
  withScratch(runtime, 8, (cursor) => {
    const links: Pointer[] = []
    while (runtime.FPDFLink_Enumerate(page, cursor, cursor + 4))
      links.push(runtime.pdfium.HEAPU32[cursor / 4 + 1])
    return links
  })

/** The page may belong to another handle of the same file, whose object numbers agree. */
export const extractLinks = (
  runtime: Runtime,
  openDestinations: () => Destinations,
  page: Pointer,
  transform: Matrix,
): PageLink[] =>
  listLinks(runtime, page).flatMap((link) => {
    const { handle, follow } = openDestinations()
    const { document } = handle
    const action = runtime.FPDFLink_GetAction(link)
    const target =
      action && runtime.FPDFAction_GetType(action) === URI_ACTION
        ? readString(runtime, 'utf8', (into, size) =>
            runtime.FPDFAction_GetURIPath(document, action, into, size),
          ).trim()
        : follow(link, action, () => runtime.FPDFLink_GetDest(document, link))
    if (!target) return []
    const edges = readFloats(runtime, 4, (into) =>
      runtime.FPDFLink_GetAnnotRect(link, into),
    )
    return [{ box: transformBox(transform, edges), target }]
  })
