import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'

import type { IconName } from '@/@types/ui'
import type { ColorName } from '@/constants/theme'
import { usePalette } from '@/hooks/ui/use-palette'

// An icon that has to load the font itself leaves a slow load's timeout uncaught.
MaterialCommunityIcons.loadFont().catch(console.warn)

interface IconProps {
  name: IconName
  size?: number
  tone?: ColorName
}

/** A decorative icon. The control around it carries the accessible name. */
export const Icon = ({
  name,
  size = 22,
  tone = 'muted',
}: IconProps): ReactElement => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={usePalette()[tone]}
  />
)
