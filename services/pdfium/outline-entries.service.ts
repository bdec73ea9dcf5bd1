import type { OutlineEntry } from '@/@types/navigation'
import type { Destinations } from '@/services/pdfium/destinations.service'
import {
  type Pointer,
  readString,
  type Runtime,
} from '@/services/pdfium/runtime.service'

const titleOf = (runtime: Runtime, item: Pointer): string =>
  readString(runtime, 'utf16', (into, size) =>
    runtime.FPDFBookmark_GetTitle(item, into, size),
  )
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()

/** Lists each entry once, so an outline that loops ends where it meets itself. */
export const extractOutline = (
  runtime: Runtime,
  { handle, follow }: Destinations,
): OutlineEntry[] => {
  const { document } = handle
  const first = runtime.FPDFBookmark_GetFirstChild(document, 0)
  // PDFium would otherwise search the page tree afresh for every entry.
  if (first) handle.walkTo(handle.pageCount - 1)

  const entries: OutlineEntry[] = []
  const seen = new Set<Pointer>([0])
  const pending = [{ item: first, depth: 0 }]
  for (let next = pending.pop(); next; next = pending.pop()) {
    const { item, depth } = next
    if (seen.has(item)) continue
    seen.add(item)
    entries.push({
      title: titleOf(runtime, item),
      depth,
      destination: follow(item, runtime.FPDFBookmark_GetAction(item), () =>
        runtime.FPDFBookmark_GetDest(document, item),
      ),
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
