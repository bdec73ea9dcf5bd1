import type { ReactElement } from 'react'
import { View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'

import { Label } from '@/components/ui/label'
import { ON_ENTER } from '@/constants/fields'

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error'> {
  label: string
  /** Shown under the field. */
  problem?: string
}

export const TextField = ({
  label,
  problem,
  ...props
}: TextFieldProps): ReactElement => (
  <View className='gap-1'>
    <TextInput
      mode='outlined'
      label={label}
      aria-label={label}
      error={Boolean(problem)}
      outlineStyle={{ borderRadius: 12 }}
      {...ON_ENTER}
      {...props}
    />
    {Boolean(problem) && (
      <Label role='alert' kind='caption' tone='danger' className='px-1'>
        {problem}
      </Label>
    )}
  </View>
)
