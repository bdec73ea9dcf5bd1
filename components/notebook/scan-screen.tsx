import { type ReactElement, useState, useTransition } from 'react'
import { useTranslation } from 'react-i18next'

import { ScanCamera } from '@/components/notebook/scan-camera'
import { ActionButton } from '@/components/ui/action-button'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { datedNotebook } from '@/services/notebook/dated-notebook.service'
import { takePhotosIn } from '@/services/notebook/take-photos.service'
import { showErrorToast } from '@/services/ui/toast.service'

interface ScanScreenProps {
  /** Without one, the first photo starts a notebook in the folder. */
  notebookId?: string
  folderId: string | null
  onDone: (notebookId: string) => void
  onBack: () => void
}

/** Each photo is saved as a page at once, so leaving by any way loses none. */
export const ScanScreen = ({
  notebookId,
  folderId,
  onDone,
  onBack,
}: ScanScreenProps): ReactElement => {
  const { t } = useTranslation()
  const [scanned, setScanned] = useState<{ id: string; count: number }>()
  const [busy, whileBusy] = useTransition()
  const count = scanned?.count ?? 0

  const keep = async (uri: string): Promise<void> => {
    const target = scanned?.id ?? notebookId ?? datedNotebook('scan', folderId)
    const id = await takePhotosIn(target, [uri])
    if (id) setScanned({ id, count: count + 1 })
  }
  const missed = (): void => showErrorToast(t('notebook.camera.shotFailed'))

  return (
    <ScreenFrame
      title={t('notebook.scan')}
      onBack={onBack}
      actions={
        scanned && (
          <ActionButton
            kind='secondary'
            label={t('common.done')}
            disabled={busy}
            onPress={() => onDone(scanned.id)}
          />
        )
      }>
      <ScanCamera
        pageCount={count}
        busy={busy}
        onShot={(shot) => whileBusy(() => shot.then(keep, missed))}
      />
    </ScreenFrame>
  )
}
