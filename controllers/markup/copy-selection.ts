import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import type { Selector } from '@/controllers/markup/selector'
import { i18next } from '@/i18n'
import { quoteSelection } from '@/services/markup/quotes.service'
import { copyText } from '@/services/ui/clipboard.service'
import { showErrorToast, showSuccessToast } from '@/services/ui/toast.service'

/** Copies nothing if the selection changes while its words are being mended. */
export const copySelection = async (
  document: OpenDocument,
  selector: Selector,
): Promise<void> => {
  const { selection } = selector.state.getState()
  if (!selection) return
  const isWanted = (): boolean =>
    selector.state.getState().selection === selection
  const quote = await quoteSelection(document, selection, () =>
    isWanted() ? PRIORITY.thumbnail : null,
  )
  if (!isWanted()) return
  if (!(await copyText(quote)))
    return showErrorToast(i18next.t('markup.problems.notCopied'))
  selector.clear()
  showSuccessToast(i18next.t('markup.copied'))
}
