import { useEffect, useEffectEvent } from 'react'

const open: unknown[] = []

/** Escape stands for the back button, and closes what opened last. */
export const useBackButton = (onBack: () => void): void => {
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && open.at(-1) === onKey) goBack()
    }
    open.push(onKey)
    // Text fields stop their keys from bubbling.
    window.addEventListener('keydown', onKey, true)
    return () => {
      open.splice(open.indexOf(onKey), 1)
      window.removeEventListener('keydown', onKey, true)
    }
  }, [])
}
