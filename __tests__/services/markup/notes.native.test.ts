import fs from 'node:fs'
import { join } from 'node:path'

import {
  asLines,
  typeset,
  withNames,
} from '@/__tests__/services/pdfium/typeset'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { storeDocument } from '@/__tests__/stand-ins/stored-document'
import { markSelection } from '@/controllers/markup/mark-actions'
import { openDocument } from '@/services/documents/open-document.service'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import {
  holdMarks,
  readPageMarks,
  writeMark,
} from '@/services/markup/marks.service'
import { readNotes } from '@/services/markup/notes.service'
import { centreOf } from '@/utils/common/rect.helpers'
import { markAt } from '@/utils/markup/mark.helpers'
import { withLines } from '@/utils/text/text-lines.helpers'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const now = () => 0

const openManual = async () => {
  const path = join(disk.root, 'manual.pdf')
  const pages = [
    `${asLines('Use --with-', 'blas and the com-', 'piler.')} T* [(na)28(\\177)305(\\020ve)] TJ`,
    ...Array(80).fill('(Nothing here) Tj'),
    '(A compiler is needed) Tj',
  ]
  const font = withNames('16/dotlessi 127/dieresis')
  fs.writeFileSync(path, typeset(pages, { font }))
  const { value: document } = await openDocument(storeDocument(path), {
    page: 0,
  })
  holdMarks(document.record.id, 0, () => {})
  const text = withLines((await readGlyphs(document, 0, now)).value)
  const selection = { page: 0, text, start: 4, end: text.text.length - 1 }
  return {
    document,
    selection,
    marks: () => readPageMarks(document.record.id, 0),
  }
}

const quotesOf = async (document) =>
  (await readNotes(document, now)).value.map(({ quote }) => quote)

const QUOTE = '--with-blas and the compiler. naïve'

test('a hyphen goes where another page has the whole word', async () => {
  const { document, selection } = await openManual()
  await markSelection(document, selection, 'highlight')
  expect(await quotesOf(document)).toEqual([QUOTE])
})

test('an export mends a quote of 0.1.0 from its quads, once', async () => {
  const { document, selection, marks } = await openManual()
  await markSelection(document, selection, 'highlight')
  const [{ isQuoteFinal: _, ...mark }] = await marks()
  const old = { ...mark, textStart: 0, textEnd: 1, noteText: 'Mine' }
  await writeMark({ ...old, quotedText: '--withblas and the compiler. na¨ıve' })
  await writeMark({ ...old, id: 'moved', quotedText: 'Other words, by Zoe' })

  expect(await quotesOf(document)).toEqual(['Other words, by Zoe', QUOTE])
  expect((await marks()).find(({ id }) => id === mark.id)).toMatchObject({
    quotedText: QUOTE,
    noteText: 'Mine',
    quads: mark.quads,
  })
  document.release()
  const again = await openDocument(document.record, { page: 0 })
  engineHost.requests.length = 0
  expect(await quotesOf(again.value)).toEqual(['Other words, by Zoe', QUOTE])
  expect(engineHost.requests.map(({ name }) => name)).not.toContain('glyphs')
})

test("a protected document's quote comes from its quads, and is not stored", async () => {
  const { document, selection, marks } = await openManual()
  const unlocked = { ...document, password: 'secret' }
  await markSelection(unlocked, selection, 'highlight')
  await writeMark({ ...(await marks())[0], textStart: 0, textEnd: 1 })
  expect(await quotesOf(unlocked)).toEqual([QUOTE])
  expect(await marks()).toMatchObject([{ quotedText: null }])
})

test('an underline joins a highlight, taps reach both, and the export has the words once', async () => {
  const { document, selection, marks } = await openManual()
  for (const kind of ['highlight', 'underline', 'highlight', 'underline'])
    await markSelection(document, selection, kind)
  const both = await marks()
  expect(both.map(({ kind }) => kind).sort()).toEqual([
    'highlight',
    'underline',
  ])

  const tap = (last?) => markAt(both, centreOf(both[0].quads[0]), 8, last?.id)
  expect([tap(), tap(tap()), tap(tap(tap()))]).toEqual([...both, both[0]])

  await writeMark({ ...both[1], noteText: 'Check' })
  expect((await readNotes(document, now)).value).toEqual([
    { page: 0, quote: QUOTE, note: 'Check' },
  ])
})
