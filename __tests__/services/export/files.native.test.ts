import fs from 'node:fs'

import { shareAsync } from 'expo-sharing'

import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { longDocument } from '@/__tests__/stand-ins/node-side'
import { fileStore } from '@/services/files/file-store.service'

import {
  annotationsIn,
  differingPixels,
  draw,
  edited,
  exported,
  mark,
  open,
  pdfOf,
  picture,
  rewritten,
  run,
  saved,
  share,
  stroke,
  withInk,
} from './support'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const LINE = stroke([
  [20, 150],
  [160, 180],
])
const FORM = '/Subtype/Form/BBox[0 0 200 200]'
const text = (words, y = 100) => `BT /F 12 Tf 20 ${y} Td (${words}) Tj ET`

/** Two pages that share all they can. All that is the second page's says SECRET. */
const manual = () =>
  pdfOf(
    '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[13 0 R]>>/Outlines<</First<</Title(SECRET)>>>>>>',
    '<</Type/Pages/MediaBox[0 0 200 200]/Resources 5 0 R/Count 2/Kids[3 0 R 4 0 R]>>',
    '<</Type/Page/Parent 2 0 R/Contents 6 0 R/Annots 11 0 R>>',
    '<</Type/Page/Parent 2 0 R/Contents 7 0 R/Annots[15 0 R 16 0 R]>>',
    '<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>/XObject<</Out#65r 8 0 R/Inner 9 0 R/Other 10 0 R>>/ColorSpace<</C[/Indexed/DeviceRGB 0(\\000a\\000)]>>>>',
    ['', '/C cs 0 sc 0 0 50 50 re f /Outer Do'],
    ['', `${text('SECRET')} /Other Do`],
    [`${FORM}/Resources 5 0 R`, `${text('Outer')} /Inner Do`],
    [FORM, text('Inner', 80)],
    [`${FORM}/Resources 5 0 R`, text('SECRET', 60)],
    `[<</Subtype/Text/Rect[170 0 190 20]/Contents(\\(Up\\) stream\nonly)>> 12 0 R 14 0 R
      <</Subtype/Link/Border[0 0 0]/Rect[0 0 9 9]/Dest[4 0 R/Fit]>>]`,
    '<</Subtype/Link/Border[0 0 0]/Rect[9 9 20 20]/IRT 16 0 R/A<</S/URI/URI(https://example.com)>>>>',
    '<</T(form)/Kids[14 0 R 15 0 R]>>',
    '<</Subtype/Widget/FT/Tx/T(a)/V(Kept)/Parent 13 0 R/Rect[0 0 0 0]>>',
    '<</Subtype/Widget/FT/Tx/T(b)/V(SECRET)/Parent 13 0 R/Rect[0 0 0 0]>>',
    '<</Subtype/Text/Rect[0 0 9 9]/Contents(SECRET)/P 4 0 R>>',
  )

const PACKED = '--object-streams=generate'
const locked = (how, user = 'pass') =>
  `--allow-weak-crypto --encrypt ${user} öwner ${how} --`
const by = (options) => () => rewritten(manual(), options)
const lost = (make) => () => edited(make(), /startxref\s+\d+/g, 'startxref\n7')

const FILES = [
  ['a table', manual],
  ['object streams', by(PACKED)],
  ['a linearized file', by(`--linearize ${PACKED}`)],
  ['bytes before the header', () => edited(manual(), /^/, 'HTTP/1.1 200\n\n')],
  ['a lost table', lost(manual)],
  ['wrong offsets', () => edited(manual(), '1 0 obj', '% Added\n1 0 obj')],
  ['a lost stream of offsets', lost(by(PACKED))],
  ['RC4 with 40 bits', by(locked('40')), 'pass'],
  ['RC4 with 128 bits', by(`${PACKED} ${locked('128 --use-aes=n')}`), 'öwner'],
  [
    'AES with 128 bits',
    by(locked('128 --use-aes=y --cleartext-metadata')),
    'pass',
  ],
  ['AES of revision 5', by(locked('256 --force-R5')), 'pass'],
  ['AES with 256 bits', by(`${PACKED} ${locked('256')}`), 'öwner'],
  ['only an owner password', by(locked('256', ''))],
  ['protection and a lost table', lost(by(locked('128 --use-aes=y'))), 'pass'],
]

