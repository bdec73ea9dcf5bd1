import type { UsageSink } from '@/@types/usage'

/** Keeps its events in memory. */
export const createMemorySink = () => {
  const events = []
  const sink: UsageSink = {
    record: (event, props) => void events.push({ event, ...props }),
  }
  return { ...sink, events }
}
