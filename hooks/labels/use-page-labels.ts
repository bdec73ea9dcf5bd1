import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { PageSource } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { useCachedCall } from '@/hooks/documents/use-cached-call'
import { labelRanges } from '@/services/labels/page-labels.service'
import { printedLabel, withLabel } from '@/utils/labels/page-labels.helpers'

export interface PageLabels {
  /** "592", or undefined where the label is the page's number. */
  labelOf: (page: number) => string | undefined
  /** "623 (592)" or "623", for where room is short. */
  numberOf: (page: number) => string
  /** "Page 623, printed 592" or "Page 623". */
  nameOf: (page: number) => string
}

/** Pages have no labels until these are read, and nothing is read without a document. */
export const usePageLabels = (document?: PageSource): PageLabels => {
  const { t } = useTranslation()
  const { value: ranges } = useCachedCall(
    labelRanges,
    document?.file,
    PRIORITY.neighbourPage,
  )
  return useMemo(() => {
    const labelOf: PageLabels['labelOf'] = (page) =>
      ranges ? printedLabel(ranges, page) : undefined
    return {
      labelOf,
      numberOf: (page) => withLabel(`${page + 1}`, labelOf(page)),
      nameOf: (page) => {
        const label = labelOf(page)
        return label
          ? t('reader.labels.pageWithLabel', { page: page + 1, label })
          : t('reader.labels.page', { page: page + 1 })
      },
    }
  }, [ranges, t])
}
