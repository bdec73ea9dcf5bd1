// Stands in for react-native-webview. After `runWebViewsInChromium()` each view
// is a real page; without it, a view loads nothing.
import { useEffect, useImperativeHandle, useRef } from 'react'

export const webViews = {
  /** Takes an address and a getter of props; returns `{ post, close }`. */
  open: null,
  mounted: new Set(),
}

export const WebView = ({ ref, ...props }) => {
  const latest = useRef(props)
  const page = useRef(null)
  const { uri } = props.source

  useEffect(() => {
    latest.current = props
  })
  useEffect(() => {
    const view = { uri, ...webViews.open?.(uri, () => latest.current) }
    page.current = view
    webViews.mounted.add(view)
    return () => {
      webViews.mounted.delete(view)
      view.close?.()
    }
  }, [uri])
  useImperativeHandle(ref, () => ({
    postMessage: (data) => page.current.post(data),
  }))
  return null
}
