import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Pill } from '@/components/ui/pill'
import {
  type HistoryWay,
  restoreHistory,
  useHistoryStore,
} from '@/controllers/stores/history.store'

// Curved arrows would pass for the drawing tools' Undo and Redo.
const ICONS = { back: 'chevron-left', forward: 'chevron-right' } as const

interface HistoryButtonsProps {
  tabId: string
  onStep: (way: HistoryWay) => void
}

/** Appears above the slider after a tab's first jump. */
export const HistoryButtons = ({
  tabId,
  onStep,
}: HistoryButtonsProps): ReactElement | null => {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const trail = useHistoryStore((trails) => trails[tabId])
  useEffect(() => restoreHistory(tabId), [tabId])
  if (!trail) return null
  const step = (way: HistoryWay): ReactElement => (
    <IconButton
      testID={`history-${way}`}
      icon={ICONS[way]}
      label={t(`reader.history.${way}`)}
      disabled={trail[way].length === 0}
      onPress={() => onStep(way)}
    />
  )
  return (
    <Pill className='absolute left-3' style={{ bottom: bottom + 66 }}>
      {step('back')}
      <Icon name='history' size={18} />
      {step('forward')}
    </Pill>
  )
}
