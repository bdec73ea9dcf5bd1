import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'

import type { PictureAddress, StoredPath } from '@/@types/files'
import { fileStore } from '@/services/files/file-store.service'
import { recordTable } from '@/services/storage/key-value.service'

const ROOT = 'cache/documents'
const SHELF_LIMIT = 3000
const BYTE_LIMIT = 192 * 2 ** 20
const LONGEST_TURN_MS = 16

/**
 * Something made from one version of a file. Entries of one shelf share a
 * folder and are evicted together, so a shelf should stay below a few megabytes.
 */
export interface CacheEntry {
  file: StoredPath
  shelf: string
  name: string
}

interface DocumentCache {
  /** Answers without touching the disk. The system may still have removed the entry. */
  has: (entry: CacheEntry) => boolean
  read: (entry: CacheEntry) => Promise<Uint8Array | null>
  readText: (entry: CacheEntry) => Promise<string | null>
  addressOf: (entry: CacheEntry) => Promise<PictureAddress | null>
  /** Never fails: what does not fit on the disk is made again when needed. */
  write: (entry: CacheEntry, bytes: Uint8Array) => Promise<void>
  writeText: (entry: CacheEntry, text: string) => Promise<void>
  /** Removes one shelf of a file, or else all of them. */
  drop: (file: StoredPath, shelf?: string) => Promise<void>
  /** Throws where something could not be removed. */
  clear: () => Promise<void>
  sizeBytes: () => number
}

interface Shelf {
  writtenAt: number
  bytesByName: Record<string, number>
}

const folderOf = (file: StoredPath): string => file.replace(/^library\//, '')
const idOf = ({ file, shelf }: CacheEntry): string =>
  `${folderOf(file)}/${shelf}`
export const pathOf = (entry: CacheEntry): StoredPath =>
  `${ROOT}/${idOf(entry)}/${entry.name}`

/** A ledger in MMKV counts the files, since listing thousands would stall a scroll. */
export const createDocumentCache = (byteLimit: number): DocumentCache => {
  const ledger = recordTable<Shelf>('cache')
  let loaded: LRUCache<string, Shelf> | undefined
  const evicted: string[] = []

  /** In order, so that no write outlives the removal that follows it. */
  const change = pLimit(1)

  const shelves = (): LRUCache<string, Shelf> => {
    if (loaded) return loaded
    loaded = new LRUCache<string, Shelf>({
      max: SHELF_LIMIT,
      maxSize: byteLimit,
      sizeCalculation: ({ bytesByName }) =>
        Object.values(bytesByName).reduce((sum, bytes) => sum + bytes) || 1,
      dispose: (_shelf, id, reason) => {
        if (reason === 'set') return
        ledger.remove(id)
        if (reason === 'evict') evicted.push(id)
      },
    })
    const stored = Object.entries(ledger.all())
    stored.sort(([, a], [, b]) => a.writtenAt - b.writtenAt)
    for (const [id, shelf] of stored) loaded.set(id, shelf)
    return loaded
  }

  const has = (entry: CacheEntry): boolean =>
    (loaded ?? ledger).get(idOf(entry))?.bytesByName[entry.name] !== undefined

  const removeFolder = (prefix: string): Promise<void> =>
    change(() => {
      for (const id of [...shelves().keys()])
        if (`${id}/`.startsWith(prefix)) shelves().delete(id)
      return fileStore.remove(`${ROOT}/${prefix}`)
    })

  const store = async (entry: CacheEntry, bytes: Uint8Array): Promise<void> => {
    // The file comes first, so the ledger never lists one that a crash cut short.
    await fileStore.writeAll(pathOf(entry), bytes)
    const id = idOf(entry)
    const shelf = {
      writtenAt: Date.now(),
      bytesByName: {
        ...shelves().get(id)?.bytesByName,
        [entry.name]: bytes.length,
      },
    }
    ledger.put(id, shelf)
    shelves().set(id, shelf)
    for (const old of evicted.splice(0))
      await fileStore.remove(`${ROOT}/${old}`)
  }

  const write: DocumentCache['write'] = (entry, bytes) =>
    change(() =>
      store(entry, bytes).catch(() => fileStore.remove(pathOf(entry))),
    ).catch(() => {})

  const clear = async (): Promise<void> => {
    let restedAt = performance.now()
    for (const id of [...shelves().keys()]) {
      await fileStore.remove(`${ROOT}/${id}`)
      shelves().delete(id)
      if (performance.now() - restedAt < LONGEST_TURN_MS) continue
      // A phone deletes synchronously, so touches need a turn in between.
      await new Promise((resolve) => setTimeout(resolve))
      restedAt = performance.now()
    }
    await fileStore.remove(`${ROOT}/`)
  }

  return {
    has,
    read: async (entry) =>
      has(entry) ? fileStore.readAll(pathOf(entry)).catch(() => null) : null,
    readText: async (entry) =>
      has(entry) ? fileStore.readText(pathOf(entry)).catch(() => null) : null,
    addressOf: async (entry) =>
      has(entry) ? fileStore.addressOf(pathOf(entry)).catch(() => null) : null,
    write,
    writeText: (entry, text) => write(entry, new TextEncoder().encode(text)),
    drop: (file, shelf) =>
      removeFolder(`${folderOf(file)}/${shelf ? `${shelf}/` : ''}`).catch(
        () => {},
      ),
    clear: () => change(clear),
    sizeBytes: () => shelves().calculatedSize,
  }
}

/** Page sizes, thumbnails and whatever else can be made again from a file. */
export const documentCache = createDocumentCache(BYTE_LIMIT)
