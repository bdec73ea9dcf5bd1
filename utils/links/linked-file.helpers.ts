import type { DocumentRecord, Folders } from '@/@types/library'
import { leastBy } from '@/utils/common/rect.helpers'
import { titleFromFileName } from '@/utils/files/pdf-file.helpers'

const ABSOLUTE_PATH = /^([\\/]|[a-z]+:)/i

/** Writers leave a name plain, percent-encode it, or store its UTF-8 as single bytes. */
const decoded = (name: string): string => {
  try {
    return decodeURIComponent(
      name.replace(
        /[\x80-\xff]/g,
        (byte) => `%${byte.charCodeAt(0).toString(16)}`,
      ),
    )
  } catch {
    return name
  }
}

const partsOf = (path: string): string[] =>
  path.split(/[\\/]/).filter((part) => part !== '' && part !== '.')

const keyOf = (name: string): string =>
  titleFromFileName(decoded(name)).toLowerCase()

export const linkedFileName = (path: string): string =>
  decoded(partsOf(path).at(-1) ?? path)

/**
 * The document with the file's name. Among namesakes it is the one in the folder
 * that the path names, or else beside the linking document, or else the newest.
 */
export const findLinkedDocument = (
  path: string,
  from: DocumentRecord,
  documents: DocumentRecord[],
  folders: Folders,
): DocumentRecord | undefined => {
  const [name = '', folderName] = partsOf(path).reverse()
  const wanted = keyOf(name)
  const isInNamedFolder = ({ folderId }: DocumentRecord): boolean => {
    if (folderName === undefined) return false
    if (folderName === '..')
      return folderId === folders[from.folderId ?? '']?.parentId
    return keyOf(folders[folderId ?? '']?.name ?? '') === keyOf(folderName)
  }
  // "../two/index.pdf" is another volume, even if this one is "index.pdf" too.
  const leadsAway = folderName !== undefined && !ABSOLUTE_PATH.test(path)
  const namesakes = documents
    .filter(({ title, firstTitle = title }) =>
      [title, firstTitle].some((known) => keyOf(known) === wanted),
    )
    .filter((one) => one.id !== from.id || !leadsAway || isInNamedFolder(one))
    .sort((one, other) => other.createdAt - one.createdAt)
  return leastBy(namesakes, (one) => {
    if (isInNamedFolder(one)) return 0
    if (one.id === from.id) return 1
    return one.folderId === from.folderId ? 2 : 3
  })
}
