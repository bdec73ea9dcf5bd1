// Importing an MD3 theme by name would bring all of Paper into a release.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper'

import { FONTS, type Palette, PALETTES } from '@/constants/theme'

const body = configureFonts({
  config: { fontFamily: FONTS.body, fontWeight: '400', letterSpacing: 0 },
})

const fonts: MD3Theme['fonts'] = {
  ...body,
  bodyMedium: { ...body.bodyMedium, fontSize: 16, lineHeight: 22 },
  labelLarge: { ...body.labelLarge, fontFamily: FONTS.strong, fontSize: 16 },
  headlineSmall: {
    ...body.headlineSmall,
    fontFamily: FONTS.strong,
    fontSize: 20,
    lineHeight: 26,
  },
}

const themeFrom = (palette: Palette, dark: boolean): MD3Theme => ({
  ...DefaultTheme,
  dark,
  fonts,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    onPrimary: palette.inverse,
    primaryContainer: palette.tint,
    onPrimaryContainer: palette.accent,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.accent,
    background: palette.ground,
    onBackground: palette.content,
    surface: palette.raised,
    onSurface: palette.content,
    surfaceVariant: palette.sunken,
    onSurfaceVariant: palette.muted,
    surfaceDisabled: `${palette.content}1f`,
    onSurfaceDisabled: `${palette.content}61`,
    outline: palette.outline,
    outlineVariant: palette.line,
    error: palette.danger,
    backdrop: 'rgba(2, 6, 23, 0.45)',
    elevation: {
      level0: 'transparent',
      level1: palette.raised,
      level2: palette.raised,
      level3: palette.raised,
      level4: palette.raised,
      level5: palette.raised,
    },
  },
})

export const PAPER_THEMES: Record<'light' | 'dark', MD3Theme> = {
  light: themeFrom(PALETTES.light, false),
  dark: themeFrom(PALETTES.dark, true),
}
