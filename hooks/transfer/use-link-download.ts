import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform } from 'react-native'

import type { FailureReason } from '@/@types/library'
import type { FailedLink, TransferScreenProps } from '@/@types/transfer'
import {
  setFailedLink,
  useFailedLinkStore,
} from '@/controllers/stores/failed-link.store'
import { startImportJob } from '@/controllers/stores/imports.store'
import { downloadLink } from '@/services/transfer/link-download.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { refuse } from '@/utils/common/outcome.helpers'

/** For each problem, its message and the hint under it. */
const WORDING = {
  noAddress: ['noAddress', 'example'],
  notHttp: ['badAddress', 'onlyHttp'],
  badAddress: ['badAddress', 'example'],
  notPdf: ['notPdf', 'useFileLink'],
  notFound: ['notFound', 'notFound'],
  needsSignIn: ['needsSignIn', 'needsSignIn'],
  badRedirect: ['notPdf', 'badRedirect'],
  serverFailed: ['serverFailed', 'tryLater'],
  offline: ['offline', 'checkConnection'],
  unreachable: [
    'unreachable',
    Platform.OS === 'web' ? 'crossOrigin' : 'checkAddress',
  ],
  untrusted: ['untrusted', 'untrusted'],
  stalled: ['stalled', 'checkConnection'],
  cutOff: ['cutOff', 'checkConnection'],
  copyFailed: ['cutOff', 'tryLater'],
  tooLong: ['tooLarge', 'limit'],
  tooLarge: ['tooLarge', 'limit'],
  incomplete: ['incomplete', 'incomplete'],
  damaged: ['damaged', 'damaged'],
  diskFull: ['diskFull', 'freeSpace'],
} as const satisfies Record<FailedLink['problem'], unknown>

interface LinkDownload {
  address: string
  failure: FailureReason | null
  /** The row that shows its progress, while a download is under way. */
  arrivalId: string | null
  change: (address: string) => void
  start: () => Promise<void>
}

/** A download goes on after its screen is left, as a row in the Library. */
export const useLinkDownload = ({
  folderId,
  onLeave,
}: TransferScreenProps): LinkDownload => {
  const { t } = useTranslation()
  const failed = useFailedLinkStore((state) => state.failed)
  const [address, change] = useState(failed?.address ?? '')
  const [arrivalId, setArrivalId] = useState<string | null>(null)
  const isShown = useRef(true)
  useEffect(() => {
    isShown.current = true
    return () => void (isShown.current = false)
  }, [])

  const describe = ({ problem }: FailedLink): FailureReason => ({
    message: t(`transfer.link.problem.${WORDING[problem][0]}`),
    hint: t(`transfer.link.hint.${WORDING[problem][1]}`),
  })

  const start = async (): Promise<void> => {
    if (arrivalId) return
    if (failed?.address === address) failed.removeRow()
    setFailedLink(null)
    let row: ReturnType<typeof startImportJob> | undefined
    const removeRow = (): void => row?.settle(refuse('cancelled'))
    const outcome = await downloadLink(address, folderId, (name, total) => {
      removeRow()
      row = startImportJob(name, total)
      setArrivalId(row.id)
      return row.transfer
    })
    setArrivalId(null)

    if (outcome.ok || outcome.problem === 'cancelled') {
      removeRow()
      if (outcome.ok && isShown.current) onLeave()
      return
    }
    const failure = { address, problem: outcome.problem, removeRow }
    const reason = describe(failure)
    setFailedLink(failure)
    if (isShown.current) {
      removeRow()
      AccessibilityInfo.announceForAccessibility(reason.message)
    } else {
      row?.settle(refuse('copyFailed'), reason)
      showErrorToast(reason.message)
    }
  }

  return {
    address,
    failure: failed?.address === address ? describe(failed) : null,
    arrivalId,
    change,
    start,
  }
}
