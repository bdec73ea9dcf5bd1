import {
  type Pointer,
  readString,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'

/**
 * PDFium's search for a name trusts the tree's order, and goes through a flat
 * list from its start. Its listing of all names does neither, but walks a deep
 * tree anew for each. So the names are listed only where the search fails or is slow.
 */
export interface NamedDestinations {
  /** The destination of an outline entry or a link, or 0. `search` is PDFium's own. */
  find: (owner: Pointer, action: Pointer, search: () => Pointer) => Pointer
  findByName: (name: string) => Pointer
  /** A name or string in any dictionary. Empty for another type, and null for no such key. */
  nameIn: (dictionary: Pointer, key: string) => string | null
  close: () => void
}

const SLOW_SEARCHES_MS = 50
/** What a name that is not in the tree may cost, once for each opening. */
const LONGEST_LISTING_MS = 2000
const NAME_BYTES = 2048

export const createNamedDestinations = (
  runtime: Runtime,
  document: Pointer,
): NamedDestinations => {
  const scrap = runtime.FPDF_CreateNewDocument()
  const scrapPage = runtime.FPDFPage_New(scrap, 0, 1, 1)
  const listed = new Map<string, Pointer>()
  let count: number | undefined
  let next = 0
  let searchingMs = 0
  let listingMs = 0

  /** Only annotations have a getter for any key, and any dictionary passes for a link. */
  const nameIn = (dictionary: Pointer, key: string): string | null => {
    const annotation = runtime.FPDFLink_GetAnnot(scrapPage, dictionary)
    const name = runtime.FPDFAnnot_HasKey(annotation, key)
      ? readString(runtime, 'utf16', (into, size) =>
          runtime.FPDFAnnot_GetStringValue(annotation, key, into, size),
        )
      : null
    runtime.FPDFPage_CloseAnnot(annotation)
    return name
  }

  const listNext = (): void =>
    withScratch(runtime, 4 + NAME_BYTES, (size) => {
      runtime.pdfium.HEAPU32[size / 4] = NAME_BYTES
      const found = runtime.FPDF_GetNamedDest(document, next++, size + 4, size)
      const name = runtime.pdfium.UTF16ToString(size + 4)
      if (found && name && !listed.has(name)) listed.set(name, found)
    })

  const listWhile = (isWanted: () => boolean): void => {
    count ??= runtime.FPDF_CountNamedDests(document)
    while (next < count && isWanted()) {
      const start = performance.now()
      listNext()
      listingMs += performance.now() - start
    }
  }

  const lookUp = (name: string, search: () => Pointer): Pointer => {
    const known = listed.get(name)
    if (known) return known

    const start = performance.now()
    const found = search()
    searchingMs += performance.now() - start
    if (!found)
      listWhile(() => !listed.has(name) && listingMs < LONGEST_LISTING_MS)
    else if (searchingMs > SLOW_SEARCHES_MS)
      listWhile(() => listingMs < searchingMs - SLOW_SEARCHES_MS)
    return found || (listed.get(name) ?? 0)
  }

  return {
    nameIn,
    find: (owner, action, search) => {
      const name = nameIn(owner, 'Dest') ?? nameIn(action, 'D')
      return name ? lookUp(name, search) : search()
    },
    findByName: (name) =>
      // The binding copies the name to PDFium's small stack.
      name.length > NAME_BYTES
        ? 0
        : lookUp(name, () => runtime.FPDF_GetNamedDestByName(document, name)),
    close: () => {
      runtime.FPDF_ClosePage(scrapPage)
      runtime.FPDF_CloseDocument(scrap)
    },
  }
}
