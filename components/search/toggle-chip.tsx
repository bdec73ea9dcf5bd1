import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { Label } from '@/components/ui/label'

interface ToggleChipProps {
  testID: string
  label: string
  selected: boolean
  onPress: () => void
}

export const ToggleChip = ({
  label,
  selected,
  ...props
}: ToggleChipProps): ReactElement => (
  <Pressable
    role='button'
    aria-label={label}
    // Browsers read the first of these and phones the second.
    aria-pressed={selected}
    accessibilityState={{ selected }}
    className={`h-11 max-w-32 justify-center rounded-full px-3 active:opacity-60 ${selected ? 'bg-accent' : 'bg-tint'}`}
    {...props}>
    <Label
      kind='control'
      tone={selected ? 'inverse' : 'accent'}
      numberOfLines={2}
      adjustsFontSizeToFit
      className='text-center'>
      {label}
    </Label>
  </Pressable>
)
