import type { PropsWithChildren, ReactElement } from 'react'
import { Pressable } from 'react-native'
import { tv } from 'tailwind-variants'

const tile = tv({
  base: 'min-h-11 items-center gap-1 rounded-xl border-2 border-transparent p-1 active:opacity-60',
  variants: { checked: { true: 'border-accent bg-tint' } },
})

type ChoiceTileProps = PropsWithChildren<{
  label: string
  /** Makes it a radio button, and gives its state. */
  checked?: boolean
  className?: string
  onPress: () => void
}>

export const ChoiceTile = ({
  label,
  checked,
  className,
  ...props
}: ChoiceTileProps): ReactElement => (
  <Pressable
    role={checked === undefined ? 'button' : 'radio'}
    aria-label={label}
    aria-checked={checked}
    className={tile({ checked, className })}
    {...props}
  />
)
