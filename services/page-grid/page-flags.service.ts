import { flushStrokes } from '@/services/ink/strokes.service'
import { select } from '@/services/storage/database.service'

export type PageFlag = 'bookmark' | 'mark' | 'ink'

/** The pages that hold something of the user's, in reading order. */
export type PageFlags = Map<number, PageFlag[]>

export const readPageFlags = async (documentId: string): Promise<PageFlags> => {
  await flushStrokes()
  const rows = await select<{ page: number; flag: PageFlag }>(
    `SELECT page, 'bookmark' AS flag FROM bookmarks WHERE documentId = ?
     UNION SELECT DISTINCT pageIndex, 'mark' FROM markups WHERE documentId = ?
     UNION SELECT DISTINCT pageIndex, 'ink' FROM strokes WHERE ownerId = ?
     ORDER BY page, flag`,
    documentId,
    documentId,
    documentId,
  )
  const flags: PageFlags = new Map()
  for (const { page, flag } of rows)
    flags.set(page, [...(flags.get(page) ?? []), flag])
  return flags
}
