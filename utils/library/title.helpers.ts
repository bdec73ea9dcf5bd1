/** A letter with its accents, or an emoji with all that is joined to it. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu
const BEFORE_WORD = /[\s_\-.,]/
/** From here on, Unicode has mostly Chinese, Japanese, Korean and emoji. */
const FIRST_WIDE = 0x2e80
/** How many Latin letters the narrowest place for a title holds, by its lines. */
const ALWAYS_FITS = { 1: 11, 2: 16 }

const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? []

const widthOf = (character: string): number =>
  character.charCodeAt(0) >= FIRST_WIDE ? 2 : 1

/**
 * A title cut at the start of a word near its middle, so that each half can lose
 * its inner end. Null for one that is too short to need that.
 */
export const halvesOf = (
  title: string,
  lines: 1 | 2,
): [start: string, end: string] | null => {
  const characters = charactersOf(title)
  const width = characters.reduce((sum, one) => sum + widthOf(one), 0)
  if (width <= ALWAYS_FITS[lines]) return null

  const middle = Math.ceil(characters.length / 2)
  const offCentre = (index: number): number => Math.abs(index - middle)
  const [cut = middle] = [...characters.keys()]
    .filter((index) => offCentre(index) <= middle / 2)
    .filter((index) => BEFORE_WORD.test(characters[index - 1]))
    .sort((a, b) => offCentre(a) - offCentre(b))
  return [characters.slice(0, cut).join(''), characters.slice(cut).join('')]
}
