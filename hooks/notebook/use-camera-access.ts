import { useCameraPermissions } from 'expo-camera'
import { useEffect } from 'react'
import { AppState } from 'react-native'

interface CameraAccess {
  /** Undefined until the user has answered. */
  granted: boolean | undefined
  askAgain: () => void
}

/** Asks on mounting, and looks again when the user comes back from Settings. */
export const useCameraAccess = (): CameraAccess => {
  const [permission, askAgain, look] = useCameraPermissions({ request: true })
  const granted = permission?.granted
  useEffect(() => {
    if (granted !== false) return
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void look()
    })
    return () => subscription.remove()
  }, [granted, look])
  return { granted, askAgain }
}
