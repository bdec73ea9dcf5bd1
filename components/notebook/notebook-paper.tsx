import { type PropsWithChildren, type ReactElement, useReducer } from 'react'
import { PixelRatio, Platform, View, type ViewStyle } from 'react-native'

import type { Rect } from '@/@types/geometry'
import type { NotebookPage } from '@/@types/notebook'
import type { PageView } from '@/@types/viewport'
import { InkSpots } from '@/components/notebook/ink-spots'
import { PagePhoto } from '@/components/notebook/page-photo'
import { TemplateDrawing } from '@/components/notebook/template-drawing'
import { wholeOf } from '@/utils/notebook/notebook-page.helpers'

type NotebookPaperProps = PropsWithChildren<{
  view: PageView
  page: NotebookPage
  endless: boolean
}>

const MOST_PIXELS = 8_000_000
/** Below this zoom a pen's line is too thin to be seen. */
const FAINT_INK_BELOW = 0.25

/**
 * Vectors and photos are drawn at their layout size and blur when scaled up. So
 * this box is laid out as large as it shows, and scaled down to page points.
 */
const sharpBox = ({ x, y, width, height }: Rect, zoom: number): ViewStyle => {
  const most = Math.sqrt(MOST_PIXELS / (width * height)) / PixelRatio.get()
  const scale = Math.min(zoom, most)
  return {
    position: 'absolute',
    width: width * scale,
    height: height * scale,
    transformOrigin: 'left top',
    transform: [{ translateX: x }, { translateY: y }, { scale: 1 / scale }],
    backgroundColor: 'white',
    ...Platform.select({
      web: { willChange: 'transform', userSelect: 'none' },
    }),
  }
}

/** One page in the viewport: paper, its template or photo, then the children. */
export const NotebookPaper = ({
  view,
  page,
  endless,
  children,
}: NotebookPaperProps): ReactElement => {
  const { imageUri, template } = page
  const [isShown, noteShown] = useReducer(() => true, imageUri === null)
  const area = (imageUri === null && view.area) || wholeOf(page)
  return (
    <View
      testID={`page-${view.page + 1}`}
      dataSet={{ state: isShown ? 'sharp' : 'empty' }}
      className='absolute inset-0 bg-white'>
      <View aria-hidden style={sharpBox(area, view.zoom)}>
        {imageUri ? (
          <PagePhoto path={imageUri} onShown={noteShown} />
        ) : (
          <TemplateDrawing template={template} paper={page} {...area} />
        )}
        {endless && view.zoom < FAINT_INK_BELOW && (
          <InkSpots page={page} area={area} zoom={view.zoom} />
        )}
      </View>
      {children}
    </View>
  )
}
