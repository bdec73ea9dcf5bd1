import { type ReactElement, useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import type { NotebookRecord } from '@/@types/notebook'
import type { PaneProps } from '@/@types/pane'
import { ActionSheet } from '@/components/notebook/action-sheet'
import { NotebookView } from '@/components/notebook/notebook-view'
import { PagesSheet } from '@/components/notebook/pages-sheet'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import { strokesOn } from '@/controllers/stores/ink.store'
import { useNotebookPagesStore } from '@/controllers/stores/notebook-pages.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { usePaneMode } from '@/hooks/reader/use-pane-mode'
import { useLoaded } from '@/hooks/ui/use-loaded'
import { clearStart } from '@/hooks/viewport/use-viewport-control'
import { loadPages } from '@/services/notebook/notebook-pages.service'
import { shareNotebook } from '@/services/notebook/share-notebook.service'
import { inkSheetOf } from '@/utils/notebook/notebook-page.helpers'
import { positionShowing } from '@/utils/notebook/whiteboard.helpers'

/** A notebook in its pane. The sheets outlast the view, which each change of pages renews. */
export const NotebookPane = ({
  record,
  ...pane
}: PaneProps & { record: NotebookRecord }): ReactElement => {
  const { t } = useTranslation()
  const { id, paperSize } = record
  const control = useRef<ViewportControl>(null)
  const list = useNotebookPagesStore((lists) => lists[id])
  const { value, reload } = useLoaded(useCallback(() => loadPages(id), [id]))
  const { annotating, panel, closePanel } = usePaneMode(pane)

  if (!list) return <NotLoaded failed={value === null} onRetry={reload} />

  const goToStart = (): void =>
    control.current?.jumpTo(
      clearStart(control.current.column, control.current.scene()),
    )
  const showAll = (): void => {
    const [board] = list.pages
    const ink = strokesOn(inkSheetOf(board))
    if (ink.length === 0) return goToStart()
    control.current?.jumpTo(
      positionShowing(ink, board, control.current.scene()),
    )
  }
  const goToPage = (page: number): void => {
    control.current?.goToPage(page)
    closePanel()
  }

  return (
    <>
      {list.pages.length > 0 ? (
        <NotebookView
          key={list.revision}
          ref={control}
          record={record}
          pages={list.pages}
          annotating={annotating}
          {...pane}
        />
      ) : (
        <StateMessage icon='notebook-outline' title={t('notebook.noPages')} />
      )}
      {panel === 'pages' &&
        (paperSize === 'infinite' ? (
          <ActionSheet
            title={t('notebook.pages')}
            hint={t('notebook.whiteboardHint')}
            actions={[
              {
                icon: 'fit-to-screen-outline',
                label: t('notebook.showAll'),
                run: showAll,
              },
              {
                icon: 'crosshairs',
                label: t('notebook.backToStart'),
                run: goToStart,
              },
            ]}
            onClose={closePanel}
          />
        ) : (
          <PagesSheet
            record={record}
            pages={list.pages}
            pageInView={() =>
              control.current?.viewState.getState().currentPage ?? 0
            }
            onOpenPage={goToPage}
            onClose={closePanel}
          />
        ))}
      {panel === 'share' && (
        <ActionSheet
          title={t('common.share')}
          hint={t('notebook.shareHint')}
          actions={[
            {
              icon: 'file-pdf-box',
              label: t('notebook.sharePdf'),
              run: () => shareNotebook(id),
            },
          ]}
          onClose={closePanel}
        />
      )}
    </>
  )
}
