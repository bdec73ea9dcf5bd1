import { memo, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { UndoWay } from '@/@types/ink'
import { ToolButtons } from '@/components/ink/tool-buttons'
import { ToolOptions } from '@/components/ink/tool-options'
import { ActionButton } from '@/components/ui/action-button'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Pill } from '@/components/ui/pill'
import { canTakeStep, type InkPane, takeStep } from '@/controllers/ink/ink-pane'
import { useInkStore } from '@/controllers/stores/ink.store'
import {
  updatePreferences,
  usePreferences,
} from '@/controllers/stores/settings.store'
import { saveInkAgain } from '@/services/ink/shown-ink.service'

const StepButton = ({
  pane,
  way,
}: {
  pane: InkPane
  way: UndoWay
}): ReactElement => {
  const { t } = useTranslation()
  // Both an edit and a scroll can change the answer.
  const possible = (): boolean => canTakeStep(pane, way)
  useInkStore(possible)
  const enabled = useStore(pane.control.viewState, possible)
  return (
    <IconButton
      icon={way}
      label={t(`ink.${way}`)}
      disabled={!enabled}
      onPress={() => takeStep(pane, way)}
    />
  )
}

export const InkToolbar = memo(function InkToolbar({
  pane,
}: {
  pane: InkPane
}): ReactElement {
  const { t } = useTranslation()
  const stylusOnly = usePreferences((settings) => settings.stylusOnly)
  const rulerShown = useStore(pane.state, (state) => state.rulerShown)
  const saveFailed = useInkStore((ink) => ink.saveFailed)
  const [folded, setFolded] = useState(false)
  if (folded && !saveFailed) {
    return (
      <Pill className='m-2 self-end'>
        <IconButton
          icon='chevron-double-down'
          label={t('ink.unfold')}
          onPress={() => setFolded(false)}
        />
      </Pill>
    )
  }
  return (
    <View
      role='toolbar'
      aria-label={t('ink.toolbar')}
      pointerEvents='box-none'
      className='flex-row flex-wrap justify-center gap-1.5 px-2 pt-2'>
      <Pill>
        <ToolButtons testID='tool' />
      </Pill>
      <Pill className='max-w-full'>
        <ToolOptions pane={pane} />
        <IconButton
          testID='tool-ruler'
          icon='ruler'
          label={t('ink.ruler')}
          selected={rulerShown}
          onPress={() => pane.state.setState({ rulerShown: !rulerShown })}
        />
        <IconButton
          testID='stylus-only'
          icon='hand-back-right-off-outline'
          label={t('ink.stylusOnly')}
          selected={stylusOnly}
          onPress={() => updatePreferences({ stylusOnly: !stylusOnly })}
        />
        <StepButton pane={pane} way='undo' />
        <StepButton pane={pane} way='redo' />
        <IconButton
          icon='chevron-double-up'
          label={t('ink.fold')}
          onPress={() => setFolded(true)}
        />
      </Pill>
      {saveFailed && (
        <Pill className='max-w-full pl-4'>
          <Label role='alert' kind='control' tone='danger' className='shrink'>
            {t('ink.notSaved')}
          </Label>
          <ActionButton
            kind='plain'
            label={t('common.retry')}
            onPress={saveInkAgain}
          />
        </Pill>
      )}
    </View>
  )
})
