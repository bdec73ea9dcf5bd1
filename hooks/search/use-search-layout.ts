import { useEffect, useState } from 'react'
import { Keyboard, Platform, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTopBarHeight } from '@/hooks/reader/use-top-bar-height'
import {
  type SearchLayout,
  searchLayout,
} from '@/utils/search/search-layout.helpers'

/** By the same events that the bottom sheet moves on. */
const useKeyboardHeight = (): number => {
  const [height, setHeight] = useState(0)
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did'
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])
  return height
}

export const useSearchLayout = (hasNote: boolean): SearchLayout => {
  const window = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  return searchLayout({
    window,
    hasNote,
    fontScale: window.fontScale,
    paneTop: top + useTopBarHeight(),
    bottom: bottom + useKeyboardHeight(),
  })
}
