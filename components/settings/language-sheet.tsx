import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages'
import {
  updatePreferences,
  usePreferences,
} from '@/controllers/stores/settings.store'

/** Shows all twelve choices at once, on a screen that has the room. */
const HEIGHT = 600

export const LanguageSheet = ({
  onClose,
}: {
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const chosen = usePreferences((settings) => settings.language)
  return (
    <Sheet title={t('settings.language')} height={HEIGHT} onClose={onClose}>
      <BottomSheetScrollView>
        <View role='radiogroup' aria-label={t('settings.language')}>
          {[null, ...LANGUAGES].map((language) => (
            <Pressable
              key={language}
              testID={`language-${language ?? 'device'}`}
              role='radio'
              aria-checked={language === chosen}
              accessibilityLanguage={language ?? undefined}
              className='min-h-11 flex-row items-center gap-3 px-4 active:bg-sunken'
              onPress={() => {
                onClose()
                updatePreferences({ language })
              }}>
              <Label
                tone={language === chosen ? 'accent' : 'content'}
                className='flex-1'>
                {language
                  ? LANGUAGE_NAMES[language]
                  : t('settings.deviceLanguage')}
              </Label>
              {language === chosen && <Icon name='check' tone='accent' />}
            </Pressable>
          ))}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  )
}
