import { type ReactElement, type ReactNode, useCallback } from 'react'
import useLatestCallback from 'use-latest-callback'

import type { OpenDocument } from '@/@types/open-document'
import type { PaneProps } from '@/@types/pane'
import type { PageView } from '@/@types/viewport'
import { BookmarksSheet } from '@/components/bookmarks/bookmarks-sheet'
import { ContentsSheet } from '@/components/contents/contents-sheet'
import { useInkLayer } from '@/components/ink/use-ink-layer'
import { useLinkLayer } from '@/components/links/use-link-layer'
import { ShareSheet } from '@/components/markup/share-sheet'
import { useMarkupLayer } from '@/components/markup/use-markup-layer'
import { DocumentPage } from '@/components/page/document-page'
import { PageThumbnail } from '@/components/page/page-thumbnail'
import { PageGridSheet } from '@/components/page-grid/page-grid-sheet'
import { PaneView } from '@/components/reader/pane-view'
import { useSearchLayer } from '@/components/search/use-search-layer'
import { usePreviewsAhead } from '@/hooks/page/use-previews-ahead'
import { useFirstPaint } from '@/hooks/reader/use-first-paint'
import { usePaneMode } from '@/hooks/reader/use-pane-mode'
import { useViewportControl } from '@/hooks/viewport/use-viewport-control'

/** An open document in its pane, with each feature's layer and sheet. */
export const DocumentView = ({
  document,
  ...pane
}: PaneProps & { document: OpenDocument }): ReactElement => {
  const { record, password } = document
  const control = useViewportControl(pane.tab, document)
  const { annotating, panel, closePanel } = usePaneMode(pane)
  const { painted: ready, report } = useFirstPaint()
  const reportSharp = useLatestCallback(() => {
    report()
    control.releaseNeighbours()
  })
  usePreviewsAhead(document.file, control)

  const sheetOf = useCallback(
    (pageIndex: number) => ({ ownerId: record.id, pageIndex }),
    [record.id],
  )
  const layers = [
    useLinkLayer(document, control),
    useSearchLayer({
      document,
      control,
      open: panel === 'search',
      onClose: closePanel,
    }),
    useMarkupLayer({ document, control, selecting: !annotating }),
    useInkLayer({ control, annotating, sheetOf, ready }),
  ]

  const renderPage = useCallback(
    (view: PageView, onTop: ReactNode) => (
      <DocumentPage document={document} onSharp={reportSharp} {...view}>
        {ready && onTop}
      </DocumentPage>
    ),
    [document, ready, reportSharp],
  )
  const prefetch = useCallback(
    (page: number) => {
      const { position, view } = control.scene()
      document.prefetch(page, position.zoom, view.height)
    },
    [control, document],
  )

  return (
    <>
      <PaneView
        {...pane}
        control={control}
        document={ready ? document : undefined}
        label={record.title}
        layers={layers}
        renderPage={renderPage}
        onPrefetch={prefetch}
        renderThumbnail={(page) => (
          <PageThumbnail record={record} page={page} password={password} />
        )}
      />
      {panel === 'contents' && (
        <ContentsSheet
          document={document}
          control={control}
          onClose={closePanel}
        />
      )}
      {panel === 'pages' && (
        <PageGridSheet
          document={document}
          control={control}
          onClose={closePanel}
        />
      )}
      {panel === 'share' && (
        <ShareSheet document={document} onClose={closePanel} />
      )}
      {panel === 'bookmarks' && (
        <BookmarksSheet
          document={document}
          control={control}
          onClose={closePanel}
        />
      )}
    </>
  )
}
