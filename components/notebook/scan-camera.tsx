import { CameraView } from 'expo-camera'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform, StyleSheet, View } from 'react-native'

import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { StateMessage, Waiting } from '@/components/ui/state-message'
import { useCameraAccess } from '@/hooks/notebook/use-camera-access'

interface ScanCameraProps {
  pageCount: number
  busy: boolean
  /** Gets the photo's address, which comes once the camera has finished. */
  onShot: (uri: Promise<string>) => void
}

const CameraRefused = ({ onRetry }: { onRetry: () => void }): ReactElement => {
  const { t } = useTranslation()
  // A page has no way to open its browser's settings.
  const hasSettings = Platform.OS !== 'web'
  return (
    <StateMessage
      icon='camera-off-outline'
      title={t('notebook.camera.refused')}
      hint={t(
        `notebook.camera.${hasSettings ? 'refusedHint' : 'refusedInBrowser'}`,
      )}>
      <ActionButton
        label={t(hasSettings ? 'notebook.camera.openSettings' : 'common.retry')}
        onPress={() => (hasSettings ? Linking.openSettings() : onRetry())}
      />
    </StateMessage>
  )
}

/** The viewfinder and its shutter. Mounting it asks for the camera. */
export const ScanCamera = ({
  pageCount,
  busy,
  onShot,
}: ScanCameraProps): ReactElement => {
  const { t } = useTranslation()
  const camera = useRef<CameraView>(null)
  const { granted, askAgain } = useCameraAccess()
  const [ready, setReady] = useState(false)
  const [failed, setFailed] = useState(false)

  const restart = (): void => {
    setReady(false)
    setFailed(false)
  }
  const shoot = (): void => {
    const shot = camera.current?.takePictureAsync({ imageType: 'jpg' })
    if (shot) onShot(shot.then(({ uri }) => uri))
  }

  if (granted === undefined) return <Waiting />
  if (!granted) return <CameraRefused onRetry={askAgain} />
  if (failed) {
    return (
      <StateMessage
        icon='camera-off-outline'
        title={t('notebook.camera.unavailable')}
        hint={t('notebook.camera.unavailableHint')}>
        <ActionButton label={t('common.retry')} onPress={restart} />
      </StateMessage>
    )
  }
  return (
    <>
      <View className='flex-1 bg-black'>
        <CameraView
          ref={camera}
          facing='back'
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={() => setFailed(true)}
        />
      </View>
      <View className='items-center gap-2 p-3'>
        <Label
          aria-live='polite'
          kind='caption'
          tone='muted'
          className='min-h-5'>
          {pageCount > 0 && t('notebook.camera.added', { count: pageCount })}
        </Label>
        <ActionButton
          icon='camera-outline'
          label={t('notebook.camera.shoot')}
          className='min-h-14 px-8'
          busy={busy}
          disabled={!ready}
          onPress={shoot}
        />
      </View>
    </>
  )
}
