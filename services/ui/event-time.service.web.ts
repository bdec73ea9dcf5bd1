/** Touches wait behind rendering here, so the time of handling would be late. */
export const eventTime = (): number =>
  window.event?.timeStamp ?? performance.now()
