import * as v from 'valibot'

import { LANGUAGES } from '@/constants/languages'
import { COVERS, PAPERS } from '@/constants/notebook'
import { isDocumentPath } from '@/utils/library/library-path.helpers'

const text = v.string()
const flag = v.boolean()
const number = v.number()
const positive = v.pipe(number, v.gtValue(0))
const count = v.pipe(number, v.safeInteger(), v.minValue(0))
const link = v.nullable(text)
// Anything wider, such as `library/`, would take other files along when it is deleted.
const pdfPath = v.pipe(text, v.check(isDocumentPath))
const penStyle = { colorHex: text, widthMm: positive }
const stroke = v.object({
  ...penStyle,
  id: text,
  ownerId: text,
  pageIndex: count,
  tool: v.picklist(['pen', 'highlighter']),
  points: v.array(v.object({ x: number, y: number, pressure: number })),
  createdAt: number,
})
const place = { page: count, offsetX: number, offsetY: number, zoom: positive }
const fit = v.union([
  v.picklist(['width', 'page']),
  v.object({
    pageWidth: positive,
    share: positive,
    centres: v.tuple([number, number]),
  }),
])
const position = v.object({ ...place, fit: v.nullable(fit) })
const listed = {
  id: text,
  folderId: link,
  title: text,
  createdAt: number,
  modifiedAt: number,
}

/** What a record of each kind must hold to be used. It may hold more. */
export const RECORD_SHAPES = {
  document: v.object({
    ...listed,
    fileUri: pdfPath,
    pageCount: v.nullable(count),
    sizeBytes: count,
    source: text,
    isProtected: flag,
    remoteItemId: link,
    isAnnotatedCopy: flag,
    originalDocId: link,
    firstTitle: v.optional(text),
  }),
  notebook: v.object({
    ...listed,
    coverId: v.picklist(Object.keys(COVERS)),
    kind: v.picklist(['notebook', 'whiteboard', 'quicknote']),
    paperSize: v.picklist(Object.keys(PAPERS)),
    pageCount: count,
  }),
  folder: v.pipe(
    v.object({ id: text, name: text, parentId: link, createdAt: number }),
    v.check(({ id, parentId }) => id !== parentId),
  ),
  position: v.union([
    position,
    v.object({ ...place, fitWidth: v.nullable(positive) }),
  ]),
  history: v.object({ back: v.array(position), forward: v.array(position) }),
  activity: v.object({
    openedAt: v.optional(number),
    annotatedAt: v.optional(number),
  }),
  sync: number,
  'ink-edit': v.object({ removedIds: v.array(text), added: v.array(stroke) }),
  'new-stroke': stroke,
  'loose-file': v.object({
    path: pdfPath,
    launch: text,
    documentId: v.optional(text),
  }),
  'unsettled-notebook': v.literal(true),
  cache: v.object({
    writtenAt: number,
    bytesByName: v.pipe(v.record(text, count), v.minEntries(1)),
  }),
  measures: v.object({
    first: count,
    values: v.array(number),
    notedAt: number,
  }),
}

export type RecordKind = keyof typeof RECORD_SHAPES

interface StoreShape {
  /** The one that the store gives to `persist`. */
  version: number
  fields: Record<string, v.GenericSchema>
}

const side = v.picklist(['left', 'right'])

/** The zustand stores that are kept in MMKV. */
export const STORE_SHAPES: Record<string, StoreShape> = {
  settings: {
    version: 1,
    fields: {
      language: v.nullable(v.picklist(LANGUAGES)),
      edgeTap: flag,
      stylusOnly: flag,
      usageData: flag,
      swatches: v.array(text),
    },
  },
  tools: {
    version: 1,
    fields: {
      nibs: v.object(
        v.entriesFromList(
          ['pen-1', 'pen-2', 'pen-3', 'highlighter'],
          v.object(penStyle),
        ),
      ),
      eraserMode: v.picklist(['stroke', 'area']),
    },
  },
  reader: {
    version: 1,
    fields: {
      tabs: v.array(
        v.object({
          id: text,
          itemId: text,
          pinned: flag,
          pane: v.nullable(side),
        }),
      ),
      activePane: side,
      resume: flag,
    },
  },
  'library-view': {
    version: 1,
    fields: {
      layout: v.picklist(['grid', 'list']),
      sort: v.picklist(['name', 'date', 'opened']),
    },
  },
}

/** What `persist` wraps a store's state in. */
export const STORE_WRAPPER = v.object({
  state: v.record(text, v.unknown()),
  version: count,
})

/** Undefined where the text is no JSON, or holds something of another shape. */
export const parseAs = <Value>(
  shape: v.GenericSchema,
  json: string | undefined,
): Value | undefined => {
  if (json === undefined) return undefined
  try {
    const value: unknown = JSON.parse(json)
    return v.is(shape, value) ? (value as Value) : undefined
  } catch {
    return undefined
  }
}
