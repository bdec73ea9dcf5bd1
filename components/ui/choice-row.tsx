import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'

import type { IconName } from '@/@types/ui'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { shieldTap, tapOf } from '@/controllers/ui/tap-shield'
import { usePalette } from '@/hooks/ui/use-palette'

export interface Choice {
  id: string
  icon?: IconName
  label: string
  /** Given where exactly one of the choices holds. */
  checked?: boolean
  destructive?: boolean
  busy?: boolean
  run: () => void
}

/** A line of a menu or a sheet. Unlike Paper's, it wraps a long label. */
export const ChoiceRow = ({
  id,
  icon,
  label,
  checked,
  destructive,
  busy,
  run,
}: Choice): ReactElement => {
  const palette = usePalette()
  return (
    <Pressable
      role={checked === undefined ? 'menuitem' : 'radio'}
      aria-label={label}
      aria-checked={checked}
      aria-busy={busy}
      disabled={busy}
      testID={id}
      className='min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-sunken'
      onPress={(event) => {
        shieldTap(tapOf(event))
        run()
      }}>
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'muted'} />}
      <Label tone={destructive ? 'danger' : 'content'} className='shrink grow'>
        {label}
      </Label>
      {checked && <Icon name='check' tone='accent' />}
      {busy && <ActivityIndicator aria-hidden color={palette.accent} />}
    </Pressable>
  )
}
