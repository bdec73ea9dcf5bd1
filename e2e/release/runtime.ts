import vm from 'node:vm'

import { createClock } from '@sinonjs/fake-timers'

export const FRAME_MS = 16

/** What a phone's threads share: a simulated clock, and the faults so far. */
export const createMachine = (platform) => {
  const clock = createClock(Date.UTC(2027, 1, 1), 1e6)
  const faults = []
  const report = (fault) => void faults.push(fault?.stack ?? String(fault))
  const guarded =
    (work) =>
    (...args) => {
      try {
        return work(...args)
      } catch (error) {
        report(error)
      }
    }
  const timer =
    (kind) =>
    (work, delay = 0, ...args) =>
      Number(clock[kind](guarded(work), delay, ...args))
  const later = timer('setTimeout')
  const uptime = () => clock.now - clock.startedAt
  clock.startedAt = clock.now
  return {
    platform,
    clock,
    faults,
    report,
    guarded,
    later,
    uptime,
    every: timer('setInterval'),
    nextFrame: (draw) =>
      later(() => draw(uptime()), FRAME_MS - (uptime() % FRAME_MS)),
    wait: (ms) => clock.tickAsync(ms),
  }
}

/** A JavaScript runtime with globals of its own: Hermes's, and those given. */
export const createRuntime = (machine, globals) =>
  Object.assign(
    vm.createContext(vm.constants.DONT_CONTEXTIFY),
    { Date: machine.clock.Date, TextEncoder, atob, btoa },
    // Bytes from a stand-in must pass the app's `instanceof`.
    { ArrayBuffer, Uint8Array },
    globals,
  )

const LOG_ERROR = 3

/** The runtime that React Native gives the app's bundle. */
export const createAppRuntime = (machine) => {
  const cancel = (id) => id && machine.clock.clearTimeout(id)
  return createRuntime(machine, {
    // Without this, React Native swaps in a Promise that hides rejections.
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$handleException: (error) => {
      machine.report(error)
      return true
    },
    nativeLoggingHook: (message, level) => {
      if (level >= LOG_ERROR) machine.report(message)
    },
    nativePerformanceNow: machine.uptime,
    setTimeout: machine.later,
    setInterval: machine.every,
    requestAnimationFrame: machine.nextFrame,
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  })
}
