import { type File, FileMode } from 'expo-file-system'
import parseRange from 'range-parser'

import type { HttpRequest, HttpResponse, StreamedBody } from '@/@types/http'

/** Small enough that encoding one piece never holds up a frame's React work. */
const PIECE_BYTES = 128 * 1024

/** No handle outlives a read, so a dropped connection leaves none open. */
const streamPart = (file: File, start: number, end: number): StreamedBody => {
  let offset = start
  return {
    length: end - start,
    read: async () => {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = offset
        const piece = handle.readBytes(Math.min(PIECE_BYTES, end - offset))
        offset += piece.length
        return piece
      } finally {
        handle.close()
      }
    },
  }
}

/** A whole file, or the one byte range that the request names. */
export const fileResponse = (
  request: HttpRequest,
  file: File,
  headers: Record<string, string>,
): HttpResponse => {
  if (!file.exists) return { status: 410 }
  const { size } = file
  const wanted = request.headers.get('range')
  if (!wanted) return { status: 200, headers, body: streamPart(file, 0, size) }

  const ranges = parseRange(size, wanted)
  if (typeof ranges === 'number' || ranges.length > 1)
    return { status: 416, headers: { 'Content-Range': `bytes */${size}` } }
  const [{ start, end }] = ranges
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${start}-${end}/${size}` },
    body: streamPart(file, start, end + 1),
  }
}
