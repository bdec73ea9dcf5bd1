import { Paths } from 'expo-file-system'

import type { FileSource } from '@/@types/files'
import type { HttpRequest } from '@/@types/http'
import { phoneFile } from '@/services/files/phone-file.service'
import { lengthOfBase64 } from '@/utils/http/base64.helpers'

/** Room for what the app and the system write between a check and its append. */
const SPARE_BYTES = 16 * 2 ** 20

/** Hands each piece to the file as the socket gave it, for native code to decode. */
export const bodySource =
  ({ readBody }: HttpRequest): FileSource =>
  async (path, { signal, onProgress }) => {
    const file = phoneFile(path)
    file.create({ intermediates: true, overwrite: true })
    let written = 0
    for (let piece = await readBody(); piece; piece = await readBody()) {
      if (signal.aborted) break
      const length = lengthOfBase64(piece)
      // On iOS an append to a full disk raises an exception that ends the app.
      if (Paths.availableDiskSpace < length + SPARE_BYTES)
        throw new Error('No space left for the upload')
      file.write(piece, { encoding: 'base64', append: true })
      written += length
      onProgress(written)
    }
    return written
  }
