import type { StoredPath } from '@/@types/files'

export const namesIn = (path: StoredPath): string[] =>
  path.split('/').filter(Boolean)

export const nullIfMissing = (error: unknown): null => {
  if (error instanceof DOMException && error.name === 'NotFoundError')
    return null
  throw error
}

// Each step down is a call to the browser, which costs as much as reading a small
// file. These two folders are never removed, so their handles are kept.
let root: FileSystemDirectoryHandle | undefined
let library: FileSystemDirectoryHandle | undefined

export const folderAt = async (
  names: string[],
  create = false,
): Promise<FileSystemDirectoryHandle> => {
  let folder = (root ??= await navigator.storage.getDirectory())
  for (const name of names)
    folder =
      folder === root && name === 'library'
        ? (library ??= await folder.getDirectoryHandle(name, { create }))
        : await folder.getDirectoryHandle(name, { create })
  return folder
}

export const locate = async (
  path: StoredPath,
  create = false,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> => {
  const names = namesIn(path)
  return {
    parent: await folderAt(names.slice(0, -1), create),
    name: names[names.length - 1],
  }
}

/** Makes the file in the browser's private file system, with its folders. */
export const createFile = async (
  path: StoredPath,
): Promise<FileSystemFileHandle> => {
  const { parent, name } = await locate(path, true)
  return parent.getFileHandle(name, { create: true })
}

/** A file is empty until its writer closes, and counts as none meanwhile. */
export const writtenFile = async (path: StoredPath): Promise<File | null> => {
  const file = await locate(path)
    .then(({ parent, name }) => parent.getFileHandle(name))
    .then((handle) => handle.getFile())
    .catch(nullIfMissing)
  return file?.size ? file : null
}
