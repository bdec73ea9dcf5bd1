import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import { Glyph, type GlyphName } from '@/components/ui/glyph'

const button = tv({
  base: 'size-11 items-center justify-center rounded-full active:opacity-50',
  variants: {
    selected: { true: 'bg-tint' },
    filled: { true: 'bg-accent' },
    disabled: { true: 'opacity-30' },
  },
})

interface GlyphButtonProps extends Omit<PressableProps, 'children'> {
  glyph: GlyphName
  label: string
  /** Makes it a toggle, and gives its state. */
  selected?: boolean
  /** For a screen's main action. */
  filled?: boolean
  /** A smaller icon in the same target. */
  small?: boolean
  disabled?: boolean
}

export const GlyphButton = ({
  glyph,
  label,
  selected,
  filled,
  small,
  disabled,
  className,
  ...props
}: GlyphButtonProps): ReactElement => (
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
    <Glyph
      name={glyph}
      size={small ? 18 : undefined}
      tone={filled ? 'inverse' : selected ? 'accent' : 'muted'}
    />
  </Pressable>
)
