import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { PaperProvider } from 'react-native-paper'

import {
  annotationsIn,
  draw,
  open,
  saved,
  stroke,
} from '@/__tests__/services/export/support'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { ShareSheet } from '@/components/markup/share-sheet'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('a PDF with marks shows its progress, can be cancelled, and can then be made', async () => {
  const document = await open(saved(smallDocument({ pageCount: 3 })))
  await draw(document, 1, stroke([[10, 10]]))
  render(
    <PaperProvider>
      <ShareSheet document={document} onClose={() => {}} />
    </PaperProvider>,
  )

  engineHost.setUp(false)
  fireEvent.press(screen.getByTestId('share-marked-pages'))
  expect(
    screen.getByRole('progressbar', { name: 'Making the PDF' }),
  ).toBeTruthy()
  fireEvent.press(screen.getByText('Cancel'))
  engineHost.setUp(true)

  fireEvent.press(screen.getByTestId('share-marked-pdf'))
  await waitFor(() => screen.getByTestId('share-marked-pdf'), {
    timeout: 60_000,
  })
  expect(shareAsync).toHaveBeenCalledTimes(1)
  const copy = saved(
    fs.readFileSync(fileURLToPath(shareAsync.mock.lastCall[0])),
  )
  expect(annotationsIn(copy)).toMatchObject([[], [{ '/Subtype': '/Ink' }], []])
})
