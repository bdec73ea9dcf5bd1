import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { EraserMode, PenStyle, PenTool, Tool } from '@/@types/ink'
import { INK_COLORS } from '@/constants/ink'
import { storeBacking } from '@/services/storage/key-value.service'

interface Tools {
  tool: Tool
  nibs: Record<PenTool, PenStyle>
  eraserMode: EraserMode
}

const DEFAULTS: Tools = {
  tool: 'pen-1',
  nibs: {
    'pen-1': { colorHex: INK_COLORS.black, widthMm: 0.5 },
    'pen-2': { colorHex: INK_COLORS.blue, widthMm: 0.5 },
    'pen-3': { colorHex: INK_COLORS.red, widthMm: 1 },
    highlighter: { colorHex: INK_COLORS.yellow, widthMm: 5 },
  },
  eraserMode: 'stroke',
}

export const useTools = create<Tools>()(
  persist(() => DEFAULTS, {
    name: 'tools',
    version: 1,
    storage: storeBacking<Omit<Tools, 'tool'>>(),
    // The app never starts with the eraser in hand.
    partialize: ({ nibs, eraserMode }) => ({ nibs, eraserMode }),
  }),
)

export const hasPenStyle = (tool: Tool): tool is PenTool =>
  tool in DEFAULTS.nibs

export const pickTool = (tool: Tool): void => {
  useTools.setState({ tool })
}

export const pickEraserMode = (eraserMode: EraserMode): void => {
  useTools.setState({ eraserMode })
}

export const changePenStyle = (
  tool: PenTool,
  change: Partial<PenStyle>,
): void => {
  useTools.setState(({ nibs }) => ({
    nibs: { ...nibs, [tool]: { ...nibs[tool], ...change } },
  }))
}
