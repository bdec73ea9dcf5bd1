import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DocumentRecord } from '@/@types/library'
import type { PaneProps } from '@/@types/pane'
import { DocumentView } from '@/components/reader/document-view'
import { PasswordPrompt } from '@/components/reader/password-prompt'
import { ActionButton } from '@/components/ui/action-button'
import { StateMessage, Waiting } from '@/components/ui/state-message'
import { closePanel } from '@/controllers/stores/pane-mode.store'
import { useOpenDocument } from '@/hooks/reader/use-open-document'
import { tabPosition } from '@/services/reader/positions.service'

interface DocumentPaneProps extends PaneProps {
  record: DocumentRecord
  /** By document, as typed since the reader came on screen. */
  passwords: Map<string, string>
}

/** Opens a document and shows it, or shows why not. Key it by the file's path. */
export const DocumentPane = ({
  record,
  passwords,
  ...pane
}: DocumentPaneProps): ReactElement => {
  const { t } = useTranslation()
  const { outcome, password, tryAgain } = useOpenDocument(
    record,
    tabPosition(pane.tab)?.page ?? 0,
    passwords.get(record.id),
  )

  const openAgain = (typed?: string): void => {
    // A sheet asked for while there was nothing to show would come up unbidden.
    closePanel()
    tryAgain(typed)
  }

  if (!outcome) return <Waiting />
  if (outcome.ok) return <DocumentView document={outcome.value} {...pane} />
  if (outcome.problem === 'needsPassword') {
    return (
      <PasswordPrompt
        wasWrong={password !== undefined}
        onSubmit={(typed) => {
          passwords.set(record.id, typed)
          openAgain(typed)
        }}
      />
    )
  }
  return (
    <StateMessage
      icon='file-alert-outline'
      title={t(`reader.problems.${outcome.problem}.title`)}
      hint={t(`reader.problems.${outcome.problem}.hint`)}>
      <ActionButton
        label={t('common.retry')}
        onPress={() => openAgain(password)}
      />
    </StateMessage>
  )
}
