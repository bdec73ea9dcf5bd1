import defaultFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json'

import project from '@/package.json'

import { quietModule } from './quiet-module'
import { unpack } from './serializables'

const FLAGS = { ...defaultFlags, ...project.reanimated?.staticFeatureFlags }

/** Reanimated's native half: it takes animated styles, and hands events to worklets. */
export const createReanimated = (machine, app, { ui, runOnUi }, views) => {
  const handlers = []
  Object.assign(ui, {
    _getAnimationTimestamp: machine.uptime,
    _maybeFlushUIUpdatesQueue: () => {},
    _updateProps: (operations) => {
      for (const { shadowNodeWrapper, updates } of operations)
        views.animate(shadowNodeWrapper.tag, updates)
    },
  })
  const installTurboModule = () => {
    app.__reanimatedModuleProxy = quietModule({
      getSettledUpdates: () => [],
      getStaticFeatureFlag: (name) => FLAGS[name] ?? false,
      registerEventHandler: (worklet, name, tag) =>
        handlers.push({ worklet, name, tag }) - 1,
      unregisterEventHandler: (index) => delete handlers[index],
    })
    return true
  }
  const dispatch = (tag, name, payload) =>
    handlers
      .filter((handler) => handler.tag === tag && handler.name === name)
      .forEach(({ worklet }) =>
        runOnUi(() =>
          unpack(worklet, ui)(machine.uptime(), {
            ...payload,
            eventName: `${tag}${name}`,
          }),
        ),
      )
  return { dispatch, module: { installTurboModule } }
}
