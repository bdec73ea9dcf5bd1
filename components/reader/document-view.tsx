import { useIsFocused } from 'expo-router'
import { type ReactElement, useCallback } from 'react'
import { View } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import type { PageView } from '@/@types/viewport'
import { DocumentPage } from '@/components/page/document-page'
import { PageThumbnail } from '@/components/page/page-thumbnail'
import { PageBar } from '@/components/reader/page-bar'
import { Viewport } from '@/components/viewport/viewport'
import { useViewportControl } from '@/hooks/use-viewport-control'

/** An open document in its viewport, under the floating controls. */
export const DocumentView = ({
  document,
}: {
  document: OpenDocument
}): ReactElement => {
  const { record, password } = document
  const control = useViewportControl(record.id, document)
  const focused = useIsFocused()

  const renderPage = useCallback(
    (view: PageView) => <DocumentPage document={document} {...view} />,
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
    <View className='flex-1'>
      <Viewport
        control={control}
        label={record.title}
        renderPage={renderPage}
        takesKeys={focused}
      />
      <PageBar
        control={control}
        onLinger={prepare}
        renderThumbnail={(page) => (
          <PageThumbnail record={record} page={page} password={password} />
        )}
      />
    </View>
  )
}
