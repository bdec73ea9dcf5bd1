import { useIsFocused } from 'expo-router'
import { Fragment, type ReactElement, type ReactNode, useCallback } from 'react'

import type { PaneLayer, PaneProps } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { HistoryButtons } from '@/components/reader/history-buttons'
import { PageBar } from '@/components/reader/page-bar'
import type { PageSliderProps } from '@/components/reader/page-slider'
import { PaneFrame } from '@/components/reader/pane-frame'
import { ReaderBar } from '@/components/reader/reader-bar'
import { Viewport } from '@/components/viewport/viewport'
import {
  type HistoryWay,
  stepHistory,
} from '@/controllers/stores/history.store'
import { usePaneTaps } from '@/hooks/reader/use-pane-taps'
import { useStableList } from '@/hooks/ui/use-stable-list'

interface PaneViewProps extends PaneProps, PageSliderProps {
  label: string
  layers: PaneLayer[]
  /** Draws a page, with the layers' parts on top. Keep it stable. */
  renderPage: (view: PageView, onTop: ReactNode) => ReactNode
}

/** What documents and notebooks share: a viewport, its layers and the ways to move in it. */
export const PaneView = ({
  tab,
  active,
  label,
  layers,
  renderPage,
  ...slider
}: PaneViewProps): ReactElement => {
  const { control } = slider
  const focused = useIsFocused()
  const gestures = useStableList(layers.flatMap((layer) => layer.gesture ?? []))
  const parts = useStableList(layers.map((layer) => layer.renderOnPage))
  const renderLayeredPage = useCallback(
    (view: PageView) =>
      renderPage(
        view,
        parts.map((part, index) => (
          <Fragment key={index}>{part?.(view)}</Fragment>
        )),
      ),
    [renderPage, parts],
  )

  const taps = usePaneTaps(tab, control, layers)

  const step = (way: HistoryWay): void => {
    const there = stepHistory(tab.id, way, control.scene().position)
    if (there) control.goTo(there)
  }

  return (
    <PaneFrame control={control}>
      <Viewport
        control={control}
        label={label}
        renderPage={renderLayeredPage}
        gestures={gestures}
        takesKeys={focused && active}
        {...taps}
        onSwipe={(toRight) => step(toRight ? 'back' : 'forward')}
      />
      {layers.map(({ overlay }, index) => (
        <Fragment key={index}>{overlay}</Fragment>
      ))}
      <ReaderBar className='absolute inset-0'>
        <HistoryButtons {...slider} tabId={tab.id} onStep={step} />
        <PageBar {...slider} />
      </ReaderBar>
    </PaneFrame>
  )
}
