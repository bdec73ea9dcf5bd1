import { create } from 'zustand'

import type { Position } from '@/@types/viewport'
import { recordTable } from '@/services/storage/key-value.service'

const MOST_POSITIONS = 50

export type HistoryWay = 'back' | 'forward'

/** Each list ends with the position that is one step away. */
type Trail = Record<HistoryWay, Position[]>

const table = recordTable<Trail>('history')

/** The places that each tab has jumped from. A tab's are read when it first needs them. */
export const useHistoryStore = create<Record<string, Trail | undefined>>(
  () => ({}),
)

const trailOf = (tabId: string): Trail | undefined =>
  useHistoryStore.getState()[tabId] ?? table.get(tabId)

const keep = (tabId: string, trail: Trail): void => {
  useHistoryStore.setState({ [tabId]: trail })
  try {
    table.put(tabId, trail)
  } catch {
    // Saving the position reports a full store, and the jump must still happen.
  }
}

export const restoreHistory = (tabId: string): void => {
  const trail = trailOf(tabId)
  if (trail) useHistoryStore.setState({ [tabId]: trail })
}

export const recordJump = (tabId: string, left: Position): void => {
  const back = [...(trailOf(tabId)?.back ?? []), left].slice(-MOST_POSITIONS)
  keep(tabId, { back, forward: [] })
}

/** Returns where one step leads, if anywhere, and keeps `here` for the way back. */
export const stepHistory = (
  tabId: string,
  way: HistoryWay,
  here: Position,
): Position | undefined => {
  const trail: Trail = { back: [], forward: [], ...trailOf(tabId) }
  const there = trail[way].at(-1)
  if (!there) return undefined
  const otherWay = way === 'back' ? 'forward' : 'back'
  trail[way] = trail[way].slice(0, -1)
  trail[otherWay] = [...trail[otherWay], here]
  keep(tabId, trail)
  return there
}

/** Keeps each position with its page when a notebook's pages change their order. */
export const reviseHistory = (
  tabId: string,
  revise: (position: Position) => Position,
): void => {
  const trail = trailOf(tabId)
  if (!trail) return
  const { back, forward } = trail
  keep(tabId, { back: back.map(revise), forward: forward.map(revise) })
}

export const forgetHistory = (tabId: string): void => {
  table.remove(tabId)
  useHistoryStore.setState(({ [tabId]: _gone, ...rest }) => rest, true)
}
