import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { ActionButton } from '@/components/ui/action-button'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { TextField } from '@/components/ui/text-field'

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
  const [isEdited, setEdited] = useState(false)
  const change = (typed: string): void => {
    setPassword(typed)
    setEdited(true)
  }
  const submit = (): void => {
    setEdited(false)
    onSubmit(password)
  }
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps='handled'>
      <View className='w-full max-w-sm gap-3 self-center p-6'>
        <View className='flex-row items-center gap-2'>
          <Icon name='lock-outline' />
          <Label kind='heading' role='heading' className='shrink'>
            {t('reader.protected')}
          </Label>
        </View>
        <TextField
          autoFocus
          secureTextEntry
          testID='password-input'
          label={t('reader.password')}
          autoCapitalize='none'
          autoComplete='off'
          returnKeyType='go'
          problem={
            wasWrong && !isEdited ? t('reader.wrongPassword') : undefined
          }
          value={password}
          onChangeText={change}
          onSubmitEditing={submit}
        />
        <ActionButton label={t('common.open')} onPress={submit} />
      </View>
    </ScrollView>
  )
}
