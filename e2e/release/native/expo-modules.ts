import { randomUUID } from 'node:crypto'

import fileSystem from '@/__tests__/stand-ins/expo-file-system'
import { expo as settings } from '@/app.json'

import { moduleRegistry } from './quiet-module'

class EventEmitter {
  subscriptions = new Set()

  addListener(event, listener) {
    const subscription = {
      event,
      listener,
      remove: () => this.subscriptions.delete(subscription),
    }
    this.subscriptions.add(subscription)
    return subscription
  }

  emit(name, ...args) {
    for (const { event, listener } of [...this.subscriptions])
      if (event === name) listener(...args)
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

const MODULES = {
  ExpoAsset: { downloadAsync: async (uri) => uri },
  ExpoCrypto: { randomUUID },
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: {
    getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: false }) },
  ExpoSharing: { getSharedPayloads: () => [] },
  ExponentConstants: {
    executionEnvironment: 'bare',
    experienceUrl: undefined,
    manifest: JSON.stringify(settings),
  },
  FileSystem: fileSystem,
}

/** `globalThis.expo`, which expo-modules-core installs before the bundle runs. */
export const installExpoModules = (app, others) => {
  app.expo = {
    EventEmitter,
    NativeModule: class extends EventEmitter {},
    SharedObject,
    SharedRef: class extends SharedObject {},
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: moduleRegistry({ ...MODULES, ...others }, (members, name) =>
      Object.assign(
        new EventEmitter(),
        { __expo_module_name__: name },
        members,
      ),
    ),
  }
}
