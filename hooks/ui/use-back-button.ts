import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While mounted, Android's back button closes this and not the screen. */
export const useBackButton = (onBack: () => void): void => {
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack()
        return true
      },
    )
    return () => subscription.remove()
  }, [])
}
