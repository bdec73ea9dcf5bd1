import fc from 'fast-check'

import { toBase64 } from '@/utils/http/base64.helpers'

test('agrees with Node at any length and offset', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1 }),
      fc.nat(30_000),
      (pattern, length) => {
        const bytes = Buffer.alloc(length + 1, pattern).subarray(1)
        expect(toBase64(bytes)).toBe(bytes.toString('base64'))
      },
    ),
    { seed: 7 },
  )
})
