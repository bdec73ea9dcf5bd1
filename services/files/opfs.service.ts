import type { StoredPath } from '@/@types/files'

export const namesIn = (path: StoredPath): string[] =>
  path.split('/').filter(Boolean)

export const nullIfMissing = (error: unknown): null => {
  if (error instanceof DOMException && error.name === 'NotFoundError')
    return null
  throw error
}

export const folderAt = async (
  names: string[],
  create = false,
): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory()
  for (const name of names)
    folder = await folder.getDirectoryHandle(name, { create })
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
