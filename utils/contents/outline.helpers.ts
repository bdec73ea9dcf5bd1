import type { Destination, OutlineEntry } from '@/@types/navigation'
import { lastPassing } from '@/utils/common/sorted.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'

/** An outline of up to this many entries opens whole. */
const SHORT_OUTLINE = 40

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

/** The index of the last section to start at or before a place, or -1. */
export const sectionAt = (
  outline: OutlineEntry[],
  place: Destination,
): number => {
  const starts = startsOf(outline)
  const last = lastPassing(
    starts,
    ({ destination }) => byPlace(destination, place) <= 0,
  )
  return starts[last]?.index ?? -1
}

/** The entries that start out expanded: enough to show `current`. */
export const expandedFor = (
  outline: OutlineEntry[],
  current: number,
): Set<number> => {
  if (outline.length <= SHORT_OUTLINE) return new Set(outline.keys())
  const ancestors = new Set<number>()
  let depth = outline[current]?.depth ?? 0
  for (let index = current - 1; index >= 0 && depth > 0; index--) {
    if (outline[index].depth >= depth) continue
    ancestors.add(index)
    depth = outline[index].depth
  }
  return ancestors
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
