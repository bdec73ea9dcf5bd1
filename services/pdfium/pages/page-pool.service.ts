import { LRUCache } from 'lru-cache'

import type { Outcome } from '@/@types/outcome'
import type { PageAddress } from '@/@types/pdf/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import { FEWEST_SLOTS } from '@/services/pdfium/pages/page-slots.service'
import type { Pointer, Runtime } from '@/services/pdfium/runtime.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

export interface LoadedPage {
  pointer: Pointer
  handle: Handle
}

export type PageUse = 'text' | 'any'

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

/**
 * Stands for glyphs and parsed objects, and renews the slots before they run out.
 * Text needs no glyphs, so it may use all the slots of a long file.
 */
const heldPerLoad = ({ slotCount }: Handle, use: PageUse): number =>
  HELD_LIMIT / Math.max(FEWEST_SLOTS, use === 'text' ? slotCount : 0)

/**
 * Keeps the last few pages parsed, so that a preview and the sharp picture share
 * the work. PDFium frees no stream until its document closes, so the pool also
 * opens the file afresh now and then.
 */
export const createPagePool = (
  runtime: Runtime,
  first: Handle,
  reopen: () => Handle,
): PagePool => {
  let handle = first
  /** An estimate of the bytes that PDFium holds for the pages used so far. */
  let held = 0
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
    held += Math.ceil(heldPerLoad(handle, use))
    const pointer = handle.loadPage(address)
    if (!pointer) return 0
    if (handle.form) runtime.FORM_OnAfterLoadPage(pointer, handle.form)
    pages.set(address.page, pointer)
    return pointer
  }

  return {
    handle: () => handle,
    withPage: (address, work, use) => {
      // One page can pass the limit alone, and must not be parsed for each tile.
      if (held >= HELD_LIMIT && !pages.has(address.page)) {
        close()
        handle = reopen()
        held = 0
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
