import type { ReactElement } from 'react'

import { WifiScreen } from '@/components/transfer/wifi-screen'
import { useTransferRoute } from '@/hooks/transfer/use-transfer-route'

const WifiRoute = (): ReactElement => <WifiScreen {...useTransferRoute()} />

export default WifiRoute
