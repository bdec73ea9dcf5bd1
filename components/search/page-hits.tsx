import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import type { PageGlyphs } from '@/@types/page-text'
import type { PageView } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import type { SearchControl } from '@/controllers/search/search-control'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { overlap } from '@/utils/ink/stroke-geometry.helpers'
import { hitBoxes } from '@/utils/search/search-hits.helpers'

// Paper is white in both themes, so these colours are the same in both.
const HIT: ViewStyle = {
  position: 'absolute',
  borderRadius: 1.5,
  backgroundColor: 'rgba(250, 204, 21, 0.38)',
}
const CURRENT_HIT: ViewStyle = {
  ...HIT,
  backgroundColor: 'rgba(249, 115, 22, 0.35)',
  outlineColor: '#c2410c',
  outlineStyle: 'solid',
  outlineWidth: 1.5,
}

interface PageHitsProps {
  document: OpenDocument
  search: SearchControl
  view: PageView
}

/** Highlights the hits in the part of a page that is on screen. */
export const PageHits = ({
  document,
  search,
  view: { page, previewOnly, visible, area },
}: PageHitsProps): ReactNode => {
  const pattern = useStore(search.state, (state) =>
    state.counts[page] > 0 ? state.pattern : null,
  )
  const current = useStore(search.state, (state) =>
    state.current?.page === page ? state.current.onPage : null,
  )
  const [glyphs, setGlyphs] = useState<PageGlyphs>()
  const needsGlyphs = pattern !== null && !glyphs && !previewOnly

  useEffect(() => {
    if (!needsGlyphs) return
    let priority: number | null = visible
      ? PRIORITY.visiblePreview
      : PRIORITY.neighbourPage
    void readGlyphs(document, page, () => priority).then((read) => {
      if (read.ok && priority !== null) setGlyphs(read.value)
    })
    return () => {
      priority = null
    }
  }, [document, needsGlyphs, page, visible])

  const hits = useMemo(
    () => (glyphs && pattern ? hitBoxes(glyphs, pattern) : []),
    [glyphs, pattern],
  )
  return hits.flatMap((boxes, onPage) =>
    boxes
      .filter((box) => area && overlap(box, area))
      .map(({ x, y, width, height }, line) => (
        <View
          key={`${onPage} ${line}`}
          testID={onPage === current ? 'search-hit-current' : 'search-hit'}
          style={[
            onPage === current ? CURRENT_HIT : HIT,
            { left: x, top: y, width, height },
          ]}
        />
      )),
  )
}
