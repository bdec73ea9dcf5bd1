import { type ReactElement, useDeferredValue, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Size } from '@/@types/geometry'
import type { PageSource } from '@/@types/open-document'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Pill } from '@/components/ui/pill'
import {
  type HistoryWay,
  restoreHistory,
  useHistoryStore,
} from '@/controllers/stores/history.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { usePageLabels } from '@/hooks/labels/use-page-labels'
import { currentPage } from '@/utils/viewport/page-window.helpers'
import { sceneAt } from '@/utils/viewport/scene-moves.helpers'

interface HistoryButtonsProps {
  tabId: string
  control: ViewportControl
  /** Gives the printed labels. */
  document?: PageSource
  onStep: (way: HistoryWay) => void
}

/** Appears above the slider after a tab's first jump, and names the page that Back leads to. */
export const HistoryButtons = ({
  tabId,
  control,
  document,
  onStep,
}: HistoryButtonsProps): ReactElement | null => {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  // A jump paints its page first.
  const trail = useDeferredValue(useHistoryStore((trails) => trails[tabId]))
  useEffect(() => restoreHistory(tabId), [tabId])
  const { numberOf } = usePageLabels(trail && document)
  // Back never narrows, so Forward stays under a finger that steps on.
  const [backWidth, setBackWidth] = useState(0)
  const [view, setView] = useState<Size>(useWindowDimensions())
  if (!trail) return null

  /** The page that the indicator will show, which need not be the top one in view. */
  const pageAt = (way: HistoryWay): string | undefined => {
    const there = trail[way].at(-1)
    if (!there || control.column.pageCount === 1) return undefined
    return numberOf(currentPage(sceneAt(control.column, there, view)))
  }
  const nameOf = (way: HistoryWay, page?: string): string =>
    page ? t(`reader.history.${way}To`, { page }) : t(`reader.history.${way}`)
  const backPage = pageAt('back')
  const canGoBack = trail.back.length > 0

  // Curved arrows would pass for the drawing tools' Undo and Redo.
  return (
    <>
      <View
        pointerEvents='none'
        className='absolute inset-0'
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setView(layout)
        }
      />
      <Pill className='absolute left-3' style={{ bottom: bottom + 66 }}>
        <Pressable
          testID='history-back'
          role='button'
          aria-label={nameOf('back', backPage)}
          disabled={!canGoBack}
          className={`min-h-11 flex-row items-center gap-1 pl-2.5 pr-1 active:opacity-50 ${canGoBack ? '' : 'opacity-30'}`}
          style={{ minWidth: backWidth }}
          onLayout={({ nativeEvent: { layout } }) =>
            setBackWidth((width) => Math.max(width, Math.floor(layout.width)))
          }
          onPress={() => onStep('back')}>
          <Icon name='chevron-left' tone='muted' />
          <Icon name='history' size={18} tone='muted' />
          {backPage !== undefined && (
            <Label kind='control' numberOfLines={1} className='max-w-36'>
              {backPage}
            </Label>
          )}
        </Pressable>
        <IconButton
          testID='history-forward'
          icon='chevron-right'
          label={nameOf('forward', pageAt('forward'))}
          disabled={trail.forward.length === 0}
          onPress={() => onStep('forward')}
        />
      </Pill>
    </>
  )
}
