import type { StoreApi } from 'zustand'

import type { UsageEvent, UsageSink } from '@/@types/usage'
import { USAGE_ADDRESS } from '@/constants/usage'
import { useDocumentsStore } from '@/controllers/stores/documents.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { usePreferences } from '@/controllers/stores/settings.store'
import { createPostingSink } from '@/services/usage/usage-sink.service'

/** Makes one call of a burst, and keeps it away from the start and from a document's opening. */
const GATHER_MS = 5000

type Stop = () => void

const countAdditions = (sink: UsageSink): Stop[] => {
  const watch = <State>(
    event: UsageEvent,
    store: StoreApi<State>,
    idsIn: (state: State) => string[],
  ): Stop => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = store.subscribe((_now, before) => {
      timer ??= setTimeout(() => {
        timer = undefined
        const known = new Set(idsIn(before))
        const added = idsIn(store.getState()).filter((id) => !known.has(id))
        if (added.length > 0) sink.record(event, { count: added.length })
      }, GATHER_MS)
    })
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }
  return [
    watch('documentAdded', useDocumentsStore, Object.keys),
    watch('notebookAdded', useNotebooksStore, Object.keys),
    watch('tabOpened', useReaderStore, ({ tabs }) => tabs.map(({ id }) => id)),
  ]
}

/** The one source of events. Nothing that happens while the setting is off is counted. */
export const recordUsage = (sink: UsageSink): Stop => {
  let stops: Stop[] = []
  const turn = (isOn: boolean): void => {
    for (const stop of stops) stop()
    stops = isOn ? countAdditions(sink) : []
  }
  if (usePreferences.getState().usageData) {
    turn(true)
    const timer = setTimeout(
      () => sink.record('appStarted', { count: 1 }),
      GATHER_MS,
    )
    stops.push(() => clearTimeout(timer))
  }
  const unsubscribe = usePreferences.subscribe(({ usageData }, before) => {
    if (usageData !== before.usageData) turn(usageData)
  })
  return () => {
    unsubscribe()
    turn(false)
  }
}

/** Does nothing in a build that has no address. */
export const reportUsage = (): Stop | undefined =>
  USAGE_ADDRESS ? recordUsage(createPostingSink(USAGE_ADDRESS)) : undefined
