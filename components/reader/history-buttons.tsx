import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GlyphButton } from '@/components/ui/glyph-button'
import { Pill } from '@/components/ui/pill'
import {
  type HistoryWay,
  useHistoryStore,
} from '@/controllers/stores/history.store'

const WAYS = [
  { way: 'back', glyph: 'arrow-u-left-top' },
  { way: 'forward', glyph: 'arrow-u-right-top' },
] as const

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
  if (!trail) return null
  return (
    <Pill className='absolute left-3' style={{ bottom: bottom + 66 }}>
      {WAYS.map(({ way, glyph }) => (
        <GlyphButton
          key={way}
          small
          testID={`history-${way}`}
          glyph={glyph}
          label={t(`reader.history.${way}`)}
          disabled={trail[way].length === 0}
          onPress={() => onStep(way)}
        />
      ))}
    </Pill>
  )
}
