import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'

import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'

type ChoiceGroupProps = PropsWithChildren<{ title: string; className?: string }>

/** A form's radio buttons, under their title. */
export const ChoiceGroup = ({
  title,
  className,
  children,
}: ChoiceGroupProps): ReactElement => (
  <View className='gap-2'>
    <Label kind='control' tone='muted' role='heading' className='px-1'>
      {title}
    </Label>
    <View
      role='radiogroup'
      aria-label={title}
      className={twMerge('flex-row flex-wrap', className)}>
      {children}
    </View>
  </View>
)

interface ChoiceChipsProps<Value> {
  title: string
  choices: readonly Value[]
  chosen: Value
  labelOf: (choice: Value) => string
  onChoose: (choice: Value) => void
}

/** A group whose choices are a word or two each. */
export const ChoiceChips = <Value extends string>({
  title,
  choices,
  chosen,
  labelOf,
  onChoose,
}: ChoiceChipsProps<Value>): ReactElement => (
  <ChoiceGroup title={title} className='gap-2'>
    {choices.map((choice) => (
      <ActionButton
        key={choice}
        role='radio'
        aria-checked={choice === chosen}
        kind={choice === chosen ? 'primary' : 'secondary'}
        label={labelOf(choice)}
        className='px-4'
        onPress={() => onChoose(choice)}
      />
    ))}
  </ChoiceGroup>
)
