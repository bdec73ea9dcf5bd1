const isProbe = (name) =>
  typeof name !== 'string' || /^(then$|toJSON$|_|\$\$)/.test(name)

/** A native module with these members. Its other methods and classes do nothing. */
export const quietModule = (members = {}) =>
  new Proxy(members, {
    get: (target, name) => {
      if (name in target || isProbe(name)) return target[name]
      if (/^[A-Z][a-z]/.test(name)) return class {}
      return name.endsWith('Async') ? async () => null : () => {}
    },
  })

/** Libraries ask for these, and take another path if they get none. */
const ABSENT = [
  'EXDevLauncher',
  'ExpoAppMetrics',
  'ExpoGo',
  'ExpoModulesCore',
  'ExpoObserve',
  'ExpoUpdates',
  'ExponentKernel',
  'NativeModulesProxy',
  'NativePerformanceCxx',
  'NativeUnimoduleProxy',
  'UIManager',
]

/** Finds modules by name. One that is not listed is quiet, so a new library often needs no entry. */
export const moduleRegistry = (listed, complete) => {
  const made = {}
  return new Proxy(made, {
    get: (_, name) =>
      isProbe(name) || ABSENT.includes(name)
        ? undefined
        : (made[name] ??= quietModule(complete(listed[name] ?? {}, name))),
  })
}

/** Worklets knows a JSI host object by its claim to have every property. */
export const hostObject = (members) =>
  new Proxy(members, {
    has: (target, name) => name === 'REANIMATED_MAGIC_KEY' || name in target,
  })
