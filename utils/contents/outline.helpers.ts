import type { Destination, OutlineEntry } from '@/@types/pdf/navigation'
import { lastPassing } from '@/utils/common/sorted.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'

/** An outline of up to this many entries opens whole. */
const SHORT_OUTLINE = 40
/** Points from a page's top within which a heading opens the page. Chapters often start low. */
const PAGE_HEAD = 220

export const hasChildren = (outline: OutlineEntry[], index: number): boolean =>
  outline[index + 1]?.depth > outline[index].depth

const byPlace = (one: Destination, other: Destination): number =>
  one.page - other.page || (one.y ?? 0) - (other.y ?? 0)

/** An outline need not be in page order, so its places are sorted, once. */
const startsOf = weakMemo((outline: OutlineEntry[]) =>
  outline
    .flatMap(({ destination }, index) =>
      destination ? { index, destination } : [],
    )
    .sort(
      (one, other) =>
        byPlace(one.destination, other.destination) || one.index - other.index,
    ),
)

const lastStart = (outline: OutlineEntry[], place: Destination): number =>
  lastPassing(
    startsOf(outline),
    ({ destination }) => byPlace(destination, place) <= 0,
  )

/** The index of the last section to start at or before a place, or -1. */
export const sectionAt = (
  outline: OutlineEntry[],
  place: Destination,
): number => startsOf(outline)[lastStart(outline, place)]?.index ?? -1

/** The same for a view's top edge, where a section that opens the page holds the room above it. */
export const sectionInView = (
  outline: OutlineEntry[],
  page: number,
  y: number,
): number => {
  const first =
    startsOf(outline)[
      lastStart(outline, { page: page - 1, x: null, y: Infinity }) + 1
    ]?.destination
  const top = first?.page === page ? (first.y ?? 0) : Infinity
  return sectionAt(outline, {
    page,
    x: null,
    y: top <= PAGE_HEAD ? Math.max(y, top) : y,
  })
}

/** For each entry, the index of the one that it lies under, or -1. */
export const parentsOf = weakMemo((outline: OutlineEntry[]) => {
  const lastAtDepth: number[] = []
  return outline.map(({ depth }, index) => {
    lastAtDepth[depth] = index
    return lastAtDepth[depth - 1] ?? -1
  })
})

/** An entry's destination, or else the first one under it. */
export const firstPlaceIn = (
  outline: OutlineEntry[],
  index: number,
): Destination | null => {
  let at = index
  while (
    !outline[at].destination &&
    outline[at + 1]?.depth > outline[index].depth
  )
    at++
  return outline[at].destination
}

/** The entries that start out expanded: enough to show `current`. */
export const expandedFor = (
  outline: OutlineEntry[],
  current: number,
): Set<number> => {
  if (outline.length <= SHORT_OUTLINE) return new Set(outline.keys())
  const parents = parentsOf(outline)
  const ancestors = new Set<number>()
  for (let at = parents[current]; at >= 0; at = parents[at]) ancestors.add(at)
  return ancestors
}

/**
 * Which of the shown rows are chapters: those of the top level, or of the next
 * where one entry holds the whole book. A flat outline has none.
 */
export const chapterRows = (
  outline: OutlineEntry[],
  shown: number[],
): number[] => {
  const level = outline.some(({ depth }, index) => index > 0 && depth === 0)
    ? 0
    : 1
  if (outline.every(({ depth }) => depth <= level)) return []
  return [...shown.keys()].filter((row) => outline[shown[row]].depth <= level)
}

/** The indexes of the entries whose ancestors are all expanded. */
export const shownEntries = (
  outline: OutlineEntry[],
  expanded: Set<number>,
): number[] => {
  let deepest = Infinity
  return [...outline.keys()].filter((index) => {
    const { depth } = outline[index]
    if (depth > deepest) return false
    deepest = expanded.has(index) ? Infinity : depth
    return true
  })
}
