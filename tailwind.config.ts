import type { Config } from 'tailwindcss'

import { FONTS, PALETTES } from './constants/theme'

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]),
      ),
      fontFamily: { body: [FONTS.body], strong: [FONTS.strong] },
      boxShadow: { float: '0px 2px 10px rgba(15, 23, 42, 0.18)' },
    },
  },
} satisfies Config
