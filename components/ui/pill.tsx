import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

import { PalmGuard } from '@/components/ui/palm-guard'

/** A row of controls that floats over the pages. */
export const Pill = ({ className, ...props }: ViewProps): ReactElement => (
  <PalmGuard
    className={twMerge(
      'flex-row items-center rounded-full border border-line bg-raised shadow-float',
      className,
    )}
    {...props}
  />
)
