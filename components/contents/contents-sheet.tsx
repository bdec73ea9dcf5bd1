import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenDocument } from '@/@types/open-document'
import { OutlineMatches } from '@/components/contents/outline-matches'
import { OutlineTree } from '@/components/contents/outline-tree'
import { Sheet } from '@/components/ui/sheet'
import { SheetInput } from '@/components/ui/sheet-input'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import { PRIORITY } from '@/constants/engine'
import { openSection } from '@/controllers/contents/current-section'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useCurrentSection } from '@/hooks/contents/use-current-section'
import { useCachedCall } from '@/hooks/documents/use-cached-call'
import { usePageLabels } from '@/hooks/labels/use-page-labels'
import { useFollowLink } from '@/hooks/links/use-follow-link'
import { outlines } from '@/services/contents/outline.service'
import { matchingEntries } from '@/utils/contents/outline-filter.helpers'

interface ContentsSheetProps {
  document: OpenDocument
  control: ViewportControl
  onClose: () => void
}

export const ContentsSheet = ({
  document,
  control,
  onClose,
}: ContentsSheetProps): ReactElement => {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const filter = useDeferredValue(query).trim()
  const { numberOf } = usePageLabels(document)
  const { value: outline, reload } = useCachedCall(
    outlines,
    document.file,
    PRIORITY.visiblePage,
  )
  const [current, notePlace] = useCurrentSection(control, outline)
  const follow = useFollowLink(document, control)
  const open = useCallback(
    (index: number) => {
      if (!outline) return
      const { action } = outline[index]
      if (action) follow(action)
      else openSection(control, outline, index)
      onClose()
    },
    [control, outline, follow, onClose],
  )
  const openBest = (): void => {
    const best = outline && query.trim() ? matchingEntries(outline, query) : []
    if (best.length > 0) open(best[0])
  }

  const renderBody = (): ReactElement | null => {
    if (!outline)
      return <NotLoaded failed={outline === null} onRetry={reload} />
    if (outline.length === 0)
      return (
        <StateMessage
          icon='format-list-bulleted'
          title={t('reader.contents.empty')}
          hint={t('reader.contents.emptyHint')}
        />
      )
    if (current === undefined) return null
    const list = { outline, current, numberOf, onOpen: open }
    return filter ? (
      <OutlineMatches {...list} query={filter} />
    ) : (
      <OutlineTree {...list} />
    )
  }

  return (
    <Sheet
      title={t('reader.panels.contents')}
      header={
        outline?.length === 0 ? undefined : (
          <SheetInput
            testID='outline-filter'
            label={t('reader.contents.filter')}
            autoCapitalize='none'
            autoCorrect={false}
            returnKeyType='go'
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={openBest}
            style={{ flex: 1, marginVertical: 4 }}
          />
        )
      }
      onOpened={notePlace}
      onClose={onClose}>
      {renderBody()}
    </Sheet>
  )
}
