import { THICKNESS_MM } from '@/constants/ink'
import { clamp } from '@/utils/common/number.helpers'

export const allowedThickness = (mm: number): number =>
  clamp(Math.round(mm * 10) / 10, THICKNESS_MM.least, THICKNESS_MM.most)

/** `#rrggbb` from three or six digits, with or without the sign; otherwise null. */
export const readHex = (typed: string): string | null => {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(
    typed.trim().toLowerCase(),
  )?.[1]
  if (!digits) return null
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`
}
