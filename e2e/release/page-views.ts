import { PANE, PDF_VIEW } from './native/view-events'

/** The nearest view that the scene places, as its top and bottom in the pane. */
const spanOf = (views, view) => {
  const { transform = [], height } = views.styleOf(view)
  const { translateY, scale } = Object.assign({}, ...transform)
  return translateY === undefined
    ? spanOf(views, view.parent)
    : [translateY, translateY + height * scale]
}

/** Follows the reader's pages and their native PDF views. Pages count from 1. */
export const watchPages = (views) => {
  const viewHeight = () =>
    PANE.height - views.styleOf(views.byTestId('pane-room')).top
  const visible = () =>
    views
      .all()
      .filter(({ props }) => /^page-\d+$/.test(props.testID))
      .filter((view) => {
        const [top, bottom] = spanOf(views, view)
        return bottom > 1 && top < viewHeight() - 1
      })
      .map(({ props }) => Number(props.testID.slice('page-'.length)))
      .sort((a, b) => a - b)
  const pdfViews = () => views.all().filter(({ name }) => name === PDF_VIEW)

  const pages = {
    visible,
    withViews: () => pdfViews().map(({ props }) => props.page),
    /** The page of each native view that was ever mounted. */
    mounts: [],
    /** Pages off screen whose view came before that of a visible page. */
    outOfTurn: [],
  }
  const started = new Set()
  views.onMount(({ name, tag, props }) => {
    if (name !== PDF_VIEW) return
    started.add(tag)
    pages.mounts.push(props.page)
    const loading = pdfViews()
      .filter((view) => started.has(view.tag))
      .map((view) => view.props.page)
    const waiting = visible().filter((page) => !loading.includes(page))
    if (waiting.length && !visible().includes(props.page))
      pages.outOfTurn.push(`${props.page} before ${waiting}`)
  })
  return pages
}
