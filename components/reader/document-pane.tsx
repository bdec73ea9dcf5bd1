import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DocumentRecord } from '@/@types/library'
import { DocumentView } from '@/components/reader/document-view'
import { PasswordPrompt } from '@/components/reader/password-prompt'
import { ActionButton } from '@/components/ui/action-button'
import { StateMessage, Waiting } from '@/components/ui/state-message'
import { useOpenDocument } from '@/hooks/use-open-document'
import { lastPosition } from '@/services/positions.service'

/** Opens a document and shows it, or shows why not. Key it by the file's path. */
export const DocumentPane = ({
  record,
}: {
  record: DocumentRecord
}): ReactElement => {
  const { t } = useTranslation()
  const { outcome, password, tryAgain } = useOpenDocument(
    record,
    lastPosition(record.id)?.page ?? 0,
  )

  if (!outcome) return <Waiting />
  if (outcome.ok) return <DocumentView document={outcome.value} />
  if (outcome.problem === 'needsPassword') {
    return (
      <PasswordPrompt wasWrong={password !== undefined} onSubmit={tryAgain} />
    )
  }
  return (
    <StateMessage
      glyph='file-alert-outline'
      title={t(`reader.problems.${outcome.problem}.title`)}
      hint={t(`reader.problems.${outcome.problem}.hint`)}>
      <ActionButton
        label={t('common.retry')}
        onPress={() => tryAgain(password)}
      />
    </StateMessage>
  )
}
