import { Paths } from 'expo-file-system'
import fc from 'fast-check'

import { fileNameFor } from '@/utils/files/file-name.helpers'

/** Android opens a file through java.net.URI, which throws on any other character. */
const JAVA_ADDRESS = /^file:\/\/\/cache\/([\w\-!.~'()*:@&=+$,;]|%[\dA-F]{2})+$/

test('any title names a file that Android can open', () => {
  expect(fileNameFor('Pump [rev B]', 'pdf')).toBe('Pump (rev B).pdf')
  fc.assert(
    fc.property(fc.oneof(fc.asciiString(), fc.fullUnicodeString()), (title) => {
      const address = Paths.join('file:///cache', fileNameFor(title, 'pdf'))
      expect(address).toMatch(JAVA_ADDRESS)
    }),
    { seed: 1, numRuns: 500 },
  )
})

test.each([
  ['Scan.pdf', 'pdf', 'Scan.pdf'],
  ['Scan.PDF.pdf ', 'pdf', 'Scan.pdf'],
  ['Scan.pdf', 'md', 'Scan.md'],
  ['README.md', 'md', 'README.md'],
  ['README.md', 'pdf', 'README.md.pdf'],
  ['About .pdf files', 'pdf', 'About .pdf files.pdf'],
])('"%s" as %s is named "%s"', (title, extension, name) => {
  expect(fileNameFor(title, extension)).toBe(name)
})

test('a long title loses its middle', () => {
  const name = fileNameFor(`Pump_${'🔧'.repeat(200)}_Chapter_21`, 'pdf')
  expect(name).toMatch(/^Pump_🔧+…🔧+_Chapter_21\.pdf$/u)
  expect([...name]).toHaveLength(64)
})
