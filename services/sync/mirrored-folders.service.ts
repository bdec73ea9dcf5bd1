import type { DocumentRecord } from '@/@types/library'
import { allDocuments } from '@/controllers/stores/documents.store'
import {
  createFolder,
  findFolder,
  removeFolder,
  useFoldersStore,
} from '@/controllers/stores/folders.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { trailTo } from '@/utils/library/folder-tree.helpers'

/**
 * An id made from the server's name finds the folder again after a rename or a move.
 * It holds no `%`, since the router decodes a parameter twice.
 */
const mirrorId = (parentId: string | null, name: string): string =>
  `${parentId ?? ''}/${encodeURIComponent(name).replaceAll('%', '=')}`

const isMadeBySync = (folderId: string): boolean => folderId.includes('/')

const findChild = (parentId: string | null, name: string): string | undefined =>
  (
    findFolder(mirrorId(parentId, name)) ??
    Object.values(useFoldersStore.getState()).find(
      (one) => one.parentId === parentId && one.name === name,
    )
  )?.id

const composed = (names: string[]): string[] =>
  names.map((name) => name.normalize('NFC'))

/** The Library folder for a remote subfolder, or undefined where there is none. */
export const findMirror = (
  targetId: string | null,
  names: string[],
): string | null | undefined =>
  composed(names).reduce<string | null | undefined>(
    (parentId, name) =>
      parentId === undefined ? undefined : findChild(parentId, name),
    targetId,
  )

/** The Library folder for a remote subfolder, made where it is missing. */
export const mirrorFolders = (
  targetId: string | null,
  names: string[],
): string | null =>
  composed(names).reduce<string | null>(
    (parentId, name) =>
      findChild(parentId, name) ??
      createFolder(name, parentId, mirrorId(parentId, name)).id,
    targetId,
  )

/** Removes the folders that sync made for documents which have left them empty. */
export const removeEmptyMirrors = (
  moved: Pick<DocumentRecord, 'folderId'>[],
  targetId: string | null,
): void => {
  if (moved.length === 0) return
  const folders = useFoldersStore.getState()
  const withParents = (ids: (string | null)[]): Set<string> =>
    new Set(
      [...new Set(ids)]
        .flatMap((id) => trailTo(folders, id))
        .map(({ id }) => id),
    )
  const left = withParents(moved.map(({ folderId }) => folderId))
  const items = [
    ...allDocuments(),
    ...Object.values(useNotebooksStore.getState()),
  ]
  const needed = withParents([
    targetId,
    ...items.map(({ folderId }) => folderId),
    ...Object.keys(folders).filter((id) => !left.has(id) || !isMadeBySync(id)),
  ])
  for (const id of left) if (!needed.has(id)) removeFolder(id)
}
