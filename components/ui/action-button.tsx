import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import type { IconName } from '@/@types/ui'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { shieldTap, tapOf } from '@/controllers/ui/tap-shield'
import { usePalette } from '@/hooks/ui/use-palette'

const TONES = {
  primary: 'inverse',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const

const button = tv({
  base: 'min-h-11 flex-row items-center justify-center gap-2 rounded-full px-5 py-2 active:opacity-60',
  variants: {
    kind: {
      primary: 'bg-accent',
      secondary: 'bg-tint',
      plain: 'px-3',
      danger: 'px-3',
    },
    disabled: { true: 'opacity-40' },
  },
})

interface ActionButtonProps extends Omit<PressableProps, 'children'> {
  label: string
  kind?: keyof typeof TONES
  icon?: IconName
  busy?: boolean
  disabled?: boolean
}

/** A double tap presses it once. What is pressed again and again is an `IconButton`. */
export const ActionButton = ({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  className,
  onPress,
  ...props
}: ActionButtonProps): ReactElement => {
  const tone = TONES[kind]
  const palette = usePalette()
  return (
    <Pressable
      role='button'
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={button({ kind, disabled, className })}
      onPress={(event) => {
        shieldTap(tapOf(event))
        onPress?.(event)
      }}
      {...props}>
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Label kind='strong' tone={tone} className='shrink text-center'>
        {label}
      </Label>
    </Pressable>
  )
}
