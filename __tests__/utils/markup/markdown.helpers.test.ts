import fc from 'fast-check'
import MarkdownIt from 'markdown-it'

import { markdownBlocks } from '@/utils/markup/markdown.helpers'

const reader = new MarkdownIt({ html: true })
const { escapeHtml } = reader.utils

const exported = (title, notes) =>
  markdownBlocks(title, notes, (page) => `Page ${page + 1}`).join('\n\n')

const PIECES = [
  ...'\\`*_~[]()<>&#!|:;=+-.@/"^ \t\n\u00a0aé1語😀',
  ...['\n\n', '\r\n', '    ', '```', '~~', '**', '__', '---', '===', '1. '],
  ...['[a](b)', '![a](b)', '[a]: b', '<b>', '</b>', '<!--', '<1@b.c>'],
  ...['&amp;', '&#35;', 'a|b\n-|-', '<http://a>', ' #', '# ', '- ', ' * '],
]
const anyText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 12 })
  .map((pieces) => pieces.join(''))
  .filter((text) => text.trim() !== '')

const asHtml = (text) =>
  escapeHtml(text.trim())
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => `<p>${paragraph.replace(/\s*\n\s*/g, '<br>\n')}</p>\n`)
    .join('')

const hasListOrAddress = (text) => /^\s*([-+*]|\d+[.)])[ \t]|@|http/m.test(text)

test('any title, quote and plain note is read back as the same text', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (title, quote, note) => {
      fc.pre(!hasListOrAddress(note))
      expect(reader.render(exported(title, [{ page: 0, quote, note }]))).toBe(
        `<h1>${escapeHtml(title.replace(/\s+/g, ' ').trim())}</h1>\n<h2>Page 1</h2>\n` +
          `<blockquote>\n${asHtml(quote)}</blockquote>\n${asHtml(note)}`,
      )
    }),
    { seed: 5, numRuns: 4000 },
  )
})

const noted = (note) =>
  markdownBlocks('T', [{ page: 0, quote: 'q', note }], () => 'P').at(-1)

test('no note makes a heading, HTML, a picture or a quote', () => {
  const notes = fc
    .array(
      fc.constantFrom(
        ...PIECES,
        'http://a',
        'www.',
        'a@b',
        '\n  ',
        '\n- ',
        '\n2) ',
      ),
      {
        minLength: 1,
        maxLength: 14,
      },
    )
    .map((pieces) => `${pieces.join('')}`)
    .filter((text) => text.trim() !== '')
  fc.assert(
    fc.property(notes, (note) => {
      const found = {}
      const kinds = reader
        .parse(noted(note), found)
        .flatMap((token) => [token, ...(token.children ?? [])])
        .map(({ type }) => type)
      expect(kinds.join()).not.toMatch(
        /heading|html|image|blockquote|table|fence/,
      )
      expect(found.references).toBeUndefined()
    }),
    { seed: 5, numRuns: 6000 },
  )
})

test.each([
  'To do:\n- drain\n- refill\n  - with oil\n\n1. Open\n2) Close\n\n* [ ] one\n+ two',
  'See https://example.org/~ann/_drafts_/a*b?x=1&copy;=2 or www.example.org/__a__',
  'Ask <ann@example.org>, _bob_@example.org or <https://example.org/a_>',
])('a note keeps its lists and addresses as typed: %j', (note) =>
  expect(noted(note)).toBe(note),
)

test.each([
  ['- # big\n- <b>', '- \\# big\n- \\<b>'],
  ['a\n-', 'a  \n\\-'],
  ['https://a.b/<img src=x>', 'https://a.b/\\<img src=x>'],
])('the note %j is written %j', (note, markdown) =>
  expect(noted(note)).toBe(markdown),
)

test.each([
  'Tighten to 12.5 N·m (see fig. 3-2), then stop!',
  'R&D costs rose by 5% & more: see [12], [13]: both agree.',
  'Keep 3 * 4 < 20, x > 1 and gaps <5 mm, or about ~2 mm.',
  'Set max_open_files in C:\\Program Files\\App, step #4 of C#.',
  '-5 °C to +40 °C | 1.5 bar = 150 kPa',
  '3.2 Is https://example.org/a_b?c=1&d=2 "current"?',
])('an ordinary sentence gains no backslash: %s', (text) => {
  expect(exported(text, [{ page: 0, quote: text, note: text }])).toBe(
    `# ${text}\n\n## Page 1\n\n> ${text}\n\n${text}`,
  )
})

test('the marks of one page share its heading', () => {
  const notes = [
    { page: 1, quote: 'a', note: null },
    { page: 1, quote: 'b', note: 'c' },
    { page: 6, quote: 'd', note: null },
  ]
  expect(exported('T', notes)).toBe(
    '# T\n\n## Page 2\n\n> a\n\n> b\n\nc\n\n## Page 7\n\n> d',
  )
})
