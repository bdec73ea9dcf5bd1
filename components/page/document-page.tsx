import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useReducer,
  useState,
} from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'

import type { OpenDocument } from '@/@types/open-document'
import type { PageView } from '@/@types/viewport'
import { DamageNote } from '@/components/page/damage-note'
import { PageNote } from '@/components/page/page-note'
import { PagePatch } from '@/components/page/page-patch'
import { PagePreview } from '@/components/page/page-preview'
import { PageSurface } from '@/components/page/page-surface'
import { PRIORITY } from '@/constants/engine'
import { SURFACE } from '@/constants/page-surface'
import { useDrawTimer } from '@/hooks/page/use-draw-timer'
import { useThumbnail } from '@/hooks/page/use-thumbnail'
import { needsPatch } from '@/utils/page/tiles.helpers'

type DocumentPageProps = PropsWithChildren<
  PageView & { document: OpenDocument; onSharp: () => void }
>

const styles = StyleSheet.create({
  paper: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'white',
  },
})

/** Where the engine is about to draw the page sharp, a preview would only delay it. */
const previewPriority = ({ visible, previewOnly }: PageView): number =>
  visible && (previewOnly || !SURFACE.isDrawnByEngine)
    ? PRIORITY.visiblePreview
    : PRIORITY.neighbourPreview

/** One page, from the paper up: preview, sharp surface, patch, then the children. Key it by page. */
export const DocumentPage = ({
  children,
  onSharp,
  ...view
}: DocumentPageProps): ReactElement => {
  const { document, page, size, zoom, visible } = view
  const [hasPreview, notePreview] = useReducer(() => true, false)
  const [surfaceZoom, setSurfaceZoom] = useState<number | null>(null)
  const [patchZoom, setPatchZoom] = useState<number | null>(null)
  const { uri, isDamaged, problem } = useThumbnail({
    ...document.file,
    page,
    priority: previewPriority(view),
  })
  useEffect(() => {
    if (visible) document.setCurrentPage(page)
  }, [document, page, visible])

  const isDrawable = problem === undefined || problem === 'engineFailed'
  const isPatched = needsPatch(size, zoom * PixelRatio.get())
  const isBlank = !hasPreview && surfaceZoom === null
  const isSharp = (isPatched ? patchZoom : surfaceZoom) === zoom
  const state = isSharp ? 'sharp' : isBlank ? 'empty' : 'preview'
  useEffect(() => {
    if (isSharp) onSharp()
  }, [isSharp, onSharp])
  useDrawTimer(document.file, !view.previewOnly, surfaceZoom === zoom)

  return (
    <View testID={`page-${page + 1}`} dataSet={{ state }} style={styles.paper}>
      {((isBlank && visible) || !isDrawable) && (
        <PageNote page={page} zoom={zoom} problem={problem} />
      )}
      {uri && <PagePreview uri={uri} onShown={notePreview} />}
      {isDrawable && <PageSurface {...view} onPainted={setSurfaceZoom} />}
      {isDrawable && isPatched && (
        <PagePatch {...view} onPainted={setPatchZoom} />
      )}
      {isDamaged && <DamageNote zoom={zoom} />}
      {children}
    </View>
  )
}
