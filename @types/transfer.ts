import type { ImportProblem } from '@/@types/library'
import type { NetworkProblem } from '@/@types/network'
import type { Outcome } from '@/@types/outcome'
import type { AddressProblem } from '@/utils/network/address.helpers'

export type LinkProblem =
  | AddressProblem
  | NetworkProblem
  | ImportProblem
  | 'notFound'
  | 'needsSignIn'
  | 'serverFailed'

export interface FailedLink {
  /** As it was typed. */
  address: string
  problem: Exclude<LinkProblem, 'cancelled'>
  /** Takes its row off the Library's list, if it left one there. */
  removeRow: () => void
}

export type WifiProblemName = 'noNetwork' | 'denied' | 'notStarted'

/** The address at which a computer finds the upload page, or why there is none. */
export type TransferAddress = Outcome<string, WifiProblemName>

export interface Upload {
  arrivalId: string
  /** Given once the file is in the Library. */
  title?: string
}

export interface UploadTarget {
  folderId: string | null
  /** Called as a file begins, and again if it joins the Library. */
  onUpload: (upload: Upload) => void
}

export interface TransferScreenProps {
  folderId: string | null
  onLeave: () => void
}
