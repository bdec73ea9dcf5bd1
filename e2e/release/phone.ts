import fs from 'node:fs'
import vm from 'node:vm'

import { releaseBundle } from '@/scripts/native-build-tools'

import { installExpoModules } from './native/expo-modules'
import { installFabric } from './native/fabric'
import { createGestures } from './native/gestures'
import { createReanimated } from './native/reanimated'
import { installSkia } from './native/skia'
import { installMmkv, sqliteModule } from './native/storage'
import { installTurboModules } from './native/turbo-modules'
import { sendViewEvents } from './native/view-events'
import { createWorklets } from './native/worklets'
import { createAppRuntime, createMachine } from './runtime'

/**
 * Runs a release bundle on Node. All of its JavaScript is the shipped code,
 * the libraries' too. `native/` stands in for what lies behind JSI.
 */
export const startPhone = (platform, store, appState) => {
  const machine = createMachine(platform)
  const app = createAppRuntime(machine)
  const views = installFabric(machine, app)
  const worklets = createWorklets(machine, app)
  const reanimated = createReanimated(machine, app, worklets, views)
  const gestures = createGestures(machine, reanimated)
  const answeredTasks = []

  installTurboModules(machine, app, appState, {
    ReanimatedModule: reanimated.module,
    RNGestureHandlerModule: gestures.module,
    WorkletsModule: worklets.module,
  })
  installExpoModules(app, {
    ExpoSQLite: sqliteModule(store.database),
    ExpoTaskManager: {
      EVENT_NAME: 'task',
      notifyTaskFinishedAsync: async (name) => answeredTasks.push(name),
    },
  })
  installMmkv(app, store.values)
  installSkia(app)
  sendViewEvents(views)

  const bundle = releaseBundle(platform)
  vm.runInContext(fs.readFileSync(bundle, 'utf8'), app, bundle)

  return {
    views,
    answeredTasks,
    faults: machine.faults,
    wait: machine.wait,
    drag: gestures.drag,
    pinch: gestures.pinch,
    showScreen: () =>
      app.RN$AppRegistry.runApplication('main', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    runTask: (taskName) =>
      app.expo.modules.ExpoTaskManager.emit('task', {
        data: {},
        executionInfo: { taskName, eventId: 'event' },
      }),
  }
}
