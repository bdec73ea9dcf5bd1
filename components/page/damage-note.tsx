import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Label } from '@/components/ui/label'
import { PALETTES } from '@/constants/theme'

// Paper is white in the dark scheme too.
const { content, danger, sunken } = PALETTES.light

/** Lies over the top margin of a page that has lost content, at one size for any zoom. */
export const DamageNote = ({ zoom }: { zoom: number }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View
      testID='page-damage'
      pointerEvents='none'
      className='absolute top-0.5 w-72 self-center rounded-lg border px-3 py-0.5'
      style={{
        backgroundColor: sunken,
        borderColor: danger,
        transformOrigin: 'top',
        transform: [{ scale: 1 / zoom }],
      }}>
      <Label kind='caption' className='text-center' style={{ color: content }}>
        {t('page.contentLost')}
      </Label>
    </View>
  )
}
