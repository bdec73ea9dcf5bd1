import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'

import { ChoiceMenu } from '@/components/ui/choice-menu'
import { Label } from '@/components/ui/label'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { type ZoomChoice, zoomTo } from '@/controllers/viewport/zoom'

const ZOOMS = [1, 1.5, 2, 4, 8]
const FIT_LABELS = {
  text: 'reader.fitText',
  width: 'reader.fitWidth',
  page: 'reader.fitPage',
} as const

export const ZoomMenu = ({
  control,
}: {
  control: ViewportControl
}): ReactElement => {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const close = useCallback(() => setOpen(false), [])
  const zoom = useStore(control.viewState, (viewState) => viewState.zoom)
  const percent = (share: number): string =>
    t('reader.percent', { percent: Math.round(share * 100) })
  const { findTextArea, endless } = control.column
  const choices: ZoomChoice[] = [
    ...(findTextArea ? (['text'] as const) : []),
    'width',
    ...(endless ? [] : (['page'] as const)),
    ...ZOOMS,
  ]

  return (
    <View>
      <Pressable
        testID='reader-zoom'
        role='button'
        aria-label={t('reader.zoom', { zoom: percent(zoom) })}
        className='min-h-11 min-w-14 items-center justify-center pr-1 active:opacity-50'
        onPress={() => setOpen(true)}>
        <Label kind='control' tone='muted'>
          {percent(zoom)}
        </Label>
      </Pressable>
      {open && (
        <ChoiceMenu
          name='zoom'
          choices={choices.map((choice) => ({
            ...(typeof choice === 'number'
              ? { id: `${choice}`, label: percent(choice) }
              : { id: `fit-${choice}`, label: t(FIT_LABELS[choice]) }),
            run: () => void zoomTo(control, choice),
          }))}
          onClose={close}
        />
      )}
    </View>
  )
}
