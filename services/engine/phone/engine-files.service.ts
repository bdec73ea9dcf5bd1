/* eslint-disable @typescript-eslint/no-require-imports -- Metro's way to name an asset */
import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

import { FONT_ASSETS } from '@/assets/fonts'

const ASSETS = new Map<string, [module: number | string, type: string]>([
  ['page.html', [require('@/assets/engine/page.html'), 'text/html']],
  ['worker.js', [require('@/assets/engine/worker.script'), 'text/javascript']],
  [
    'pdfium.wasm',
    [require('@embedpdf/pdfium/pdfium.wasm'), 'application/wasm'],
  ],
])
for (const [name, module] of Object.entries(FONT_ASSETS))
  ASSETS.set(name, [module, 'font/ttf'])

/** One of the files that ship with the engine, or null for any other name. */
export const engineFile = async (
  name: string,
): Promise<{ file: File; type: string } | null> => {
  const entry = ASSETS.get(name)
  if (!entry) return null
  const [module, type] = entry
  const asset = Asset.fromModule(module)
  // Android copies an asset to the cache, which it may empty while the app lives.
  if (asset.localUri && !new File(asset.localUri).exists)
    asset.downloaded = false
  const { localUri, uri } = await asset.downloadAsync()
  return { file: new File(localUri ?? uri), type }
}
