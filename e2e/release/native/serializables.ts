/**
 * How react-native-worklets moves values between runtimes, after its
 * Common/cpp/worklets/SharedItems. A value is packed into a handle, and each
 * runtime unpacks a copy that is made of its own objects.
 */
const unpackers = new WeakMap()

const handleOf = (unpacker, handle = { __serializableRef: true }) => {
  unpackers.set(handle, unpacker)
  return handle
}

export const isPacked = (value) => unpackers.has(value)
/** As in the C++, a hole in an array comes out as undefined. */
export const unpack = (handle, runtime) =>
  handle === undefined ? undefined : unpackers.get(handle)(runtime)

const oncePerRuntime = (unpacker) => {
  const copies = new Map()
  return (runtime) => {
    if (!copies.has(runtime)) copies.set(runtime, unpacker(runtime))
    return copies.get(runtime)
  }
}

const packed = (unpacker, isRetained) =>
  handleOf(isRetained ? oncePerRuntime(unpacker) : unpacker)

const unpackList = (handles, runtime) =>
  runtime.Array.from(handles, (handle) => unpack(handle, runtime))

const unpackFields = (handles, runtime) =>
  runtime.Object.fromEntries(
    Object.entries(handles).map(([key, one]) => [key, unpack(one, runtime)]),
  )

const asIs = (value) => handleOf(() => value)
const object = (fields, isRetained) =>
  packed((runtime) => unpackFields(fields, runtime), isRetained)
const worklet = (fields) =>
  packed((to) => to.__valueUnpacker(unpackFields(fields, to)), true)

/** The `createSerializable…` functions of one runtime, by the rest of their names. */
export const packersOf = (home) => ({
  BigInt: asIs,
  Boolean: asIs,
  HostObject: asIs,
  Number: asIs,
  String: asIs,
  Undefined: () => asIs(undefined),
  Null: () => asIs(null),
  Object: object,
  Worklet: worklet,
  Initializer: worklet,
  Synchronizable: (handle) => handle,
  LEGACY: (fields) => {
    if (fields === null) return asIs(null)
    return fields.__workletHash ? worklet(fields) : object(fields, false)
  },
  Array: (items, isRetained) =>
    packed((to) => unpackList(items, to), isRetained),
  Set: (items) => handleOf((to) => new to.Set(unpackList(items, to))),
  Map: (keys, values) =>
    handleOf(
      (to) =>
        new to.Map(
          keys.map((key, index) => unpackList([key, values[index]], to)),
        ),
    ),
  RegExp: (source, flags) => handleOf((to) => new to.RegExp(source, flags)),
  NonWorkletFunction: (original) => {
    const unpacker = (to) =>
      to === home
        ? original
        : handleOf(unpacker, to.__remoteFunctionUnpacker(original.name))
    return handleOf(unpacker)
  },
})

/** A shared value: it lives on the host runtime, and the others get a way to it. */
export const shareable = (host, hostId, initial, forHost, forGuest) => {
  const hosted = oncePerRuntime(() =>
    host.__shareableHostUnpacker(...unpackList([initial, forHost], host)),
  )
  const unpacker = (to) =>
    to === host
      ? hosted(host)
      : to.__shareableGuestUnpacker(
          hostId,
          handleOf(unpacker),
          unpack(forGuest, to),
        )
  return handleOf(unpacker)
}

/** One cell that every runtime reads and writes at once. */
export const synchronizable = (initial) => {
  const cell = { value: initial }
  const handle = () =>
    handleOf((to) => to.__synchronizableUnpacker(handle()), { cell })
  return handle()
}
