import type { Size } from '@/@types/geometry'

export interface CellPictureProps extends Size {
  /** Without one, the paper stays blank. */
  uri?: string
  onShown: () => void
}
