import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Dimensions,
  Platform,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native'
import { Portal, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { PalmGuard } from '@/components/ui/palm-guard'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { usePalette } from '@/hooks/ui/use-palette'
import { useTapShield } from '@/hooks/ui/use-tap-shield'
import { hideSuccessToast } from '@/services/ui/toast.service'

const WIDEST = 672
const SLIDE = { duration: 180 }
const HEADER_HEIGHT = 60
// The sheet ignores a move to position 0, so a rotation would leave it off the screen.
const TOP_GAP = 4
// A browser scrolls a merely hidden overflow to show a field that is still sliding in.
const CLIPPED = Platform.select({
  web: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle,
})

const tallHeight = (screenHeight: number): number =>
  Math.max(screenHeight * 0.7, 400)

/** The most pixels that a sheet with no `height` has for its content. */
export const tallSheetRoom = (): number =>
  tallHeight(Dimensions.get('window').height) - HEADER_HEIGHT

interface SheetProps {
  title: string
  /** Pixels above the home bar. Without it, most of the screen. */
  height?: number
  /** Leaves what is behind it in view and in use. */
  modeless?: boolean
  /** Takes the title's place, beside the close button. */
  header?: ReactNode
  /** The sheet has slid into place. Until then it holds its lists at their top. */
  onOpened?: () => void
  onClose: () => void
  /** Lists and scroll views must be the bottom sheet's own kinds. */
  children: ReactNode
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
    style={[props.style, { backgroundColor: useTheme().colors.backdrop }]}
    opacity={1}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
)

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = ({
  title,
  height,
  modeless,
  header,
  onOpened,
  onClose,
  children,
}: SheetProps): ReactElement => {
  const { t } = useTranslation()
  const palette = usePalette()
  const screen = useWindowDimensions()
  const { top, bottom, left } = useSafeAreaInsets()
  useBackButton(onClose)
  useTapShield()
  // An earlier toast would lie over the rows.
  useLayoutEffect(() => hideSuccessToast(), [])

  const wanted = height ?? tallHeight(screen.height)
  return (
    <Portal>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={SLIDE}
        snapPoints={[Math.min(wanted + bottom, screen.height - top - TOP_GAP)]}
        topInset={top}
        containerStyle={CLIPPED}
        keyboardBlurBehavior='restore'
        backdropComponent={modeless ? undefined : Backdrop}
        handleComponent={null}
        backgroundComponent={null}
        style={{
          marginHorizontal: Math.max((screen.width - WIDEST) / 2, left),
          borderTopLeftRadius: 20,
          borderTopRightRadius: 20,
          backgroundColor: palette.raised,
          boxShadow: '0px -2px 12px rgba(15, 23, 42, 0.16)',
        }}
        onChange={onOpened}
        onClose={onClose}>
        <PalmGuard
          role='dialog'
          aria-label={title}
          aria-modal={modeless ? undefined : true}
          className='flex-1'
          style={{ paddingBottom: bottom }}>
          <View className='mt-2 h-1 w-9 self-center rounded-full bg-line' />
          <View className='min-h-12 flex-row items-center gap-1 pl-4 pr-2'>
            {header ?? (
              <Label
                kind='heading'
                role='heading'
                numberOfLines={1}
                className='flex-1'>
                {title}
              </Label>
            )}
            <IconButton
              testID='sheet-close'
              icon='close'
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </PalmGuard>
      </BottomSheet>
    </Portal>
  )
}
