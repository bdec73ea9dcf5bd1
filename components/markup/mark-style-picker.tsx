import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Mark, MarkKind } from '@/@types/markup'
import type { IconName } from '@/@types/ui'
import { IconButton } from '@/components/ui/icon-button'
import { MARK_COLORS, MARK_KINDS } from '@/constants/markup'

const ICONS: Record<MarkKind, IconName> = {
  highlight: 'marker',
  underline: 'format-underline',
  note: 'message-outline',
}

const COLOR_NAMES = Object.keys(MARK_COLORS) as (keyof typeof MARK_COLORS)[]

interface MarkStylePickerProps {
  mark: Mark
  onChange: (mark: Mark) => void
  /** Ends the row of kinds. */
  children: ReactNode
}

/** Chooses a mark's kind and colour. */
export const MarkStylePicker = ({
  mark,
  onChange,
  children,
}: MarkStylePickerProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <View>
      <View className='flex-row'>
        {MARK_KINDS.map((kind) => (
          <IconButton
            key={kind}
            icon={ICONS[kind]}
            label={t(`markup.kinds.${kind}`)}
            selected={kind === mark.kind}
            onPress={() => onChange({ ...mark, kind })}
          />
        ))}
        {children}
      </View>
      <View
        role='radiogroup'
        aria-label={t('markup.color')}
        className='flex-row'>
        {COLOR_NAMES.map((name) => {
          const colorHex = MARK_COLORS[name]
          const isChosen = colorHex === mark.colorHex
          return (
            <Pressable
              key={name}
              role='radio'
              aria-label={t(`markup.colors.${name}`)}
              aria-checked={isChosen}
              className='size-11 items-center justify-center active:opacity-50'
              onPress={() => onChange({ ...mark, colorHex })}>
              <View
                className={`rounded-full border-2 p-0.5 ${isChosen ? 'border-content' : 'border-transparent'}`}>
                <View
                  className='size-6 rounded-full'
                  style={{ backgroundColor: colorHex }}
                />
              </View>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
