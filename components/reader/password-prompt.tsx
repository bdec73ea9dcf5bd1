import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { ActionButton } from '@/components/ui/action-button'
import { Glyph } from '@/components/ui/glyph'
import { Label } from '@/components/ui/label'

interface PasswordPromptProps {
  wasWrong: boolean
  onSubmit: (password: string) => void
}

export const PasswordPrompt = ({
  wasWrong,
  onSubmit,
}: PasswordPromptProps): ReactElement => {
  const { t } = useTranslation()
  const [password, setPassword] = useState('')
  const submit = (): void => onSubmit(password)
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps='handled'>
      <View className='w-full max-w-sm gap-3 self-center p-6'>
        <View className='flex-row items-center gap-2'>
          <Glyph name='lock-outline' />
          <Label kind='heading' role='heading' className='shrink'>
            {t('reader.protected')}
          </Label>
        </View>
        <TextInput
          autoFocus
          secureTextEntry
          testID='password-input'
          mode='outlined'
          label={t('reader.password')}
          aria-label={t('reader.password')}
          autoCapitalize='none'
          autoComplete='off'
          returnKeyType='go'
          error={wasWrong}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
        {wasWrong && (
          <Label role='alert' kind='caption' tone='danger'>
            {t('reader.wrongPassword')}
          </Label>
        )}
        <ActionButton label={t('common.open')} onPress={submit} />
      </View>
    </ScrollView>
  )
}
