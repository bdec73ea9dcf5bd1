import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Modal, Portal, ThemeProvider, useTheme } from 'react-native-paper'

import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { usePalette } from '@/hooks/ui/use-palette'
import { useTapShield } from '@/hooks/ui/use-tap-shield'

interface QuestionDialogProps {
  title: string
  message?: string
  confirmLabel: string
  /** Confirming cannot be undone. */
  destructive?: boolean
  /** It holds a field, so it keeps to the top, clear of the keyboard. */
  typing?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

/** A question with two answers, open for as long as it is mounted. */
export const QuestionDialog = ({
  title,
  message,
  confirmLabel,
  destructive,
  typing,
  onConfirm,
  onCancel,
  children,
}: QuestionDialogProps): ReactElement => {
  const { t } = useTranslation()
  // Paper paints a field, and the gap for its label, in the theme's background.
  const theme = useTheme({ colors: { background: usePalette().raised } })
  useBackButton(onCancel)
  useTapShield()
  return (
    <Portal>
      <Modal
        visible
        // A stray tap outside would lose what was typed.
        dismissable={!typing}
        dismissableBackButton
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={onCancel}
        style={{
          alignItems: 'center',
          justifyContent: typing ? 'flex-start' : 'center',
          padding: 16,
        }}
        contentContainerStyle={{
          width: '100%',
          maxWidth: 440,
          maxHeight: '100%',
          borderRadius: 24,
        }}>
        <View
          role='dialog'
          aria-modal
          aria-label={title}
          className='shrink gap-3 rounded-3xl bg-raised px-6 pb-3 pt-5'>
          <Label kind='heading' role='heading' numberOfLines={3}>
            {title}
          </Label>
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerClassName='gap-3'>
            {message !== undefined && <Label tone='muted'>{message}</Label>}
            <ThemeProvider theme={theme}>{children}</ThemeProvider>
          </ScrollView>
          <View className='-mr-3 flex-row flex-wrap justify-end gap-1'>
            <ActionButton
              kind='plain'
              label={t('common.cancel')}
              onPress={onCancel}
            />
            <ActionButton
              testID='dialog-confirm'
              kind={destructive ? 'danger' : 'plain'}
              label={confirmLabel}
              onPress={onConfirm}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  )
}
