import { useEffect, useMemo, useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'
import { shallow } from 'zustand/shallow'

import type { Stroke } from '@/@types/ink'
import type { Position } from '@/@types/viewport'
import type { MotionValues } from '@/controllers/viewport/motion'

/** Strokes that join the screen in one frame, while a full page is coming in. */
const AT_A_TIME = 48
/** While the view is still, a frame takes more for this many milliseconds. */
const WHILE_STILL = 40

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

interface BatchOptions {
  atOnce: boolean
  scene: MotionValues['scene']
  /** Works out a stroke's outline and remembers it, which is most of its cost. */
  prepare: (stroke: Stroke) => unknown
}

/**
 * Each tool's strokes in runs that are drawn again only when they change. Unless
 * `atOnce`, they arrive over several frames, so that a full page stalls no scroll.
 */
export const useStrokeBatches = (
  strokes: Stroke[],
  { atOnce, scene, prepare }: BatchOptions,
): ReturnType<typeof batchesOf> => {
  const [limit, setLimit] = useState(
    atOnce || strokes.length <= AT_A_TIME ? Infinity : AT_A_TIME,
  )
  const lastPosition = useRef<Position>(null)
  const bringInMore = useLatestCallback(() => {
    const { position } = scene.get()
    const still = shallow(position, lastPosition.current)
    lastPosition.current = position
    const end = performance.now() + (still ? WHILE_STILL : 0)
    let next = limit
    while (next < strokes.length && performance.now() < end)
      prepare(strokes[next++])
    next = Math.max(next, limit + AT_A_TIME)
    setLimit(next < strokes.length ? next : Infinity)
  })
  useEffect(() => {
    if (limit === Infinity) return
    const frame = requestAnimationFrame(bringInMore)
    return () => cancelAnimationFrame(frame)
  }, [limit, bringInMore])
  return useMemo(() => batchesOf(strokes.slice(0, limit)), [strokes, limit])
}
