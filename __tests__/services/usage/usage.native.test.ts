import '@/__tests__/stand-ins/phone-globals'

import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import { serve } from '@/__tests__/services/network/loopback'
import { createMemorySink } from '@/__tests__/stand-ins/usage-sink'
import {
  amendDocument,
  removeDocument,
  saveDocument,
} from '@/controllers/stores/documents.store'
import { saveNotebook } from '@/controllers/stores/notebooks.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import {
  updatePreferences,
  usePreferences,
} from '@/controllers/stores/settings.store'
import { recordUsage, reportUsage } from '@/services/usage/usage-events.service'
import { createPostingSink } from '@/services/usage/usage-sink.service'

test('usage data is off at first, and a build with no address watches nothing', () => {
  expect(usePreferences.getInitialState().usageData).toBe(false)
  updatePreferences({ usageData: true })
  expect(reportUsage()).toBeUndefined()
})

describe('the real sink', () => {
  /** A count of 500 is refused, 1 is cut off, 2 gets no answer, and 200 ends the test. */
  const collect = async (recordSome) => {
    const calls = []
    let finish
    const finished = new Promise((resolve) => (finish = resolve))
    const sink = createPostingSink(
      await serve(async (request, response) => {
        const closed = once(response, 'close')
        const body = JSON.parse(await text(request))
        calls.push({ body, request, closed })
        if (body.count === 1) request.socket.destroy()
        if (body.count >= 200) response.writeHead(body.count).end()
        if (body.count === 2) await closed
        if (body.count === 2) sink.record('appStarted', { count: 200 })
        if (body.count === 200) finish()
      }),
    )
    updatePreferences({ usageData: true })
    recordSome(sink)
    await finished
    return calls
  }

  test('posts a listed name with a count, nothing else, and nothing while off', async () => {
    const calls = await collect((sink) => {
      sink.record('Salaries 2026', { count: 201 })
      sink.record('tabOpened', { count: 'Salaries 2026' })
      updatePreferences({ usageData: false })
      sink.record('tabOpened', { count: 201 })
      updatePreferences({ usageData: true })
      sink.record('documentAdded', { count: 200, title: 'Salaries 2026' })
    })
    expect(calls.map(({ body }) => body)).toEqual([
      { event: 'documentAdded', count: 200 },
    ])
    expect(calls[0].request).toMatchObject({ method: 'POST', url: '/' })
  })

  test('hangs up on a slow server, and never repeats a call', async () => {
    const calls = await collect((sink) => {
      for (const count of [500, 1, 2]) sink.record('tabOpened', { count })
    })
    expect(calls.map(({ body }) => body.count).sort()).toEqual([1, 2, 200, 500])
  })
})

describe('events', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test('count what is added while the setting is on, a burst as one', () => {
    const sink = createMemorySink()
    const recorded = () => (jest.runAllTimers(), sink.events.splice(0))
    const add = (id) => saveDocument({ id, title: 'Salaries 2026' })
    add('old')
    updatePreferences({ usageData: true })
    const stop = recordUsage(sink)
    for (const id of ['a', 'b', 'c']) add(id)
    removeDocument('old')
    saveNotebook({ id: 'n', title: 'Diary' })
    useReaderStore.setState({ tabs: [{ id: 't' }] })
    expect(recorded()).toEqual([
      { event: 'appStarted', count: 1 },
      { event: 'documentAdded', count: 3 },
      { event: 'notebookAdded', count: 1 },
      { event: 'tabOpened', count: 1 },
    ])

    add('just before')
    updatePreferences({ usageData: false })
    add('while off')
    updatePreferences({ usageData: true })
    amendDocument('a', { title: 'Renamed' })
    expect(recorded()).toEqual([])
    stop()
  })
})
