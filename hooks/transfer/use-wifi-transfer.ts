import { useEffect, useRef, useState } from 'react'

import type { TransferAddress, Upload } from '@/@types/transfer'
import {
  openWifiTransfer,
  type WifiTransfer,
} from '@/services/transfer/wifi-transfer.service'

interface WifiTransferState {
  /** Null until the server has started or failed to. */
  address: TransferAddress | null
  /** The newest first. */
  uploads: Upload[]
  retry: () => void
}

/** Receives files for as long as its component is mounted. */
export const useWifiTransfer = (folderId: string | null): WifiTransferState => {
  const [address, setAddress] = useState<TransferAddress | null>(null)
  const [uploads, setUploads] = useState<Record<string, Upload>>({})
  const transfer = useRef<WifiTransfer>(null)

  useEffect(() => {
    const onUpload = (upload: Upload): void =>
      setUploads((known) => ({ ...known, [upload.arrivalId]: upload }))
    transfer.current = openWifiTransfer({ folderId, onUpload }, setAddress)
    return transfer.current.close
  }, [folderId])

  return {
    address,
    uploads: Object.values(uploads).reverse(),
    retry: () => transfer.current?.retry(),
  }
}
