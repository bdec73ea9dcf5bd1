import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Tool } from '@/@types/ink'
import type { GlyphName } from '@/components/ui/glyph'
import { GlyphButton } from '@/components/ui/glyph-button'
import { hasNib, pickTool, useTools } from '@/controllers/stores/tools.store'

const GLYPHS: Record<Tool, GlyphName> = {
  'pen-1': 'pen',
  'pen-2': 'pen',
  'pen-3': 'pen',
  highlighter: 'marker',
  eraser: 'eraser',
  lasso: 'lasso',
  laser: 'laser-pointer',
}

interface ToolButtonsProps {
  /** Each button's testID is this and the tool's name. */
  testID: string
  onPicked?: () => void
}

export const ToolButtons = ({
  testID,
  onPicked,
}: ToolButtonsProps): ReactElement => {
  const { t } = useTranslation()
  const { tool: chosen, nibs } = useTools()
  return (
    <View className='flex-row'>
      {(Object.keys(GLYPHS) as Tool[]).map((tool) => (
        <View key={tool} className='items-center'>
          <GlyphButton
            testID={`${testID}-${tool}`}
            glyph={GLYPHS[tool]}
            label={t(`ink.tools.${tool}`)}
            selected={tool === chosen}
            onPress={() => {
              pickTool(tool)
              onPicked?.()
            }}
          />
          {hasNib(tool) && (
            <View
              pointerEvents='none'
              className='absolute bottom-1.5 right-1.5 size-3 rounded-full border border-outline'
              style={{ backgroundColor: nibs[tool].colorHex }}
            />
          )}
        </View>
      ))}
    </View>
  )
}
