// The standard security handler's keys, after ISO 32000-2, section 7.6.4.
import { cbc } from '@noble/ciphers/aes'
import { concatBytes, equalBytes } from '@noble/ciphers/utils'
import { md5 } from '@noble/hashes/legacy'
import { sha256, sha384, sha512 } from '@noble/hashes/sha2'
import { strToU8 } from 'fflate'

import { stringBytes } from '@/utils/export/pdf-values.helpers'
import type { RawDictionary } from '@/utils/pdfium/pdf-syntax.helpers'

const PADDING = stringBytes(
  '<28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a>',
)
const NOTHING = new Uint8Array()
const UNPADDED = { disablePadding: true }

export const rc4 = (key: Uint8Array, data: Uint8Array): Uint8Array => {
  const state = Uint8Array.from({ length: 256 }, (_, at) => at)
  let [i, j] = [0, 0]
  const swap = (): void => {
    const held = state[i]
    state[i] = state[j]
    state[j] = held
  }
  for (; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) & 255
    swap()
  }
  i = j = 0
  return data.map((byte) => {
    i = (i + 1) & 255
    j = (j + state[i]) & 255
    swap()
    return byte ^ state[(state[i] + state[j]) & 255]
  })
}

export const littleEndian = (value: number, length: number): Uint8Array =>
  Uint8Array.from({ length }, (_, at) => value >> (8 * at))

/** Revisions 2 to 4. */
const md5Key = (
  encrypt: RawDictionary,
  id: Uint8Array,
  password: Uint8Array,
): Uint8Array | null => {
  const numberAt = (key: string): number => Number(encrypt.get(key) ?? 0)
  const revision = numberAt('R')
  const bits = { 1: 40, 4: 128 }[numberAt('V')] ?? (numberAt('Length') || 40)
  const length = bits < 40 ? bits : bits / 8
  const owner = stringBytes(encrypt.get('O')).subarray(0, 32)
  const user = stringBytes(encrypt.get('U')).subarray(0, 16)

  const stretched = (seed: Uint8Array, kept: number): Uint8Array => {
    let hash = md5(seed)
    for (let round = 0; revision > 2 && round < 50; round++)
      hash = md5(hash.subarray(0, kept))
    return hash.subarray(0, length)
  }
  // Each round only adds a key stream, so the same rounds undo themselves.
  const scrambled = (key: Uint8Array, data: Uint8Array): Uint8Array =>
    Array.from({ length: revision > 2 ? 20 : 1 }, (_, round) =>
      key.map((byte) => byte ^ round),
    ).reduce<Uint8Array>((text, roundKey) => rc4(roundKey, text), data)

  const padded = concatBytes(password, PADDING).subarray(0, 32)
  const hasPlainMetadata =
    revision > 3 && encrypt.get('EncryptMetadata') === 'false'
  const rest = concatBytes(
    owner,
    littleEndian(numberAt('P'), 4),
    id,
    hasPlainMetadata ? littleEndian(-1, 4) : NOTHING,
  )
  const proof = revision > 2 ? md5(concatBytes(PADDING, id)) : PADDING
  return (
    [padded, scrambled(stretched(padded, 16), owner)]
      .map((userPassword) => stretched(concatBytes(userPassword, rest), length))
      .find((key) => equalBytes(scrambled(key, proof).subarray(0, 16), user)) ??
    null
  )
}

/** Revisions 5 and 6. */
const shaKey = (
  encrypt: RawDictionary,
  password: Uint8Array,
): Uint8Array | null => {
  const hashOf = (salt: Uint8Array, extra: Uint8Array): Uint8Array => {
    let hash = sha256(concatBytes(password, salt, extra))
    if (Number(encrypt.get('R')) < 6) return hash
    for (let round = 0, last = 0; round < 64 || last > round - 32; round++) {
      const block = concatBytes(password, hash, extra)
      const mixed = cbc(
        hash.slice(0, 16),
        hash.slice(16, 32),
        UNPADDED,
      ).encrypt(concatBytes(...Array<Uint8Array>(64).fill(block)))
      const sum = mixed.subarray(0, 16).reduce((total, byte) => total + byte)
      hash = [sha256, sha384, sha512][sum % 3](mixed)
      last = mixed[mixed.length - 1]
    }
    return hash.slice(0, 32)
  }
  for (const role of ['U', 'O']) {
    const entry = stringBytes(encrypt.get(role))
    const extra =
      role === 'O' ? stringBytes(encrypt.get('U')).subarray(0, 48) : NOTHING
    if (
      equalBytes(hashOf(entry.subarray(32, 40), extra), entry.subarray(0, 32))
    )
      return cbc(
        hashOf(entry.subarray(40, 48), extra),
        new Uint8Array(16),
        UNPADDED,
      ).decrypt(stringBytes(encrypt.get(`${role}E`)).slice(0, 32))
  }
  return null
}

/** The key that a user's or an owner's password opens. Writers spell passwords in either encoding. */
export const fileKeyOf = (
  encrypt: RawDictionary,
  id: Uint8Array,
  password: string,
): Uint8Array | null => {
  for (const isLatin1 of [false, true]) {
    const bytes = Uint8Array.from(strToU8(password, isLatin1).subarray(0, 127))
    const key =
      Number(encrypt.get('R')) > 4
        ? shaKey(encrypt, bytes)
        : md5Key(encrypt, id, bytes)
    if (key) return key
  }
  return null
}
