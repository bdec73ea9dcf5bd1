/** PDFium's file offsets are 32 bits wide in WebAssembly. */
export const LARGEST_FILE_BYTES = 4_000_000_000
