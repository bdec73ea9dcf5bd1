import { useKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on. A phone that locks itself also suspends any transfer. */
export const StayAwake = (): null => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
