import { type ReactElement, useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import { PageGrid } from '@/components/page-grid/page-grid'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useLoaded } from '@/hooks/ui/use-loaded'
import { readPageFlags } from '@/services/page-grid/page-flags.service'

const SCREEN_SHARE = 0.88
const LEAST_HEIGHT = 400

interface PageGridSheetProps {
  document: OpenDocument
  control: ViewportControl
  onClose: () => void
}

export const PageGridSheet = ({
  document,
  control,
  onClose,
}: PageGridSheetProps): ReactElement => {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const { id } = document.record
  const { value: flags, reload } = useLoaded(
    useCallback(() => readPageFlags(id), [id]),
  )
  const flagged = useMemo(() => flags && [...flags.keys()], [flags])
  const [isFiltered, setFiltered] = useState(false)
  const currentPage = useStore(control.viewState, (view) => view.currentPage)

  const grid = (only?: number[]): ReactElement => (
    <PageGrid
      key={only ? 'flagged' : 'all'}
      document={document}
      only={only}
      flags={flags}
      currentPage={currentPage}
      onOpen={(page) => {
        control.goToPage(page)
        onClose()
      }}
    />
  )
  const content = (): ReactElement => {
    if (!isFiltered) return grid()
    if (!flagged) return <NotLoaded failed={flags === null} onRetry={reload} />
    if (flagged.length > 0) return grid(flagged)
    return (
      <StateMessage
        icon='bookmark-outline'
        title={t('reader.grid.emptyTitle')}
        hint={t('reader.grid.emptyHint')}
      />
    )
  }

  const title = t('reader.panels.pages')
  const header = (
    <>
      <Label kind='heading' role='heading' numberOfLines={1} className='flex-1'>
        {title}
      </Label>
      <ActionButton
        testID='pages-filter'
        kind={isFiltered ? 'primary' : 'secondary'}
        icon='filter-variant'
        label={t('reader.grid.filter')}
        // Browsers read the first of these and phones the second.
        aria-pressed={isFiltered}
        accessibilityState={{ selected: isFiltered }}
        className='gap-1 px-3'
        onPress={() => setFiltered(!isFiltered)}
      />
    </>
  )
  return (
    <Sheet
      title={title}
      header={header}
      height={Math.max(Math.round(height * SCREEN_SHARE), LEAST_HEIGHT)}
      onClose={onClose}>
      {content()}
    </Sheet>
  )
}
