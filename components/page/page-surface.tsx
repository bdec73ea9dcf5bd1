import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { PixelRatio, View, type ViewStyle } from 'react-native'

import type { Size } from '@/@types/geometry'
import type { PageSurfaceProps } from '@/@types/open-document'
import { EngineSurface } from '@/components/page/engine-surface'
import { NativePageView } from '@/components/page/native-page-view'
import { phoneFile } from '@/services/files/phone-file.service'
import { pixelsAt, surfaceScale } from '@/utils/page/page-pixels.helpers'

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
  pixelsAt(size, surfaceScale(size, zoom * PixelRatio.get()))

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

const NativeSurface = ({
  document,
  page,
  size,
  zoom,
  previewOnly,
  onPainted,
  onFailed,
}: PageSurfaceProps & { onFailed: () => void }): ReactElement => {
  const [uri] = useState(() => phoneFile(document.record.fileUri).uri)
  const [{ drawn, drawing }, setViews] = useState<Views>({})

  // A view that is still drawing is left to finish, even at an outdated size:
  // removing it would not stop its work.
  const wanted = { ...pixelsFor(size, zoom), zoom }
  const isCurrent = drawn !== undefined && keyOf(drawn) === keyOf(wanted)
  if (!previewOnly && !drawing && !isCurrent)
    setViews({ drawn, drawing: wanted })

  const promote = useCallback(
    () => setViews((views) => ({ drawn: views.drawing ?? views.drawn })),
    [],
  )

  const shown = drawn && hasShapeOf(drawn, size) ? drawn : null
  const paintedZoom = shown && (isCurrent ? zoom : shown.zoom)
  useEffect(() => onPainted(paintedZoom), [onPainted, paintedZoom])

  return (
    <>
      {/* A new view starts blank, so it draws beneath the old one. */}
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
                onDrawn={pixels === drawing ? promote : undefined}
                onFailed={onFailed}
              />
            </View>
          ),
      )}
    </>
  )
}

/**
 * A page's sharp pixels on a phone: one native view, or two while a zoom is
 * redrawn. The engine takes over where the view refuses a file that it repairs.
 */
export const PageSurface = (props: PageSurfaceProps): ReactElement => {
  const key = `${props.document.record.fileUri}#${props.page}`
  const [refused, setRefused] = useState<string>()
  const onFailed = useCallback(() => setRefused(key), [key])
  return refused === key ? (
    <EngineSurface {...props} />
  ) : (
    <NativeSurface key={key} {...props} onFailed={onFailed} />
  )
}
