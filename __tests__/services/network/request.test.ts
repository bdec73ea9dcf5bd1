import { requestCases } from './request-cases'

jest.mock('@/services/network/transport.service', () =>
  require('@/services/network/transport.service.web'),
)

describe("with Node's fetch", () => {
  requestCases({
    setOnline: (onLine) =>
      Object.defineProperty(globalThis, 'navigator', {
        value: { onLine },
        configurable: true,
      }),
  })
})
