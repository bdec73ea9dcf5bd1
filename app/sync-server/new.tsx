import type { ReactElement } from 'react'

import { ServerForm } from '@/components/sync/server-form'

const NewServerRoute = (): ReactElement => <ServerForm />

export default NewServerRoute
