import { fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
  filesIn,
  picked,
  picture,
} from '@/__tests__/services/notebook/notebook-fixtures'
import { moveAppTo } from '@/__tests__/stand-ins/app-state'
import { camera } from '@/__tests__/stand-ins/camera'
import { ScanScreen } from '@/components/notebook/scan-screen'
import { findNotebook } from '@/controllers/stores/notebooks.store'

jest.mock('expo-camera', () => require('@/__tests__/stand-ins/camera'))
jest.mock('expo-image-manipulator', () =>
  require('@/__tests__/stand-ins/image-manipulator'),
)

const press = async (name) =>
  fireEvent.press(
    await screen.findByRole('button', { name, disabled: false }, PATIENT),
  )
const PATIENT = { timeout: 30_000 }

test('a refusal links to Settings, and once allowed each photo is a page', async () => {
  const onDone = jest.fn()
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  expect(camera.requests).toBe(0)
  render(<ScanScreen folderId='manuals' onDone={onDone} onBack={() => {}} />)
  await press('Open Settings')
  expect(screen.getByText('Scan needs the camera')).toBeTruthy()
  expect(openSettings).toHaveBeenCalledTimes(1)

  camera.granted = true
  camera.shoot = () => picked('shot.jpg', picture(300, 400).jpeg())
  await moveAppTo('active')
  for (const added of ['1 page added', '2 pages added']) {
    await press('Take photo')
    await screen.findByText(added, {}, PATIENT)
  }
  await press('Done')

  expect(findNotebook(onDone.mock.calls[0][0])).toMatchObject({
    folderId: 'manuals',
    pageCount: 2,
  })
  expect(camera.requests).toBe(1)
  expect(filesIn('Caches')).toHaveLength(0)
})
