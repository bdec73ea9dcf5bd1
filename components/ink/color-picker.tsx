import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Swatches } from '@/components/ink/swatches'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { SheetInput } from '@/components/ui/sheet-input'
import { MOST_SWATCHES } from '@/constants/ink'
import {
  updatePreferences,
  usePreferences,
} from '@/controllers/stores/settings.store'
import { readHex } from '@/utils/ink/pen-style.helpers'

export interface ColorPickerProps {
  /** `#rrggbb`, or empty for none. */
  value: string
  onChange: (colorHex: string) => void
}

/** Standard colours, a hex code and the saved swatches. It belongs in a `Sheet`. */
export const ColorPicker = ({
  value,
  onChange,
}: ColorPickerProps): ReactElement => {
  const { t } = useTranslation()
  const swatches = usePreferences((settings) => settings.swatches)
  const [typed, setTyped] = useState<string | null>(null)
  const [beforeTyping, setBeforeTyping] = useState(value)
  const [refused, setRefused] = useState(false)

  const choose = (colorHex: string): void => {
    setTyped(null)
    setRefused(false)
    if (colorHex !== value) onChange(colorHex)
  }
  const type = (text: string): void => {
    const before = typed === null ? value : beforeTyping
    setBeforeTyping(before)
    setTyped(text)
    setRefused(false)
    // Three digits may be the start of six, so they wait for Enter.
    const whole = text.trim().length >= 6 ? readHex(text) : null
    // Six may be the start of a mistake, which takes them back.
    const colorHex = whole ?? before
    if (colorHex !== value) onChange(colorHex)
  }
  const submit = (): void => {
    if (typed === null) return
    const colorHex = readHex(typed)
    if (colorHex) choose(colorHex)
    else setRefused(true)
  }

  const shown = readHex(typed ?? value)
  const saved = shown !== null && swatches.includes(shown)
  const toggleSaved = (): void => {
    submit()
    const others = swatches.filter((each) => each !== shown)
    if (shown)
      updatePreferences({ swatches: saved ? others : [...others, shown] })
  }

  return (
    <View className='gap-2'>
      <Label kind='control' tone='muted'>
        {t('ink.color')}
      </Label>
      <Swatches value={value} onChange={choose} />
      <View className='flex-row items-center gap-2'>
        <SheetInput
          label={t('ink.hex')}
          value={typed ?? value}
          autoCapitalize='none'
          autoCorrect={false}
          returnKeyType='done'
          style={{ width: 128 }}
          onChangeText={type}
          onSubmitEditing={submit}
          onBlur={submit}
        />
        <ActionButton
          kind='secondary'
          label={t(saved ? 'ink.removeSwatch' : 'ink.saveSwatch')}
          disabled={!shown || (!saved && swatches.length >= MOST_SWATCHES)}
          className='shrink'
          onPress={toggleSaved}
        />
      </View>
      {refused && (
        <Label role='alert' kind='caption' tone='danger'>
          {t('ink.notHex')}
        </Label>
      )}
      <Label kind='control' tone='muted' className='pt-1'>
        {t('ink.swatches', { used: swatches.length, most: MOST_SWATCHES })}
      </Label>
      <Swatches colors={swatches} value={value} onChange={choose} />
    </View>
  )
}
