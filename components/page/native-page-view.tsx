import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Pdf from 'react-native-pdf'

const styles = StyleSheet.create({
  // The library's own grey would cover the preview until the page is drawn.
  view: { flex: 1, backgroundColor: 'transparent' },
})

const noIndicator = (): ReactElement => <View />

interface NativePageViewProps {
  uri: string
  page: number
  password?: string
  onDrawn?: () => void
  onFailed: () => void
}

/** One page in react-native-pdf. With our patch, its load completes once the page is drawn. */
export const NativePageView = memo(function NativePageView({
  uri,
  page,
  password,
  onDrawn,
  onFailed,
}: NativePageViewProps): ReactElement {
  return (
    <Pdf
      singlePage
      source={{ uri }}
      page={page + 1}
      password={password}
      renderActivityIndicator={noIndicator}
      onLoadComplete={onDrawn}
      onError={onFailed}
      style={styles.view}
    />
  )
})
