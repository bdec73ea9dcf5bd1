import type { FallbackFont } from '@/@types/pdf/pdfium'
import { FONT_ASSETS } from '@/assets/fonts'

export const readFontFile = async (name: FallbackFont): Promise<ArrayBuffer> =>
  (await fetch(FONT_ASSETS[name])).arrayBuffer()
