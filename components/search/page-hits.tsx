import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import type { PageGlyphs } from '@/@types/pdf/page-text'
import type { PageView } from '@/@types/viewport'
import { CurrentHit, OtherHits } from '@/components/search/hit-boxes'
import { PRIORITY } from '@/constants/engine'
import type { SearchControl } from '@/controllers/search/search-control'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { overlap } from '@/utils/ink/stroke-geometry.helpers'
import { hitBoxes } from '@/utils/search/search-hits.helpers'

interface PageHitsProps {
  document: OpenDocument
  search: SearchControl
  view: PageView
}

/** Highlights the hits in the part of a page that is on screen. */
export const PageHits = ({
  document,
  search,
  view: { page, previewOnly, visible, area, zoom },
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
  const others = useMemo(
    () =>
      hits
        .flatMap((boxes, onPage) => (onPage === current ? [] : boxes))
        .filter((box) => area && overlap(box, area)),
    [area, current, hits],
  )
  return (
    <>
      <OtherHits boxes={others} zoom={zoom} />
      {current !== null && <CurrentHit boxes={hits[current] ?? []} />}
    </>
  )
}
