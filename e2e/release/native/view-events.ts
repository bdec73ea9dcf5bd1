import { SAFE_AREA, SCREEN } from './turbo-modules'

/** There is no layout, so every view that asks is told that it has this size. */
export const PANE = { width: SCREEN.width, height: 700 }
export const PDF_VIEW = 'RNPDFPdfView'

const LOAD_MS = 30

/**
 * What native views tell the app once they are mounted. The engine's WebView
 * stays silent, so pages get no preview; the `phone-host` test runs it.
 */
export const sendViewEvents = (views) =>
  views.onMount((view) => {
    if (view.props.onLayout)
      views.send(view, 'topLayout', { layout: { x: 0, y: 0, ...PANE } })
    if (view.name === 'RNCSafeAreaProvider')
      views.send(view, 'topInsetsChange', SAFE_AREA)
    if (view.name === PDF_VIEW)
      views.send(
        view,
        'topChange',
        { message: 'loadComplete|1|612|792|[]' },
        LOAD_MS,
      )
  })
