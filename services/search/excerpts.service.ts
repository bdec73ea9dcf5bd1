import type { CallProblem, GetPriority } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import type { Excerpt, PageGlyphs, SearchHit } from '@/@types/pdf/page-text'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'
import { excerptOf } from '@/utils/search/excerpt.helpers'
import { findHits } from '@/utils/search/search-pattern.helpers'

/** The rows of one page share the work of finding its hits. */
const hitsOf = weakMemo((pattern: RegExp) =>
  weakMemo(({ text }: PageGlyphs) => findHits(text, pattern)),
)

/** A search keeps only folded text, so the printed words are read from the page. */
export const readExcerpt = async (
  document: OpenDocument,
  pattern: RegExp,
  { page, onPage }: SearchHit,
  getPriority: GetPriority,
): Promise<Outcome<Excerpt, CallProblem>> => {
  const glyphs = await readGlyphs(document, page, getPriority)
  if (!glyphs.ok) return glyphs
  const range = hitsOf(pattern)(glyphs.value).at(onPage)
  return range ? succeed(excerptOf(glyphs.value, range)) : refuse('damaged')
}
