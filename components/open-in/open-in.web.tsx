/** No other app hands files to a page in a browser. */
export const OpenIn = (): null => null
