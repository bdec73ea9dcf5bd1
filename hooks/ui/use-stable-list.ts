import { useShallow } from 'zustand/react/shallow'

/** The same array from render to render, for as long as its items are the same. */
export const useStableList = <Item>(list: Item[]): Item[] =>
  useShallow((items: Item[]) => items)(list)
