import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Point, Size } from '@/@types/geometry'
import { Swatches } from '@/components/ink/swatches'
import { ToolButtons } from '@/components/ink/tool-buttons'
import { PalmGuard } from '@/components/ui/palm-guard'
import { PILL_ROW } from '@/constants/viewport'
import type { InkPane } from '@/controllers/ink/ink-pane'
import {
  changePenStyle,
  hasPenStyle,
  useTools,
} from '@/controllers/stores/tools.store'
import { lowerShield } from '@/controllers/ui/tap-shield'
import { useSharedToolbarHeight } from '@/hooks/ink/use-toolbar-place'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { clamp } from '@/utils/common/number.helpers'

/** Two rows of seven buttons, with the padding and border. */
const SIZE: Size = { width: 318, height: 98 }

interface FloatingPaletteProps {
  pane: InkPane
  at: Point
  view: Size
}

/** The tools and colours under the hand. One choice closes it. */
export const FloatingPalette = ({
  pane,
  at,
  view,
}: FloatingPaletteProps): ReactElement => {
  const { t } = useTranslation()
  const { tool, nibs } = useTools()
  const close = (): void => pane.state.setState({ palette: null })
  // The pen may go on writing right where it chose.
  useEffect(() => lowerShield, [])
  // The page bar and the pills above it lie over the palette, as a split's toolbar does.
  const top = useSharedToolbarHeight()
  const bottom = view.height - useSafeAreaInsets().bottom - 2 * PILL_ROW
  useBackButton(close)
  return (
    <PalmGuard
      testID='floating-palette'
      role='toolbar'
      aria-label={t('ink.palette')}
      className='absolute rounded-3xl border border-line bg-raised p-1 shadow-float'
      style={{
        left: clamp(at.x - SIZE.width / 2, 0, view.width - SIZE.width),
        top: clamp(at.y - SIZE.height / 2, top, bottom - SIZE.height),
      }}>
      <ToolButtons testID='palette' onPicked={close} />
      {hasPenStyle(tool) && (
        <Swatches
          value={nibs[tool].colorHex}
          onChange={(colorHex) => {
            changePenStyle(tool, { colorHex })
            close()
          }}
        />
      )}
    </PalmGuard>
  )
}
