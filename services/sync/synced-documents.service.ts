import type { DocumentRecord } from '@/@types/library'
import type { SyncServer } from '@/@types/sync'
import {
  allDocuments,
  amendDocument,
} from '@/controllers/stores/documents.store'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import {
  findMirror,
  mirrorFolders,
  removeEmptyMirrors,
} from '@/services/sync/mirrored-folders.service'
import type { RemoteTree } from '@/services/sync/remote-tree.service'
import { liesWithin } from '@/utils/library/folder-tree.helpers'
import {
  folderUrlOf,
  readSegment,
  stepsOf,
} from '@/utils/sync/webdav-address.helpers'

interface SyncedDocument extends DocumentRecord {
  href: string
  /** The names of the folders between the remote folder and its file. */
  folders: string[]
}

/** Stands for the server's id in the documents of a removed server. */
const accountOf = ({ url, username }: SyncServer): string =>
  `${encodeURIComponent(username)}@${new URL(url).origin}`

/** The documents from a server's remote folder, annotated copies included. */
const documentsOf = (server: SyncServer, owner: string): SyncedDocument[] => {
  const root = owner + folderUrlOf(server).pathname
  return allDocuments().flatMap((document) => {
    const { remoteItemId } = document
    if (!remoteItemId?.startsWith(root)) return []
    const folders = stepsOf(remoteItemId.slice(root.length))
      .slice(0, -1)
      .map((step) => readSegment(step).name)
    return { ...document, href: remoteItemId.slice(owner.length), folders }
  })
}

export const flagDeletions = (server: SyncServer, tree: RemoteTree): void => {
  const listed = new Set(tree.files.map(({ href }) => href))
  for (const document of documentsOf(server, server.id)) {
    const { id, href } = document
    if (tree.unlisted.some((folder) => href.startsWith(folder.href))) continue
    const isGoneFromServer = !listed.has(href)
    if (isGoneFromServer !== Boolean(document.isGoneFromServer))
      amendDocument(id, { isGoneFromServer })
  }
}

/** Leaves the account in a server's documents, for the day that it is added again. */
export const releaseDocuments = (server: SyncServer): void => {
  for (const { id, href } of documentsOf(server, server.id))
    amendDocument(id, { remoteItemId: accountOf(server) + href })
}

/** Takes over what the same account left, and brings it into the target folder. */
export const adoptDocuments = (server: SyncServer): void => {
  const { id: serverId, localFolderId: targetId } = server
  const released = documentsOf(server, accountOf(server))
  for (const { id, href, folderId, folders } of released) {
    const isInTarget =
      targetId === null ||
      liesWithin(useFoldersStore.getState(), folderId, targetId)
    amendDocument(id, {
      remoteItemId: serverId + href,
      folderId: isInTarget ? folderId : mirrorFolders(targetId, folders),
    })
  }
  removeEmptyMirrors(released, targetId)
}

/** Moves a server's documents to its new target, apart from those that the user has moved. */
export const moveToTarget = (
  server: SyncServer,
  targetId: string | null,
): void => {
  const unmoved = documentsOf(server, server.id).filter(
    ({ folderId, folders }) =>
      folderId === findMirror(server.localFolderId, folders),
  )
  for (const { id, folders } of unmoved)
    amendDocument(id, { folderId: mirrorFolders(targetId, folders) })
  removeEmptyMirrors(unmoved, targetId)
}
