import { bytesToHex, hexToBytes } from '@noble/hashes/utils'
import { strToU8 } from 'fflate'

import type { Matrix, Rect } from '@/@types/geometry'
import { transformBox } from '@/utils/pdfium/page-transform.helpers'
import { mapTokens } from '@/utils/pdfium/pdf-syntax.helpers'

const ESCAPES: Record<string, string> = {
  n: '\n',
  r: '\r',
  t: '\t',
  b: '\b',
  f: '\f',
  '\n': '',
  '\r': '',
  '\r\n': '',
}

/** The bytes of a literal or hexadecimal string. */
export const stringBytes = (written = ''): Uint8Array => {
  if (written[0] !== '(') {
    const digits = written.replace(/[^\da-f]/gi, '')
    return hexToBytes(digits.length % 2 ? `${digits}0` : digits)
  }
  const plain = written
    .slice(1, -1)
    .replace(/\\([0-7]{1,3}|\r\n|[^])/g, (_, code: string) =>
      /^[0-7]/.test(code)
        ? String.fromCharCode(parseInt(code, 8) & 255)
        : (ESCAPES[code] ?? code),
    )
  return strToU8(plain, true)
}

export const mapStrings = (
  text: string,
  rewrite: (bytes: Uint8Array) => Uint8Array,
): string =>
  mapTokens(text, (token) =>
    /^(\(|<(?!<))/.test(token)
      ? `<${bytesToHex(rewrite(stringBytes(token)))}>`
      : token,
  )

/** Any text as a PDF string, in UTF-16. */
export const textString = (text: string): string =>
  `<feff${text.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'))}>`

export const dateString = (time: number): string =>
  `(D:${new Date(time).toISOString().replace(/\D/g, '').slice(0, 14)}Z)`

/** PDF has no exponents, which JavaScript writes from the seventh decimal on. */
export const numbers = (values: number[]): string =>
  values.map((value) => Math.round(value * 1e6) / 1e6).join(' ')

export const arrayOf = (items: string[]): string => `[${items.join(' ')}]`

/** A box of page points as a PDF rectangle: left, bottom, right, top. */
export const rectangleOf = (toUserSpace: Matrix, box: Rect): string => {
  const { x, y, width, height } = transformBox(toUserSpace, [
    box.x,
    box.y,
    box.x + box.width,
    box.y + box.height,
  ])
  return `[${numbers([x, y, x + width, y + height])}]`
}

export const colorOperands = (colorHex: string): string =>
  numbers(Array.from(hexToBytes(colorHex.slice(1, 7)), (level) => level / 255))
