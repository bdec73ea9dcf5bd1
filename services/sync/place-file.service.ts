import type { DocumentFile, DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type { RemoteFile, SyncProblem } from '@/@types/sync'
import {
  amendDocument,
  findDocument,
  useDocumentsStore,
} from '@/controllers/stores/documents.store'
import { findFolder, useFoldersStore } from '@/controllers/stores/folders.store'
import { i18next } from '@/i18n'
import { documentOf } from '@/services/library/add-document.service'
import { hasAnnotations } from '@/services/library/annotations.service'
import {
  discardOrphanFile,
  markKept,
  markOrphan,
} from '@/services/library/orphan-files.service'
import {
  haveSameBytes,
  inspectIfAble,
} from '@/services/sync/file-checks.service'
import { mirrorFolders } from '@/services/sync/mirrored-folders.service'
import { hasItem } from '@/services/sync/sync-records.service'
import { formatDay } from '@/utils/common/date.helpers'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'
import { titleFromFileName } from '@/utils/files/pdf-file.helpers'
import { liesWithin } from '@/utils/library/folder-tree.helpers'

interface Origin {
  remote: RemoteFile
  remoteItemId: string
  targetId: string | null
}

interface Place {
  document: DocumentRecord
  /** The document is not stored yet. */
  isNew: boolean
}

type Placed = Outcome<Place, SyncProblem | 'engineDown'>

const segmentOf = (remoteItemId: string): string =>
  remoteItemId.slice(remoteItemId.lastIndexOf('/') + 1)

const indexBySegment = weakMemo((documents: Record<string, DocumentRecord>) => {
  const index = new Map<string, DocumentRecord[]>()
  for (const document of Object.values(documents)) {
    if (!document.remoteItemId) continue
    const segment = segmentOf(document.remoteItemId)
    if (!index.has(segment)) index.set(segment, [])
    index.get(segment)?.push(document)
  }
  return index
})

/** The documents from remote files of the same name, in any folder of any server. */
const namesakesOf = (remoteItemId: string | null): DocumentRecord[] =>
  indexBySegment(useDocumentsStore.getState()).get(
    segmentOf(remoteItemId ?? ''),
  ) ?? []

/** A remote file's document, and the annotated copies that came before it. */
const versionsOf = (remoteItemId: string | null): DocumentRecord[] =>
  namesakesOf(remoteItemId).filter((one) => one.remoteItemId === remoteItemId)

/** Read from the documents, which are written before the sync records and so are never behind. */
const followedDocument = (remoteItemId: string): DocumentRecord | undefined =>
  versionsOf(remoteItemId)
    .sort(
      (a, b) =>
        Number(a.isAnnotatedCopy) - Number(b.isAnnotatedCopy) ||
        b.createdAt - a.createdAt,
    )
    .at(0)

/** The same file, left in the target folder by a server that was removed or given another path. */
const findLeftBehind = async (
  file: DocumentFile,
  { remoteItemId, targetId }: Origin,
): Promise<DocumentRecord | undefined> => {
  const isInTarget = ({ folderId }: DocumentRecord): boolean =>
    targetId === null ||
    liesWithin(useFoldersStore.getState(), folderId, targetId)
  for (const document of namesakesOf(remoteItemId)) {
    if (
      document.sizeBytes === file.sizeBytes &&
      isInTarget(document) &&
      !(await hasItem(document.remoteItemId)) &&
      (await haveSameBytes(document, file))
    )
      return document
  }
  return undefined
}

/** Sets today's date in the title of an update, unless the user has removed it. */
const renewDate = ({
  id,
  title,
  modifiedAt,
  createdAt,
}: DocumentRecord): void => {
  const dayOf = (time: number): string => formatDay(time, i18next.language)
  const shown = [modifiedAt, createdAt]
    .map(dayOf)
    .find((day) => title.includes(day))
  if (!shown) return
  const at = title.lastIndexOf(shown)
  amendDocument(id, {
    title:
      title.slice(0, at) + dayOf(Date.now()) + title.slice(at + shown.length),
  })
}

/** Gives a document the new file, unless it is annotated or deleted. */
const replaceFile = async (
  document: DocumentRecord,
  file: DocumentFile,
): Promise<boolean> => {
  const { id, fileUri, sizeBytes, pageCount, isProtected, modifiedAt } =
    document
  if (document.isAnnotatedCopy || (await hasAnnotations(id))) return false
  await markOrphan(fileUri)
  const current = findDocument(id)
  // Deleted meanwhile, so its file is rightly an orphan.
  if (!current) return false
  amendDocument(id, { ...file, modifiedAt: Date.now() })
  // A stroke can end between the first answer and the switch.
  if (await hasAnnotations(id).catch(() => true)) {
    amendDocument(id, {
      fileUri,
      sizeBytes,
      pageCount,
      isProtected,
      modifiedAt,
    })
    await markKept(fileUri)
    return false
  }
  if (current.originalDocId) renewDate(current)
  await markKept(file.fileUri)
  await discardOrphanFile(fileUri)
  return true
}

const addBeside = (
  annotated: DocumentRecord,
  file: DocumentFile,
  { remote, remoteItemId }: Origin,
): Placed => {
  amendDocument(annotated.id, { isAnnotatedCopy: true })
  // The title comes from the first of the line, so that dates do not pile up.
  const originalDocId = annotated.originalDocId ?? annotated.id
  const document = documentOf(file, {
    title: i18next.t('sync.updatedTitle', {
      title:
        findDocument(originalDocId)?.title ?? titleFromFileName(remote.name),
      date: formatDay(Date.now(), i18next.language),
    }),
    source: 'webdav',
    folderId: annotated.folderId,
    remoteItemId,
    originalDocId,
  })
  return succeed({ document, isNew: true })
}

const addFirst = (
  file: DocumentFile,
  { remote, remoteItemId, targetId }: Origin,
): Placed => {
  if (targetId !== null && !findFolder(targetId)) return refuse('targetMissing')
  const document = documentOf(file, {
    title: titleFromFileName(remote.name),
    source: 'webdav',
    folderId: mirrorFolders(targetId, remote.folders),
    remoteItemId,
  })
  return succeed({ document, isNew: true })
}

/**
 * Returns the document that now holds a received file's bytes. Where that
 * document is new or has a file of its own, or on a refusal, the received one is still an orphan.
 */
export const placeFile = async (
  received: DocumentFile,
  origin: Origin,
  isOneOfMany: boolean,
): Promise<Placed> => {
  const { remoteItemId } = origin
  const followed = followedDocument(remoteItemId)
  if (followed) {
    if (await haveSameBytes(followed, received))
      return succeed({ document: followed, isNew: false })
  } else {
    const leftBehind = await findLeftBehind(received, origin)
    if (leftBehind) {
      for (const { id } of versionsOf(leftBehind.remoteItemId))
        amendDocument(id, { remoteItemId, isGoneFromServer: false })
      return succeed({ document: leftBehind, isNew: false })
    }
  }

  const checked = await inspectIfAble(received, isOneOfMany)
  if (!checked.ok) return checked
  const file = checked.value
  if (followed && file.pageCount === null && !file.isProtected)
    return refuse('unchecked')
  if (followed && (await replaceFile(followed, file)))
    return succeed({ document: { ...followed, ...file }, isNew: false })
  const annotated = followed && findDocument(followed.id)
  return annotated ? addBeside(annotated, file, origin) : addFirst(file, origin)
}
