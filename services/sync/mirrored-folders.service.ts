import {
  createFolder,
  findFolder,
  useFoldersStore,
} from '@/controllers/stores/folders.store'

const mirrorFolder = (parentId: string | null, remoteName: string): string => {
  const name = remoteName.normalize('NFC')
  // An id made from the server's name finds the folder again after a rename or a move.
  // It holds no `%`, since the router decodes a parameter twice.
  const id = `${parentId ?? ''}/${encodeURIComponent(name).replaceAll('%', '=')}`
  const folder =
    findFolder(id) ??
    Object.values(useFoldersStore.getState()).find(
      (one) => one.parentId === parentId && one.name === name,
    ) ??
    createFolder(name, parentId, id)
  return folder.id
}

/** The Library folder for a remote subfolder, made where it is missing. */
export const mirrorFolders = (
  targetId: string | null,
  names: string[],
): string | null => names.reduce<string | null>(mirrorFolder, targetId)
