import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PenTool } from '@/@types/ink'
import {
  ColorPicker,
  type ColorPickerProps,
} from '@/components/ink/color-picker'
import { ThicknessSlider } from '@/components/ink/thickness-slider'
import { Sheet } from '@/components/ui/sheet'
import { changePenStyle, useTools } from '@/controllers/stores/tools.store'

interface ColorSheetProps extends ColorPickerProps {
  title: string
  onClose: () => void
  /** Goes above the colours. */
  children?: ReactNode
}

export const ColorSheet = ({
  title,
  onClose,
  children,
  ...picker
}: ColorSheetProps): ReactElement => (
  <Sheet title={title} height={children ? 440 : 340} onClose={onClose}>
    <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
      <View className='gap-3 px-4 pb-4'>
        {children}
        <ColorPicker {...picker} />
      </View>
    </BottomSheetScrollView>
  </Sheet>
)

/** Sets the thickness and colour that a pen remembers. */
export const PenStyleSheet = ({
  tool,
  onClose,
}: {
  tool: PenTool
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const penStyle = useTools((tools) => tools.nibs[tool])
  return (
    <ColorSheet
      title={t(`ink.tools.${tool}`)}
      value={penStyle.colorHex}
      onChange={(colorHex) => changePenStyle(tool, { colorHex })}
      onClose={onClose}>
      <ThicknessSlider
        penStyle={penStyle}
        onChange={(widthMm) => changePenStyle(tool, { widthMm })}
      />
    </ColorSheet>
  )
}
