export interface Lease<Value> {
  value: Value
  /** Call once. Tells whether this was the last holder, which forgets the value. */
  release: () => boolean
}

interface RefCounter<Value> {
  /** The first holder of a key creates its value, and later ones share it. */
  acquire: (key: string, create: () => Value) => Lease<Value>
  get: (key: string) => Value | undefined
  values: () => Value[]
}

export const createRefCounter = <Value>(): RefCounter<Value> => {
  const entries = new Map<string, { value: Value; holders: number }>()
  return {
    acquire: (key, create) => {
      const entry = entries.get(key) ?? { value: create(), holders: 0 }
      entries.set(key, entry)
      entry.holders++
      return {
        value: entry.value,
        release: () => --entry.holders === 0 && entries.delete(key),
      }
    },
    get: (key) => entries.get(key)?.value,
    values: () => [...entries.values()].map(({ value }) => value),
  }
}
