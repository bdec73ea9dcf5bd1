import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RunLog } from '@/components/sync/run-log'
import { ServerScreen } from '@/components/sync/server-screen'

const RunLogRoute = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <ServerScreen title={t('sync.log')}>
      {({ id }) => <RunLog serverId={id} />}
    </ServerScreen>
  )
}

export default RunLogRoute
