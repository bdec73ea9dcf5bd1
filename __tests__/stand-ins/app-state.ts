import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

const listeners = new Set()

AppState.currentState = 'active'
AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export const moveAppTo = (state) =>
  act(async () => {
    AppState.currentState = state
    listeners.forEach((listener) => listener(state))
  })
