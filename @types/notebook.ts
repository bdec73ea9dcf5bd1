import type { StoredPath } from '@/@types/files'
import type { Point, Rect, Size } from '@/@types/geometry'
import type { COVERS, PAPERS, TEMPLATES } from '@/constants/notebook'

export type NotebookKind = 'notebook' | 'whiteboard' | 'quicknote'
export type PaperSize = keyof typeof PAPERS
export type CoverId = keyof typeof COVERS
export type Template = (typeof TEMPLATES)[number]

export interface NotebookRecord {
  id: string
  folderId: string | null
  title: string
  coverId: CoverId
  kind: NotebookKind
  paperSize: PaperSize
  /** Kept beside the pages' own rows, so that the Library needs no query. */
  pageCount: number
  createdAt: number
  modifiedAt: number
}

export type NotebookDetails = Omit<
  NotebookRecord,
  'id' | 'pageCount' | 'createdAt' | 'modifiedAt'
>

/** Its size is in points. Its strokes have its id as their owner. */
export interface NotebookPage extends Size {
  id: string
  template: Template
  imageUri: StoredPath | null
}

export type TemplateLabel =
  | 'topic'
  | 'date'
  | 'cues'
  | 'notes'
  | 'summary'
  | 'todo'
  | 'doing'
  | 'done'
  | 'week'
  | 'monday'
  | 'tuesday'
  | 'wednesday'
  | 'thursday'
  | 'friday'
  | 'saturday'
  | 'sunday'
  | 'strengths'
  | 'weaknesses'
  | 'opportunities'
  | 'threats'

/** A level or upright line is a rectangle with no height or no width. */
export type TemplateMark =
  | ({ kind: 'band' | 'rule' | 'dots' | 'frame' } & Rect)
  | ({ kind: 'label'; label: TemplateLabel } & Point)

export interface TemplatePaint {
  color: string
  /** Absent where the path is filled. Lines have round ends. */
  lineWidth?: number
  dash?: number[]
}

/** What the screen and the PDF both draw, in page points and in this order. */
export interface TemplateArt {
  paths: (TemplatePaint & { path: string })[]
  /** Each point is where a label's baseline starts. */
  labels: (Point & { label: TemplateLabel })[]
}

/** Upright, and bounded in size, which is in pixels. */
export interface PreparedPhoto extends Size {
  bytes: Uint8Array
  extension: 'jpg' | 'png'
}

/** How each platform gets at a picture from the picker or the camera. */
export interface PhotoSource {
  /** One for each page that the picture makes. Throws where it cannot be read. */
  prepare: (uri: string) => Promise<PreparedPhoto[]>
  /** Frees the copy that the picker or the camera made. */
  release: (uri: string) => void
}

/** Photos join a notebook, given by its id, or start a new one. */
export type PhotoTarget = string | NotebookDetails
