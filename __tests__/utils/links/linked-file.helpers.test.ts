import fc from 'fast-check'

import {
  findLinkedDocument,
  linkedFileName,
} from '@/utils/links/linked-file.helpers'

const FOLDERS = {
  one: { id: 'one', name: 'One', parentId: null },
  two: { id: 'two', name: 'Two', parentId: null },
}
const DOCUMENTS = [
  { id: 'from', title: 'index', folderId: 'one' },
  { id: 'index two', title: 'index', folderId: 'two' },
  { id: 'parts here', title: 'Parts', folderId: 'one' },
  { id: 'parts two', title: 'Parts', folderId: 'two' },
  { id: 'parts on top', title: 'Parts', folderId: null },
  { id: 'old', title: 'Übung 1', folderId: null },
  { id: 'new', title: 'Übung 1', folderId: null },
  { id: 'renamed', title: 'Wiring', firstTitle: 'vol3', folderId: null },
  { id: 'percent', title: '100% sure', folderId: null },
].map((document, createdAt) => ({ ...document, createdAt }))

const find = (path, documents = DOCUMENTS) =>
  findLinkedDocument(path, DOCUMENTS[0], documents, FOLDERS)?.id

test.each([
  ['parts.PDF', 'parts here'],
  ['./Parts', 'parts here'],
  ['../two/parts.pdf', 'parts two'],
  ['../parts.pdf', 'parts on top'],
  ['C:\\Manuals\\parts.pdf', 'parts here'],
  ['index.pdf', 'from'],
  ['/home/writer/index.pdf', 'from'],
  ['../two/index.pdf', 'index two'],
  ['Übung 1.pdf', 'new'],
  ['U\u0308bung 1.pdf', 'new'],
  ['%C3%9Cbung%201.pdf', 'new'],
  ['\xc3\x9cbung 1.pdf', 'new'],
  ['vol3.pdf', 'renamed'],
  ['Wiring.pdf', 'renamed'],
  ['100% sure.pdf', 'percent'],
  ['part.pdf', undefined],
  ['/', undefined],
])('a link to %j opens %s', (path, id) => {
  expect(find(path)).toBe(id)
})

test('a missing volume is not mistaken for the linking one', () => {
  expect(find('../two/index.pdf', DOCUMENTS.slice(0, 1))).toBeUndefined()
})

test('any name is read back from its encoded form, in any folder', () => {
  const names = fc.string({ unit: 'grapheme' }).map((name) => `${name}.pdf`)
  fc.assert(
    fc.property(names, (name) => {
      expect(linkedFileName(`../a\\${encodeURIComponent(name)}`)).toBe(name)
    }),
    { seed: 3 },
  )
})
