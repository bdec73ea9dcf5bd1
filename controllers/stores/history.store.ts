import { create } from 'zustand'

import type { Position } from '@/@types/viewport'

const MOST_POSITIONS = 50

export type HistoryWay = 'back' | 'forward'

/** Each list ends with the position that is one step away. */
type Trail = Record<HistoryWay, Position[]>

/** The places that each tab has jumped from, since the app started. */
export const useHistoryStore = create<Record<string, Trail | undefined>>(
  () => ({}),
)

const trailOf = (tabId: string): Trail =>
  useHistoryStore.getState()[tabId] ?? { back: [], forward: [] }

export const recordJump = (tabId: string, left: Position): void => {
  const back = [...trailOf(tabId).back, left].slice(-MOST_POSITIONS)
  useHistoryStore.setState({ [tabId]: { back, forward: [] } })
}

/** Returns where one step leads, if anywhere, and keeps `here` for the way back. */
export const stepHistory = (
  tabId: string,
  way: HistoryWay,
  here: Position,
): Position | undefined => {
  const trail = { ...trailOf(tabId) }
  const there = trail[way].at(-1)
  if (!there) return undefined
  const otherWay = way === 'back' ? 'forward' : 'back'
  trail[way] = trail[way].slice(0, -1)
  trail[otherWay] = [...trail[otherWay], here]
  useHistoryStore.setState({ [tabId]: trail })
  return there
}

/** Keeps each position with its page when a notebook's pages change their order. */
export const reviseHistory = (
  tabId: string,
  revise: (position: Position) => Position,
): void => {
  const trail = useHistoryStore.getState()[tabId]
  if (!trail) return
  const { back, forward } = trail
  useHistoryStore.setState({
    [tabId]: { back: back.map(revise), forward: forward.map(revise) },
  })
}

export const forgetHistory = (tabId: string): void =>
  useHistoryStore.setState(({ [tabId]: _gone, ...rest }) => rest, true)
