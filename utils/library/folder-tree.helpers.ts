import type { FolderRecord, Folders } from '@/@types/library'

/** Where something shows: in its folder, or at the top if that folder is gone. */
export const placeOf = (
  folders: Folders,
  folderId: string | null,
): string | null => (folderId && folders[folderId] ? folderId : null)

/** The folders from the top down to this one. */
export const trailTo = (
  folders: Folders,
  folderId: string | null,
): FolderRecord[] => {
  const trail: FolderRecord[] = []
  for (
    let id = placeOf(folders, folderId);
    id;
    id = placeOf(folders, folders[id].parentId)
  )
    trail.unshift(folders[id])
  return trail
}

/** Whether a folder is `outerId` itself, or lies at any depth below it. */
export const liesWithin = (
  folders: Folders,
  folderId: string | null,
  outerId: string,
): boolean => trailTo(folders, folderId).some(({ id }) => id === outerId)

/** The order of a language's dictionary, with 2 before 10. */
export const nameOrder = (
  language: string,
): ((a: string, b: string) => number) => {
  const collator = new Intl.Collator(language, { numeric: true })
  return (a, b) => collator.compare(a, b)
}
