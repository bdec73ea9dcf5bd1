import { setTimeout as sleep } from 'node:timers/promises'

import { fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { Dimensions } from 'react-native'

import { FRAME_MS, nextFrame } from '@/__tests__/stand-ins/finger'
import { ReaderScreen } from '@/components/reader/reader-screen'
import { openTab } from '@/services/reader/reading.service'

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 }

export const react = { commits: 0 }

const pageNodes = () => screen.queryAllByTestId(/^page-\d+$/)

/** From 1. */
export const mountedPages = () =>
  pageNodes().map(({ props }) => Number(props.testID.slice('page-'.length)))

export const pageStates = () =>
  pageNodes().map(({ props }) => props.dataSet.state)

/** Runs frames no faster than real time, so that the engine's threads keep up. */
export const runUntil = async (isDone, wanted = isDone) => {
  for (let frames = 0; !isDone(); frames += 1) {
    if (frames > 1500) throw new Error(`Never came true: ${wanted}`)
    await nextFrame()
    await sleep(FRAME_MS)
  }
}

export const runFor = async (time) => {
  for (let passed = 0; passed < time; passed += FRAME_MS) await nextFrame()
}

export const untilSharp = () =>
  runUntil(
    () => pageStates().length > 0 && pageStates().every((is) => is === 'sharp'),
  )

const layOut = (testId, layout) =>
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } })

/** `beforePages` runs once the viewport is there, and before any page is sharp. */
export const openReader = async (record, beforePages = async () => {}) => {
  Dimensions.set({ window: PHONE, screen: PHONE })
  render(
    <Profiler id='reader' onRender={() => (react.commits += 1)}>
      <ReaderScreen tab={openTab(record.id)} onBack={() => {}} />
    </Profiler>,
  )
  await runUntil(() => screen.queryByTestId('reader-viewport'))
  layOut('pane-frame', { width: PHONE.width, height: 841 })
  await beforePages()
  await runUntil(() => screen.queryByTestId('page-slider'))
  layOut('page-slider', { width: 200, height: 44 })
}
