import fc from 'fast-check'

import { cleanAddress, decodePercents } from '@/utils/network/address.helpers'

const SEEDED = { seed: 61, numRuns: 300 }

test.each([
  ['example.com/a b.pdf', 'https://example.com/a%20b.pdf'],
  ['nas.local:8080/x', 'https://nas.local:8080/x'],
  ['nas:8080', 'https://nas:8080/'],
  ['ann:secret@nas/x', 'https://ann:secret@nas/x'],
  ['Http://Example.COM/A.pdf#page=2', 'http://example.com/A.pdf#page=2'],
  ['http:/example.com', 'http://example.com/'],
  ['https//example.com', 'https://example.com/'],
  ['https:// example.com', 'https://example.com/'],
  ['//example.com/x', 'https://example.com/x'],
  ['httpd.example/x_(y)', 'https://httpd.example/x_(y)'],
  ['http://[::1]:81/é', 'http://[::1]:81/%C3%A9'],
  ['https://example.com/long\r\nname', 'https://example.com/longname'],
  [' \u200b', 'noAddress'],
  ['ftp://example.com/x.pdf', 'notHttp'],
  ['file:///x.pdf', 'notHttp'],
  ['C:\\x.pdf', 'notHttp'],
  ['mailto:ann@example.com', 'notHttp'],
  ['data:application/pdf,x', 'notHttp'],
  ['two words', 'badAddress'],
  ['https://', 'badAddress'],
  ['http://example.com:99999', 'badAddress'],
])('%j is read as %s', (typed, expected) => {
  const address = cleanAddress(typed)
  expect(address.value?.href ?? address.problem).toBe(expected)
})

test('what surrounds a pasted address makes no difference', () => {
  const blank = fc.stringOf(fc.constantFrom(...' \n\t\u00a0\u200e\ufeff'))
  const marks = fc.constantFrom(['', ''], '<>', '""', '“”', '()')
  const url = fc.webUrl({ withQueryParameters: true })
  fc.assert(
    fc.property(url, blank, marks, (clean, space, [open, close]) => {
      const { value } = cleanAddress(space + open + clean + close + space)
      expect(value.href).toBe(new URL(clean).href)
    }),
    SEEDED,
  )
})

test('any text is refused, or gives a web address that stays as it is', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.fullUnicodeString()), (typed) => {
      const { value } = cleanAddress(typed)
      if (!value) return
      expect(value.protocol).toMatch(/^https?:$/)
      expect(cleanAddress(value.href).value.href).toBe(value.href)
    }),
    SEEDED,
  )
})

test('decoding undoes encoding, and leaves a stray % alone', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), (text) => {
      expect(decodePercents(`5% ${encodeURIComponent(text)} %ff`)).toBe(
        `5% ${text} %ff`,
      )
    }),
    SEEDED,
  )
})
