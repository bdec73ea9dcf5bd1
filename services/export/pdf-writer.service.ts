import { strFromU8, strToU8, zlibSync } from 'fflate'

import type { FileDraft } from '@/@types/marked-pdf'
import type { ByteRange, Place } from '@/@types/pdf/pdf-objects'
import type { SourcePdf } from '@/services/export/source-pdf.service'
import type { Section } from '@/utils/export/cross-reference.helpers'
import { NO_CIPHER, type ObjectId } from '@/utils/export/pdf-cipher.helpers'

/** Writes objects one after another, encrypted as the source's are. */
export interface PdfWriter {
  reserve: () => ObjectId
  /** `stream` is copied from the source as it is stored. */
  write: (id: ObjectId, text: string, stream?: ByteRange) => Promise<void>
  /** A new object. It and `addStream` return a reference. */
  add: (text: string, options?: { isPlain: boolean }) => Promise<string>
  addStream: (entries: string, content: string) => Promise<string>
  finish: (
    trailer: Section['trailer'],
    format: (section: Section) => string,
  ) => Promise<void>
}

interface Start {
  /** The length of what the file has already. */
  offset: number
  lead: string
  firstUnusedNumber: number
  places?: Iterable<[number, Place]>
}

const BUFFER_BYTES = 2 ** 18
const COPY_BYTES = 2 ** 20

export const referenceTo = ({ objectNumber, generation }: ObjectId): string =>
  `${objectNumber} ${generation} R`

export const createPdfWriter = (
  draft: FileDraft,
  { cipher, pause }: SourcePdf,
  start: Start,
): PdfWriter => {
  const places = new Map(start.places)
  let { offset, firstUnusedNumber, lead: pending } = start

  const flush = async (): Promise<void> => {
    await draft.write(strToU8(pending, true))
    offset += pending.length
    pending = ''
  }

  const copy = async (range: ByteRange): Promise<void> => {
    await flush()
    for (let done = 0; done < range.length; done += COPY_BYTES) {
      const length = Math.min(COPY_BYTES, range.length - done)
      await draft.copy({ offset: range.offset + done, length })
      await pause()
    }
    offset += range.length
  }

  const write = async (
    id: ObjectId,
    text: string,
    stream?: ByteRange | Uint8Array,
    { encryptStrings } = cipher,
  ): Promise<void> => {
    const { objectNumber, generation } = id
    places.set(objectNumber, { offset: offset + pending.length, generation })
    pending += `${objectNumber} ${generation} obj\n${encryptStrings(text, id)}\n`
    if (stream) {
      pending += 'stream\n'
      if ('offset' in stream) await copy(stream)
      else pending += strFromU8(stream, true)
      pending += '\nendstream\n'
    }
    pending += 'endobj\n'
    if (pending.length > BUFFER_BYTES) await flush()
    await pause()
  }

  const reserve = (): ObjectId => ({
    objectNumber: firstUnusedNumber++,
    generation: 0,
  })

  return {
    reserve,
    write,
    add: async (text, options) => {
      const id = reserve()
      await write(id, text, undefined, options?.isPlain ? NO_CIPHER : cipher)
      return referenceTo(id)
    },
    addStream: async (entries, content) => {
      const id = reserve()
      const packed = zlibSync(strToU8(content, true), { level: 3 })
      const data = cipher.encryptStream(packed, id)
      const text = `<<${entries}/Filter/FlateDecode/Length ${data.length}>>`
      await write(id, text, data)
      return referenceTo(id)
    },
    finish: async (trailer, format) => {
      await flush()
      pending = format({ offset, places, firstUnusedNumber, trailer })
      await flush()
    },
  }
}
