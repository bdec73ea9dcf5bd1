import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import type { IconName } from '@/@types/ui'
import { Icon } from '@/components/ui/icon'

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
  ...props
}: IconButtonProps): ReactElement => (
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
    {...props}>
    <Icon
      name={icon}
      size={small ? 18 : undefined}
      tone={filled ? 'inverse' : selected ? 'accent' : 'muted'}
    />
  </Pressable>
)
