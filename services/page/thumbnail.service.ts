import { fromByteArray, toByteArray } from 'base64-js'
import { LRUCache } from 'lru-cache'

import type { EngineFile, GetPriority, Thumbnail } from '@/@types/engine'
import type { PictureAddress, StoredPath } from '@/@types/files'
import type { PageProblem } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import {
  type CacheEntry,
  documentCache,
} from '@/services/cache/document-cache.service'
import { findPageMeasurer } from '@/services/documents/open-files.service'
import { engine } from '@/services/engine/engine.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { createSharedWork } from '@/utils/engine/shared-work.helpers'
import { jpegUri } from '@/utils/page/page-pixels.helpers'

export type ThumbnailAddress = PictureAddress & { isDamaged?: boolean }

/** A Letter page comes out 360 pixels wide. */
const PIXEL_COUNT = 168_000
const PAGES_ON_A_SHELF = 64
/** Raise it when stored thumbnails must be drawn again. */
const THUMBNAIL_VERSION = 2

const recent = new LRUCache<string, Thumbnail>({ max: 48 })
const joinDrawing = createSharedWork<Outcome<Thumbnail, PageProblem>>()

const keyOf = (path: StoredPath, page: number): string => `${path}#${page}`

const entryOf = (path: StoredPath, page: number): CacheEntry => ({
  file: path,
  shelf: `thumbnails${THUMBNAIL_VERSION}-${Math.floor(page / PAGES_ON_A_SHELF)}`,
  name: `${page}.jpg`,
})

const inMemory = ({ jpeg, isDamaged }: Thumbnail): ThumbnailAddress => ({
  uri: jpegUri(jpeg),
  isDamaged,
  release: () => {},
})

const draw = async (
  file: EngineFile,
  page: number,
  getPriority: GetPriority,
): Promise<Outcome<Thumbnail, PageProblem>> => {
  const located = await findPageMeasurer(file.path)?.locate(page, getPriority)
  if (located?.ok === false) return located
  const size = located?.value
  const drawn = await engine.call(
    file,
    'thumbnail',
    { page, objectNumber: size?.objectNumber, size, pixelCount: PIXEL_COUNT },
    getPriority,
  )
  if (!drawn.ok) return drawn
  if (drawn.value === null) return refuse('badPage')
  recent.set(keyOf(file.path, page), drawn.value)
  const { jpeg, isDamaged } = drawn.value
  // A stored thumbnail stands for a sound page.
  if (file.password === undefined && !isDamaged)
    void documentCache.write(entryOf(file.path, page), toByteArray(jpeg))
  return succeed(drawn.value)
}

const drawOnce: typeof draw = (file, page, getPriority) =>
  joinDrawing(keyOf(file.path, page), getPriority, (joint) =>
    draw(file, page, joint),
  )

export const recallThumbnail = (
  path: StoredPath,
  page: number,
): ThumbnailAddress | undefined => {
  const remembered = recent.get(keyOf(path, page))
  return remembered && inMemory(remembered)
}

/** From memory, from the disk or else from the engine. A protected file's stay in memory. */
export const findThumbnail = async (
  file: EngineFile,
  page: number,
  getPriority: GetPriority,
): Promise<Outcome<ThumbnailAddress, PageProblem>> => {
  const remembered = recallThumbnail(file.path, page)
  if (remembered) return succeed(remembered)
  const stored = await documentCache.addressOf(entryOf(file.path, page))
  if (stored) return succeed(stored)
  const drawn = await drawOnce(file, page, getPriority)
  return drawn.ok ? succeed(inMemory(drawn.value)) : drawn
}

/** Brings a thumbnail into memory, for a page that is about to mount. */
export const prefetchThumbnail = async (
  file: EngineFile,
  page: number,
  getPriority: GetPriority,
): Promise<ThumbnailAddress | undefined> => {
  const key = keyOf(file.path, page)
  if (!recent.has(key)) {
    const stored = await documentCache.read(entryOf(file.path, page))
    if (stored)
      recent.set(key, { jpeg: fromByteArray(stored), isDamaged: false })
    else await drawOnce(file, page, getPriority)
  }
  return recallThumbnail(file.path, page)
}

export const forgetRecentThumbnails = (path: StoredPath): void => {
  for (const key of [...recent.keys()])
    if (key.startsWith(`${path}#`)) recent.delete(key)
}
