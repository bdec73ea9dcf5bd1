import type { ReactElement } from 'react'

import { LinkScreen } from '@/components/transfer/link-screen'
import { useTransferRoute } from '@/hooks/transfer/use-transfer-route'

const LinkRoute = (): ReactElement => <LinkScreen {...useTransferRoute()} />

export default LinkRoute
