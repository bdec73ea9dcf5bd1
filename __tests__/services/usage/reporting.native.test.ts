import '@/__tests__/stand-ins/phone-globals'

import { text } from 'node:stream/consumers'

import { waitFor } from '@testing-library/react-native'

import {
  PATIENTLY,
  pdfBytes,
} from '@/__tests__/services/library/library-fixtures'
import { serve } from '@/__tests__/services/network/loopback'
import { updatePreferences } from '@/controllers/stores/settings.store'
import { downloadLink } from '@/services/transfer/link-download.service'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

test("a build's usage address hears of a real download, and nothing that identifies it", async () => {
  const calls = []
  const collector = await serve(async (request, response) => {
    const { url, headers } = request
    calls.push({ url, headers, body: JSON.parse(await text(request)) })
    response.writeHead(204, { 'Set-Cookie': 'visitor=7' }).end()
  })
  const site = await serve((_, response) => response.end(pdfBytes()))
  process.env.EXPO_PUBLIC_USAGE_URL = `${collector}/usage`
  updatePreferences({ usageData: true })
  const stop = require('@/services/usage/usage-events.service').reportUsage()
  delete process.env.EXPO_PUBLIC_USAGE_URL

  await waitFor(() => expect(calls).toHaveLength(1), PATIENTLY)
  await downloadLink(`${site}/Salaries.pdf`, null, () => UNWATCHED)
  await waitFor(() => expect(calls).toHaveLength(2), PATIENTLY)
  stop()
  expect(calls.map(({ url, body }) => [url, body])).toEqual([
    ['/usage', { event: 'appStarted', count: 1 }],
    ['/usage', { event: 'documentAdded', count: 1 }],
  ])
  expect(JSON.stringify(calls)).not.toMatch(/Salaries|visitor/)
})
