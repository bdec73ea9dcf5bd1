import type { PageSource } from '@/@types/open-document'
import type { PageColumn, TextArea } from '@/@types/viewport'
import { PRIORITY } from '@/constants/engine'
import { engine } from '@/services/engine/engine.service'
import { weakMemo } from '@/utils/common/weak-memo.helpers'
import { pagesToSample, textAreaOf } from '@/utils/documents/text-area.helpers'
import { isSameWidth } from '@/utils/viewport/fit.helpers'

const foundIn = weakMemo((): TextArea[] => [])
const getPriority = (): number => PRIORITY.visiblePage

/** Where pages as wide as this one are printed, from small pictures of a few. */
export const findTextArea = async (
  { file, locate, pageCount, sizeOf }: PageSource & PageColumn,
  around: number,
): Promise<TextArea | null> => {
  const { width } = sizeOf(around)
  const found = foundIn(file)
  const known = found.find(({ pageWidth }) => isSameWidth(width, pageWidth))
  if (known) return known

  const samples = await Promise.all(
    pagesToSample(around, pageCount).map(async (page) => {
      const located = await locate(page, getPriority)
      if (!located.ok || !isSameWidth(located.value.width, width)) return []
      const { objectNumber, ...size } = located.value
      const request = { page, objectNumber, size }
      const span = await engine.call(file, 'printedSpan', request, getPriority)
      return span.ok && span.value ? { ...span.value, page } : []
    }),
  )
  const area = textAreaOf(samples.flat(), width)
  if (area) found.push(area)
  return area
}
