import { randomUUID } from 'expo-crypto'

import type {
  NotebookPage,
  PaperSize,
  PhotoTarget,
  PreparedPhoto,
} from '@/@types/notebook'
import type { Outcome } from '@/@types/outcome'
import { PAPERS } from '@/constants/notebook'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { fileStore } from '@/services/files/file-store.service'
import {
  changeWithCleanup,
  photoFolder,
} from '@/services/notebook/notebook-cleanup.service'
import { insertPages } from '@/services/notebook/notebook-pages.service'
import { recordNotebook } from '@/services/notebook/notebooks.service'
import { photoSource } from '@/services/notebook/photo-source.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { childPath, UNWATCHED } from '@/utils/files/stored-file.helpers'
import { photoPageSize } from '@/utils/notebook/notebook-page.helpers'

interface AddedPhotos {
  /** Null where no page was added. */
  notebookId: string | null
  /** How many were left out, being damaged or no pictures at all. */
  unreadable: number
}

const storePhoto = async (
  notebookId: string,
  paperSize: PaperSize,
  photo: PreparedPhoto,
): Promise<NotebookPage> => {
  const id = randomUUID()
  const name = `${id}.${photo.extension}`
  const imageUri = childPath(photoFolder(notebookId), name)
  await fileStore.writeAll(imageUri, photo.bytes)
  const size = photoPageSize(photo, PAPERS[paperSize])
  return { id, template: 'blank', imageUri, ...size }
}

/**
 * Adds each readable photo's pages at the end. Progress counts photos, not
 * bytes. A refusal leaves nothing behind.
 */
export const addPhotoPages = (
  target: PhotoTarget,
  uris: string[],
  { signal, onProgress } = UNWATCHED,
): Promise<Outcome<AddedPhotos, 'notSaved' | 'cancelled'>> => {
  const isNew = typeof target !== 'string'
  const id = isNew ? randomUUID() : target
  const add = async (): Promise<AddedPhotos> => {
    const details = isNew ? target : findNotebook(id)
    if (!details) throw new Error('The notebook has been deleted')
    const pages: NotebookPage[] = []
    let unreadable = 0
    for (const [done, uri] of uris.entries()) {
      onProgress(done)
      const parts = await photoSource.prepare(uri).catch(() => [])
      if (signal.aborted) throw new Error('Cancelled')
      if (parts.length === 0) unreadable += 1
      for (const part of parts)
        pages.push(await storePhoto(id, details.paperSize, part))
    }
    if (pages.length === 0) return { notebookId: null, unreadable }
    await (isNew ? recordNotebook(id, details, pages) : insertPages(id, pages))
    return { notebookId: id, unreadable }
  }
  return changeWithCleanup(id, add)
    .then(succeed, () => refuse(signal.aborted ? 'cancelled' : 'notSaved'))
    .finally(() => uris.forEach(photoSource.release))
}
