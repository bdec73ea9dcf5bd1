import { type ReactElement, useLayoutEffect, useRef } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import type { IconName } from '@/@types/ui'
import { Icon } from '@/components/ui/icon'
import { shieldTap, type Tap, tapOf } from '@/controllers/ui/tap-shield'

const button = tv({
  base: 'size-11 items-center justify-center rounded-full active:opacity-50',
  variants: {
    selected: { true: 'bg-tint' },
    filled: { true: 'bg-accent' },
    disabled: { true: 'opacity-30' },
  },
})

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName
  label: string
  /** Makes it a toggle, and gives its state. */
  selected?: boolean
  /** For a screen's main action. */
  filled?: boolean
  /** A smaller icon in the same target. */
  small?: boolean
  disabled?: boolean
}

export const IconButton = ({
  icon,
  label,
  selected,
  filled,
  small,
  disabled,
  className,
  onPress,
  ...props
}: IconButtonProps): ReactElement => {
  // It takes any number of quick taps, unless one of them makes it go.
  const tap = useRef<Tap>(null)
  useLayoutEffect(() => () => shieldTap(tap.current), [])
  return (
    <Pressable
      role='button'
      aria-label={label}
      // Browsers read the first of these and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      className={button({
        selected: selected && !small,
        filled,
        disabled,
        className,
      })}
      onPress={(event) => {
        tap.current = tapOf(event)
        onPress?.(event)
      }}
      {...props}>
      <Icon
        name={icon}
        size={small ? 18 : undefined}
        tone={filled ? 'inverse' : selected ? 'accent' : 'muted'}
      />
    </Pressable>
  )
}
