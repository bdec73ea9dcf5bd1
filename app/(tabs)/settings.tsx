import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SettingsList } from '@/components/settings/settings-list'
import { ScreenFrame } from '@/components/ui/screen-frame'

const SettingsRoute = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <ScreenFrame title={t('common.tabs.settings')}>
      <SettingsList />
    </ScreenFrame>
  )
}

export default SettingsRoute
