import type { ByteSource } from '@/@types/pdf/pdfium'

const FILE_GONE = 410

/** Runs in a worker. PDFium cannot wait for a read, so the request blocks. */
export const fetchNow = (url: string, range?: string): Uint8Array => {
  const request = new XMLHttpRequest()
  request.open('GET', url, false)
  request.responseType = 'arraybuffer'
  if (range) request.setRequestHeader('Range', `bytes=${range}`)
  request.send()
  if (request.status !== (range ? 206 : 200))
    throw new Error(`The app answered a read with ${request.status}`)
  return new Uint8Array(request.response as ArrayBuffer)
}

export const openServedFile = async (
  url: string,
): Promise<ByteSource | null> => {
  const { ok, status, headers } = await fetch(url, { method: 'HEAD' })
  if (status === FILE_GONE) return null
  if (!ok) throw new Error(`The app answered an open with ${status}`)
  return {
    size: Number(headers.get('Content-Length')),
    read: (offset, into) => {
      if (into.length === 0) return
      const bytes = fetchNow(url, `${offset}-${offset + into.length - 1}`)
      if (bytes.length !== into.length) throw new Error('A read fell short')
      into.set(bytes)
    },
    close: () => {},
  }
}
