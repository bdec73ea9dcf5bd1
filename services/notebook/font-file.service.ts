import type { FallbackFont } from '@/@types/pdf/pdfium'
import { engineFile } from '@/services/engine/phone/engine-files.service'

export const readFontFile = async (
  name: FallbackFont,
): Promise<ArrayBuffer> => {
  const font = await engineFile(name)
  if (!font) throw new Error(`${name} does not ship with the app`)
  return font.file.arrayBuffer()
}
