export interface Grouping<Item> {
  /** The item is saved with those that come soon after it. */
  add: (item: Item) => void
  /** Saves what is waiting, and resolves once every group so far is saved. */
  finish: () => Promise<void>
}

/**
 * A transaction and a redrawn Library each cost more than several small files do.
 * The first group comes soon, and each one that follows waits twice as long.
 */
const FIRST_WAIT_MS = 500
const LONGEST_WAIT_MS = 4000

/** Groups are saved one after another. `save` must not reject. */
export const createGrouping = <Item>(
  save: (items: Item[]) => Promise<void>,
): Grouping<Item> => {
  const group: Item[] = []
  let timer: ReturnType<typeof setTimeout> | undefined
  let waitMs = FIRST_WAIT_MS
  let saving = Promise.resolve()

  const saveGroup = (nextWaitMs: number): Promise<void> => {
    clearTimeout(timer)
    waitMs = Math.min(nextWaitMs, LONGEST_WAIT_MS)
    const items = group.splice(0)
    if (items.length > 0) saving = saving.then(() => save(items))
    return saving
  }

  return {
    add: (item) => {
      if (group.push(item) === 1)
        timer = setTimeout(() => saveGroup(2 * waitMs), waitMs)
    },
    finish: () => saveGroup(FIRST_WAIT_MS),
  }
}
