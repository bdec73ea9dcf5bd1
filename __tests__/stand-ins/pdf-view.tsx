// Stands in for the single-page view that our patch gives react-native-pdf;
// the library's JavaScript runs as it is. It records what the views would cost.
import { useEffect, useState } from 'react'
import { View } from 'react-native'

export const pdfViews = {
  /** The views on screen now, in the order of mounting. */
  mounted: [],
  /** The page of every view ever mounted, from 1. */
  mounts: [],
  /** Changes of a view's file, page or password, each of which draws it again. */
  reopens: 0,
  /** Views removed before their page was drawn. */
  cutShort: 0,
  most: 0,
  /** Pages, from 1, that report an error. */
  badPages: new Set(),
  reset() {
    Object.assign(this, { mounts: [], reopens: 0, cutShort: 0 })
    this.most = this.mounted.length
    this.badPages.clear()
  },
  pages() {
    return this.mounted.map((view) => view.props.page).sort((a, b) => a - b)
  },
}

export const OPENING_MS = 30

const openView = () => {
  let timer
  let sent
  const view = {
    props: null,
    opening: false,
    update(props) {
      view.props = props
      const next = JSON.stringify([props.path, props.page, props.password])
      if (next === sent) return
      if (sent) pdfViews.reopens += 1
      sent = next
      view.opening = true
      clearTimeout(timer)
      // The view's one event comes once its page is drawn.
      timer = setTimeout(() => {
        view.opening = false
        const message = pdfViews.badPages.has(props.page)
          ? 'error|The page could not be drawn.'
          : 'loadComplete|1|0|0|[]'
        view.props.onChange({ nativeEvent: { message } })
      }, OPENING_MS)
    },
    mount() {
      pdfViews.mounted.push(view)
      pdfViews.mounts.push(view.props.page)
      pdfViews.most = Math.max(pdfViews.most, pdfViews.mounted.length)
      return () => {
        clearTimeout(timer)
        if (view.opening) pdfViews.cutShort += 1
        pdfViews.mounted.splice(pdfViews.mounted.indexOf(view), 1)
      }
    },
  }
  return view
}

const NativePdfView = (props) => {
  const [view] = useState(openView)
  useEffect(() => view.update(props))
  useEffect(() => view.mount(), [view])
  return <View testID={`pdf-view-${props.page}`} style={props.style} />
}

export default NativePdfView
