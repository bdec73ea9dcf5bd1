import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ServerForm } from '@/components/sync/server-form'
import { ServerScreen } from '@/components/sync/server-screen'

const EditServerRoute = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <ServerScreen title={t('sync.edit')}>
      {(server) => <ServerForm saved={server} />}
    </ServerScreen>
  )
}

export default EditServerRoute
