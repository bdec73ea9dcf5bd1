import { deflateSync } from 'node:zlib'

export type ByteSink = (bytes: Buffer) => void

export interface PdfWriter {
  /** An object number to refer to now and fill in later. */
  reserve: () => number
  object: (body: string, id?: number) => number
  stream: (entries: string, bytes: Uint8Array) => number
  deflated: (content: string | Uint8Array, entries?: string) => number
  finish: (catalog: number) => void
}

export const ref = (id: number): string => `${id} 0 R`

export const utf16Hex = (text: string): string =>
  Buffer.from(text, 'utf16le').swap16().toString('hex')

/** Hands each object to the sink at once, so a file of any size needs little memory. */
export const createPdfWriter = (sink: ByteSink): PdfWriter => {
  const offsets = [0]
  let written = 0

  const emit = (part: string | Uint8Array): void => {
    const bytes =
      typeof part === 'string'
        ? Buffer.from(part, 'latin1')
        : Buffer.from(part.buffer, part.byteOffset, part.length)
    written += bytes.length
    sink(bytes)
  }
  const reserve = (): number => offsets.push(0) - 1
  const object = (body: string, id = reserve()): number => {
    offsets[id] = written
    emit(`${id} 0 obj\n${body}\nendobj\n`)
    return id
  }
  const stream = (entries: string, bytes: Uint8Array): number => {
    const id = offsets.push(written) - 1
    emit(`${id} 0 obj\n<<${entries}/Length ${bytes.length}>>\nstream\n`)
    emit(bytes)
    emit('\nendstream\nendobj\n')
    return id
  }
  const finish = (catalog: number): void => {
    const start = written
    const rows = offsets
      .slice(1)
      .map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`)
    emit(`xref\n0 ${offsets.length}\n0000000000 65535 f \n${rows.join('')}`)
    emit(`trailer\n<</Size ${offsets.length}/Root ${ref(catalog)}>>\n`)
    emit(`startxref\n${start}\n%%EOF\n`)
  }

  emit('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n')
  return {
    reserve,
    object,
    stream,
    finish,
    deflated: (content, entries = '') =>
      stream(
        `${entries}/Filter/FlateDecode`,
        deflateSync(content, { level: 3 }),
      ),
  }
}
