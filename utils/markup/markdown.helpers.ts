import type { QuotedNote } from '@/@types/markup'

// Each pattern matches a character only where Markdown could give it a meaning,
// so that "3 * 4", "snake_case", "[12]" and "R&D" read as they were written.
const INLINE_SYNTAX = new RegExp(
  [
    '\\\\(?=[!-/:-@[-`{-~]|$)',
    '`',
    '(?<! )\\*|\\*(?! )',
    '(?<![\\p{L}\\p{N}])_|_(?![\\p{L}\\p{N}])',
    '(?<=[^ ])~',
    '\\](?=\\()',
    '\\[(?=[[^!])',
    '<(?=[a-zA-Z/!?]|[^ <]*@)',
    '&(?=#?\\w+;)',
  ].join('|'),
  'gu',
)
const BLOCK_START = /^(?=#{1,6}(\s|$)|>|[-+](\s|$)|[-=|:\s]+$)/
const LIST_NUMBER = /^\d{1,9}(?=[.)](\s|$))/

/** A bare address stops short of whatever could open a tag, a link or code. */
const ADDRESS =
  /(<(?:https?|ftp|mailto):[^\s<>`\\]+>|<\w[\w.+-]*@[\w.-]+>|(?:(?:https?|ftp):\/\/|www\.)[^\s<>`\\[\]]+|\w[\w.+-]*@[\w.-]+)/
const LIST_MARKERS = /^(?:(?:[-+*]|\d{1,9}[.)])[ \t]+(?=\S))+/
/** Markdown starts a list in the middle of a paragraph only with these. */
const FIRST_ITEM = /^(?:[-+*]|1[.)])[ \t]/

const escapeInline = (line: string): string =>
  line.trim().replace(INLINE_SYNTAX, '\\$&')

/** Writes addresses as they are, and escapes the rest in its context. */
const escapeAroundAddresses = (line: string): string => {
  const isInAddress = line
    .split(ADDRESS)
    .flatMap((part, place) => Array(part.length).fill(place % 2 === 1))
  return line.replace(INLINE_SYNTAX, (sign, at: number) =>
    isInAddress[at] ? sign : `\\${sign}`,
  )
}

const escapeStart = (line: string): string =>
  line.replace(BLOCK_START, '\\').replace(LIST_NUMBER, '$&\\')

/** "[label]: address" would define a link, and show nothing. */
const escapeDefinitions = (text: string): string =>
  text.replace(
    /^([ \t]*(?:(?:[-+*]|\d{1,9}[.)])[ \t]+)*)\[(?=(?:[^\]\\]|\\[^])*\]:)/gm,
    '$1\\[',
  )

const linesOf = (text: string): string[] => text.trim().split(/\r\n?|\n/)

/** Markdown that shows this text as it is, with its lines and paragraphs. */
const asParagraphs = (text: string): string =>
  escapeDefinitions(
    linesOf(text)
      .map((line) => escapeStart(escapeInline(line)))
      .join('\n'),
  ).replace(/(?<=[^\n])\n(?=[^\n])/g, '  \n')

/** The same, but lists and addresses stay as they were typed. */
const asNote = (text: string): string => {
  let markdown = ''
  let isInList = false
  for (const typed of linesOf(text)) {
    const line = typed.trim()
    const markers = LIST_MARKERS.exec(line)?.[0] ?? ''
    const indent: string =
      isInList && line ? typed.slice(0, typed.search(/[^ \t]/)) : ''
    const goesOn = line !== '' && /[^\n]\n$/.test(markdown.slice(-2))
    const startsItem: boolean =
      markers !== '' && (isInList || !goesOn || FIRST_ITEM.test(line))
    if (goesOn && !startsItem) markdown = `${markdown.slice(0, -1)}  \n`
    if (line) isInList = startsItem || (isInList && (goesOn || indent !== ''))
    const rest = escapeAroundAddresses(line.slice(markers.length))
    markdown += `${indent}${markers}${escapeStart(rest)}\n`
  }
  return escapeDefinitions(markdown.trimEnd())
}

const asHeading = (hashes: string, text: string): string =>
  `${hashes} ${escapeInline(text.replace(/\s+/g, ' '))}`.replace(
    / (#+)$/,
    ' \\$1',
  )

const asQuote = (text: string): string =>
  `> ${asParagraphs(text).replace(/\n/g, '\n> ')}`

/** The headings, quotes and notes of an export. Blank lines go between them. */
export const markdownBlocks = (
  title: string,
  notes: QuotedNote[],
  headingOf: (page: number) => string,
): string[] => [
  asHeading('#', title),
  ...notes.flatMap(({ page, quote, note }, index) => [
    ...(page === notes[index - 1]?.page
      ? []
      : [asHeading('##', headingOf(page))]),
    asQuote(quote),
    ...(note ? [asNote(note)] : []),
  ]),
]
