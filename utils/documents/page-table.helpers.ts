import type { Size } from '@/@types/geometry'
import type { PageMeasure } from '@/@types/pdf/pdfium'

export const BLOCK_PAGES = 1024
const FIELDS = 3
const LETTER: Size = { width: 612, height: 792 }

/**
 * The measures of a document's pages, in blocks that are made on first use.
 * They go in and out as flat runs of width, height and object number, in which
 * a width of 0 marks a page that is not measured.
 */
interface PageTable {
  measureOf: (page: number) => PageMeasure | undefined
  /** Equal sizes are one object. The first size put in stands for unmeasured pages. */
  sizeOf: (page: number) => Size
  /** Tells whether any page's `sizeOf` has changed. */
  put: (first: number, values: ArrayLike<number>) => boolean
  slice: (first: number, count: number) => Float64Array<ArrayBuffer>
  isMeasured: (first: number, count: number) => boolean
}

export const flattenMeasures = (measures: PageMeasure[]): number[] =>
  measures.flatMap(({ width, height, objectNumber }) => [
    width,
    height,
    objectNumber,
  ])

export const createPageTable = (): PageTable => {
  const blocks = new Map<number, { sizes: Size[]; objects: Uint32Array }>()
  const distinct = new Map<string, Size>()
  let estimate: Size | undefined

  const exactSize = (page: number): Size | undefined =>
    blocks.get(Math.floor(page / BLOCK_PAGES))?.sizes[page % BLOCK_PAGES]

  const measureOf = (page: number): PageMeasure | undefined => {
    const block = blocks.get(Math.floor(page / BLOCK_PAGES))
    const size = block?.sizes[page % BLOCK_PAGES]
    if (!block || !size) return undefined
    const objectNumber = block.objects[page % BLOCK_PAGES]
    return { width: size.width, height: size.height, objectNumber }
  }

  const intern = (width: number, height: number): Size => {
    if (estimate?.width === width && estimate.height === height) return estimate
    const key = `${width} ${height}`
    const size = distinct.get(key) ?? { width, height }
    distinct.set(key, size)
    return size
  }

  return {
    measureOf,
    sizeOf: (page) => exactSize(page) ?? estimate ?? LETTER,
    put: (first, values) => {
      let hasChanged = false
      for (let at = 0; at < values.length; at += FIELDS) {
        if (values[at] === 0) continue
        const page = first + at / FIELDS
        const size = intern(values[at], values[at + 1])
        estimate ??= size
        hasChanged ||= size !== (exactSize(page) ?? estimate)
        const index = Math.floor(page / BLOCK_PAGES)
        const block = blocks.get(index) ?? {
          sizes: new Array<Size>(BLOCK_PAGES),
          objects: new Uint32Array(BLOCK_PAGES),
        }
        blocks.set(index, block)
        block.sizes[page % BLOCK_PAGES] = size
        block.objects[page % BLOCK_PAGES] = values[at + 2]
      }
      return hasChanged
    },
    slice: (first, count) => {
      const values = new Float64Array(count * FIELDS)
      for (let index = 0; index < count; index++) {
        const measure = measureOf(first + index)
        if (measure) values.set(flattenMeasures([measure]), index * FIELDS)
      }
      return values
    },
    isMeasured: (first, count) => {
      for (let page = first; page < first + count; page++)
        if (!exactSize(page)) return false
      return true
    },
  }
}

/** The run of pages around `page` when a document is cut into runs of `length`. */
export const runAround = (
  page: number,
  length: number,
  pageCount: number,
): { first: number; count: number } => {
  const first = page - (page % length)
  return { first, count: Math.min(length, pageCount - first) }
}
