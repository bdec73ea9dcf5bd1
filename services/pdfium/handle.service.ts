import type { Outcome } from '@/@types/outcome'
import type { ByteSource, FileProblem } from '@/@types/pdf/pdfium'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  createPageLoader,
  type PageLoader,
} from '@/services/pdfium/pages/page-loader.service'
import {
  type SlottedFile,
  withFlatTree,
  withoutSlots,
  withSlots,
} from '@/services/pdfium/pages/page-slots.service'
import {
  allocateStruct,
  type Pointer,
  release,
  type Runtime,
} from '@/services/pdfium/runtime.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'

/** One opening of a file in PDFium. */
export interface Handle extends PageLoader {
  document: Pointer
  /** The form environment. 0 where the document has no form. */
  form: Pointer
  /** The size of the streams that PDFium has read, all of which it keeps. */
  streamBytes: () => number
  close: () => void
}

export type OpenedHandle = Outcome<Handle, FileProblem>

const PASSWORD_ERROR = 4
const PARSER_READ_BYTES = 512

type ReadBlock = (offset: number, into: Pointer, length: number) => void

/** One callback serves all files, since each new one is a WebAssembly module of its own. */
const readersOf = weakMemo(({ pdfium }: Runtime) => {
  const readers = new Map<number, ReadBlock>()
  const callback = pdfium.addFunction(
    (key: number, offset: number, into: Pointer, length: number) => {
      readers.get(key)?.(offset, into, length)
      return 1
    },
    'iiiii',
  )
  return { readers, callback }
})
let lastKey = 0

const load = (
  runtime: Runtime,
  file: SlottedFile,
  objects: RawObjects | null,
  password: string,
): OpenedHandle => {
  const { pdfium } = runtime
  let streamBytes = 0
  const { readers, callback } = readersOf(runtime)
  const key = ++lastKey
  readers.set(key, (offset, into, length) => {
    // An offset past 2 GiB arrives as a negative number.
    file.read(offset >>> 0, pdfium.HEAPU8.subarray(into, into + length))
    if (length > PARSER_READ_BYTES) streamBytes += length
  })
  const access = allocateStruct(runtime, [file.size, callback, key])
  const releaseAccess = (): void => {
    release(runtime, access)
    readers.delete(key)
  }

  const document = runtime.FPDF_LoadCustomDocument(access, password)
  if (!document) {
    const locked = runtime.FPDF_GetLastError() === PASSWORD_ERROR
    releaseAccess()
    return refuse(locked ? 'needsPassword' : 'damaged')
  }
  const formInfo =
    runtime.FPDF_GetFormType(document) && runtime.PDFiumExt_OpenFormFillInfo()
  const form =
    formInfo && runtime.PDFiumExt_InitFormFillEnvironment(document, formInfo)

  // A spread would count the pages at once.
  return succeed(
    Object.assign(createPageLoader(runtime, document, file, objects), {
      document,
      form,
      streamBytes: () => streamBytes,
      close: () => {
        if (form) runtime.PDFiumExt_ExitFormFillEnvironment(form)
        if (formInfo) runtime.PDFiumExt_CloseFormFillInfo(formInfo)
        runtime.FPDF_CloseDocument(document)
        releaseAccess()
      },
    }),
  )
}

/**
 * Opens with page slots where PDFium takes them as written, or else plainly. A flat
 * tree has no slots, so that PDFium's page indexes are the true ones.
 */
export const openHandle = (
  runtime: Runtime,
  source: ByteSource,
  objects: RawObjects | null,
  password: string,
  shape: 'slots' | 'flat' = 'slots',
): OpenedHandle => {
  const updated =
    objects && (shape === 'flat' ? withFlatTree : withSlots)(source, objects)
  const opened = updated && load(runtime, updated, objects, password)
  if (opened?.ok) {
    const handle = opened.value
    // A tree whose root is mislabelled counts as one page under a new root.
    if (
      runtime.FPDF_DocumentHasValidCrossReferenceTable(handle.document) &&
      (handle.statedCount > 1 || handle.pageCount > 1)
    )
      return opened
    handle.close()
  }
  const plain = load(runtime, withoutSlots(source), objects, password)
  if (!plain.ok || plain.value.statedCount > 0) return plain
  plain.value.close()
  return refuse('damaged')
}
