import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium'

/** An address in PDFium's heap. 0 is its null. */
export type Pointer = number

export type Runtime = WrappedPdfiumModule

export const startRuntime = (wasm: WebAssembly.Module): Promise<Runtime> =>
  new Promise((resolve, reject) => {
    init({
      instantiateWasm: (imports, receive) => {
        WebAssembly.instantiate(wasm, imports).then(receive).catch(reject)
        return {}
      },
    }).then(resolve, reject)
  })

export const allocate = (runtime: Runtime, bytes: number): Pointer => {
  const pointer = runtime.pdfium.wasmExports.malloc(bytes)
  if (!pointer) throw new Error(`PDFium has no room for ${bytes} bytes`)
  return pointer
}

export const release = (runtime: Runtime, pointer: Pointer): void =>
  runtime.pdfium.wasmExports.free(pointer)

/** Makes a C struct whose fields are all 32 bits wide. */
export const allocateStruct = (runtime: Runtime, fields: number[]): Pointer => {
  const pointer = allocate(runtime, fields.length * 4)
  runtime.pdfium.HEAPU32.set(fields, pointer / 4)
  return pointer
}

/** Lends zeroed bytes of the heap. */
export const withScratch = <Result>(
  runtime: Runtime,
  bytes: number,
  work: (at: Pointer) => Result,
): Result => {
  const at = allocate(runtime, bytes)
  runtime.pdfium.HEAPU8.fill(0, at, at + bytes)
  const result = work(at)
  release(runtime, at)
  return result
}

/** The floats that a function writes through a pointer. */
export const readFloats = (
  runtime: Runtime,
  count: number,
  write: (into: Pointer) => boolean,
): number[] =>
  withScratch(runtime, count * 4, (into) => {
    if (!write(into)) throw new Error('PDFium gave no measure for a page')
    return Array.from(
      runtime.pdfium.HEAPF32.subarray(into / 4, into / 4 + count),
    )
  })

/** The text of a function that returns the bytes it needs, and fills them if they fit. */
export const readString = (
  runtime: Runtime,
  encoding: 'utf8' | 'utf16',
  write: (into: Pointer, size: number) => number,
): string => {
  const size = write(0, 0)
  if (size === 0) return ''
  return withScratch(runtime, size, (into) => {
    write(into, size)
    return encoding === 'utf8'
      ? runtime.pdfium.UTF8ToString(into)
      : runtime.pdfium.UTF16ToString(into)
  })
}
