import { useKeepAwake } from 'expo-keep-awake'

/** A phone that locks itself suspends the app, and with it any transfer. */
export const StayAwake = (): null => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
