import { useEffect, useMemo, useState } from 'react'

import type { Stroke } from '@/@types/ink'

/** Strokes that join the screen in one turn, while a full page is coming in. */
const AT_A_TIME = 48

export interface Batch {
  strokes: Stroke[]
}

export const sameBatch = (one: Batch, other: Batch): boolean =>
  one.strokes.length === other.strokes.length &&
  one.strokes.every((stroke, index) => stroke === other.strokes[index])

// One random id in 32 starts a batch, so an edit leaves all other batches as they were.
const batchesOf = (strokes: Stroke[]): Record<Stroke['tool'], Stroke[][]> => {
  const batches: ReturnType<typeof batchesOf> = { pen: [], highlighter: [] }
  for (const stroke of strokes) {
    const own = batches[stroke.tool]
    if (own.length === 0 || stroke.id < '08') own.push([stroke])
    else own[own.length - 1].push(stroke)
  }
  return batches
}

/**
 * Each tool's strokes in runs that are drawn again only when they change. Unless
 * `atOnce`, they arrive over several turns, so that a full page stalls no scroll.
 */
export const useStrokeBatches = (
  strokes: Stroke[],
  atOnce: boolean,
): ReturnType<typeof batchesOf> => {
  const [limit, setLimit] = useState(
    atOnce || strokes.length <= AT_A_TIME ? Infinity : AT_A_TIME,
  )
  const next = limit + AT_A_TIME < strokes.length ? limit + AT_A_TIME : Infinity
  useEffect(() => {
    if (limit === Infinity) return
    const frame = requestAnimationFrame(() => setLimit(next))
    return () => cancelAnimationFrame(frame)
  }, [limit, next])
  return useMemo(() => batchesOf(strokes.slice(0, limit)), [strokes, limit])
}
