import 'react-native'

declare module 'react-native' {
  interface ViewProps {
    /** Becomes `data-*` attributes in the browser. A phone ignores it. */
    dataSet?: Record<string, string>
  }
}
