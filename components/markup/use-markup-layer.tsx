import { useCallback, useEffect, useMemo, useRef } from 'react'

import type { MarkKind, TextSelection } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { PaneLayer } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { PageMarks } from '@/components/markup/page-marks'
import {
  SelectionControls,
  SelectionTint,
} from '@/components/markup/selection-views'
import { copySelection } from '@/controllers/markup/copy-selection'
import { markSelection, reopenMark } from '@/controllers/markup/mark-actions'
import { pressGesture } from '@/controllers/markup/selection-gestures'
import { createSelector } from '@/controllers/markup/selector'
import { marksOn } from '@/controllers/stores/marks.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { i18next } from '@/i18n'
import { showErrorToast } from '@/services/ui/toast.service'
import { markAt } from '@/utils/markup/mark.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'

/** Pixels by which a tap may miss a mark. */
const TAP_REACH = 16

interface MarkupSetup {
  document: OpenDocument
  control: ViewportControl
  /** False leaves the marks in view, but takes no touches. */
  selecting: boolean
}

/** Text selection, and the marks that are made from it. */
export const useMarkupLayer = ({
  document,
  control,
  selecting,
}: MarkupSetup): PaneLayer => {
  const documentId = document.record.id
  const selector = useMemo(
    () =>
      createSelector(document, (problem) =>
        showErrorToast(i18next.t(`markup.problems.${problem}`)),
      ),
    [document],
  )
  useEffect(
    () => (selecting ? selector.clear : undefined),
    [selector, selecting],
  )

  const renderOnPage = useCallback(
    ({ page, previewOnly }: PageView) => (
      <>
        <PageMarks documentId={documentId} page={page} mayLoad={!previewOnly} />
        <SelectionTint selector={selector} page={page} />
      </>
    ),
    [documentId, selector],
  )

  const lastTapped = useRef<string>(undefined)
  const touchable = useMemo((): PaneLayer => {
    const { motion } = control
    const mark = async (
      selection: TextSelection,
      kind: MarkKind,
    ): Promise<void> => {
      selector.clear()
      if (await markSelection(document, selection, kind)) return
      selector.state.setState({ selection })
      showErrorToast(i18next.t('common.notSaved'))
    }
    return {
      overlay: (
        <SelectionControls
          motion={motion}
          selector={selector}
          onMark={mark}
          onCopy={() => copySelection(document, selector)}
        />
      ),
      gesture: pressGesture(motion, selector).enabled(selecting),
      onTap: (at) => {
        const hadSelection = selector.state.getState().selection !== null
        selector.clear()
        if (hadSelection || !selecting) return hadSelection
        const reach = TAP_REACH / zoomOf(control.scene(), at.page)
        const tapped = markAt(
          marksOn(documentId, at.page),
          at,
          reach,
          lastTapped.current,
        )
        if (!tapped) return false
        return () => {
          lastTapped.current = tapped.id
          void reopenMark(document, tapped)
        }
      },
    }
  }, [control, document, documentId, selecting, selector])

  return { renderOnPage, ...touchable }
}
