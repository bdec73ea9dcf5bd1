import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import type { PenTool } from '@/@types/ink'
import { ColorSheet, PenStyleSheet } from '@/components/ink/pen-style-sheet'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { deleteSelection, startRecolor } from '@/controllers/ink/lasso'
import {
  hasPenStyle,
  pickEraserMode,
  useTools,
} from '@/controllers/stores/tools.store'

/** On a narrower screen the options get less than their room, and use fewer words. */
const FULL_ROOM_FROM = 370

const ERASER_ICONS = { stroke: 'gesture', area: 'dots-circle' } as const

const useIsNarrow = (): boolean => useWindowDimensions().width < FULL_ROOM_FROM

const NibOptions = ({ tool }: { tool: PenTool }): ReactElement => {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { colorHex, widthMm } = useTools((tools) => tools.nibs[tool])
  const isNarrow = useIsNarrow()
  const thickness = t('ink.millimetres', { mm: widthMm })
  return (
    <>
      <Pressable
        testID='tool-nib'
        role='button'
        aria-label={t('ink.nib', { thickness })}
        className={`h-11 flex-1 items-center justify-center pl-2 active:opacity-50 ${isNarrow ? 'pt-1' : 'flex-row gap-1.5'}`}
        onPress={() => setOpen(true)}>
        <View
          className={`rounded-full border border-outline ${isNarrow ? 'size-4' : 'size-5'}`}
          style={{ backgroundColor: colorHex }}
        />
        <Label kind='control' numberOfLines={1} className='shrink'>
          {thickness}
        </Label>
        {!isNarrow && <Icon name='chevron-down' size={18} />}
      </Pressable>
      {open && <PenStyleSheet tool={tool} onClose={() => setOpen(false)} />}
    </>
  )
}

const EraserOptions = (): ReactElement[] => {
  const { t } = useTranslation()
  const chosen = useTools((tools) => tools.eraserMode)
  const isNarrow = useIsNarrow()
  return (['stroke', 'area'] as const).map((mode) => {
    const label = t(`ink.eraserModes.${mode}`)
    const tone = mode === chosen ? 'accent' : 'muted'
    return (
      <Pressable
        key={mode}
        role='radio'
        aria-label={label}
        aria-checked={mode === chosen}
        className={`h-11 shrink grow items-center justify-center rounded-full active:opacity-50 ${mode === chosen ? 'bg-tint' : 'bg-raised'}`}
        onPress={() => pickEraserMode(mode)}>
        {isNarrow ? (
          <Icon name={ERASER_ICONS[mode]} tone={tone} />
        ) : (
          <Label kind='control' tone={tone} numberOfLines={1}>
            {label}
          </Label>
        )}
      </Pressable>
    )
  })
}

const RecolorSheet = ({
  pane,
  onClose,
}: {
  pane: InkPane
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const [recolor] = useState(() => startRecolor(pane))
  const [given, setGiven] = useState('')
  return (
    <ColorSheet
      title={t('ink.recolor')}
      value={given}
      onChange={(colorHex) => {
        setGiven(colorHex)
        recolor(colorHex)
      }}
      onClose={onClose}
    />
  )
}

const LassoOptions = ({ pane }: { pane: InkPane }): ReactElement => {
  const { t } = useTranslation()
  const empty = useStore(pane.state, (state) => !state.selection)
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon='palette-outline'
        label={t('ink.recolor')}
        disabled={empty}
        onPress={() => setOpen(true)}
      />
      <IconButton
        icon='trash-can-outline'
        label={t('common.delete')}
        disabled={empty}
        onPress={() => deleteSelection(pane)}
      />
      {open && <RecolorSheet pane={pane} onClose={() => setOpen(false)} />}
    </>
  )
}

/** The chosen tool's own controls. Their room is fixed, so no other button moves. */
export const ToolOptions = ({ pane }: { pane: InkPane }): ReactElement => {
  const { t } = useTranslation()
  const tool = useTools((tools) => tools.tool)
  return (
    <View className='w-[132px] shrink flex-row items-center justify-evenly'>
      {hasPenStyle(tool) && <NibOptions tool={tool} />}
      {tool === 'eraser' && <EraserOptions />}
      {tool === 'lasso' && <LassoOptions pane={pane} />}
      {tool === 'laser' && (
        <Label kind='control' tone='muted' className='text-center'>
          {t('ink.tools.laser')}
        </Label>
      )}
    </View>
  )
}
