import {
  documents,
  emptyTheLibrary,
  storedBytes,
  storedFiles,
} from '@/__tests__/services/library/library-fixtures'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { keychain } from '@/__tests__/stand-ins/sync-modules'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { ACCOUNT } from '@/e2e/support/webdav-server'
import { deleteItems } from '@/services/library/delete-items.service'
import { commit, upsert } from '@/services/storage/database.service'
import { saveServer } from '@/services/sync/servers.service'
import { loadServers, syncServer } from '@/services/sync/sync.service'
import { trailTo } from '@/utils/library/folder-tree.helpers'

const editions = new Map()

/** A PDF that `library` knows again by its label. */
export const edition = (label) => {
  if (!editions.has(label))
    editions.set(label, smallDocument({ pageCount: 2, lines: { 1: [label] } }))
  return editions.get(label)
}

/** Each document as "Folder/Title: edition". It also checks that no other file is stored. */
export const library = () => {
  expect(storedFiles().sort()).toEqual(
    documents()
      .map(({ fileUri }) => fileUri)
      .sort(),
  )
  return documents()
    .map(({ title, folderId, fileUri }) => {
      const trail = trailTo(useFoldersStore.getState(), folderId)
      const bytes = storedBytes(fileUri)
      const label = [...editions.keys()].find((one) =>
        edition(one).equals(bytes),
      )
      const undated = title.replace(/\(updated \w{3} \d+, \d{4}\)/, '(updated)')
      return `${[...trail.map(({ name }) => name), undated].join('/')}: ${label}`
    })
    .sort()
}

export const titled = (title) => documents().find((one) => one.title === title)
export const server = () => useSyncStore.getState().servers[0]
export const sync = () => syncServer(server())
export const counts = (downloaded, skipped, failed = 0) => ({
  downloaded,
  skipped,
  failed,
  problem: null,
})

export const minutesLater = async (minutes, act) => {
  const spy = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + minutes * 60_000)
  return act().finally(() => spy.mockRestore())
}

export const flagged = () =>
  documents()
    .filter((one) => one.isGoneFromServer)
    .map(({ title }) => title)

export const addServer = (settings) =>
  saveServer({
    ...ACCOUNT,
    remotePath: '',
    localFolderId: null,
    schedule: 'off',
    ...settings,
  })

export const editServer = (change) => {
  const { url, username, remotePath, localFolderId, schedule } = server()
  return saveServer(
    {
      url,
      username,
      remotePath,
      localFolderId,
      schedule,
      password: '',
      ...change,
    },
    server(),
  )
}

const MARK = { pageIndex: 0, colorHex: '#000000' }
const ROWS = {
  strokes: (ownerId) => ({
    ...MARK,
    ownerId,
    tool: 'pen',
    widthMm: 0.5,
    points: '[]',
  }),
  markups: (documentId) => ({
    ...MARK,
    documentId,
    kind: 'note',
    quads: '[]',
    textStart: 0,
    textEnd: 1,
  }),
  bookmarks: (documentId) => ({
    documentId,
    name: 'Wiring',
    page: 0,
    zoom: 1,
    offsetX: 0,
    offsetY: 0,
  }),
}

export const annotate = ({ id }, table = 'strokes') =>
  commit(upsert(table, { id, createdAt: 0, ...ROWS[table](id) }))

export const deleteDocument = ({ id }) =>
  deleteItems([{ kind: 'document', id }])

export const startAfresh = async () => {
  emptyTheLibrary()
  useFoldersStore.setState({}, true)
  keychain.clear()
  engineHost.setUp(true)
  await commit(['DELETE FROM syncServers'])
  await loadServers()
}

beforeEach(startAfresh)
