import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Menu } from 'react-native-paper'
import { useStore } from 'zustand'

import { Label } from '@/components/ui/label'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'

const CHOICES = ['fit', 1, 1.5, 2, 4, 8] as const

export const ZoomMenu = ({
  control,
}: {
  control: ViewportControl
}): ReactElement => {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const zoom = useStore(control.sight, (sight) => sight.zoom)
  const percent = (share: number): string =>
    t('reader.percent', { percent: Math.round(share * 100) })

  const button = (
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
  )
  if (!open) return button
  return (
    <Menu
      visible
      overlayAccessibilityLabel={t('common.close')}
      anchor={button}
      onDismiss={() => setOpen(false)}>
      {CHOICES.map((choice) => (
        <Menu.Item
          key={choice}
          title={choice === 'fit' ? t('reader.fitWidth') : percent(choice)}
          onPress={() => {
            setOpen(false)
            control.zoomTo(choice)
          }}
        />
      ))}
    </Menu>
  )
}
