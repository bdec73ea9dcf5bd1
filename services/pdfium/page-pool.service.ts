import { LRUCache } from 'lru-cache'

import type { PageAddress } from '@/@types/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import { SLOT_COUNT } from '@/services/pdfium/page-slots.service'
import type { Pointer, Runtime } from '@/services/pdfium/runtime.service'

/** A parsed page for one user at a time, since it holds one drawing's state. */
export interface BorrowedPage {
  pointer: Pointer
  handle: Handle
  giveBack: () => void
}

export interface PagePool {
  /** Good until the next `borrow`. */
  handle: () => Handle
  /** Null for a bad page. */
  borrow: (address: PageAddress) => BorrowedPage | null
  close: () => void
}

interface Opening {
  handle: Handle
  idle: LRUCache<number, Pointer>
  borrowed: number
  /** An estimate of the bytes that PDFium holds for pages drawn so far. */
  held: number
  retired: boolean
}

const PAGES_KEPT = 4
const HELD_LIMIT = 32 * 2 ** 20
/** Stands for glyphs and parsed objects, and renews the slots before they run out. */
const HELD_PER_USE = HELD_LIMIT / SLOT_COUNT

/**
 * Keeps the last few pages parsed, so that a preview and the sharp picture share
 * the work. PDFium frees no stream until its document closes, so the pool also
 * moves to a fresh opening of the file now and then.
 */
export const createPagePool = (
  runtime: Runtime,
  first: Handle,
  reopen: () => Handle,
): PagePool => {
  const begin = (handle: Handle): Opening => ({
    handle,
    idle: new LRUCache<number, Pointer>({
      max: PAGES_KEPT,
      dispose: (pointer, _, reason) => {
        if (reason !== 'delete') runtime.FPDF_ClosePage(pointer)
      },
    }),
    borrowed: 0,
    held: 0,
    retired: false,
  })
  const retire = (opening: Opening): void => {
    opening.retired = true
    while (opening.idle.size > 0) opening.idle.pop()
    if (opening.borrowed === 0) opening.handle.close()
  }
  let current = begin(first)

  return {
    handle: () => current.handle,
    borrow: (address) => {
      if (current.held >= HELD_LIMIT) {
        retire(current)
        current = begin(reopen())
      }
      const opening = current
      const { handle, idle } = opening
      const readBefore = handle.bytesRead()
      const kept = idle.get(address.page)
      if (kept) idle.delete(address.page)
      // Making room first lets the new page's pictures reuse the memory.
      else if (idle.size === PAGES_KEPT) idle.pop()
      const pointer = kept ?? handle.loadPage(address)
      if (!pointer) return null
      opening.borrowed++
      return {
        pointer,
        handle,
        giveBack: () => {
          opening.borrowed--
          opening.held += HELD_PER_USE + handle.bytesRead() - readBefore
          idle.set(address.page, pointer)
          if (opening.retired) retire(opening)
        },
      }
    },
    close: () => retire(current),
  }
}
