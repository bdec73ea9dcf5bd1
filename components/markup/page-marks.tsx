import { memo, type ReactElement, useEffect, useState } from 'react'
import { View, type ViewStyle } from 'react-native'

import type { Mark, MarkKind, Quad } from '@/@types/markup'
import { MARK_OPACITY } from '@/constants/markup'
import { useMarksOn } from '@/controllers/stores/marks.store'
import { i18next } from '@/i18n'
import { holdMarks } from '@/services/markup/marks.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { badgeOf, placedAt, underlineOf } from '@/utils/markup/mark.helpers'

const faded = (color: string, opacity: number): string =>
  `${color}${Math.round(opacity * 255).toString(16)}`

const LOOKS: Record<MarkKind, (quad: Quad, color: string) => ViewStyle> = {
  highlight: (quad, color) => ({
    ...placedAt(quad),
    backgroundColor: faded(color, MARK_OPACITY.highlight),
  }),
  underline: (quad, color) => ({
    ...placedAt(underlineOf(quad)),
    backgroundColor: color,
  }),
  note: (quad, color) => ({
    ...placedAt(quad),
    backgroundColor: faded(color, MARK_OPACITY.note),
    borderRadius: 3,
  }),
}

const MarkShapes = memo(function MarkShapes({
  mark: { kind, quads, colorHex, noteText },
}: {
  mark: Mark
}): ReactElement {
  return (
    <>
      {quads.map((quad, index) => (
        <View
          key={index}
          testID={`mark-${kind}`}
          style={LOOKS[kind](quad, colorHex)}
        />
      ))}
      {noteText !== null && (
        <View
          testID='mark-badge'
          style={{
            ...placedAt(badgeOf(quads[0])),
            backgroundColor: faded(colorHex, MARK_OPACITY.badge),
            borderRadius: '50%',
            borderBottomLeftRadius: 0,
          }}
        />
      )}
    </>
  )
})

interface PageMarksProps {
  documentId: string
  page: number
  /** False for a page that only flies past. What has loaded stays. */
  mayLoad: boolean
}

/** A page's highlights, underlines and notes. */
export const PageMarks = memo(function PageMarks({
  documentId,
  page,
  mayLoad,
}: PageMarksProps): ReactElement[] {
  const [isWanted, setWanted] = useState(mayLoad)
  if (mayLoad && !isWanted) setWanted(true)
  useEffect(() => {
    if (!isWanted) return
    return holdMarks(documentId, page, () =>
      showErrorToast(i18next.t('markup.problems.notLoaded')),
    )
  }, [documentId, page, isWanted])

  return useMarksOn(documentId, page).map((mark) => (
    <MarkShapes key={mark.id} mark={mark} />
  ))
})
