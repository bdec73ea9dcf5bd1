import vm from 'node:vm'

import { createRuntime } from '../runtime'
import {
  isPacked,
  packersOf,
  shareable,
  synchronizable,
  unpack,
} from './serializables'

const UI_RUNTIME_KIND = 2

const withPrefix = (prefix, members) =>
  Object.fromEntries(
    Object.entries(members).map(([name, member]) => [prefix + name, member]),
  )

/** Makes the UI runtime, where worklets run from the bundle's code strings. */
export const createWorklets = (machine, app) => {
  const ui = createRuntime(machine, {
    __DEV__: false,
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __RUNTIME_NAME: 'UI',
    _WORKLET: true,
    _log: console.log,
    _toString: String,
    performance: { now: machine.uptime },
  })
  const runOnUi = machine.guarded((work) => {
    work()
    ui.__callMicrotasks?.()
  })
  const runSync = (worklet, caller) => unpack(unpack(worklet, ui)(), caller)

  const proxyFor = (home) => ({
    ...withPrefix('createSerializable', packersOf(home)),
    // Each unpacker comes as its code, its location and its source map.
    loadUnpackers: (...parts) => {
      for (const code of parts.filter((_, index) => index % 3 === 0))
        vm.runInContext(`(${code}\n).call({ __closure: {} })`, ui)
    },
    createShareable: (hostId, initial, _isEager, forHost, forGuest) =>
      shareable(ui, hostId, initial, forHost, forGuest),
    createSynchronizable: synchronizable,
    synchronizableGetBlocking: ({ cell }) => unpack(cell.value, home),
    synchronizableGetDirty: ({ cell }) => unpack(cell.value, home),
    synchronizableSetBlocking: ({ cell }, value) => void (cell.value = value),
    runOnUISync: (worklet) => runSync(worklet, home),
    runOnRuntimeSyncWithId: (_id, worklet) => runSync(worklet, home),
    scheduleOnUI: (worklets) =>
      machine.later(() => unpack(worklets, ui).forEach(runOnUi)),
    scheduleOnRN: (target, args) => {
      if (!isPacked(target))
        throw new Error(`${target.name} does not come from the app's runtime`)
      machine.later(() =>
        unpack(target, app)(...(args ? unpack(args, app) : [])),
      )
    },
    synchronizableLock: () => {},
    synchronizableUnlock: () => {},
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag: () => {},
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  })

  Object.assign(ui, withPrefix('_createSerializable', packersOf(ui)), {
    global: ui,
    __workletsModuleProxy: proxyFor(ui),
    __nativeRequestAnimationFrame: (draw) =>
      machine.nextFrame((time) => runOnUi(() => draw(time))),
  })
  const installTurboModule = () => {
    app.__workletsModuleProxy = proxyFor(app)
    return true
  }
  return { ui, runOnUi, module: { installTurboModule } }
}
