import type { OutlineEntry } from '@/@types/pdf/navigation'
import type { Destinations } from '@/services/pdfium/navigation/destinations.service'
import {
  type Pointer,
  readString,
  type Runtime,
} from '@/services/pdfium/runtime.service'

/** Entries times pages, up to which a flat tree is searched faster than it is walked. */
const MOST_COMPARISONS = 1e8

const titleOf = (runtime: Runtime, item: Pointer): string =>
  readString(runtime, 'utf16', (into, size) =>
    runtime.FPDFBookmark_GetTitle(item, into, size),
  )
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()

/** Lists each entry once, so an outline that loops ends where it meets itself. */
export const extractOutline = (
  runtime: Runtime,
  { handle, follow, actionOf }: Destinations,
): OutlineEntry[] => {
  const { document } = handle
  const first = runtime.FPDFBookmark_GetFirstChild(document, 0)
  // Until it has walked the page tree, PDFium searches it afresh for every entry.
  const walksAfter = handle.isFlat
    ? Math.ceil(MOST_COMPARISONS / handle.pageCount)
    : 0

  const entries: OutlineEntry[] = []
  const seen = new Set<Pointer>([0])
  const pending = [{ item: first, depth: 0 }]
  for (let next = pending.pop(); next; next = pending.pop()) {
    const { item, depth } = next
    if (seen.has(item)) continue
    seen.add(item)
    if (entries.length === walksAfter) handle.walkTo(handle.pageCount - 1)
    const action = runtime.FPDFBookmark_GetAction(item)
    const destination = follow(item, action, () =>
      runtime.FPDFBookmark_GetDest(document, item),
    )
    entries.push({
      title: titleOf(runtime, item),
      depth,
      destination,
      ...(!destination && { action: actionOf(action) }),
    })
    pending.push(
      { item: runtime.FPDFBookmark_GetNextSibling(document, item), depth },
      {
        item: runtime.FPDFBookmark_GetFirstChild(document, item),
        depth: depth + 1,
      },
    )
  }
  return entries
}
