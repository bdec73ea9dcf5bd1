import type { NumberStyle } from '@/@types/pdf/page-labels'

const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
})
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz'
/** Numerals and letters grow with their number, so they wrap round where PDFium's do. */
const ROMAN_WRAP = 1_000_000
const LETTER_WRAP = 1000

const toRoman = (number: number): string => {
  let rest = number % ROMAN_WRAP
  let text = ''
  for (const [numeral, value] of ROMAN) {
    text += numeral.repeat(Math.floor(rest / value))
    rest %= value
  }
  return text
}

const fromRoman = (text: string): number => {
  let at = 0
  let number = 0
  for (const [numeral, value] of ROMAN)
    for (; text.startsWith(numeral, at); at += numeral.length) number += value
  return number
}

/** a to z, then aa to zz, and so on. */
const toLetters = (number: number): string =>
  ALPHABET[(number - 1) % ALPHABET.length].repeat(
    Math.ceil(number / ALPHABET.length) % LETTER_WRAP,
  )

const fromLetters = (text: string): number =>
  (text.length - 1) * ALPHABET.length + ALPHABET.indexOf(text[0]) + 1

export const formatNumber = (
  number: number,
  style: NumberStyle | null,
): string => {
  if (style === 'D') return String(number)
  if (style === null || number < 1) return ''
  const lower = style.toLowerCase()
  const text = lower === 'r' ? toRoman(number) : toLetters(number)
  return style === lower ? text : text.toUpperCase()
}

/** The number that a style writes as this lower-case text, or null. */
export const parseNumber = (
  text: string,
  style: NumberStyle,
): number | null => {
  const parse = { d: Number, r: fromRoman, a: fromLetters }[style.toLowerCase()]
  const number = parse?.(text) ?? NaN
  const isExact =
    text !== '' &&
    Number.isInteger(number) &&
    formatNumber(number, style).toLowerCase() === text
  return isExact ? number : null
}
