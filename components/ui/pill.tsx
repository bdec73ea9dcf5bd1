import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

/** A row of controls that floats over the pages. */
export const Pill = ({ className, ...props }: ViewProps): ReactElement => (
  <View
    className={twMerge(
      'flex-row items-center rounded-full border border-line bg-raised shadow-float',
      className,
    )}
    {...props}
  />
)
