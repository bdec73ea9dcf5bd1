import Fuse from 'fuse.js'

import type {
  Activity,
  DocumentRecord,
  Folders,
  LibraryItem,
  LibrarySort,
} from '@/@types/library'
import type { NotebookRecord } from '@/@types/notebook'
import {
  liesWithin,
  nameOrder,
  placeOf,
} from '@/utils/library/folder-tree.helpers'

/** The share of a word's letters that may be wrong. */
const SLIPS = 0.34
/** Fuse cuts a longer word into pieces, and is content when any one of them matches. */
const LONGEST_PIECE = 32

export const listItems = (
  folders: Folders,
  documents: DocumentRecord[],
  notebooks: NotebookRecord[],
): LibraryItem[] => {
  const counts = new Map<string | null, number>()
  for (const id of [
    ...Object.values(folders).map(({ parentId }) => parentId),
    ...[...documents, ...notebooks].map(({ folderId }) => folderId),
  ])
    counts.set(id, (counts.get(id) ?? 0) + 1)

  const listing = ({
    id,
    title,
    folderId,
    modifiedAt,
  }: DocumentRecord | NotebookRecord): Omit<LibraryItem, 'kind'> => ({
    id,
    title,
    folderId: placeOf(folders, folderId),
    modifiedAt,
  })
  return [
    ...Object.values(folders).map(
      ({ id, name, parentId, createdAt }): LibraryItem => ({
        kind: 'folder',
        id,
        title: name,
        folderId: placeOf(folders, parentId),
        modifiedAt: createdAt,
        itemCount: counts.get(id) ?? 0,
      }),
    ),
    ...documents.map((record): LibraryItem => ({
      ...listing(record),
      kind: 'document',
      record,
    })),
    ...notebooks.map((record): LibraryItem => ({
      ...listing(record),
      kind: 'notebook',
      record,
    })),
  ]
}

/** An item with what the user has done in it. Its last page counts from 0. */
export const withActivity = (
  item: LibraryItem,
  { openedAt, annotatedAt = 0 }: Activity,
  lastPage: number | undefined,
): LibraryItem => {
  const pageCount = item.kind === 'document' && item.record.pageCount
  return {
    ...item,
    modifiedAt: Math.max(item.modifiedAt, annotatedAt),
    openedAt: openedAt ?? (lastPage === undefined ? undefined : 0),
    readShare:
      lastPage && pageCount
        ? Math.min(1, Math.max(0.01, (lastPage + 1) / pageCount))
        : undefined,
  }
}

/** Everything at any depth below a folder. */
export const itemsWithin = (
  items: LibraryItem[],
  folders: Folders,
  outerId: string,
): LibraryItem[] =>
  items.filter(({ folderId }) => liesWithin(folders, folderId, outerId))

/** Folders come first. By date, the newest leads, as it does among those never opened. */
export const sortItems = (
  items: LibraryItem[],
  sort: LibrarySort,
  language: string,
): LibraryItem[] => {
  const byName = sort === 'name' ? nameOrder(language) : undefined
  return [...items].sort(
    (a, b) =>
      Number(b.kind === 'folder') - Number(a.kind === 'folder') ||
      byName?.(a.title, b.title) ||
      (sort === 'opened' && (b.openedAt ?? -1) - (a.openedAt ?? -1)) ||
      b.modifiedAt - a.modifiedAt ||
      (a.id < b.id ? -1 : 1),
  )
}

/** Overlapping pieces that cover a word, measured as Fuse will spell it. */
const piecesOf = (typed: string): string[] => {
  const word = typed.toLowerCase().normalize('NFD').replaceAll('ß', 'ss')
  const pieces = [word.slice(-LONGEST_PIECE)]
  for (let end = LONGEST_PIECE; end < word.length; end += LONGEST_PIECE / 2)
    pieces.push(word.slice(end - LONGEST_PIECE, end))
  return pieces
}

export interface FoundTitles {
  items: LibraryItem[]
  /** The items are near misses only. */
  areSimilar: boolean
}

/** The titles that hold every word, in any order. Near misses count only where none does. */
export const searchTitles = (
  items: LibraryItem[],
  query: string,
): FoundTitles => {
  const pieces = query.trim().split(/\s+/).flatMap(piecesOf)
  const search = (threshold: number): LibraryItem[] =>
    new Fuse(items, {
      keys: ['title'],
      threshold,
      ignoreLocation: true,
      ignoreDiacritics: true,
      shouldSort: false,
    })
      .search({ $and: pieces.map((title) => ({ title })) })
      .map(({ item }) => item)
  const exact = search(0)
  if (exact.length > 0) return { items: exact, areSimilar: false }
  const similar = search(SLIPS)
  return { items: similar, areSimilar: similar.length > 0 }
}
