import { LRUCache } from 'lru-cache'

import type { Outcome } from '@/@types/outcome'
import type { PageAddress } from '@/@types/pdf/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import type { Pointer, Runtime } from '@/services/pdfium/runtime.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

export interface LoadedPage {
  pointer: Pointer
  handle: Handle
}

export type PageUse = keyof typeof HELD_PER_LOAD

export interface PagePool {
  /** Good until the next `withPage`. */
  handle: () => Handle
  withPage: <Value>(
    address: PageAddress,
    work: (loaded: LoadedPage) => Value,
    use: PageUse,
  ) => Outcome<Value, 'badPage'>
  close: () => void
}

const PAGES_KEPT = 3
const HELD_LIMIT = 24 * 2 ** 20
/** Stands for a page's parsed objects and, where it may be drawn, its glyphs. */
const HELD_PER_LOAD = { any: 48 * 2 ** 10, text: 6 * 2 ** 10 }

/**
 * Keeps the last few pages parsed, so that a preview and the sharp picture share
 * the work. PDFium frees no stream until its document closes, so the pool also
 * opens the file afresh now and then, which renews the slots too.
 */
export const createPagePool = (
  runtime: Runtime,
  first: Handle,
  reopen: () => Handle,
): PagePool => {
  let handle = first
  /** An estimate of the bytes that PDFium holds for the pages used so far. */
  let held = 0
  let loads = 0
  const pages = new LRUCache<number, Pointer>({
    max: PAGES_KEPT,
    dispose: (pointer) => {
      if (handle.form) runtime.FORM_OnBeforeClosePage(pointer, handle.form)
      runtime.FPDF_ClosePage(pointer)
    },
  })

  const close = (): void => {
    pages.clear()
    handle.close()
  }

  const load = (address: PageAddress, use: PageUse): Pointer => {
    held += HELD_PER_LOAD[use]
    loads++
    const pointer = handle.loadPage(address)
    if (!pointer) return 0
    if (handle.form) runtime.FORM_OnAfterLoadPage(pointer, handle.form)
    pages.set(address.page, pointer)
    return pointer
  }

  return {
    handle: () => handle,
    withPage: (address, work, use) => {
      const hasUsedSlots = handle.slotCount > 0 && loads >= handle.slotCount
      // One page can pass the limit alone, and must not be parsed for each tile.
      if ((held >= HELD_LIMIT || hasUsedSlots) && !pages.has(address.page)) {
        close()
        handle = reopen()
        held = loads = 0
      }
      const readBefore = handle.streamBytes()
      const pointer = pages.get(address.page) ?? load(address, use)
      const outcome = pointer
        ? succeed(work({ pointer, handle }))
        : refuse('badPage')
      held += handle.streamBytes() - readBefore
      return outcome
    },
    close,
  }
}
