const light = {
  ground: '#ffffff',
  raised: '#ffffff',
  sunken: '#f1f5f9',
  desk: '#e2e8f0',
  line: '#e2e8f0',
  outline: '#64748b',
  content: '#0f172a',
  muted: '#475569',
  accent: '#2563eb',
  tint: '#eff6ff',
  inverse: '#ffffff',
  danger: '#b91c1c',
  success: '#15803d',
}

export type ColorName = keyof typeof light
export type Palette = Record<ColorName, string>

const dark: Palette = {
  ground: '#0f172a',
  raised: '#1e293b',
  sunken: '#283548',
  desk: '#020617',
  line: '#334155',
  outline: '#94a3b8',
  content: '#f1f5f9',
  muted: '#cbd5e1',
  accent: '#7db4fc',
  tint: '#172554',
  inverse: '#0f172a',
  danger: '#fca5a5',
  success: '#86efac',
}

/** The one set of colours behind both Tailwind's classes and Paper's theme. */
export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark }

export const FONTS = {
  body: 'SourceSans3_400Regular',
  strong: 'SourceSans3_600SemiBold',
} as const
