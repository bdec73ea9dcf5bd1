import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'

import type { Size } from '@/@types/geometry'
import type { MarkKind, TextSelection } from '@/@types/markup'
import { ActionButton } from '@/components/ui/action-button'
import { IconButton } from '@/components/ui/icon-button'
import { Pill } from '@/components/ui/pill'
import { MARK_KINDS, OUT_OF_VIEW } from '@/constants/markup'
import type { MotionValues } from '@/controllers/viewport/motion'
import { useBackButton } from '@/hooks/ui/use-back-button'
import { usePalette } from '@/hooks/ui/use-palette'
import { boundsOf } from '@/utils/common/rect.helpers'
import { boxInView, menuPlace } from '@/utils/markup/mark.helpers'
import { quadsOf } from '@/utils/markup/selection.helpers'

interface SelectionMenuProps {
  scene: MotionValues['scene']
  selection: TextSelection
  onChoose: (kind: MarkKind) => void
  onCopy: () => Promise<void>
  onDismiss: () => void
}

/** The pill that floats beside selected text. */
export const SelectionMenu = ({
  scene,
  selection,
  onChoose,
  onCopy,
  onDismiss,
}: SelectionMenuProps): ReactElement => {
  const { t } = useTranslation()
  const palette = usePalette()
  useBackButton(onDismiss)
  const [isCopying, setCopying] = useState(false)
  const copy = (): void => {
    setCopying(true)
    void onCopy().finally(() => setCopying(false))
  }
  const measured = useSharedValue<Size | null>(null)
  const { page } = selection
  const bounds = boundsOf(quadsOf(selection))
  const placement = useAnimatedStyle(() => {
    const text = boxInView(scene.get(), page, bounds)
    const size = measured.get()
    const { x, y } =
      text && size ? menuPlace(text, size, scene.get().view) : OUT_OF_VIEW
    return { transform: [{ translateX: x }, { translateY: y }] }
  })

  return (
    <Animated.View
      style={[{ position: 'absolute', maxWidth: '96%' }, placement]}
      onLayout={({ nativeEvent: { layout } }) =>
        measured.set({ width: layout.width, height: layout.height })
      }>
      <Pill
        role='toolbar'
        aria-label={t('markup.selectedText')}
        className='flex-wrap justify-center rounded-3xl px-2'>
        {MARK_KINDS.map((kind) => (
          <ActionButton
            key={kind}
            kind='plain'
            label={t(`markup.kinds.${kind}`)}
            className='shrink'
            onPress={() => onChoose(kind)}
          />
        ))}
        {isCopying ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={palette.accent}
            style={{ width: 44 }}
          />
        ) : (
          <IconButton
            icon='content-copy'
            label={t('markup.copy')}
            onPress={copy}
          />
        )}
      </Pill>
    </Animated.View>
  )
}
