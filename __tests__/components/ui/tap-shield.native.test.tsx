import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'

import { ActionButton } from '@/components/ui/action-button'
import { IconButton } from '@/components/ui/icon-button'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { TapShieldHost } from '@/components/ui/tap-shield'
import { lowerShield } from '@/controllers/ui/tap-shield'

const TOUCH = { nativeEvent: { pageX: 100, pageY: 200 } }

const Controls = () => {
  const [closed, setClosed] = useState(false)
  const [pushed, setPushed] = useState(false)
  return (
    <TapShieldHost testID='host'>
      <ActionButton label='Save' />
      <IconButton icon='plus' label='More' />
      <IconButton icon='cog' label='Open' onPress={() => setPushed(true)} />
      {!closed && (
        <IconButton
          icon='close'
          label='Close'
          onPress={() => setClosed(true)}
        />
      )}
      {pushed && <ScreenFrame title='Next'>{null}</ScreenFrame>}
    </TapShieldHost>
  )
}

const shield = () =>
  screen.queryByTestId('tap-shield', { includeHiddenElements: true })
const wait = (time) => act(() => jest.advanceTimersByTime(time))
const tap = (label) => {
  screen.getByTestId('host').props.onStartShouldSetResponderCapture(TOUCH)
  fireEvent.press(screen.getByLabelText(label), TOUCH)
}

beforeAll(() => jest.useFakeTimers())
beforeEach(() => {
  jest.advanceTimersByTime(2000)
  lowerShield()
  render(<Controls />)
})

test.each(['Save', 'Close', 'Open'])(
  '%s shields its place for a moment',
  (label) => {
    tap(label)
    expect(shield()).toHaveStyle({ left: 76, top: 176, width: 48, height: 48 })
    wait(350)
    expect(shield()).toBeNull()
  },
)

test("a stepper and a screen reader's press shield nothing", () => {
  tap('More')
  fireEvent.press(screen.getByLabelText('Save'), { nativeEvent: {} })
  expect(shield()).toBeNull()
})

test('the shield stays under the second tap, and takes no third', () => {
  tap('Save')
  act(() => shield().props.onResponderGrant())
  wait(600)
  act(() => shield().props.onResponderRelease({ preventDefault: () => {} }))
  expect(shield()).toBeNull()
})
