import { type ReactElement, useReducer, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { NotebookPage, NotebookRecord } from '@/@types/notebook'
import { AddPageChoices } from '@/components/notebook/add-page-choices'
import { MovePageDialog } from '@/components/notebook/move-page-dialog'
import { PageList } from '@/components/notebook/page-list'
import type { PageAction } from '@/components/notebook/page-row'
import { ActionButton } from '@/components/ui/action-button'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { Sheet } from '@/components/ui/sheet'
import { Waiting } from '@/components/ui/state-message'
import {
  deletePage,
  movePage,
} from '@/services/notebook/notebook-pages.service'
import { showErrorToast } from '@/services/ui/toast.service'

interface PagesSheetProps {
  record: NotebookRecord
  pages: NotebookPage[]
  pageInView: () => number
  onOpenPage: (page: number) => void
  onClose: () => void
}

interface Question {
  action: 'moveTo' | 'deletePage'
  index: number
  pageId: string
}

export const PagesSheet = ({
  record,
  pages,
  pageInView,
  onOpenPage,
  onClose,
}: PagesSheetProps): ReactElement => {
  const { t } = useTranslation()
  const [isOpened, noteOpened] = useReducer(() => true, false)
  const [start, setStart] = useState(pageInView)
  const [adding, setAdding] = useState(false)
  const [question, setQuestion] = useState<Question | null>(null)

  const dismiss = (): void => setQuestion(null)
  const report = (change: Promise<void>): void => {
    dismiss()
    change.catch(() => showErrorToast(t('common.notSaved')))
  }
  const move = (pageId: string, place: number): void =>
    report(movePage(record.id, pageId, place))

  const act = (action: PageAction, index: number): void => {
    const pageId = pages[index].id
    if (action === 'open') onOpenPage(index)
    else if (action === 'moveUp') move(pageId, index - 1)
    else if (action === 'moveDown') move(pageId, index + 1)
    else setQuestion({ action, index, pageId })
  }
  const showNewPages = (): void => {
    setStart(pages.length)
    setAdding(false)
  }

  return (
    <>
      <Sheet
        title={t(adding ? 'notebook.addPage' : 'notebook.pages')}
        onOpened={noteOpened}
        onClose={onClose}>
        {adding ? (
          <AddPageChoices record={record} onAdded={showNewPages} />
        ) : isOpened ? (
          <PageList pages={pages} start={start} onAction={act} />
        ) : (
          <Waiting />
        )}
        <ActionButton
          kind={adding ? 'plain' : 'primary'}
          icon={adding ? undefined : 'plus'}
          label={t(adding ? 'common.cancel' : 'notebook.addPage')}
          className='mx-4 my-3'
          onPress={() => setAdding(!adding)}
        />
      </Sheet>
      {question?.action === 'moveTo' && (
        <MovePageDialog
          page={question.index}
          total={pages.length}
          onMove={(place) => move(question.pageId, place)}
          onCancel={dismiss}
        />
      )}
      {question?.action === 'deletePage' && (
        <QuestionDialog
          destructive
          title={t('notebook.deleteTitle', { page: question.index + 1 })}
          message={t('notebook.deleteHint')}
          confirmLabel={t('common.delete')}
          onConfirm={() => report(deletePage(record.id, question.pageId))}
          onCancel={dismiss}
        />
      )}
    </>
  )
}
