import { randomUUID } from 'expo-crypto'
import { makeMutable } from 'react-native-reanimated'

import type { InkPage, InkPoint, Stroke } from '@/@types/ink'
import type { Scene } from '@/@types/viewport'
import { INK_COLORS } from '@/constants/ink'
import {
  editInk,
  inkInReach,
  type InkPane,
  pagesWithInk,
  type Selection,
} from '@/controllers/ink/ink-pane'
import {
  type ToolRun,
  type ToolStart,
  traceInView,
} from '@/controllers/ink/tracing'
import { useTools } from '@/controllers/stores/tools.store'
import { onPage } from '@/utils/ink/ink-paper.helpers'
import {
  moved,
  moveLimiter,
  onOtherPage,
} from '@/utils/ink/ink-transform.helpers'
import {
  boxAround,
  boxOfLines,
  caughtByLasso,
  cornersOf,
  overlap,
} from '@/utils/ink/stroke-geometry.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { includesPage } from '@/utils/viewport/page-layout.helpers'

const ROPE = { width: 1.5, colorHex: INK_COLORS.blue, opacity: 1 }
/** Pixels around a selection in which a touch still takes hold of it. */
const GRASP = 22

const inkAmong = (pane: InkPane, ids?: Set<string>): InkPage[] =>
  inkInReach(pane)
    .map((each) => ({
      ...each,
      strokes: each.strokes.filter(({ id }) => ids?.has(id)),
    }))
    .filter(({ strokes }) => strokes.length > 0)

const selectedStrokes = (pane: InkPane): Stroke[] =>
  inkAmong(pane, pane.state.getState().selection?.strokeIds).flatMap(
    ({ strokes }) => strokes,
  )

const select = (pane: InkPane, chosen: Stroke[]): void => {
  const strokeIds = new Set(chosen.map(({ id }) => id))
  const pages = inkAmong(pane, strokeIds)
  if (pages.length === 0) return pane.state.setState({ selection: null })
  const [{ page }] = pages
  const corners = pages.flatMap((each) =>
    onOtherPage(
      pane.control.scene(),
      [each.page, page],
      cornersOf(boxOfLines(each.strokes)),
    ),
  )
  const box = boxAround(corners, 0)
  const shift = makeMutable({ x: 0, y: 0 })
  pane.state.setState({
    selection: { id: randomUUID(), strokeIds, page, box, shift },
  })
}

const replaceSelection = (pane: InkPane, added: Stroke[]): void => {
  editInk(pane, { removed: selectedStrokes(pane), added })
  select(pane, added)
}

export const deleteSelection = (pane: InkPane): void =>
  replaceSelection(pane, [])

/** Returns the way to give the selection a colour or, with '', its own ones again. */
export const startRecolor = (pane: InkPane): ((colorHex: string) => void) => {
  const colors = new Map(
    selectedStrokes(pane).map(({ id, colorHex }) => [id, colorHex]),
  )
  return (colorHex) =>
    replaceSelection(
      pane,
      selectedStrokes(pane).map((stroke) => ({
        ...stroke,
        colorHex: colorHex || (colors.get(stroke.id) ?? stroke.colorHex),
      })),
    )
}

/** Lets go of a selection when its page leaves the window, or the tool changes. */
export const watchSelection = ({ state, control }: InkPane): (() => void) => {
  const drop = (): void => state.setState({ selection: null })
  const stopTools = useTools.subscribe(drop)
  const stopViewState = control.viewState.subscribe((viewState) => {
    const { selection } = state.getState()
    const near = pagesWithInk(viewState, control.column.pageCount)
    if (selection && !near.includes(selection.page)) drop()
  })
  return () => {
    stopTools()
    stopViewState()
    drop()
  }
}

const startDrag = (
  pane: InkPane,
  scene: Scene,
  start: InkPoint,
  { strokeIds, shift }: Selection,
): ToolRun => {
  const pages = inkAmong(pane, strokeIds)
  const limit = moveLimiter(scene, pages)
  let by = { x: 0, y: 0 }
  return {
    move: ({ x, y }) => {
      by = limit({ x: x - start.x, y: y - start.y })
    },
    show: () => shift.set(by),
    finish: () => {
      if (by.x === 0 && by.y === 0) return shift.set(by)
      const added = pages.flatMap((each) =>
        each.strokes.map((stroke) => {
          const { page, points } = moved(scene, each.page, stroke, by)
          return { ...stroke, ...pane.sheetOf(page), points }
        }),
      )
      replaceSelection(pane, added)
    },
    abandon: () => shift.set({ x: 0, y: 0 }),
  }
}

const startLoop: ToolStart = (pane, scene, start) => {
  const loop = [start]
  return {
    move: (to) => void loop.push(to),
    show: () => pane.trace.setState(traceInView(loop, ROPE)),
    finish: () =>
      select(
        pane,
        inkInReach(pane).flatMap(({ page, strokes }) =>
          includesPage(scene.layout, page)
            ? caughtByLasso(
                strokes,
                loop.map((point) => onPage(scene, page, point)),
              )
            : [],
        ),
      ),
  }
}

/** Drags the selection from a touch on it, and draws a new loop from elsewhere. */
export const startLasso: ToolStart = (pane, scene, start) => {
  const { selection } = pane.state.getState()
  if (selection && includesPage(scene.layout, selection.page)) {
    const at = onPage(scene, selection.page, start)
    const hand = boxAround([at], GRASP / zoomOf(scene, selection.page))
    if (overlap(hand, selection.box)) {
      return startDrag(pane, scene, start, selection)
    }
  }
  return startLoop(pane, scene, start)
}
