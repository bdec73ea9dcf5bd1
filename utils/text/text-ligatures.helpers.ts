import type { TextDraft } from '@/@types/pdf/page-text'

/** The letters of a font's ligatures, by character code. */
export type Ligatures = Map<number, string>

const RIGHT_TO_LEFT_WORD = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3]{2,}/g
const [FIRST_ARABIC_FORM, LAST_ARABIC_FORM] = [0xfb50, 0xfefc]

const lettersOfPart = (part: string): string | null => {
  if (/^(?:[A-Za-z]|f[fil]|ff[il])$/.test(part)) return part
  if (part === 'longs') return 's'
  const codes = /^uni((?:[0-9A-F]{4})+)$/.exec(part)?.[1].match(/.{4}/g)
  return codes
    ? String.fromCharCode(...codes.map((code) => parseInt(code, 16)))
    : null
}

/** Adobe's rule for glyph names: `_` joins the parts, and `.` starts a variant's suffix. */
const lettersOfName = (name: string): string | null => {
  const parts = name.split('.')[0].split('_').map(lettersOfPart)
  return parts.includes(null) ? null : parts.join('')
}

/** From the text of an encoding's Differences array. */
export const ligaturesIn = (differences: string): Ligatures => {
  const ligatures: Ligatures = new Map()
  let code = 0
  for (const [token] of differences.matchAll(/\/[^\s/[\]]*|\d+/g)) {
    if (token[0] !== '/') {
      code = Number(token)
      continue
    }
    const letters = lettersOfName(token.slice(1).replace(/#5f/gi, '_'))
    if (letters && letters.length > 1) ligatures.set(code, letters)
    code++
  }
  return ligatures
}

let arabicLigatures: Set<string> | undefined

const isArabicLigature = (letters: string): boolean => {
  arabicLigatures ??= new Set(
    Array.from({ length: LAST_ARABIC_FORM - FIRST_ARABIC_FORM + 1 }, (_, at) =>
      String.fromCharCode(FIRST_ARABIC_FORM + at).normalize('NFKC'),
    ),
  )
  return arabicLigatures.has(letters)
}

/**
 * PDFium turns right-to-left text around letter by letter, and with it the letters
 * of one glyph. It spells out Unicode's own ligatures afterwards, so those are right.
 */
export const turnLigaturesBack = (draft: TextDraft): void => {
  const turn = (start: number, end: number): void => {
    const letters = draft.units.slice(start, end)
    const turned = [...letters].reverse().join('')
    if (isArabicLigature(letters) && !isArabicLigature(turned)) return
    for (let at = start; at < end; at++) draft.edits.set(at, turned[at - start])
  }
  for (const { 0: word, index } of draft.units.matchAll(RIGHT_TO_LEFT_WORD)) {
    const end = index + word.length
    let start = index
    for (let at = index + 1; at <= end; at++) {
      if (at < end && draft.isOneGlyph(start, at)) continue
      if (at - start > 1) turn(start, at)
      start = at
    }
  }
}