test.each(FILES.map(([name, make, password]) => [name, make, password]))(
  'marks go into a file with %s',
  async (_, make, given) => {
    const path = make()
    const before = fs.readFileSync(path)
    const document = await open(path, given)
    await draw(document, 0, LINE)
    const quads = [{ x: 100, y: 10, width: 4, height: 2, foot: 'bottom' }]
    await mark(document, 0, { noteText: 'Mine', quads })
    const screen = await withInk(picture(manual(), 0), [LINE])
    const password = given && 'pass'

    const copies = {}
    for (const choice of ['all', 'marked']) {
      const copy = (copies[choice] = await exported(document, choice))
      const pages = annotationsIn(copy, password)
      expect(pages).toHaveLength(choice === 'all' ? 2 : 1)
      expect(pages[0]).toMatchObject([
        { '/Contents': 'u:(Up) stream\nonly' },
        { '/A': { '/URI': 'u:https://example.com' } },
        { '/V': 'u:Kept' },
        ...(choice === 'all' ? [{ '/Subtype': '/Link' }] : []),
        { '/Contents': 'u:Mine' },
        { '/Subtype': '/Ink' },
      ])
      const page = picture(copy, 0, { password })
      expect(await differingPixels(page, screen)).toBeLessThan(10)
      expect(fs.readFileSync(copy).includes('/Encrypt')).toBe(
        before.includes('/Encrypt'),
      )
      if (given)
        expect(() => run('qpdf', '--check', copy)).toThrow('invalid password')

      const reopened = await open(copy, given)
      await draw(reopened, 0, stroke([[5, 5]]))
      const again = annotationsIn(await exported(reopened, 'all'), password)
      expect(again[0]).toHaveLength(pages[0].length + 1)
    }

    const everything = (copy) =>
      run(
        'qpdf',
        `--password=${password ?? ''}`,
        ...'--decrypt --qdf --preserve-unreferenced'.split(' '),
        ...[copy, '-'],
      ).toString('latin1')
    expect(everything(copies.all)).toMatch('SECRET')
    expect(everything(copies.marked)).not.toMatch('SECRET')
    expect(fs.readFileSync(path).equals(before)).toBe(true)
  },
)

test('a stream with a wrong Length is taken out whole', async () => {
  const path = edited(manual(), '<</Length 35>>', '<</Length 11>>')
  expect(fs.readFileSync(path, 'latin1')).toMatch('/Length 11')
  const document = await open(path)
  await draw(document, 0, LINE)
  const copy = await exported(document, 'marked')
  expect(run('pdftotext', copy, '-').toString()).toMatch(/Outer\s+Inner/)
})

test('without marks there is the plain file, and no file of marked pages', async () => {
  const path = manual()
  const document = await open(path)
  const copy = await exported(document, 'all')
  expect(fs.readFileSync(copy).equals(fs.readFileSync(path))).toBe(true)
  expect(await share(document, 'marked')).toEqual({
    ok: false,
    problem: 'noMarks',
  })
})

test("a long document's bytes stay off the JavaScript thread", async () => {
  const document = await open(await longDocument('manual-3000'))
  await draw(document, 2900, LINE)
  const readAt = jest.spyOn(fileStore, 'readAt')
  const shares = []
  await share(document, 'all', { onProgress: (done) => shares.push(done) })
  expect(readAt).not.toHaveBeenCalled()
  expect(shares).toEqual([...shares].sort())
  expect(shares.at(-1)).toBe(1)
  expect(shareAsync.mock.lastCall[1].dialogTitle).toBe('Manual (marked).pdf')
  expect(fs.statSync(await exported(document, 'marked')).size).toBeLessThan(1e6)
})

describe.each(['all', 'marked'])('no file is left or shared: %s', (choice) => {
  const refusalOf = async (path, arrange) => {
    await fileStore.remove('cache/shared')
    shareAsync.mockClear()
    const document = await open(path)
    await draw(document, 0, LINE)
    const { problem } = await share(document, choice, arrange?.())
    disk.freeBytes = 2 ** 36
    expect(await fileStore.list('cache/shared')).toEqual([])
    expect(shareAsync).not.toHaveBeenCalled()
    return problem
  }

  test('after Cancel', async () => {
    const control = new AbortController()
    const onProgress = (done) => done > 0.2 && control.abort()
    const watcher = () => ({ signal: control.signal, onProgress })
    expect(await refusalOf(manual(), watcher)).toBe('cancelled')
  })

  test('on a full disk', async () => {
    const fill = () => void (disk.freeBytes = 900)
    expect(await refusalOf(manual(), fill)).toBe('diskFull')
  })

  test('where a marked page is lost', async () => {
    const bytes = fs.readFileSync(manual())
    const start = bytes.indexOf('3 0 obj')
    bytes.fill(0, start, bytes.indexOf('4 0 obj'))
    expect(await refusalOf(saved(bytes))).toBe('damaged')
  })
})
