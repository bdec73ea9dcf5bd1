import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

import fc from 'fast-check'

import { readMultistatus } from '@/utils/sync/multistatus.helpers'

const SEEDED = { seed: 4918, numRuns: 150 }
const FOLDER = 'http://127.0.0.1:8080/My%20Manuals/'

const response = (href, props = '') =>
  `<response><href>${href}</href><propstat><prop>${props}</prop><status>HTTP/1.1 200 OK</status></propstat></response>`
const listing = (...responses) =>
  `<multistatus xmlns="DAV:">${responses.join('\n')}</multistatus>`
const read = (...hrefs) =>
  readMultistatus(listing(...hrefs.map((href) => response(href))), FOLDER)
const urlsIn = (...hrefs) => read(...hrefs).value.map(({ url }) => url)

const SAMPLES = resolve('../shared/webdav')
const hasSamples = existsSync(SAMPLES)
if (!hasSamples) console.warn(`Skipping the recorded replies: no ${SAMPLES}`)
const withSamples = hasSamples ? describe : describe.skip

withSamples('replies recorded from real servers', () => {
  const sample = (name) => readFileSync(join(SAMPLES, name), 'utf8')

  test('all give the folder as it was', () => {
    const { files, folders, size, mtime } = JSON.parse(sample('folder.json'))
    const replies = readdirSync(SAMPLES).filter((name) => name.endsWith('.xml'))
    expect(replies).not.toEqual([])
    for (const reply of replies) {
      const entries = readMultistatus(sample(reply), FOLDER).value
      const namesOf = (kind) =>
        entries
          .filter(({ isFolder }) => isFolder === kind)
          .map(({ name }) => name)
          .sort()
      expect(namesOf(true)).toEqual(folders.sort())
      // nginx leaves out names that start with a dot.
      const unlisted = reply.startsWith('nginx') ? /\/|^\./ : /\//
      expect(namesOf(false)).toEqual(
        files.filter((path) => !unlisted.test(path)).sort(),
      )
      for (const entry of entries.filter(({ isFolder }) => !isFolder))
        expect(entry).toMatchObject({
          sizeBytes: size,
          lastModified: mtime * 1000,
          etag: reply.startsWith('nginx') ? null : expect.any(String),
          ...(/changed|later/.test(reply) && {
            sizeBytes: expect.any(Number),
            lastModified: expect.any(Number),
          }),
        })
    }
  })

  test("Apache's weak etag equals the strong one that follows it", () => {
    expect(sample('apache-just-changed.xml')).toContain('W/')
    expect(readMultistatus(sample('apache-just-changed.xml'), FOLDER)).toEqual(
      readMultistatus(sample('apache-2s-later.xml'), FOLDER),
    )
  })
})

const anyName = fc
  .stringOf(fc.oneof(fc.constantFrom(...' #%+&?<\'"2e0'), fc.fullUnicode()), {
    maxLength: 12,
  })
  .map((stem) => `${stem.replaceAll('/', '')}.pdf`)

const SPELLINGS = [
  encodeURIComponent,
  (name) => Buffer.from(name).toString('hex').replace(/../g, '%$&'),
  (name) => encodeURI(name).replaceAll('&', '&amp;'),
]

test('any names come back whatever the prefix, the encoding and the form of href', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(anyName, { maxLength: 6 }),
      fc.constantFrom('', 'D:', 'lp1:'),
      fc.constantFrom(...SPELLINGS),
      fc.constantFrom(
        '/My%20Manuals/',
        '/My Manuals/',
        'http://127.0.0.1/My%20Manuals/',
        '/behind/proxy/my%20manuals/',
      ),
      (names, prefix, spell, base) => {
        const files = names.map((name, index) =>
          response(
            base + spell(name),
            `<getetag>W/&quot;00${index}&quot;</getetag><getcontentlength>${index}</getcontentlength>`,
          ),
        )
        const xml = listing(...files, response(base)).replace(
          /<\/?/g,
          `$&${prefix}`,
        )
        expect(readMultistatus(xml, FOLDER).value).toEqual(
          names.map((name, index) => ({
            name,
            segment: encodeURIComponent(name),
            url: FOLDER + encodeURIComponent(name),
            isFolder: false,
            etag: `00${index}`,
            sizeBytes: index,
            lastModified: null,
          })),
        )
      },
    ),
    SEEDED,
  ))

test('no href leads out of the folder', () => {
  const step = fc.constantFrom(
    '..',
    '.',
    '%2e%2E',
    '%2e',
    '..%2F',
    '..\\',
    '',
    'My%20Manuals',
    'a.pdf',
    'http://localhost',
  )
  const href = fc.array(step, { maxLength: 4 }).map((steps) => steps.join('/'))
  fc.assert(
    fc.property(fc.array(href), (hrefs) => {
      const inside = hrefs.map((one) => `/My%20Manuals/${one}/`)
      for (const { url } of read(
        '/My%20Manuals/',
        ...hrefs.map((one) => `${one}/`),
        ...inside,
      ).value)
        expect(new URL(url).href.replace(FOLDER, '')).toMatch(/^[^/]+$/)
    }),
    SEEDED,
  )
})

test('relative hrefs, repeats and names that are not UTF-8 give one address each', () =>
  expect(
    urlsIn(
      '/My%20Manuals/',
      '100% a.pdf',
      '100%25%20a.pdf',
      'caf%e9.pdf',
      'caf&#233;.pdf',
    ),
  ).toEqual(
    ['100%25%20a.pdf', 'caf%E9.pdf', 'caf%C3%A9.pdf'].map(
      (name) => FOLDER + name,
    ),
  ))

test("a listing cut at any point is refused, as is a file's own", () => {
  const xml = listing(
    response('/My%20Manuals/'),
    response('a.pdf'),
    response('b.pdf'),
  )
  for (let end = 0; end < xml.length; end++)
    expect(readMultistatus(xml.slice(0, end), FOLDER).ok).toBe(false)
  expect(read('/My%20Manuals').ok).toBe(false)
})
