/** By binary search, the last index that passes a test which only a leading run passes, or -1. */
export const lastPassing = <Item>(
  items: Item[],
  passes: (item: Item) => boolean,
): number => {
  let low = 0
  for (let high = items.length; low < high;) {
    const middle = (low + high) >>> 1
    if (passes(items[middle])) low = middle + 1
    else high = middle
  }
  return low - 1
}
