import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Destination } from '@/@types/navigation'
import type { OpenDocument } from '@/@types/open-document'
import { OutlineTree } from '@/components/contents/outline-tree'
import { Sheet } from '@/components/ui/sheet'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import { PRIORITY } from '@/constants/engine'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useCachedCall } from '@/hooks/documents/use-cached-call'
import { outlines } from '@/services/contents/outline.service'
import { DESTINATION_MARGIN, positionFor } from '@/utils/links/links.helpers'
import { fromCurrentPage } from '@/utils/viewport/scene-moves.helpers'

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
  const [place, setPlace] = useState<Destination>()
  const { value: outline, reload } = useCachedCall(
    outlines,
    document.file,
    PRIORITY.visiblePage,
  )
  const open = useCallback(
    (destination: Destination) => {
      control.jumpTo(positionFor(destination, control.scene(), document))
      onClose()
    },
    [control, document, onClose],
  )
  const notePlace = (): void => {
    const { page, offsetY } = fromCurrentPage(control.scene())
    const y = Math.max(offsetY, 0) + DESTINATION_MARGIN + 1
    setPlace((noted) => noted ?? { page, x: null, y })
  }

  return (
    <Sheet
      title={t('reader.panels.contents')}
      onOpened={notePlace}
      onClose={onClose}>
      {!outline ? (
        <NotLoaded failed={outline === null} onRetry={reload} />
      ) : outline.length > 0 ? (
        place && <OutlineTree outline={outline} place={place} onOpen={open} />
      ) : (
        <StateMessage
          icon='format-list-bulleted'
          title={t('reader.contents.empty')}
          hint={t('reader.contents.emptyHint')}
        />
      )}
    </Sheet>
  )
}
