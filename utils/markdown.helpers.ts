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

const escapeInline = (line: string): string =>
  line.trim().replace(INLINE_SYNTAX, '\\$&')

const escapeLine = (line: string): string =>
  escapeInline(line).replace(BLOCK_START, '\\').replace(LIST_NUMBER, '$&\\')

/** Markdown that shows this text as it is, with its lines and paragraphs. */
const asParagraphs = (text: string): string =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join('\n')
    // "[label]: address" would define a link, and show nothing.
    .replace(/(?<=^|\n)\[(?=[^]*\]:)/g, '\\[')
    .replace(/(?<=[^\n])\n(?=[^\n])/g, '  \n')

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
    ...(note ? [asParagraphs(note)] : []),
  ]),
]
