import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { PixelRatio, View, type ViewStyle } from 'react-native'

import type { Size } from '@/@types/geometry'
import type { PageSurfaceProps } from '@/@types/open-document'
import { NativePageView } from '@/components/page/native-page-view'
import { phoneFile } from '@/services/files/phone-file.service'
import { largestTiledScale } from '@/utils/native-tiles.helpers'
import { pixelsAt, surfaceScale } from '@/utils/page-pixels.helpers'

/** A native view's size in device pixels, and the zoom that it was made for. */
interface ViewPlan extends Size {
  zoom: number
}

interface Views {
  drawn?: ViewPlan
  drawing?: ViewPlan
}

const keyOf = ({ width, height }: Size): string => `${width}x${height}`

const pixelsFor = (size: Size, zoom: number): Size =>
  pixelsAt(
    size,
    Math.min(
      surfaceScale(size, zoom * PixelRatio.get()),
      largestTiledScale(size),
    ),
  )

/** False for a view that was laid out on a wrong estimate of the page's size. */
const hasShapeOf = (pixels: Size, box: Size): boolean =>
  Math.abs(pixels.width * box.height - pixels.height * box.width) <=
  box.width + box.height

/** A view draws at its layout size, so it is laid out large and shrunk into the box. */
const placement = (pixels: Size, box: Size): ViewStyle => {
  const width = pixels.width / PixelRatio.get()
  const height = pixels.height / PixelRatio.get()
  return {
    position: 'absolute',
    top: 0,
    left: 0,
    width,
    height,
    opacity: hasShapeOf(pixels, box) ? 1 : 0,
    transformOrigin: 'top left',
    transform: [{ scaleX: box.width / width }, { scaleY: box.height / height }],
  }
}

const Surface = ({
  document,
  page,
  size,
  zoom,
  hurried,
  onPainted,
}: PageSurfaceProps): ReactElement | null => {
  const [uri] = useState(() => phoneFile(document.record.fileUri).uri)
  const [{ drawn, drawing }, setViews] = useState<Views>({})
  const [failed, setFailed] = useState(false)

  // A view that is still opening is left to finish, even at an outdated size:
  // Android never closes the file of one that is cut short.
  const wanted = { ...pixelsFor(size, zoom), zoom }
  const isCurrent = drawn !== undefined && keyOf(drawn) === keyOf(wanted)
  if (!hurried && !drawing && !isCurrent) setViews({ drawn, drawing: wanted })

  const promote = useCallback(
    () => setViews((views) => ({ drawn: views.drawing ?? views.drawn })),
    [],
  )
  const fail = useCallback(() => setFailed(true), [])

  const shown = !failed && drawn && hasShapeOf(drawn, size) ? drawn : null
  const paintedZoom = shown && (isCurrent ? zoom : shown.zoom)
  useEffect(() => onPainted(paintedZoom), [onPainted, paintedZoom])

  if (failed) return null
  return (
    <>
      {/* A new view starts blank or coarse, so it draws beneath the old one. */}
      {[drawing, drawn].map(
        (pixels) =>
          pixels && (
            <View
              key={keyOf(pixels)}
              pointerEvents='none'
              style={placement(pixels, size)}>
              <NativePageView
                uri={uri}
                page={page}
                password={document.password}
                onDrawn={promote}
                onFailed={fail}
              />
            </View>
          ),
      )}
    </>
  )
}

/** A page's sharp pixels on a phone: one native view, or two while a zoom is redrawn. */
export const PageSurface = (props: PageSurfaceProps): ReactElement => (
  <Surface key={`${props.document.record.fileUri}#${props.page}`} {...props} />
)
