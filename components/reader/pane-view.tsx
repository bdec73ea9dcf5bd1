import { useIsFocused } from 'expo-router'
import { Fragment, type ReactElement, type ReactNode, useCallback } from 'react'
import { View } from 'react-native'

import type { Point } from '@/@types/geometry'
import type { PaneLayer, PaneProps } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { HistoryButtons } from '@/components/reader/history-buttons'
import { PageBar } from '@/components/reader/page-bar'
import type { PageSliderProps } from '@/components/reader/page-slider'
import { Viewport } from '@/components/viewport/viewport'
import {
  type HistoryWay,
  stepHistory,
} from '@/controllers/stores/history.store'
import { usePreferences } from '@/controllers/stores/settings.store'
import { useStableList } from '@/hooks/ui/use-stable-list'
import { currentPage } from '@/utils/viewport/page-window.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'
import { topOfPage } from '@/utils/viewport/scene-moves.helpers'

/** The share of the width, at each side, in which a tap turns the page. */
const EDGE = 0.12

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

  const tap = (point: Point): boolean => {
    const scene = control.scene()
    const at = pointUnder(scene, point)
    if (layers.findLast((layer) => layer.onTap?.(at))) return true

    const across = point.x / scene.view.width
    const turn = Number(across > 1 - EDGE) - Number(across < EDGE)
    if (turn === 0 || !usePreferences.getState().edgeTap) return false
    const page = currentPage(scene) + turn
    if (page >= 0 && page < control.column.pageCount) {
      control.goTo(topOfPage(scene.position, page))
    }
    return true
  }

  const step = (way: HistoryWay): void => {
    const there = stepHistory(tab.id, way, control.scene().position)
    if (there) control.goTo(there)
  }

  return (
    <View className='flex-1 overflow-hidden web:overflow-clip'>
      <Viewport
        control={control}
        label={label}
        renderPage={renderLayeredPage}
        gestures={gestures}
        takesKeys={focused && active}
        onTap={tap}
        onSwipe={(toRight) => step(toRight ? 'back' : 'forward')}
      />
      {layers.map(({ overlay }, index) => (
        <Fragment key={index}>{overlay}</Fragment>
      ))}
      <HistoryButtons tabId={tab.id} onStep={step} />
      <PageBar {...slider} />
    </View>
  )
}
