import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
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

const NibOptions = ({ tool }: { tool: PenTool }): ReactElement => {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { colorHex, widthMm } = useTools((tools) => tools.nibs[tool])
  const thickness = t('ink.millimetres', { mm: widthMm })
  return (
    <>
      <Pressable
        testID='tool-nib'
        role='button'
        aria-label={t('ink.nib', { thickness })}
        className='h-11 flex-1 flex-row items-center justify-center gap-1.5 pl-2 active:opacity-50'
        onPress={() => setOpen(true)}>
        <View
          className='size-5 rounded-full border border-outline'
          style={{ backgroundColor: colorHex }}
        />
        <Label kind='control' numberOfLines={1} className='shrink'>
          {thickness}
        </Label>
        <Icon name='chevron-down' size={18} />
      </Pressable>
      {open && <PenStyleSheet tool={tool} onClose={() => setOpen(false)} />}
    </>
  )
}

const EraserOptions = (): ReactElement[] => {
  const { t } = useTranslation()
  const chosen = useTools((tools) => tools.eraserMode)
  return (['stroke', 'area'] as const).map((mode) => (
    <Pressable
      key={mode}
      role='radio'
      aria-checked={mode === chosen}
      className={`h-11 flex-1 items-center justify-center rounded-full active:opacity-50 ${mode === chosen ? 'bg-tint' : 'bg-raised'}`}
      onPress={() => pickEraserMode(mode)}>
      <Label
        kind='control'
        tone={mode === chosen ? 'accent' : 'muted'}
        numberOfLines={1}>
        {t(`ink.eraserModes.${mode}`)}
      </Label>
    </Pressable>
  ))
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
        <Label kind='control' tone='muted' numberOfLines={1}>
          {t('ink.tools.laser')}
        </Label>
      )}
    </View>
  )
}
