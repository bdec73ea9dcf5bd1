import type { StoredPath } from '@/@types/files'

/**
 * A document takes its id from its first file's name, so that the file leads
 * back to its annotations. A name that the app did not give loses the
 * characters that an id cannot hold.
 */
export const documentIdOf = (path: StoredPath): string =>
  path.replace(/^library\/|\.pdf$/gi, '').replace(/[^\w-]/g, '-')

export const isDocumentPath = (path: string): boolean =>
  /^library\/[^/]+\.pdf$/i.test(path)
