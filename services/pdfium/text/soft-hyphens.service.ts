import type { TextDraft } from '@/@types/pdf/page-text'
import {
  type Pointer,
  readString,
  type Runtime,
} from '@/services/pdfium/runtime.service'

/**
 * A browser prints a hyphen of its own after a soft one, and the two become one.
 * Some fonts call every hyphen soft, which one printed inside a line gives away.
 * Returns whether the page has such a font.
 */
export const settleSoftHyphens = (draft: TextDraft): boolean => {
  const { units, edits, boxAt } = draft
  let areAllSoft = false
  for (const { 1: printedAfter, index } of units.matchAll(
    /\u00ad(?:([-\u2010])(?= ?\r)|(?=\S))/g,
  )) {
    const box = boxAt(index)
    if (printedAfter) edits.set(index, '').set(index + 1, '\u00ad')
    else if (box && box.width * box.height > 0) {
      edits.set(index, '-')
      areAllSoft = true
    }
  }
  return areAllSoft
}

/**
 * Which of these line-end hyphens the file wrote as soft ones. PDFium gives both
 * kinds one code when more text follows, so each is read again with no text after it.
 */
export const softAmong = (
  runtime: Runtime,
  page: Pointer,
  textPage: Pointer,
  hyphens: number[],
): number[] => {
  if (hyphens.length === 0) return []
  const objectAt = Array.from(
    { length: runtime.FPDFText_CountChars(textPage) },
    (_, index) => runtime.FPDFText_GetTextObject(textPage, index),
  )
  const objects = new Set(objectAt.filter(Boolean))
  for (const object of objects) runtime.FPDFPageObj_SetIsActive(object, false)
  const soft = hyphens.filter((index) => {
    const object = objectAt[index]
    runtime.FPDFPageObj_SetIsActive(object, true)
    const alone = runtime.FPDFText_LoadPage(page)
    const text = readString(runtime, 'utf16', (into, size) =>
      runtime.FPDFTextObj_GetText(object, alone, into, size),
    )
    runtime.FPDFText_ClosePage(alone)
    runtime.FPDFPageObj_SetIsActive(object, false)
    return text.trimEnd().endsWith('\u00ad')
  })
  for (const object of objects) runtime.FPDFPageObj_SetIsActive(object, true)
  return soft
}
