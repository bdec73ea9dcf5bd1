import type { MarkKind } from '@/@types/markup'
import { PALETTES } from '@/constants/theme'

export const MARK_KINDS: MarkKind[] = ['highlight', 'underline', 'note']

/** Pages stay white in dark mode, so one set of colours serves both. */
export const MARK_COLORS = {
  yellow: '#facc15',
  green: '#22c55e',
  blue: '#0ea5e9',
  red: '#f43f5e',
  orange: '#f97316',
} as const

export const FIRST_COLORS: Record<MarkKind, string> = {
  highlight: MARK_COLORS.yellow,
  underline: MARK_COLORS.red,
  note: MARK_COLORS.orange,
}

/** Fills are mostly clear, so that the text shows through them. */
export const MARK_OPACITY: Record<MarkKind | 'badge', number> = {
  highlight: 0x55 / 255,
  underline: 1,
  note: 0x30 / 255,
  badge: 0xaa / 255,
}

export const LONGEST_NOTE = 2000

export const SELECTION_COLOR = PALETTES.light.accent

/** Where a selection's controls wait while its text is scrolled away. */
export const OUT_OF_VIEW = { x: 0, y: -1000 }
