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

/** The floats that a function writes through a pointer. */
export const readFloats = (
  runtime: Runtime,
  count: number,
  write: (into: Pointer) => boolean,
): number[] => {
  const into = allocate(runtime, count * 4)
  if (!write(into)) throw new Error('PDFium gave no measure for a page')
  const floats = Array.from(
    runtime.pdfium.HEAPF32.subarray(into / 4, into / 4 + count),
  )
  release(runtime, into)
  return floats
}
