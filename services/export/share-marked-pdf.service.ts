import type { ShareMarkedPdf } from '@/@types/marked-pdf'
import { refuse } from '@/utils/common/outcome.helpers'

/** Offers a copy of a document with the user's marks and ink. Its code loads on first use. */
export const shareMarkedPdf: ShareMarkedPdf = (...request) =>
  import('./marked-pdf.service').then(
    ({ makeAndShare }) => makeAndShare(...request),
    () => refuse('shareFailed'),
  )
