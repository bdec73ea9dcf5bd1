/** Milliseconds at which the touch being handled happened. */
export const eventTime = (): number => {
  'worklet'
  return Date.now()
}
