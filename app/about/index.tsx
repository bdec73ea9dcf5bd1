import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AboutPage } from '@/components/settings/about-page'
import { ScreenFrame } from '@/components/ui/screen-frame'

const AboutRoute = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <ScreenFrame title={t('settings.about.title')} onBack={() => router.back()}>
      <AboutPage />
    </ScreenFrame>
  )
}

export default AboutRoute
