import fc from 'fast-check'
import MarkdownIt from 'markdown-it'

import { markdownBlocks } from '@/utils/markdown.helpers'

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

test('any title, quote and note is read back as the same plain text', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (title, quote, note) => {
      expect(reader.render(exported(title, [{ page: 0, quote, note }]))).toBe(
        `<h1>${escapeHtml(title.replace(/\s+/g, ' ').trim())}</h1>\n<h2>Page 1</h2>\n` +
          `<blockquote>\n${asHtml(quote)}</blockquote>\n${asHtml(note)}`,
      )
    }),
    { seed: 5, numRuns: 4000 },
  )
})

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
