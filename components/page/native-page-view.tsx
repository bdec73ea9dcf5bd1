import { memo, type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Pdf from 'react-native-pdf'

/** No event tells that a page is drawn, so it is given this long after loading. */
export const DRAWING_MS = 300

const FIT_WIDTH = 0

const styles = StyleSheet.create({
  // Android paints a view with no background white, over the preview, and
  // takes `transparent` for no background. Clear white counts as one.
  view: { flex: 1, backgroundColor: '#ffffff00' },
})

const noIndicator = (): ReactElement => <View />

interface NativePageViewProps {
  uri: string
  page: number
  password?: string
  onDrawn: () => void
  onFailed: () => void
}

/** One page in react-native-pdf. Any change of a prop opens the file again. */
export const NativePageView = memo(function NativePageView({
  uri,
  page,
  password,
  onDrawn,
  onFailed,
}: NativePageViewProps): ReactElement {
  const [loaded, setLoaded] = useState(false)

  useEffect(() => {
    if (!loaded) return
    const timer = setTimeout(onDrawn, DRAWING_MS)
    return () => clearTimeout(timer)
  }, [loaded, onDrawn])

  const [view] = useState(() => (
    <Pdf
      singlePage
      source={{ uri }}
      page={page + 1}
      password={password}
      fitPolicy={FIT_WIDTH}
      spacing={0}
      maxScale={1}
      enableTextSelection={false}
      renderActivityIndicator={noIndicator}
      onLoadComplete={() => setLoaded(true)}
      onError={onFailed}
      style={styles.view}
    />
  ))
  return view
})
