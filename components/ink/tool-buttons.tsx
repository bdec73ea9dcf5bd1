import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Tool } from '@/@types/ink'
import type { IconName } from '@/@types/ui'
import { IconButton } from '@/components/ui/icon-button'
import {
  hasPenStyle,
  pickTool,
  useTools,
} from '@/controllers/stores/tools.store'

const ICONS: Record<Tool, IconName> = {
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
      {(Object.keys(ICONS) as Tool[]).map((tool) => (
        <View key={tool} className='items-center'>
          <IconButton
            testID={`${testID}-${tool}`}
            icon={ICONS[tool]}
            label={t(`ink.tools.${tool}`)}
            selected={tool === chosen}
            onPress={() => {
              pickTool(tool)
              onPicked?.()
            }}
          />
          {hasPenStyle(tool) && (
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
