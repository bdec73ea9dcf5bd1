import { type ReactElement, type ReactNode, useCallback } from 'react'

import type { OpenDocument } from '@/@types/open-document'
import type { PaneProps } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { BookmarksSheet } from '@/components/bookmarks/bookmarks-sheet'
import { DocumentPage } from '@/components/page/document-page'
import { PageThumbnail } from '@/components/page/page-thumbnail'
import { PaneView } from '@/components/reader/pane-view'
import { usePaneMode } from '@/hooks/use-pane-mode'
import { useViewportControl } from '@/hooks/use-viewport-control'

/** An open document in its pane, with each feature's layer and sheet. */
export const DocumentView = ({
  document,
  ...pane
}: PaneProps & { document: OpenDocument }): ReactElement => {
  const { record, password } = document
  const control = useViewportControl(pane.tab, document)
  const { panel, closePanel } = usePaneMode(pane)

  const renderPage = useCallback(
    (view: PageView, onTop: ReactNode) => (
      <DocumentPage document={document} {...view}>
        {onTop}
      </DocumentPage>
    ),
    [document],
  )
  const prepare = useCallback(
    (page: number) => {
      const { position, view } = control.scene()
      document.prepare(page, position.zoom, view.height)
    },
    [control, document],
  )

  return (
    <>
      <PaneView
        {...pane}
        control={control}
        label={record.title}
        layers={[]}
        renderPage={renderPage}
        onLinger={prepare}
        renderThumbnail={(page) => (
          <PageThumbnail record={record} page={page} password={password} />
        )}
      />
      {panel === 'bookmarks' && (
        <BookmarksSheet
          documentId={record.id}
          control={control}
          onClose={closePanel}
        />
      )}
    </>
  )
}
