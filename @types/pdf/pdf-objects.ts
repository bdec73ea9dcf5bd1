import type { Matrix, Size } from '@/@types/geometry'

/** An object lies at an offset in the file, or inside an object stream. */
export type Place =
  | { offset: number; generation?: number }
  | { container: number; index?: number }

export interface ByteRange {
  offset: number
  length: number
}

/** What it takes to add to a file, or to copy from it. Values are as written. */
export interface FileStructure {
  /** The length from the header on, which is where the file's offsets start. */
  size: number
  trailer: [key: string, value: string][]
  firstUnusedNumber: number
  /** Where the newest cross-reference starts, or all its entries where it needed repair. */
  crossReference: number | [objectNumber: number, place: Place][]
  /** The Encrypt dictionary, with no references left in it. Empty in a plain file. */
  encrypt: string
  id: string
}

export interface StoredObject {
  generation: number
  /** As it is written, without any stream. */
  text: string
  /** It lies in an object stream, so its strings are not encrypted. */
  isPacked: boolean
  /** Counted from the file's first byte. */
  stream?: ByteRange
}

export interface PagePlacement extends Size {
  objectNumber: number
  /** From the page's user space to page points. */
  transform: Matrix
}

/** The engine's calls for writing a new PDF. Each gives null for what cannot be read. */
export interface ObjectCalls {
  structure: (nothing: null) => FileStructure | null
  object: (request: { objectNumber: number }) => StoredObject | null
  /** The names in a content stream, as `nameOf` spells them. */
  namesIn: (request: { objectNumber: number }) => string[] | null
  placement: (request: { page: number }) => PagePlacement | null
}
