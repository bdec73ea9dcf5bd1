import net from 'node:net'

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { Linking } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { ask, HOST } from '@/__tests__/services/http/raw-client'
import {
  emptyTheLibrary,
  PATIENTLY,
  pdfBytes,
} from '@/__tests__/services/library/library-fixtures'
import { moveAppTo } from '@/__tests__/stand-ins/app-state'
import { changeNetwork } from '@/__tests__/stand-ins/expo-network'
import { failSocket, tcp } from '@/__tests__/stand-ins/tcp-socket'
import { WifiScreen } from '@/components/transfer/wifi-screen'

const mockAwake = new Set()

jest.mock('expo-network', () => require('@/__tests__/stand-ins/expo-network'))
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => mockAwake.add(tag),
  deactivate: async (tag) => mockAwake.delete(tag),
}))
jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const show = () => render(<WifiScreen folderId={null} onLeave={() => {}} />)
const see = (text) => screen.findByText(text, {}, PATIENTLY)
const shownAddress = async () =>
  new URL(
    (await screen.findByTestId('wifi-address', {}, PATIENTLY)).props.children,
  )
const isServed = ({ port, pathname }) =>
  ask(port, pathname, { agent: false }).then(
    ({ status }) => status === 200,
    () => false,
  )

beforeEach(() => {
  emptyTheLibrary()
  tcp.refusal = null
  changeNetwork({ address: HOST })
})

test('shows the address, its QR code and each file, and stops on leaving', async () => {
  show()
  const url = await shownAddress()
  expect(url.href).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[a-z2-9]{6}\/$/)
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(url.href)
  expect(mockAwake.size).toBe(1)

  const pdf = pdfBytes()
  const socket = net.connect(url.port, HOST).on('error', () => {})
  socket.write(
    `PUT ${url.pathname}Pump.pdf HTTP/1.1\r\nContent-Length: ${pdf.length}\r\n\r\n`,
  )
  await see('Pump.pdf')
  // A row shows a new figure at most ten times a second.
  await act(() => new Promise((resolve) => setTimeout(resolve, 150)))
  socket.write(pdf.subarray(0, pdf.length >> 1))
  await see('50%')
  socket.end(pdf.subarray(pdf.length >> 1))
  await see('Added')
  expect(screen.getByText('Pump')).toBeVisible()

  screen.unmount()
  expect(await isServed(url)).toBe(false)
  expect(mockAwake.size).toBe(0)
})

test('leaving before the server is up leaves none running', async () => {
  show()
  await act(async () => {})
  screen.unmount()
  await new Promise((resolve) => setTimeout(resolve, 50))
  expect(tcp.open.size).toBe(0)
})

test('stops in the background, and comes back at the same address', async () => {
  show()
  const url = await shownAddress()
  await moveAppTo('inactive')
  expect(await isServed(url)).toBe(true)
  await moveAppTo('background')
  expect(await isServed(url)).toBe(false)
  await moveAppTo('active')
  await waitFor(async () => expect(await isServed(url)).toBe(true), PATIENTLY)
})

test('follows the Wi-Fi as it goes and comes', async () => {
  show()
  const url = await shownAddress()
  changeNetwork({ address: '0.0.0.0' })
  await see('Turn on Wi-Fi and join the same network as your computer.')
  expect([tcp.open.size, mockAwake.size]).toEqual([0, 0])

  const squatter = net.createServer().listen(url.port, HOST).unref()
  await new Promise((resolve) => squatter.on('listening', resolve))
  changeNetwork({ address: HOST })
  const moved = await shownAddress()
  expect(moved.port).not.toBe(url.port)
  expect(await isServed(moved)).toBe(true)
  squatter.close()
})

test('a denied permission leads to Settings, and is tried again on return', async () => {
  tcp.refusal = 'socket failed: EPERM (Operation not permitted)'
  show()
  await see('The app may not use the local network')
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }))
  expect(Linking.openSettings).toHaveBeenCalled()
  await moveAppTo('background')
  tcp.refusal = null
  await moveAppTo('active')
  expect(await isServed(await shownAddress())).toBe(true)
})

test('a listener that the system takes away can be started again', async () => {
  show()
  await shownAddress()
  act(() => failSocket([...tcp.open.keys()][0]))
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(await isServed(await shownAddress())).toBe(true)
})
