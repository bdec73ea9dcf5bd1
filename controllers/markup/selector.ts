import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { Point } from '@/@types/geometry'
import type { TextSelection } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { TextRange } from '@/@types/pdf/page-text'
import type { PagePoint } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { centreOf, distanceTo } from '@/utils/common/rect.helpers'
import {
  edgeGlyph,
  glyphNear,
  glyphRange,
} from '@/utils/markup/selection.helpers'
import { glyphBox } from '@/utils/text/text-boxes.helpers'
import { withLines } from '@/utils/text/text-lines.helpers'
import { wordAt } from '@/utils/text/text-range.helpers'

const UNMOVED = { x: 0, y: 0 }

interface SelectorState {
  selection: TextSelection | null
  dragging: boolean
}

/** One pane's selected text. Points and distances are in page points. */
export interface Selector {
  state: StoreApi<SelectorState>
  /** Starts a drag on the word within reach of a point. */
  press: (at: PagePoint, reach: number) => void
  /** Starts a drag on one end of the selection. */
  grab: (edge: keyof TextRange) => void
  /** Says how far the drag is from its start. */
  dragBy: (offset: Point) => void
  drop: () => void
  clear: () => void
}

interface Drag {
  /** The part that stays selected wherever the finger goes. */
  anchor: TextSelection
  from: Point
  unitAt: (index: number) => TextRange
}

export const createSelector = (
  document: OpenDocument,
  onProblem: (problem: 'noText' | 'unreadable') => void,
): Selector => {
  const state = createStore<SelectorState>(() => ({
    selection: null,
    dragging: false,
  }))
  let awaited: PagePoint | null = null
  let drag: Drag | null = null
  // The finger may move on, or lift, before the engine has given the text.
  let moved = UNMOVED

  const dragBy = (offset: Point): void => {
    moved = offset
    if (!drag) return
    const { anchor, from, unitAt } = drag
    const finger = { x: from.x + offset.x, y: from.y + offset.y }
    const reached = unitAt(glyphNear(anchor.text, finger))
    const selection = {
      ...anchor,
      start: Math.min(anchor.start, reached.start),
      end: Math.max(anchor.end, reached.end),
    }
    if (!shallow(selection, state.getState().selection))
      state.setState({ selection })
  }

  const clear = (): void => {
    awaited = null
    drag = null
    if (state.getState().selection) state.setState({ selection: null })
  }

  const press = async (at: PagePoint, reach: number): Promise<void> => {
    clear()
    awaited = at
    moved = UNMOVED
    state.setState({ dragging: true })
    const glyphs = await readGlyphs(document, at.page, () =>
      awaited === at ? PRIORITY.opening : null,
    )
    if (awaited !== at) return
    if (!glyphs.ok) return onProblem('unreadable')
    const text = withLines(glyphs.value)
    if (text.lines.length === 0) return onProblem('noText')
    const index = glyphNear(text, at)
    if (distanceTo(glyphBox(text, index), at) > reach) return
    const unitAt = (place: number): TextRange => wordAt(text.text, place)
    const anchor = { page: at.page, text, ...unitAt(index) }
    drag = { anchor, from: at, unitAt }
    dragBy(moved)
  }

  const grab = (edge: keyof TextRange): void => {
    const { selection } = state.getState()
    if (!selection) return
    const { text } = selection
    const kept = edgeGlyph(selection, edge === 'start' ? 'end' : 'start')
    drag = {
      anchor: { ...selection, ...glyphRange(text, kept) },
      from: centreOf(glyphBox(text, edgeGlyph(selection, edge))),
      unitAt: (index) => glyphRange(text, index),
    }
    state.setState({ dragging: true })
  }

  const drop = (): void => state.setState({ dragging: false })

  return { state, press, grab, dragBy, drop, clear }
}
