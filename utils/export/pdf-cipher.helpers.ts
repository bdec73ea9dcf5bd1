import { cbc } from '@noble/ciphers/aes'
import { concatBytes } from '@noble/ciphers/utils'
import { md5 } from '@noble/hashes/legacy'
import { strToU8 } from 'fflate'

import type { FileStructure } from '@/@types/pdf/pdf-objects'
import { fileKeyOf, littleEndian, rc4 } from '@/utils/export/file-key.helpers'
import { mapStrings, stringBytes } from '@/utils/export/pdf-values.helpers'
import { splitArray, splitDictionary } from '@/utils/pdfium/pdf-syntax.helpers'

/** An object's key is made from these. */
export interface ObjectId {
  objectNumber: number
  generation: number
}

export interface PdfCipher {
  decryptStrings: (text: string, id: ObjectId) => string
  encryptStrings: (text: string, id: ObjectId) => string
  encryptStream: (data: Uint8Array, id: ObjectId) => Uint8Array
}

type Method = Record<
  'encrypt' | 'decrypt',
  (data: Uint8Array, id: ObjectId) => Uint8Array
>

const BLOCK = 16
const unchanged = <Value>(value: Value): Value => value

export const NO_CIPHER: PdfCipher = {
  decryptStrings: unchanged,
  encryptStrings: unchanged,
  encryptStream: unchanged,
}

const methodsFor = (
  key: Uint8Array,
  randomBytes: (length: number) => Uint8Array,
): Record<string, Method | undefined> => {
  const keyOf = (
    { objectNumber, generation }: ObjectId,
    salt = '',
  ): Uint8Array =>
    md5(
      concatBytes(
        key,
        littleEndian(objectNumber, 3),
        littleEndian(generation, 2),
        strToU8(salt, true),
      ),
    ).slice(0, key.length + 5)
  const withRc4: Method['encrypt'] = (data, id) => rc4(keyOf(id), data)
  const aes = (keyFor: (id: ObjectId) => Uint8Array): Method => ({
    encrypt: (data, id) => {
      const start = randomBytes(BLOCK)
      return concatBytes(start, cbc(keyFor(id), start).encrypt(data))
    },
    decrypt: (data, id) => {
      // Some writers leave an empty string, or a signature, unencrypted.
      if (data.length < 2 * BLOCK || data.length % BLOCK) return data
      const plain = cbc(keyFor(id), data.slice(0, BLOCK), {
        disablePadding: true,
      }).decrypt(data.slice(BLOCK))
      const padding = plain[plain.length - 1]
      return plain.subarray(0, plain.length - (padding > BLOCK ? 0 : padding))
    },
  })
  return {
    '/None': { encrypt: unchanged, decrypt: unchanged },
    '/V2': { encrypt: withRc4, decrypt: withRc4 },
    '/AESV2': aes((id) => keyOf(id, 'sAlT')),
    '/AESV3': aes(() => key),
  }
}

/** Null where the file's protection is of a kind that cannot be continued. */
export const cipherFor = (
  { encrypt, id }: FileStructure,
  password: string,
  randomBytes: (length: number) => Uint8Array,
): PdfCipher | null => {
  const entries = splitDictionary(encrypt)
  if (!entries) return NO_CIPHER
  const key =
    entries.get('Filter') === '/Standard' &&
    fileKeyOf(entries, stringBytes(splitArray(id)?.[0]), password)
  if (!key) return null

  const methods = methodsFor(key, randomBytes)
  const filters = splitDictionary(entries.get('CF') ?? '')
  const [forStrings, forStreams] = ['StrF', 'StmF'].map((use) => {
    if (!(Number(entries.get('V')) >= 4)) return methods['/V2']
    const filter = filters?.get(entries.get(use)?.slice(1) ?? '') ?? ''
    return methods[splitDictionary(filter)?.get('CFM') ?? '/None']
  })
  if (!forStrings || !forStreams) return null
  return {
    decryptStrings: (text, object) =>
      mapStrings(text, (bytes) => forStrings.decrypt(bytes, object)),
    encryptStrings: (text, object) =>
      mapStrings(text, (bytes) => forStrings.encrypt(bytes, object)),
    encryptStream: forStreams.encrypt,
  }
}
