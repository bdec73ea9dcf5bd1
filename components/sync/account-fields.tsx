import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SyncServer } from '@/@types/sync'
import { Label } from '@/components/ui/label'
import { TextField } from '@/components/ui/text-field'
import type { ServerFormState } from '@/hooks/sync/use-server-form'
import {
  keepsPassword,
  parseServerUrl,
} from '@/utils/sync/webdav-address.helpers'

interface AccountFieldProps extends ComponentProps<typeof TextField> {
  form: ServerFormState
  name: 'url' | 'username' | 'password' | 'remotePath'
  hint?: string | false
}

const AccountField = ({
  form,
  name,
  hint,
  ...props
}: AccountFieldProps): ReactElement => (
  <View className='gap-1'>
    <TextField
      autoCapitalize='none'
      autoCorrect={false}
      value={form.values[name]}
      problem={form.problems[name]}
      onChangeText={(text) => form.change(name, text)}
      {...props}
    />
    {Boolean(hint) && (
      <Label kind='caption' tone='muted' className='px-1'>
        {hint}
      </Label>
    )}
  </View>
)

interface AccountFieldsProps {
  form: ServerFormState
  saved?: SyncServer
}

export const AccountFields = ({
  form,
  saved,
}: AccountFieldsProps): ReactElement => {
  const { t } = useTranslation()
  const isUnencrypted = parseServerUrl(form.values.url)?.protocol === 'http:'
  return (
    <>
      <AccountField
        form={form}
        name='url'
        testID='server-url'
        label={t('sync.form.url')}
        placeholder='https://'
        inputMode='url'
        hint={isUnencrypted && t('sync.form.urlUnencrypted')}
      />
      <AccountField
        form={form}
        name='username'
        testID='server-username'
        label={t('sync.form.username')}
        autoComplete='username'
      />
      <AccountField
        secureTextEntry
        form={form}
        name='password'
        testID='server-password'
        label={t('sync.form.password')}
        autoComplete='current-password'
        hint={
          saved &&
          keepsPassword(form.values, saved) &&
          t('sync.form.passwordKept')
        }
      />
      <AccountField
        form={form}
        name='remotePath'
        testID='server-remote-folder'
        label={t('sync.form.remoteFolder')}
        hint={t('sync.form.remoteFolderHint')}
      />
    </>
  )
}
