import { getRandomValues } from 'expo-crypto'
import { LRUCache } from 'lru-cache'

import type { CallInput, CallOutput, EngineFile } from '@/@types/engine'
import type { ExportProblem } from '@/@types/marked-pdf'
import type {
  FileStructure,
  ObjectCalls,
  PagePlacement,
  StoredObject,
} from '@/@types/pdf/pdf-objects'
import { PRIORITY } from '@/constants/engine'
import { engine } from '@/services/engine/engine.service'
import { cipherFor, type PdfCipher } from '@/utils/export/pdf-cipher.helpers'
import {
  type RawDictionary,
  referenceIn,
  splitArray,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

/** Ends an export from any depth. `makeAndShare` turns it into a refusal. */
export class ExportStopped extends Error {
  constructor(readonly problem: ExportProblem) {
    super(problem)
  }
}

/** The document's objects as the engine reads them, with their strings decrypted. */
export interface SourcePdf {
  structure: FileStructure
  trailer: RawDictionary
  cipher: PdfCipher
  /** Lets the screen draw, and throws after a cancel. */
  pause: () => Promise<void>
  object: (objectNumber: number) => Promise<StoredObject | null>
  /** A value, or else the object that it refers to. */
  resolve: (value?: string) => Promise<string>
  /** Empty where the value is no dictionary. */
  dictionary: (value?: string) => Promise<RawDictionary>
  array: (value?: string) => Promise<string[]>
  /** The names in the content stream that a value refers to. */
  namesIn: (value: string) => Promise<string[]>
  placement: (page: number) => Promise<PagePlacement>
}

const ANSWERS_KEPT = 2000
const TURN_MS = 30

export const openSourcePdf = async (
  file: EngineFile,
  signal: AbortSignal,
): Promise<SourcePdf> => {
  const answers = new LRUCache<string, { value: unknown }>({
    max: ANSWERS_KEPT,
  })
  const ask = async <Name extends keyof ObjectCalls>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallOutput<Name>> => {
    const key = `${name} ${JSON.stringify(input)}`
    const known = answers.get(key)
    if (known) return known.value as CallOutput<Name>
    const answer = await engine.call(file, name, input, () =>
      signal.aborted ? null : PRIORITY.thumbnail,
    )
    if (!answer.ok) throw new ExportStopped('shareFailed')
    answers.set(key, answer)
    return answer.value
  }

  const structure = await ask('structure', null)
  const trailer = new Map(structure?.trailer)
  if (!structure || !trailer.has('Root')) throw new ExportStopped('damaged')
  const cipher = cipherFor(structure, file.password ?? '', (length) =>
    getRandomValues(new Uint8Array(length)),
  )
  if (!cipher) throw new ExportStopped('unknownProtection')

  const object: SourcePdf['object'] = async (objectNumber) => {
    const stored = await ask('object', { objectNumber })
    if (!stored || stored.isPacked) return stored
    const { text, generation } = stored
    const id = { objectNumber, generation }
    return { ...stored, text: cipher.decryptStrings(text, id) }
  }

  const resolve: SourcePdf['resolve'] = async (value = '') => {
    const indirect = referenceIn(value)
    if (!indirect) return value
    return (await object(indirect.objectNumber))?.text.trim() ?? ''
  }

  let pausedAt = Date.now()
  return {
    structure,
    trailer,
    cipher,
    pause: async () => {
      if (Date.now() - pausedAt > TURN_MS) {
        await new Promise((resume) => setTimeout(resume))
        pausedAt = Date.now()
      }
      if (signal.aborted) throw new ExportStopped('cancelled')
    },
    object,
    resolve,
    dictionary: async (value) =>
      splitDictionary(await resolve(value)) ?? new Map(),
    array: async (value) => splitArray(await resolve(value)) ?? [],
    namesIn: async (value) => {
      const objectNumber = referenceIn(value)?.objectNumber
      const names = objectNumber ? await ask('namesIn', { objectNumber }) : []
      if (!names) throw new ExportStopped('inseparable')
      return names
    },
    placement: async (page) => {
      const placement = await ask('placement', { page })
      if (!placement) throw new ExportStopped('damaged')
      return placement
    },
  }
}
