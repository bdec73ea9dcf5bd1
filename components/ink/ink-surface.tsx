import type { ReactElement } from 'react'

import type { InkSurfaceProps } from '@/components/ink/ink-surface.types'
import type * as SkiaInk from '@/components/ink/skia-ink'

export const InkSurface = (props: InkSurfaceProps): ReactElement => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia starts when it is imported, which waits until there is ink
  const { SkiaCanvas } = require('@/components/ink/skia-ink') as typeof SkiaInk
  return <SkiaCanvas {...props} />
}
