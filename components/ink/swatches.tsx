import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { INK_COLORS } from '@/constants/ink'

const NAMES = Object.keys(INK_COLORS) as (keyof typeof INK_COLORS)[]

interface SwatchesProps {
  /** The standard colours, unless given. */
  colors?: string[]
  value: string
  onChange: (colorHex: string) => void
}

export const Swatches = ({
  colors = Object.values(INK_COLORS),
  value,
  onChange,
}: SwatchesProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='flex-row flex-wrap'>
      {colors.map((color) => {
        const name = NAMES.find((each) => INK_COLORS[each] === color)
        return (
          <Pressable
            key={color}
            role='radio'
            aria-label={name ? t(`ink.colors.${name}`) : color}
            aria-checked={color === value}
            className={`size-11 rounded-full border-2 p-1 active:opacity-50 ${color === value ? 'border-accent' : 'border-raised'}`}
            onPress={() => onChange(color)}>
            <View
              className='flex-1 rounded-full border border-outline'
              style={{ backgroundColor: color }}
            />
          </Pressable>
        )
      })}
    </View>
  )
}
