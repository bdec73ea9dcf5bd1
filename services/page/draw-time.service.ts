import type { EngineFile } from '@/@types/engine'
import { weakMemo } from '@/utils/common/weak-memo.helpers'

const SAMPLES = 5

const timesOf = weakMemo((): number[] => [])

/** From asking for a page's sharp pixels to showing them, waits included. */
export const noteDrawTime = (file: EngineFile, ms: number): void => {
  const times = timesOf(file)
  if (times.push(ms) > SAMPLES) times.shift()
}

/** The median of the last few pages. */
export const usualDrawTime = (file: EngineFile): number | undefined => {
  const sorted = [...timesOf(file)].sort((a, b) => a - b)
  return sorted[Math.floor((sorted.length - 1) / 2)]
}
