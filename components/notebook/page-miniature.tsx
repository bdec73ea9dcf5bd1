import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import type { Size } from '@/@types/geometry'
import type { NotebookPage, Template } from '@/@types/notebook'
import { InkThumbnail } from '@/components/ink/ink-thumbnail'
import { PagePhoto } from '@/components/notebook/page-photo'
import { TemplateDrawing } from '@/components/notebook/template-drawing'
import { inkSheetOf, wholeOf } from '@/utils/notebook/notebook-page.helpers'

type TemplateMiniatureProps = PropsWithChildren<{
  template: Template
  paper: Size
  /** The box in whose middle the page lies. */
  room: Size
}>

export const TemplateMiniature = ({
  template,
  paper,
  room,
  children,
}: TemplateMiniatureProps): ReactElement => {
  const scale = Math.min(room.width / paper.width, room.height / paper.height)
  return (
    <View aria-hidden className='items-center justify-center' style={room}>
      <View
        className='select-none overflow-hidden bg-white'
        style={{ width: paper.width * scale, height: paper.height * scale }}>
        <TemplateDrawing
          template={template}
          paper={paper}
          weight={1.6 / Math.sqrt(scale)}
          {...wholeOf(paper)}
        />
        {children}
        <View className='absolute inset-0 border border-outline opacity-40' />
      </View>
    </View>
  )
}

/** A page with its photo and ink, which are read only while this is mounted. Key it by page. */
export const PageMiniature = ({
  page,
  room,
}: {
  page: NotebookPage
  room: Size
}): ReactElement => (
  <TemplateMiniature template={page.template} paper={page} room={room}>
    {page.imageUri && <PagePhoto path={page.imageUri} />}
    <InkThumbnail sheet={inkSheetOf(page)} size={page} />
  </TemplateMiniature>
)
