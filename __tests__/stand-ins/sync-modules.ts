// Import this first to replace expo-task-manager, expo-background-fetch and the
// native half of expo-secure-store, whose own checks run on top.
jest.mock(
  '@/node_modules/expo-secure-store/build/ExpoSecureStore',
  () => require('./sync-modules').secureStore,
)
jest.mock('expo-task-manager', () => require('./sync-modules').taskManager)
jest.mock(
  'expo-background-fetch',
  () => require('./sync-modules').backgroundFetch,
)

export const keychain = new Map()
export const tasks = { defined: new Map(), registered: new Map() }

export const secureStore = {
  AFTER_FIRST_UNLOCK: 0,
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) =>
    void keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
}

export const taskManager = {
  defineTask: (name, task) => tasks.defined.set(name, task),
  isTaskRegisteredAsync: async (name) => tasks.registered.has(name),
}

export const backgroundFetch = {
  BackgroundFetchResult: { NoData: 1, NewData: 2, Failed: 3 },
  registerTaskAsync: async (name, options) => {
    if (!tasks.defined.has(name)) throw new Error(`${name} is not defined`)
    tasks.registered.set(name, options)
  },
  unregisterTaskAsync: async (name) => {
    if (!tasks.registered.delete(name)) throw new Error(`${name} not found`)
  },
}

/** Runs the registered tasks as the system would, and returns their answers. */
export const wakeInBackground = () =>
  Promise.all(
    [...tasks.registered.keys()].map((name) => tasks.defined.get(name)()),
  )
