/** PDFium's file offsets are 32 bits wide in WebAssembly. */
export const LARGEST_FILE_BYTES = 4_000_000_000

/** This much serves every look at an arriving file's start, and at all of a small one. */
export const START_BYTES = 32 * 2 ** 10
