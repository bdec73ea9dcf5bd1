import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
} from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { NotebookPage, NotebookRecord } from '@/@types/notebook'
import type { PaneProps } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { useInkLayer } from '@/components/ink/use-ink-layer'
import { NotebookPaper } from '@/components/notebook/notebook-paper'
import { PageMiniature } from '@/components/notebook/page-miniature'
import { PaneView } from '@/components/reader/pane-view'
import { IconButton } from '@/components/ui/icon-button'
import { Pill } from '@/components/ui/pill'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useNotebookViewport } from '@/hooks/notebook/use-notebook-viewport'
import {
  insertPages,
  markModified,
  templatePage,
} from '@/services/notebook/notebook-pages.service'
import { showErrorToast } from '@/services/ui/toast.service'
import {
  inkSheetOf,
  templateAfter,
} from '@/utils/notebook/notebook-page.helpers'

/** The room in the slider's bubble. */
const BUBBLE = { width: 128, height: 160 }

interface NotebookViewProps extends PaneProps {
  ref: Ref<ViewportControl>
  record: NotebookRecord
  pages: NotebookPage[]
  annotating: boolean
}

/** One list of pages in a viewport, with its ink. Key it by that list. */
export const NotebookView = ({
  ref,
  record: { id, title, paperSize },
  pages,
  annotating,
  ...pane
}: NotebookViewProps): ReactElement => {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const endless = paperSize === 'infinite'
  const control = useNotebookViewport({ ...pane, pages, endless })
  useImperativeHandle(ref, () => control, [control])

  const ink = useInkLayer({
    control,
    annotating,
    sheetOf: useCallback((page: number) => inkSheetOf(pages[page]), [pages]),
    onEdited: () => markModified(id),
  })
  const renderPage = useCallback(
    (view: PageView, onTop: ReactNode) => (
      <NotebookPaper view={view} page={pages[view.page]} endless={endless}>
        {onTop}
      </NotebookPaper>
    ),
    [pages, endless],
  )

  const addNextPage = (): void => {
    const { currentPage } = control.viewState.getState()
    const page = templatePage(templateAfter(pages, currentPage), paperSize)
    insertPages(id, [page], currentPage + 1).catch(() =>
      showErrorToast(t('common.notSaved')),
    )
  }
  const overlay = !endless && (
    <Pill className='absolute right-3' style={{ bottom: bottom + 66 }}>
      <IconButton
        icon='file-plus-outline'
        label={t('notebook.addNextPage')}
        onPress={addNextPage}
      />
    </Pill>
  )

  return (
    <PaneView
      {...pane}
      control={control}
      label={title}
      layers={[ink, { overlay }]}
      renderPage={renderPage}
      renderThumbnail={(page) => (
        <PageMiniature key={page} page={pages[page]} room={BUBBLE} />
      )}
    />
  )
}
